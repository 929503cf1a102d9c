import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ProgressCard} from '@components/organisms/ProgressCard';
import {ScreenFooter} from '@components/templates/ScreenFooter';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {FileImport} from './partials/FileImport';
import {Introduction} from './partials/Introduction';
import {RefusalCard} from './partials/RefusalCard';
import {useCsvFile} from './useCsvFile';

export function CsvImportScreen() {
  const {t} = useTranslation();
  const {step, isPicking, chooseFile} = useCsvFile();

  return (
    <ScreenLayout variant="detail" title={t('csv.title')}>
      {(step.name === 'start' || step.name === 'refused') && (
        <>
          <ScreenScroll>
            {step.name === 'start' ? (
              <Introduction />
            ) : (
              <RefusalCard cause={step.cause} />
            )}
          </ScreenScroll>
          <ScreenFooter>
            <Button
              label={t(
                step.name === 'start'
                  ? 'csv.chooseFile'
                  : 'csv.chooseAnotherFile',
              )}
              icon="folder-open-outline"
              isBusy={isPicking}
              onPress={chooseFile}
            />
          </ScreenFooter>
        </>
      )}
      {step.name === 'reading' && (
        <ScreenScroll>
          <ProgressCard
            title={t('csv.progress.reading')}
            message={t('csv.progress.readingHint')}
            percent={step.percent}
          />
        </ScreenScroll>
      )}
      {step.name === 'read' && (
        <FileImport
          key={step.file.id}
          file={step.file}
          isPicking={isPicking}
          onChooseFile={chooseFile}
        />
      )}
    </ScreenLayout>
  );
}

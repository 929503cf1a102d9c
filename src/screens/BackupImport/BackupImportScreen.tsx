import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ProgressCard} from '@components/organisms/ProgressCard';
import {ScreenFooter} from '@components/templates/ScreenFooter';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {BackupPreview} from './partials/BackupPreview';
import {BackupSummary} from './partials/BackupSummary';
import {ImportIntroduction} from './partials/ImportIntroduction';
import {RejectionCard} from './partials/RejectionCard';
import {useBackupImport} from './useBackupImport';

export function BackupImportScreen() {
  const {t} = useTranslation();
  const {step, isPicking, chooseFile, confirmImport} = useBackupImport();

  return (
    <ScreenLayout variant="detail" title={t('backup.import.title')}>
      {(step.name === 'start' || step.name === 'rejected') && (
        <>
          <ScreenScroll>
            {step.name === 'start' ? (
              <ImportIntroduction />
            ) : (
              <RejectionCard problem={step.problem} />
            )}
          </ScreenScroll>
          <ScreenFooter>
            <Button
              label={
                step.name === 'start'
                  ? t('backup.import.chooseFile')
                  : t('backup.import.chooseAnotherFile')
              }
              icon="folder-open-outline"
              isBusy={isPicking}
              onPress={chooseFile}
            />
          </ScreenFooter>
        </>
      )}
      {(step.name === 'validating' || step.name === 'importing') && (
        <ScreenScroll>
          {step.name === 'importing' && <BackupSummary {...step.file} />}
          <ProgressCard
            title={t(`backup.import.${step.name}.title`)}
            message={t(`backup.import.${step.name}.message`)}
            percent={step.percent}
          />
        </ScreenScroll>
      )}
      {step.name === 'preview' && (
        <BackupPreview
          file={step.file}
          hasWriteFailed={step.hasWriteFailed}
          isPicking={isPicking}
          onConfirm={() => confirmImport(step.file)}
          onChooseFile={chooseFile}
        />
      )}
    </ScreenLayout>
  );
}

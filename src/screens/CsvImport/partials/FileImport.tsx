import {useTranslation} from 'react-i18next';
import {ProgressCard} from '@components/organisms/ProgressCard';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import type {CsvFile} from '../useCsvFile';
import {useCsvPreview} from '../useCsvPreview';
import {useImportWrites} from '../useImportWrites';
import {ImportResult} from './ImportResult';
import {PreviewFooter} from './PreviewFooter';
import {PreviewHeader} from './PreviewHeader';
import {PreviewList} from './PreviewList';

interface FileImportProps {
  file: CsvFile;
  isPicking: boolean;
  onChooseFile(): void;
}

/** The steps after a file was read: its preview, the write, and the result. */
export function FileImport({file, isPicking, onChooseFile}: FileImportProps) {
  const {t} = useTranslation();
  const state = useCsvPreview(file);
  const {runningWrite, importedPlan, writeError, importPlan, undoImport} =
    useImportWrites();

  const isChecking = state.preview === undefined && state.isUpdating;
  const progress = isChecking
    ? {name: 'checking' as const, percent: state.percent}
    : runningWrite;
  if (progress !== null) {
    return (
      <ScreenScroll>
        <ProgressCard
          title={t(`csv.progress.${progress.name}`)}
          message={t(
            isChecking
              ? 'csv.progress.readingHint'
              : 'csv.progress.writingHint',
          )}
          percent={progress.percent}
        />
      </ScreenScroll>
    );
  }
  if (importedPlan !== null) {
    return (
      <ImportResult
        plan={importedPlan}
        error={writeError}
        onUndo={() => undoImport(importedPlan)}
      />
    );
  }
  return (
    <>
      <PreviewList
        plan={state.preview?.plan ?? null}
        roles={state.roles}
        header={
          <PreviewHeader
            file={file}
            state={state}
            onChooseFile={onChooseFile}
          />
        }
      />
      <PreviewFooter
        state={state}
        error={writeError}
        isPicking={isPicking}
        onImport={importPlan}
        onChooseFile={onChooseFile}
      />
    </>
  );
}

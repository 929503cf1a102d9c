import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/organisms/Toast';
import {useConfirmedWrite} from '@hooks/useConfirmedWrite';
import {useErrorMessages} from '@hooks/useErrorMessages';
import {useExitLock} from '@hooks/useExitLock';
import type {ImportPlan} from '@ledger/csv/plan';
import {applyCsvImport, undoCsvImport} from '@services/csvImport';

const OPERATIONS = {importing: applyCsvImport, undoing: undoCsvImport};

interface RunningWrite {
  name: keyof typeof OPERATIONS;
  percent: number;
}

export function useImportWrites() {
  const {t} = useTranslation();
  const runConfirmedWrite = useConfirmedWrite();
  const {describeWriteError} = useErrorMessages();
  const [runningWrite, setRunningWrite] = useState<RunningWrite | null>(null);
  const [importedPlan, setImportedPlan] = useState<ImportPlan | null>(null);
  const [writeError, setWriteError] = useState<string | null>(null);
  const isLocked = useRef(false);

  useExitLock(runningWrite !== null);

  async function runWrite(name: RunningWrite['name'], plan: ImportPlan) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setWriteError(null);
    try {
      const outcome = await runConfirmedWrite((dependencies, options) => {
        setRunningWrite({name, percent: 0});
        return OPERATIONS[name](dependencies, plan, options, percent =>
          setRunningWrite({name, percent}),
        ).catch(error => {
          // The negative-balance question is asked over the figures, not over the progress.
          setRunningWrite(null);
          throw error;
        });
      });
      if (outcome !== null) {
        setImportedPlan(name === 'importing' ? plan : null);
      }
      if (outcome !== null && name === 'undoing') {
        showToast(t('csv.result.undone'));
      }
    } catch (error) {
      setWriteError(describeWriteError(error));
    }
    setRunningWrite(null);
    isLocked.current = false;
  }

  return {
    runningWrite,
    importedPlan,
    writeError,
    importPlan: (plan: ImportPlan) => runWrite('importing', plan),
    undoImport: (plan: ImportPlan) => runWrite('undoing', plan),
  };
}

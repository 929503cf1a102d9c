import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/organisms/Toast';
import {useDependencies} from '@context/dependencies';
import {useSettings} from '@context/settings';
import {useExitLock} from '@hooks/useExitLock';
import {useLedgerWrite} from '@hooks/useLedgerWrite';
import {BackupError, type BackupProblem} from '@ledger/backup/backupErrors';
import type {Backup} from '@ledger/backup/format';
import {
  importBackup,
  pickBackupFile,
  validateBackupText,
} from '@services/backupImport';
import {yieldToEventLoop} from '@services/progress';

export interface ValidatedFile {
  fileName: string;
  backup: Backup;
}

type ImportStep =
  | {name: 'start'}
  | {name: 'validating'; percent: number}
  | {name: 'rejected'; problem: BackupProblem}
  | {name: 'preview'; file: ValidatedFile; hasWriteFailed: boolean}
  | {name: 'importing'; file: ValidatedFile; percent: number};

export function useBackupImport() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const runWrite = useLedgerWrite();
  const {onboarded} = useSettings();
  const [step, setStep] = useState<ImportStep>({name: 'start'});
  const [isPicking, setIsPicking] = useState(false);
  const [shouldOpenHub, setShouldOpenHub] = useState(false);
  const isLocked = useRef(false);

  useExitLock(step.name === 'importing' && !shouldOpenHub);

  useEffect(() => {
    if (shouldOpenHub) {
      // A reset also drops the tabs' state, such as a filter on an old record.
      navigation.reset({index: 0, routes: [{name: 'Tabs'}]});
    }
  }, [navigation, shouldOpenHub]);

  async function chooseFile(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsPicking(true);
    try {
      const file = await pickBackupFile(dependencies);
      if (file !== null) {
        setStep({name: 'validating', percent: 0});
        // Parsing the JSON blocks the thread, so the progress card renders first.
        await yieldToEventLoop();
        const backup = await validateBackupText(file.text, percent =>
          setStep({name: 'validating', percent}),
        );
        setStep({
          name: 'preview',
          file: {fileName: file.name, backup},
          hasWriteFailed: false,
        });
      }
    } catch (error) {
      setStep({
        name: 'rejected',
        problem:
          error instanceof BackupError ? error.problem : {code: 'unreadable'},
      });
    }
    setIsPicking(false);
    isLocked.current = false;
  }

  async function confirmImport(file: ValidatedFile): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setStep({name: 'importing', file, percent: 0});
    try {
      await runWrite(() =>
        importBackup(dependencies, file.backup, percent =>
          setStep({name: 'importing', file, percent}),
        ),
      );
    } catch {
      setStep({name: 'preview', file, hasWriteFailed: true});
      isLocked.current = false;
      return;
    }
    // When the import completes onboarding, the navigator opens the Hub itself.
    setShouldOpenHub(onboarded);
    showToast(t('backup.import.done'));
  }

  return {step, isPicking, chooseFile, confirmImport};
}

import {useTranslation} from 'react-i18next';
import {showToast} from '@components/organisms/Toast';
import {MAX_BACKUP_MEGABYTES} from '@ledger/backup/format';
import {exportBackup as exportBackupFile} from '@services/backupExport';
import {FileTooLargeError} from '@services/textFiles';
import {useExportLock} from './useExportLock';
import {useLedgerWrite} from './useLedgerWrite';

/** `exportBackup` reports a success or a failure in a toast, and never rejects. */
export function useBackupExport() {
  const {t} = useTranslation();
  const runWrite = useLedgerWrite();
  const {runExport, isExporting} = useExportLock();

  async function saveBackup(onFileReady: () => void): Promise<void> {
    try {
      const outcome = await runWrite(dependencies =>
        exportBackupFile(dependencies, onFileReady),
      );
      if (outcome === 'saved') {
        showToast(t('backup.export.saved'));
      }
    } catch (error) {
      showToast(
        error instanceof FileTooLargeError
          ? t('backup.export.tooLarge', {megabytes: MAX_BACKUP_MEGABYTES})
          : t('backup.export.failed'),
        'danger',
      );
    }
  }

  return {exportBackup: () => runExport(saveBackup), isExporting};
}

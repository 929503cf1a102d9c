import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/organisms/Toast';
import {MAX_BACKUP_MEGABYTES} from '@ledger/backup/format';
import {exportBackup as exportBackupFile} from '@services/backupExport';
import {FileTooLargeError} from '@services/textFiles';
import {useLedgerWrite} from './useLedgerWrite';

/** `exportBackup` reports a success or a failure in a toast, and never rejects. */
export function useBackupExport() {
  const {t} = useTranslation();
  const runWrite = useLedgerWrite();
  const [isExporting, setIsExporting] = useState(false);
  const isLocked = useRef(false);

  async function exportBackup(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsExporting(true);
    try {
      if ((await runWrite(exportBackupFile)) === 'saved') {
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
    isLocked.current = false;
    setIsExporting(false);
  }

  return {exportBackup, isExporting};
}

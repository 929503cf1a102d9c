import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/organisms/Toast';
import {MAX_BACKUP_MEGABYTES} from '@ledger/backup/format';
import {exportBackup as exportBackupFile} from '@services/backupExport';
import {FileTooLargeError} from '@services/textFiles';
import {useLedgerWrite} from './useLedgerWrite';

/**
 * iOS never reports a share sheet that an extension closed on cancellation, so
 * the lock also ends this long after the file is built. The sheet is up by then.
 */
const SHARE_SHEET_TIMEOUT_MS = 5000;

/** `exportBackup` reports a success or a failure in a toast, and never rejects. */
export function useBackupExport() {
  const {t} = useTranslation();
  const runWrite = useLedgerWrite();
  const [isExporting, setIsExporting] = useState(false);
  const isLocked = useRef(false);

  function releaseLock(): void {
    isLocked.current = false;
    setIsExporting(false);
  }

  async function exportBackup(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsExporting(true);
    let releaseTimer: ReturnType<typeof setTimeout> | undefined;
    try {
      const outcome = await runWrite(dependencies =>
        exportBackupFile(dependencies, () => {
          releaseTimer = setTimeout(releaseLock, SHARE_SHEET_TIMEOUT_MS);
        }),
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
    clearTimeout(releaseTimer);
    releaseLock();
  }

  return {exportBackup, isExporting};
}

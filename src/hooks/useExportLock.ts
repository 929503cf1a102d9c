import {useRef, useState} from 'react';

/**
 * iOS never reports a share sheet that an extension closed on cancellation, so
 * the lock also ends this long after the file is built. The sheet is up by then.
 */
const SHARE_SHEET_TIMEOUT_MS = 5000;

/** Runs one file export at a time. `runExport` ignores a call during another. */
export function useExportLock() {
  const [isExporting, setIsExporting] = useState(false);
  const isLocked = useRef(false);

  function releaseLock(): void {
    isLocked.current = false;
    setIsExporting(false);
  }

  async function runExport(
    exportFile: (onFileReady: () => void) => Promise<void>,
  ): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsExporting(true);
    let releaseTimer: ReturnType<typeof setTimeout> | undefined;
    try {
      await exportFile(() => {
        releaseTimer = setTimeout(releaseLock, SHARE_SHEET_TIMEOUT_MS);
      });
    } finally {
      clearTimeout(releaseTimer);
      releaseLock();
    }
  }

  return {runExport, isExporting};
}

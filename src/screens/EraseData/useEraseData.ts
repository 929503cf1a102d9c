import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/organisms/Toast';
import {useExitLock} from '@hooks/useExitLock';
import {useLedgerWrite} from '@hooks/useLedgerWrite';
import {getPresetCategoryNames} from '@i18n/createI18n';
import {eraseAllData} from '@services/dataReplacement';

export const CONFIRMATION_WORD = 'ERASE';

/** A successful erase resets `onboarded`, so the navigator closes the screen. */
export function useEraseData() {
  const {t} = useTranslation();
  const runWrite = useLedgerWrite();
  const [confirmation, setConfirmation] = useState('');
  const [status, setStatus] = useState<'idle' | 'erasing' | 'failed'>('idle');
  const isLocked = useRef(false);
  const typedWord = confirmation.trim();
  const isConfirmed = typedWord === CONFIRMATION_WORD;
  const isMistyped = !CONFIRMATION_WORD.startsWith(typedWord);

  useExitLock(status === 'erasing');

  async function confirmErase(): Promise<void> {
    if (!isConfirmed || isLocked.current) {
      return;
    }
    isLocked.current = true;
    setStatus('erasing');
    try {
      const {isCleanupComplete} = await runWrite(dependencies =>
        eraseAllData(dependencies, getPresetCategoryNames(t)),
      );
      if (isCleanupComplete) {
        showToast(t('backup.erase.done'));
      } else {
        showToast(t('backup.erase.cleanupFailed'), 'danger');
      }
    } catch {
      setStatus('failed');
      isLocked.current = false;
    }
  }

  return {
    confirmation,
    setConfirmation,
    isConfirmed,
    isMistyped,
    status,
    confirmErase,
  };
}

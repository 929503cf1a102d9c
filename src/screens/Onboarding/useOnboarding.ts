import {useState} from 'react';
import {useSettings} from '@context/settings';
import {useErrorMessages} from '@hooks/useErrorMessages';
import {useLedgerWrite} from '@hooks/useLedgerWrite';
import {completeOnboarding} from '@services/onboarding';

export function useOnboarding() {
  const runWrite = useLedgerWrite();
  const {describeWriteError} = useErrorMessages();
  const [currency, setCurrency] = useState(useSettings().currency);
  const [allowReminders, setAllowReminders] = useState(true);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);

  async function finishOnboarding() {
    setIsSaving(true);
    setSaveError(null);
    try {
      await runWrite(dependencies =>
        completeOnboarding(dependencies, {currency, allowReminders}),
      );
    } catch (error) {
      setSaveError(describeWriteError(error));
    }
    setIsSaving(false);
  }

  return {
    currency,
    setCurrency,
    allowReminders,
    setAllowReminders,
    isSaving,
    saveError,
    finishOnboarding,
  };
}

import {useCallback, useEffect} from 'react';
import {useDependencies} from '@context/dependencies';
import {refreshReminders} from './refreshReminders';
import {useForegroundListener} from './useForegroundListener';

/** Refreshes the reminders on start and on foreground. `useLedgerWrite` does so after a write. */
export function useReminderRefresh(): void {
  const dependencies = useDependencies();
  const startRefresh = useCallback(() => {
    refreshReminders(dependencies);
  }, [dependencies]);

  useEffect(startRefresh, [startRefresh]);
  useForegroundListener(startRefresh);
}

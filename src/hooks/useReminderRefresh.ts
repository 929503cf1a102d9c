import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {useDependencies} from '@context/dependencies';
import {refreshReminders} from './refreshReminders';
import {useForegroundListener} from './useForegroundListener';

/** Refreshes the reminders on start, on foreground and after every write. */
export function useReminderRefresh(): void {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const startRefresh = useCallback(() => {
    refreshReminders(dependencies);
  }, [dependencies]);

  useEffect(startRefresh, [startRefresh]);
  useForegroundListener(startRefresh);

  // A failed write counts too: an erase may have cancelled the triggers first.
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(event => {
        if (
          event.type === 'updated' &&
          (event.action.type === 'success' || event.action.type === 'error')
        ) {
          startRefresh();
        }
      }),
    [queryClient, startRefresh],
  );
}

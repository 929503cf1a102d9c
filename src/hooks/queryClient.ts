import {
  notifyManager,
  QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import {useCallback} from 'react';

/** Prefixes the key of every query that a write makes stale. */
export const STORED_DATA_KEY = 'storedData';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode would pause everything while offline. Unused
      // results are dropped at once, so a form never prefills from a stale one.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
      },
    },
  });
}

/** Returns a function that reloads every mounted screen. */
export function useReloadStoredData(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const filters = {queryKey: [STORED_DATA_KEY]};
    // Invalidation alone would keep a first load that began before the write.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
    // Components are notified of the new data on a later timer turn.
    await new Promise<void>(resolve => notifyManager.schedule(resolve));
  }, [queryClient]);
}

import {useCallback} from 'react';
import {useDependencies} from '@context/dependencies';
import type {ServiceDependencies} from '@services/dependencies';
import {useReloadStoredData} from './queryClient';
import {refreshReminders} from './refreshReminders';

export type WriteOperation<Result> = (
  dependencies: ServiceDependencies,
) => Promise<Result>;

/**
 * Returns the function through which every write runs. It resolves once all
 * mounted screens have reloaded, and rejects with the operation's error.
 */
export function useLedgerWrite() {
  const dependencies = useDependencies();
  const reloadStoredData = useReloadStoredData();

  return useCallback(
    async <Result>(operation: WriteOperation<Result>): Promise<Result> => {
      try {
        const result = await operation(dependencies);
        await reloadStoredData();
        return result;
      } finally {
        // Not awaited, so it never delays or fails a save. It follows a failed
        // write too: an erase may have cancelled the triggers first.
        refreshReminders(dependencies);
      }
    },
    [dependencies, reloadStoredData],
  );
}

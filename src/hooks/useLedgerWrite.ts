import {useMutation} from '@tanstack/react-query';
import {useDependencies} from '@context/dependencies';
import type {ServiceDependencies} from '@services/dependencies';
import {useReloadStoredData} from './queryClient';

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
  const {mutateAsync} = useMutation({
    mutationFn: (operation: WriteOperation<unknown>) => operation(dependencies),
    onSuccess: reloadStoredData,
  });
  return mutateAsync as <Result>(
    operation: WriteOperation<Result>,
  ) => Promise<Result>;
}

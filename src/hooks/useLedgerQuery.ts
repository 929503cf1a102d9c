import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {LoadState} from '@components/templates/LoadBoundary';
import {useDependencies} from '@context/dependencies';
import type {ServiceDependencies} from '@services/dependencies';
import {STORED_DATA_KEY, useReloadStoredData} from './queryClient';

/**
 * Loads stored data, and again after every write. `key` must hold each input of
 * `load`. While a new key loads, the previous result stays on screen.
 */
export function useLedgerQuery<Data>(
  key: readonly unknown[],
  load: (dependencies: ServiceDependencies) => Promise<Data>,
): LoadState<Data> {
  const dependencies = useDependencies();
  const retry = useReloadStoredData();
  const {data, isError} = useQuery({
    queryKey: [STORED_DATA_KEY, ...key],
    queryFn: () => load(dependencies),
    placeholderData: keepPreviousData,
  });
  return {data, hasFailed: isError, retry};
}

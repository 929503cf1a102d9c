import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import type {LoadState} from '@components/templates/LoadBoundary';
import {useDependencies} from '@context/dependencies';
import type {ServiceDependencies} from '@services/dependencies';
import type {MovementCursor, MovementPage} from '@services/repository';
import {STORED_DATA_KEY, useReloadStoredData} from './queryClient';

/** Like `useLedgerQuery`, for pages. A write reloads all the loaded pages. */
export function usePagedQuery<Page extends MovementPage>(
  key: readonly unknown[],
  loadPage: (
    dependencies: ServiceDependencies,
    cursor: MovementCursor | null,
  ) => Promise<Page>,
): LoadState<Page[]> & {loadNextPage(): void} {
  const dependencies = useDependencies();
  const retry = useReloadStoredData();
  const {data, isError, hasNextPage, fetchNextPage} = useInfiniteQuery({
    queryKey: [STORED_DATA_KEY, ...key],
    queryFn: ({pageParam}) => loadPage(dependencies, pageParam),
    initialPageParam: null as MovementCursor | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
  });

  function loadNextPage() {
    if (hasNextPage) {
      // Cancelling a reload in progress would leave stale pages on screen.
      fetchNextPage({cancelRefetch: false});
    }
  }

  return {data: data?.pages, hasFailed: isError, retry, loadNextPage};
}

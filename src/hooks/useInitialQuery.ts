import {useQuery} from '@tanstack/react-query';
import {useId} from 'react';
import type {LoadState} from '@components/templates/LoadBoundary';
import {useDependencies} from '@context/dependencies';
import type {ServiceDependencies} from '@services/dependencies';

/** Loads once for each mount, for a form: no reload can replace what is typed. */
export function useInitialQuery<Data>(
  load: (dependencies: ServiceDependencies) => Promise<Data>,
): LoadState<Data> {
  const dependencies = useDependencies();
  const {data, isError, refetch} = useQuery({
    queryKey: ['initialData', useId()],
    queryFn: () => load(dependencies),
  });
  return {data, hasFailed: isError, retry: refetch};
}

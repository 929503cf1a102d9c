import {useEffect, useState} from 'react';
import type {MovementFilter} from '@ledger/movementFilter';
import type {TabScreenProps} from '@navigation/routes';

const SEARCH_DEBOUNCE_MS = 200;
const EMPTY_FILTER: MovementFilter = {};

interface PendingSearch {
  text: string;
  /** The search is dropped if another filter replaces this one first. */
  baseFilter: MovementFilter;
}

/**
 * The filter lives in the route's params, so a screen that opens History
 * replaces it, search included, and pressing the tab keeps it.
 */
export function useHistoryFilter({
  route,
  navigation,
}: TabScreenProps<'History'>) {
  const appliedFilter = route.params?.filter ?? EMPTY_FILTER;
  const [search, setSearch] = useState<PendingSearch | null>(null);
  const pendingText = search?.baseFilter === appliedFilter ? search.text : null;

  useEffect(() => {
    if (pendingText === null) {
      return;
    }
    const timeout = setTimeout(() => {
      navigation.setParams({
        filter: {...appliedFilter, searchText: pendingText},
      });
      setSearch(null);
    }, SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [appliedFilter, pendingText, navigation]);

  return {
    /** What the list loads. Its search text lags behind typing. */
    appliedFilter,
    /** What the controls show. */
    filter:
      pendingText === null
        ? appliedFilter
        : {...appliedFilter, searchText: pendingText},
    setFilter: (filter: MovementFilter) => navigation.setParams({filter}),
    setSearchText: (text: string) =>
      setSearch({text, baseFilter: appliedFilter}),
  };
}

import {useMemo} from 'react';
import {usePagedQuery} from '@hooks/usePagedQuery';
import type {MovementFilter} from '@ledger/movementFilter';
import {loadHistoryPage, loadHistoryTotals} from '@services/history';
import {toTimeline, type TimelinePage} from './mappers';

/**
 * The totals load with the first page, in one query, so they always belong to
 * the same filter as the rows.
 */
export function useTimeline(filter: MovementFilter) {
  const {data: pages, ...state} = usePagedQuery<TimelinePage>(
    ['history', filter],
    async (dependencies, cursor) => ({
      ...(await loadHistoryPage(dependencies, filter, cursor)),
      filterKey: JSON.stringify(filter),
      totals: cursor ? null : await loadHistoryTotals(dependencies, filter),
    }),
  );
  const data = useMemo(() => pages && toTimeline(pages), [pages]);
  return {...state, data};
}

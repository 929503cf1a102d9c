import {useTranslation} from 'react-i18next';
import {AppText} from '@components/atoms/AppText';
import {useLedgerQuery} from '@hooks/useLedgerQuery';
import type {MovementFilter} from '@ledger/movementFilter';
import {loadHistoryTotals} from '@services/history';

/** Previews the size of the result. History itself reports a failed load. */
export function MatchCount({filter}: {filter: MovementFilter}) {
  const {t} = useTranslation();
  const {data: totals} = useLedgerQuery(
    ['historyTotals', filter],
    dependencies => loadHistoryTotals(dependencies, filter),
  );
  const searchText = filter.searchText?.trim();

  if (!totals) {
    return null;
  }
  const count = totals.movementCount;
  return (
    <AppText
      aria-live="polite"
      variant="caption"
      color="textMuted"
      align="center"
      numberOfLines={1}>
      {searchText
        ? t('history.panel.searchMatchCount', {count, searchText})
        : t('history.panel.matchCount', {count})}
    </AppText>
  );
}

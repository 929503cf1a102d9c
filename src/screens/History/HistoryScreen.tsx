import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {useCsvExport} from '@hooks/useCsvExport';
import type {TabScreenProps} from '@navigation/routes';
import {EmptyTimeline} from './partials/EmptyTimeline';
import {FilterBar} from './partials/FilterBar';
import {TimelineList} from './partials/TimelineList';
import {useHistoryFilter} from './useHistoryFilter';
import {useTimeline} from './useTimeline';

export function HistoryScreen({route, navigation}: TabScreenProps<'History'>) {
  const {t} = useTranslation();
  const {filter, appliedFilter, setFilter, setSearchText} = useHistoryFilter({
    route,
    navigation,
  });
  const {exportCsv, isExporting} = useCsvExport();
  const timelineState = useTimeline(appliedFilter);
  const isLedgerEmpty = timelineState.data?.totals.isLedgerEmpty ?? false;

  return (
    <ScreenLayout
      variant="tab"
      title={t('common.tabs.History')}
      headerAction={
        <>
          {!isLedgerEmpty && (
            <IconButton
              label={t('history.exportCsv')}
              icon="tray-arrow-up"
              disabled={isExporting}
              onPress={() => exportCsv(filter)}
            />
          )}
          <IconButton
            label={t('insights.title')}
            icon="chart-box-outline"
            onPress={() => navigation.navigate('Insights')}
          />
        </>
      }>
      {!isLedgerEmpty && (
        <FilterBar
          filter={filter}
          onChange={setFilter}
          onSearchTextChange={setSearchText}
          onOpenPanel={() => navigation.navigate('HistoryFilters', {filter})}
        />
      )}
      <LoadBoundary state={timelineState}>
        {({filterKey, totals, items}) =>
          totals.movementCount === 0 ? (
            <EmptyTimeline
              isLedgerEmpty={isLedgerEmpty}
              onClearFilters={() => setFilter({})}
            />
          ) : (
            // A new list for each filter has no scroll anchor from the last one.
            <TimelineList
              key={filterKey}
              items={items}
              filter={appliedFilter}
              onEndReached={timelineState.loadNextPage}
            />
          )
        }
      </LoadBoundary>
    </ScreenLayout>
  );
}

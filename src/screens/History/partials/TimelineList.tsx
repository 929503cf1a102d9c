import {useScrollToTop} from '@react-navigation/native';
import type {FlashListRef, ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {Keyboard} from 'react-native';
import {CardSegment} from '@components/atoms/Card';
import {MovementRow} from '@components/molecules/MovementRow';
import {ScreenList} from '@components/templates/ScreenList';
import {useCatalog} from '@context/catalog';
import {useMovementEditor} from '@hooks/useMovementEditor';
import type {MovementFilter} from '@ledger/movementFilter';
import type {TimelineItem} from '../mappers';
import {DayHeader} from './DayHeader';
import {TotalsBar} from './TotalsBar';

/** About two screens. Without a limit, a fast scroll leaves more rows mounted. */
const MAX_RECYCLED_ITEMS = 20;

interface TimelineListProps {
  items: readonly TimelineItem[];
  /** A new object returns the list to the top, even if its conditions are equal. */
  filter: MovementFilter;
  onEndReached(): void;
}

const getItemKey = (item: TimelineItem) => item.key;
const getItemKind = (item: TimelineItem) => item.kind;

export function TimelineList({items, filter, onEndReached}: TimelineListProps) {
  const catalog = useCatalog();
  const editMovement = useMovementEditor();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const dayIndices = useMemo(
    () => items.flatMap((item, index) => (item.kind === 'day' ? [index] : [])),
    [items],
  );
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [filter]);

  const renderItem = useCallback(
    ({item, target}: ListRenderItemInfo<TimelineItem>) => {
      switch (item.kind) {
        case 'totals':
          return <TotalsBar totals={item.totals} />;
        case 'day':
          return (
            <DayHeader
              date={item.date}
              total={item.total}
              isSticky={target === 'StickyHeader'}
            />
          );
        case 'movement':
          return (
            <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
              <MovementRow
                movement={item.movement}
                catalog={catalog}
                onPress={editMovement}
              />
            </CardSegment>
          );
      }
    },
    [catalog, editMovement],
  );

  return (
    <ScreenList
      ref={listRef}
      testID="history-timeline"
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemKind}
      renderItem={renderItem}
      stickyHeaderIndices={dayIndices}
      maxItemsInRecyclePool={MAX_RECYCLED_ITEMS}
      // A movement that is added above the viewport must not shift the rows.
      maintainVisibleContentPosition={{disabled: false}}
      onEndReached={onEndReached}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

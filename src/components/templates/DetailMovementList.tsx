import type {FlashListRef} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import type {Catalog, Movement} from '@ledger/entities';
import {CardSegment} from '../atoms/Card';
import {MovementRow} from '../molecules/MovementRow';
import {ScreenList} from './ScreenList';

interface DetailMovementListProps {
  header: ReactElement;
  empty: ReactElement;
  movements: readonly Movement[];
  catalog: Catalog;
  onMovementPress(movement: Movement): void;
  onEndReached(): void;
  ref?: Ref<FlashListRef<Movement>>;
}

/** The body of a goal's, asset's or direction's screen. */
export function DetailMovementList({
  movements,
  catalog,
  onMovementPress,
  ...listProps
}: DetailMovementListProps) {
  return (
    <ScreenList
      data={movements}
      keyExtractor={movement => movement.id}
      renderItem={({item, index}) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === movements.length - 1}>
          <MovementRow
            variant="detail"
            movement={item}
            catalog={catalog}
            onPress={onMovementPress}
          />
        </CardSegment>
      )}
      {...listProps}
    />
  );
}

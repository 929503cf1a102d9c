import {DeletedRecordScreen} from '@components/templates/DeletedRecordScreen';
import {useCatalog} from '@context/catalog';
import type {RootScreenProps} from '@navigation/routes';
import {DirectionDetail} from './partials/DirectionDetail';

export function DirectionDetailScreen({
  route,
}: RootScreenProps<'DirectionDetail'>) {
  const direction = useCatalog().directions.find(
    ({id}) => id === route.params.directionId,
  );
  return direction ? (
    <DirectionDetail direction={direction} />
  ) : (
    <DeletedRecordScreen />
  );
}

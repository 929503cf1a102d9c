import {DeletedRecordScreen} from '@components/templates/DeletedRecordScreen';
import {useCatalog} from '@context/catalog';
import type {RootScreenProps} from '@navigation/routes';
import {GoalDetail} from './partials/GoalDetail';

export function GoalDetailScreen({route}: RootScreenProps<'GoalDetail'>) {
  const goal = useCatalog().goals.find(({id}) => id === route.params.goalId);
  return goal ? <GoalDetail goal={goal} /> : <DeletedRecordScreen />;
}

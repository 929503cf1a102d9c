import {useTranslation} from 'react-i18next';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {useCatalog} from '@context/catalog';
import {useInitialQuery} from '@hooks/useInitialQuery';
import type {RootScreenProps} from '@navigation/routes';
import {loadEntryContext} from '@services/movementLoaders';
import {SpendingForm} from './partials/SpendingForm';

export function GoalSpendingScreen({route}: RootScreenProps<'GoalSpending'>) {
  const {t} = useTranslation();
  const goal = useCatalog().goals.find(({id}) => id === route.params.goalId);
  const contextState = useInitialQuery(loadEntryContext);
  return (
    <ScreenLayout variant="modal" title={t('savings.spending.title')}>
      <LoadBoundary state={contextState}>
        {({sums}) => goal && <SpendingForm goal={goal} sums={sums} />}
      </LoadBoundary>
    </ScreenLayout>
  );
}

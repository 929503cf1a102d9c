import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import {MoreActionsButton} from '@components/molecules/MoreActionsButton';
import {Notice} from '@components/molecules/Notice';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {DetailMovementList} from '@components/templates/DetailMovementList';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {getGoalTone} from '@constants/goalColors';
import {useToday} from '@context/today';
import {combineLoadStates} from '@hooks/combineLoadStates';
import {useContainerActions} from '@hooks/useContainerActions';
import {useContainerTotals} from '@hooks/useContainerTotals';
import {useDetailMovementList} from '@hooks/useDetailMovementList';
import type {Goal} from '@ledger/entities';
import {getGoalProgress} from '@ledger/goals';
import type {Hundredths} from '@ledger/money';
import {GoalButtons} from './GoalButtons';
import {GoalProgressCard} from './GoalProgressCard';

export function GoalDetail({goal}: {goal: Goal}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const reference = {kind: 'goal', id: goal.id} as const;
  const totalsState = useContainerTotals(reference);
  const listState = useDetailMovementList(reference);
  const editGoal = () => navigation.navigate('GoalForm', {goalId: goal.id});
  const {openMenu, restoreContainer} = useContainerActions(
    {...goal, ...reference},
    editGoal,
  );

  function renderHeader(saved: Hundredths) {
    const progress = getGoalProgress(goal, saved, today);
    return (
      <>
        {goal.archived && (
          <Notice
            kind="info"
            message={t('containers.goal.archivedNotice')}
            action={{label: t('common.restore'), onPress: restoreContainer}}
          />
        )}
        {progress.isOverdue && (
          <Notice
            kind="warning"
            message={t('savings.detail.overdueNotice')}
            action={{
              label: t('savings.detail.changeDeadline'),
              onPress: editGoal,
            }}
          />
        )}
        <GoalProgressCard goal={goal} progress={progress} />
        <GoalButtons goal={goal} saved={saved} />
        <SectionHeader title={t('savings.detail.transfers')} />
      </>
    );
  }

  return (
    <ScreenLayout
      variant="detail"
      title={goal.name}
      headerAction={<MoreActionsButton onPress={openMenu} />}>
      <LoadBoundary state={combineLoadStates(totalsState, listState)}>
        {([totals, listProps]) => (
          <DetailMovementList
            header={renderHeader(totals.total)}
            empty={
              <EmptyState
                icon="swap-horizontal"
                tone={getGoalTone(goal.color)}
                title={t('savings.detail.emptyTitle')}
                message={t('savings.detail.emptyMessage')}
              />
            }
            {...listProps}
          />
        )}
      </LoadBoundary>
    </ScreenLayout>
  );
}

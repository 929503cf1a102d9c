import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {ArchivedSection} from '@components/organisms/ArchivedSection';
import {SummaryCard} from '@components/organisms/SummaryCard';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {useFormatter} from '@context/formatter';
import {useToday} from '@context/today';
import {useLedgerQuery} from '@hooks/useLedgerQuery';
import {getIsoMonth} from '@ledger/dates';
import type {TabScreenProps} from '@navigation/routes';
import {loadSavingsOverview} from '@services/savings';
import {GoalCard} from './partials/GoalCard';

export function SavingsScreen({navigation}: TabScreenProps<'Savings'>) {
  const {t} = useTranslation();
  const {formatAmount, formatMonthName} = useFormatter();
  const today = useToday();
  const overviewState = useLedgerQuery(['savings', today], dependencies =>
    loadSavingsOverview(dependencies, today),
  );
  const openGoalForm = () => navigation.navigate('GoalForm', {});
  const openGoal = (goalId: string) =>
    navigation.navigate('GoalDetail', {goalId});

  return (
    <ScreenLayout
      variant="tab"
      title={t('common.tabs.Savings')}
      headerAction={
        <Button
          size="compact"
          icon="plus"
          label={t('savings.newGoal')}
          onPress={openGoalForm}
        />
      }>
      <LoadBoundary state={overviewState}>
        {({total, monthInflow, remaining, goals}) => {
          const currentGoals = goals.filter(({goal}) => !goal.archived);
          const archivedGoals = goals.filter(({goal}) => goal.archived);
          return (
            <ScreenScroll>
              <SummaryCard
                label={t('savings.saved')}
                amount={total}
                amountTestID="savings-total"
                figures={[
                  {
                    label: t('savings.addedInMonth', {
                      month: formatMonthName(getIsoMonth(today)),
                    }),
                    amount: monthInflow,
                  },
                  {label: t('savings.leftToSave'), amount: remaining},
                ]}
              />
              {currentGoals.map(({goal, progress}) => (
                <GoalCard
                  key={goal.id}
                  goal={goal}
                  progress={progress}
                  onPress={() => openGoal(goal.id)}
                />
              ))}
              {currentGoals.length === 0 && (
                <EmptyState
                  {...MOVEMENT_TYPE_ICONS.save_in}
                  title={t('savings.empty.title')}
                  message={t('savings.empty.message')}>
                  <Button
                    label={t('savings.empty.action')}
                    onPress={openGoalForm}
                  />
                </EmptyState>
              )}
              <ArchivedSection
                records={archivedGoals.map(({goal, progress}) => ({
                  id: goal.id,
                  icon: MOVEMENT_TYPE_ICONS.save_in.icon,
                  title: goal.name,
                  subtitle: t('savings.targetAmount', {
                    target: formatAmount(goal.target),
                  }),
                  amount: progress.saved,
                }))}
                onRecordPress={openGoal}
              />
            </ScreenScroll>
          );
        }}
      </LoadBoundary>
    </ScreenLayout>
  );
}

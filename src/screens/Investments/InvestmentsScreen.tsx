import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {ArchivedSection} from '@components/organisms/ArchivedSection';
import {SummaryCard} from '@components/organisms/SummaryCard';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {DIRECTION_CATEGORY_ICONS, MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {useFormatter} from '@context/formatter';
import {useToday} from '@context/today';
import {useLedgerQuery} from '@hooks/useLedgerQuery';
import {getIsoMonth} from '@ledger/dates';
import type {TabScreenProps} from '@navigation/routes';
import {loadInvestmentsOverview} from '@services/investments';
import {DirectionCard} from './partials/DirectionCard';

export function InvestmentsScreen({navigation}: TabScreenProps<'Investments'>) {
  const {t} = useTranslation();
  const {formatMonthName} = useFormatter();
  const today = useToday();
  const overviewState = useLedgerQuery(['investments', today], dependencies =>
    loadInvestmentsOverview(dependencies, today),
  );
  const openDirectionForm = () => navigation.navigate('DirectionForm', {});
  const openDirection = (directionId: string) =>
    navigation.navigate('DirectionDetail', {directionId});

  return (
    <ScreenLayout
      variant="tab"
      title={t('common.tabs.Investments')}
      headerAction={
        <Button
          size="compact"
          icon="plus"
          label={t('investments.newDirection')}
          onPress={openDirectionForm}
        />
      }>
      <LoadBoundary state={overviewState}>
        {({total, monthInflow, yearInflow, directions}) => {
          const currentDirections = directions.filter(
            ({direction}) => !direction.archived,
          );
          const archivedDirections = directions.filter(
            ({direction}) => direction.archived,
          );
          return (
            <ScreenScroll>
              <SummaryCard
                label={t('investments.invested')}
                amount={total}
                amountTestID="investments-total"
                figures={[
                  {
                    label: t('investments.inMonth', {
                      month: formatMonthName(getIsoMonth(today)),
                    }),
                    amount: monthInflow,
                  },
                  {label: t('investments.thisYear'), amount: yearInflow},
                ]}
              />
              {currentDirections.map(summary => (
                <DirectionCard
                  key={summary.direction.id}
                  {...summary}
                  onPress={() => openDirection(summary.direction.id)}
                />
              ))}
              {currentDirections.length === 0 && (
                <EmptyState
                  {...MOVEMENT_TYPE_ICONS.invest_in}
                  title={t('investments.empty.title')}
                  message={t('investments.empty.message')}>
                  <Button
                    label={t('investments.empty.action')}
                    onPress={openDirectionForm}
                  />
                </EmptyState>
              )}
              <ArchivedSection
                records={archivedDirections.map(({direction, totals}) => ({
                  id: direction.id,
                  icon: DIRECTION_CATEGORY_ICONS[direction.category],
                  title: direction.name,
                  subtitle: t(
                    `ledger.directionCategories.${direction.category}`,
                  ),
                  amount: totals.total,
                }))}
                onRecordPress={openDirection}
              />
            </ScreenScroll>
          );
        }}
      </LoadBoundary>
    </ScreenLayout>
  );
}

import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {SectionHeader} from '@components/molecules/SectionHeader';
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
import {
  loadInvestmentsOverview,
  type DirectionSummary,
} from '@services/investments';
import {DirectionCard} from './partials/DirectionCard';

export function InvestmentsScreen({navigation}: TabScreenProps<'Investments'>) {
  const {t} = useTranslation();
  const {formatMonthName} = useFormatter();
  const today = useToday();
  const overviewState = useLedgerQuery(['investments', today], dependencies =>
    loadInvestmentsOverview(dependencies, today),
  );
  const openDirectionForm = () => navigation.navigate('DirectionForm', {});

  const renderCard = (summary: DirectionSummary) => (
    <DirectionCard
      key={summary.direction.id}
      {...summary}
      onPress={() =>
        navigation.navigate('DirectionDetail', {
          directionId: summary.direction.id,
        })
      }
    />
  );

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
                label={t('investments.contributed')}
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
              {currentDirections.map(renderCard)}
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
              {archivedDirections.length > 0 && (
                <SectionHeader title={t('containers.archivedSection')} />
              )}
              {archivedDirections.map(renderCard)}
            </ScreenScroll>
          );
        }}
      </LoadBoundary>
    </ScreenLayout>
  );
}

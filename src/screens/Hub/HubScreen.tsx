import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {IconButton} from '@components/atoms/IconButton';
import {MovementRow} from '@components/molecules/MovementRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SummaryCard} from '@components/organisms/SummaryCard';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {useCatalog} from '@context/catalog';
import {useFormatter} from '@context/formatter';
import {useToday} from '@context/today';
import {useLedgerQuery} from '@hooks/useLedgerQuery';
import {useMovementEditor} from '@hooks/useMovementEditor';
import {getIsoMonth} from '@ledger/dates';
import type {TabScreenProps} from '@navigation/routes';
import {loadHubSummary} from '@services/hub';
import {AllocationChart} from './partials/AllocationChart';
import {BackupPrompt} from './partials/BackupPrompt';
import {FirstMovementPrompt} from './partials/FirstMovementPrompt';
import {QuickActions} from './partials/QuickActions';
import {RepeatChips} from './partials/RepeatChips';
import {ZoneTiles} from './partials/ZoneTiles';

export function HubScreen({navigation}: TabScreenProps<'Hub'>) {
  const {t} = useTranslation();
  const {formatMonthName} = useFormatter();
  const catalog = useCatalog();
  const today = useToday();
  const editMovement = useMovementEditor();
  const summaryState = useLedgerQuery(['hub', today], dependencies =>
    loadHubSummary(dependencies, today),
  );

  return (
    <ScreenLayout
      variant="tab"
      title={t('common.tabs.Hub')}
      headerAction={
        <>
          <IconButton
            label={t('insights.title')}
            icon="chart-box-outline"
            onPress={() => navigation.navigate('Insights')}
          />
          <IconButton
            label={t('hub.settings')}
            icon="cog-outline"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }>
      <LoadBoundary state={summaryState}>
        {summary => (
          <ScreenScroll>
            <SummaryCard
              label={t('hub.mainBalance')}
              amount={summary.zoneTotals.balance}
              amountTestID="hub-balance"
              figures={[
                {
                  label: t('hub.monthIncome', {
                    month: formatMonthName(getIsoMonth(today)),
                  }),
                  amount: summary.monthCashFlow.income,
                  testID: 'hub-month-income',
                },
                {
                  label: t('hub.monthExpenses'),
                  amount: summary.monthCashFlow.expenses,
                  testID: 'hub-month-expenses',
                },
              ]}
            />
            <QuickActions />
            <RepeatChips repeats={summary.repeatedMovements} />
            <ZoneTiles zoneTotals={summary.zoneTotals} />
            {summary.movementCount === 0 ? (
              <FirstMovementPrompt />
            ) : (
              <>
                <AllocationChart zoneTotals={summary.zoneTotals} />
                <BackupPrompt movementCount={summary.movementCount} />
                <SectionHeader
                  title={t('hub.latest')}
                  action={{
                    label: t('hub.seeAll'),
                    onPress: () => navigation.navigate('History', {filter: {}}),
                  }}
                />
                <Card isList>
                  {summary.latestMovements.map(movement => (
                    <MovementRow
                      key={movement.id}
                      movement={movement}
                      catalog={catalog}
                      onPress={editMovement}
                    />
                  ))}
                </Card>
              </>
            )}
          </ScreenScroll>
        )}
      </LoadBoundary>
    </ScreenLayout>
  );
}

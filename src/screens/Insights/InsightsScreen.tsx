import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import type {IsoMonth} from '@ledger/dates';
import {getMonthRange} from '@ledger/periods';
import type {RootScreenProps} from '@navigation/routes';
import {CashFlowCard} from './partials/CashFlowCard';
import {CategorySection} from './partials/CategorySection';
import {MonthStepper} from './partials/MonthStepper';
import {TotalHistoryCard} from './partials/TotalHistoryCard';
import {ZoneInflowCard} from './partials/ZoneInflowCard';
import {useInsights} from './useInsights';

export function InsightsScreen({navigation}: RootScreenProps<'Insights'>) {
  const {t} = useTranslation();
  const {state, selectMonth} = useInsights();

  function openHistory(categoryId: string, month: IsoMonth) {
    const filter = {
      reference: {kind: 'category', id: categoryId},
      range: getMonthRange(month),
    } as const;
    navigation.popTo('Tabs', {screen: 'History', params: {filter}});
  }

  return (
    <ScreenLayout variant="detail" title={t('insights.title')}>
      <LoadBoundary state={state}>
        {([insights, history]) =>
          insights === null ? (
            <ScreenScroll>
              <EmptyState
                icon="chart-box-outline"
                tone="balance"
                title={t('insights.empty.title')}
                message={t('insights.empty.message')}>
                <Button
                  label={t('insights.empty.action')}
                  onPress={() =>
                    navigation.navigate('Entry', {template: {type: 'income'}})
                  }
                />
              </EmptyState>
            </ScreenScroll>
          ) : (
            <>
              <MonthStepper
                month={insights.month}
                range={insights.browsableMonths}
                onChange={selectMonth}
              />
              <ScreenScroll>
                <CashFlowCard insights={insights} onSelectMonth={selectMonth} />
                <CategorySection
                  insights={insights}
                  onCategoryPress={id => openHistory(id, insights.month)}
                />
                <ZoneInflowCard zoneInflows={insights.zoneInflows} />
                <TotalHistoryCard history={history} month={insights.month} />
              </ScreenScroll>
            </>
          )
        }
      </LoadBoundary>
    </ScreenLayout>
  );
}

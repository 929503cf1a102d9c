import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {FitToWidth} from '@components/atoms/FitToWidth';
import {useFormatter} from '@context/formatter';
import {useToday} from '@context/today';
import {getIsoMonth, type IsoMonth} from '@ledger/dates';
import type {MonthEndTotal} from '@services/zoneTotalHistory';
import {describeMonthEnd} from '../mappers';
import {TotalLineChart} from './TotalLineChart';
import {ZoneSplit} from './ZoneSplit';

interface TotalHistoryCardProps {
  history: readonly MonthEndTotal[];
  month: IsoMonth;
}

export function TotalHistoryCard({history, month}: TotalHistoryCardProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const currentMonth = getIsoMonth(useToday());
  const [first] = history;
  const last = history[history.length - 1];
  if (!first || !last) {
    return null;
  }
  // The history lacks a future month, and any month while its year loads.
  const selected = history.find(entry => entry.month === month) ?? last;

  return (
    <Card>
      <AppText role="heading" variant="section">
        {t('insights.history.title')}
      </AppText>
      <View accessible>
        <FitToWidth>
          <Amount
            testID="insights-zone-total"
            value={selected.total}
            variant="title"
            color={selected.total < 0 ? 'negative' : 'text'}
          />
        </FitToWidth>
        <AppText variant="caption" color="textMuted">
          {describeMonthEnd(selected, first, currentMonth, formatter, t)}
        </AppText>
      </View>
      {history.length > 1 && (
        <TotalLineChart
          history={history}
          lastMonth={last.month}
          selectedMonth={selected.month}
        />
      )}
      <ZoneSplit zoneTotals={selected.zoneTotals} />
    </Card>
  );
}

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {FigureGrid} from '@components/molecules/FigureGrid';
import {getGainColor} from '@components/molecules/gainContent';
import {InlineAmount} from '@components/molecules/InlineAmount';
import {SplitLine} from '@components/molecules/SplitLine';
import {SPACING} from '@constants/tokens';
import type {IsoMonth} from '@ledger/dates';
import {clampMonth} from '@ledger/monthWindows';
import type {MonthInsights} from '@services/monthInsights';
import {LegendLabel} from './LegendLabel';
import {CASH_FLOW_SERIES, MonthBars} from './MonthBars';

interface CashFlowCardProps {
  insights: MonthInsights;
  onSelectMonth(month: IsoMonth): void;
}

export function CashFlowCard({insights, onSelectMonth}: CashFlowCardProps) {
  const {t} = useTranslation();
  const {month, browsableMonths, cashFlow, cashFlowWindow} = insights;
  const maxAmount = Math.max(
    ...cashFlowWindow.flatMap(({income, expenses}) => [income, expenses]),
  );

  return (
    <Card>
      <SplitLine>
        <AppText role="heading" variant="section">
          {t('insights.cashFlow.title')}
        </AppText>
        <View aria-hidden style={styles.legend}>
          {CASH_FLOW_SERIES.map(({key, tone}) => (
            <LegendLabel key={key} tone={tone} text={t(`insights.${key}`)} />
          ))}
        </View>
      </SplitLine>
      <View
        role="radiogroup"
        aria-label={t('insights.cashFlow.title')}
        style={styles.chart}>
        {cashFlowWindow.map(column => (
          <MonthBars
            key={column.month}
            cashFlow={column}
            maxAmount={maxAmount}
            isSelected={column.month === month}
            disabled={
              clampMonth(column.month, browsableMonths) !== column.month
            }
            onPress={() => onSelectMonth(column.month)}
          />
        ))}
      </View>
      <FigureGrid
        figures={[
          ...CASH_FLOW_SERIES.map(({key}) => ({
            label: t(`insights.${key}`),
            value: <InlineAmount value={cashFlow[key]} />,
          })),
          {
            label: t('insights.cashFlow.net'),
            value: (
              <InlineAmount
                testID="insights-net"
                value={cashFlow.net}
                signMode="always"
                color={getGainColor(cashFlow.net)}
              />
            ),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', gap: SPACING.gap},
  // Six touch targets need more than the card's inner width on a narrow phone.
  chart: {flexDirection: 'row', marginHorizontal: -SPACING.small},
});

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {FitToWidth} from '@components/atoms/FitToWidth';
import {Touchable} from '@components/atoms/Touchable';
import {RADIUS, SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {useTheme} from '@context/theme';
import type {Hundredths} from '@ledger/money';
import type {MonthCashFlow} from '@services/monthInsights';
import {getBarHeight} from '../chartGeometry';
import {describeCashFlow} from '../mappers';

const MAX_BAR_HEIGHT = 112;
const EMPTY_BAR_HEIGHT = 2;

export const CASH_FLOW_SERIES = [
  {key: 'income', tone: 'savings'},
  {key: 'expenses', tone: 'balance'},
] as const;

interface MonthBarsProps {
  cashFlow: MonthCashFlow;
  /** The amount that fills the chart's height. */
  maxAmount: Hundredths;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

export function MonthBars({
  cashFlow,
  maxAmount,
  isSelected,
  ...touchableProps
}: MonthBarsProps) {
  const {t} = useTranslation();
  const {colors, fills} = useTheme();
  const formatter = useFormatter();
  return (
    <Touchable
      role="radio"
      label={describeCashFlow(cashFlow, formatter, t)}
      aria-checked={isSelected}
      style={[
        styles.column,
        isSelected && {backgroundColor: colors.surfaceMuted},
      ]}
      {...touchableProps}>
      <View style={styles.bars}>
        {CASH_FLOW_SERIES.map(({key, tone}) => (
          <View
            key={key}
            style={[
              styles.bar,
              {
                height: getBarHeight(cashFlow[key], maxAmount, MAX_BAR_HEIGHT),
                backgroundColor:
                  cashFlow[key] > 0 ? fills[tone] : colors.outline,
              },
            ]}
          />
        ))}
      </View>
      <FitToWidth align="center">
        <AppText
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? 'text' : 'textMuted'}>
          {formatter.formatShortMonth(cashFlow.month)}
        </AppText>
      </FitToWidth>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    gap: 6,
    paddingHorizontal: SPACING.tiny,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.badge,
  },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
    height: MAX_BAR_HEIGHT,
  },
  bar: {width: 14, minHeight: EMPTY_BAR_HEIGHT, borderRadius: 5},
});

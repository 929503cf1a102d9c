import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {FitToWidth} from '@components/atoms/FitToWidth';
import {IconButton} from '@components/atoms/IconButton';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {addIsoMonths, type IsoMonth} from '@ledger/dates';
import type {MonthRange} from '@ledger/monthWindows';

interface MonthStepperProps {
  month: IsoMonth;
  range: MonthRange;
  onChange(month: IsoMonth): void;
}

/** Stays above the scrolling cards, since every one of them follows it. */
export function MonthStepper({month, range, onChange}: MonthStepperProps) {
  const {t} = useTranslation();
  const {formatMonthHeading} = useFormatter();

  function stepMonth(monthCount: number) {
    const nextMonth = addIsoMonths(month, monthCount);
    onChange(nextMonth);
    AccessibilityInfo.announceForAccessibility(formatMonthHeading(nextMonth));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        label={t('insights.previousMonth')}
        icon="chevron-left"
        disabled={month <= range.first}
        onPress={() => stepMonth(-1)}
      />
      <FitToWidth align="center" style={styles.heading}>
        <AppText role="heading" variant="section">
          {formatMonthHeading(month)}
        </AppText>
      </FitToWidth>
      <IconButton
        label={t('insights.nextMonth')}
        icon="chevron-right"
        disabled={month >= range.last}
        onPress={() => stepMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
  },
  heading: {flex: 1},
});

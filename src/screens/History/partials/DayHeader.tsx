import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {useTheme} from '@context/theme';
import type {IsoDate} from '@ledger/dates';
import type {Hundredths} from '@ledger/money';

interface DayHeaderProps {
  date: IsoDate;
  total: Hundredths;
  /** True for the copy that stays at the top, outside the list's padding. */
  isSticky: boolean;
}

export function DayHeader({date, total, isSticky}: DayHeaderProps) {
  const {colors} = useTheme();
  const {formatAmount, formatDayHeading} = useFormatter();
  const dateText = formatDayHeading(date);
  const totalText = formatAmount(total, 'always');
  return (
    <View
      accessible
      role="heading"
      aria-label={`${dateText}, ${totalText}`}
      aria-hidden={isSticky}
      style={[
        styles.header,
        {backgroundColor: colors.background},
        isSticky && styles.sticky,
      ]}>
      <AppText variant="captionStrong" color="textMuted" style={styles.date}>
        {dateText}
      </AppText>
      <AppText variant="captionStrong" color="textMuted">
        {totalText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.gap,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.small,
    paddingHorizontal: SPACING.tiny,
  },
  sticky: {paddingHorizontal: SPACING.gutter + SPACING.tiny},
  date: {flex: 1},
});

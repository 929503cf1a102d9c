import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import type {IsoDate} from '@ledger/dates';
import type {Hundredths} from '@ledger/money';

export function DayHeader({date, total}: {date: IsoDate; total: Hundredths}) {
  const {formatAmount, formatDayHeading} = useFormatter();
  const dateText = formatDayHeading(date);
  const totalText = formatAmount(total, 'always');
  return (
    <View
      accessible
      role="heading"
      aria-label={`${dateText}, ${totalText}`}
      style={styles.header}>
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
  date: {flex: 1},
});

import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {FitToWidth} from '@components/atoms/FitToWidth';
import {RingChart} from '@components/organisms/RingChart';
import {RADIUS, SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {useTheme} from '@context/theme';
import {getPercentShares, sumAmounts} from '@ledger/money';
import {ZONES} from '@ledger/movementTypes';
import type {HubSummary} from '@services/hub';

const MAX_CHART_SIZE = 132;
const CHART_TO_WINDOW_RATIO = 0.34;

export function AllocationChart({zoneTotals}: Pick<HubSummary, 'zoneTotals'>) {
  const {t} = useTranslation();
  const {fills} = useTheme();
  const {formatAmount, formatPercent} = useFormatter();
  const {width} = useWindowDimensions();
  const amounts = ZONES.map(zone => zoneTotals[zone]);
  const shares = getPercentShares(amounts);
  const total = sumAmounts(amounts);

  return (
    <Card style={styles.card}>
      <RingChart
        size={Math.min(
          Math.round(width * CHART_TO_WINDOW_RATIO),
          MAX_CHART_SIZE,
        )}
        thickness={17}
        slices={ZONES.map(zone => ({
          value: zoneTotals[zone],
          color: fills[zone],
        }))}>
        <AppText variant="caption" color="textMuted" align="center">
          {t('hub.total')}
        </AppText>
        <FitToWidth align="center">
          <Amount value={total} color={total < 0 ? 'negative' : 'text'} />
        </FitToWidth>
      </RingChart>
      <View style={styles.legend}>
        {ZONES.map((zone, index) => (
          <View key={zone} accessible>
            <View style={styles.legendRow}>
              <View style={[styles.dot, {backgroundColor: fills[zone]}]} />
              <FitToWidth style={styles.name}>
                <AppText>{t(`ledger.zones.${zone}`)}</AppText>
              </FitToWidth>
              {zoneTotals[zone] >= 0 && (
                <AppText variant="control">
                  {formatPercent(shares[index] ?? 0)}
                </AppText>
              )}
            </View>
            {zoneTotals[zone] < 0 && (
              <FitToWidth align="right">
                <AppText variant="control" color="negative">
                  {formatAmount(zoneTotals[zone])}
                </AppText>
              </FitToWidth>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter},
  legend: {flex: 1, gap: SPACING.small},
  legendRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
  dot: {width: 10, height: 10, borderRadius: RADIUS.pill},
  name: {flex: 1},
});

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {InlineAmount} from '@components/molecules/InlineAmount';
import {SplitLine} from '@components/molecules/SplitLine';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {getPercentShares} from '@ledger/money';
import {ZONES} from '@ledger/movementTypes';
import type {ZoneTotals} from '@ledger/zoneTotals';
import {LegendLabel} from './LegendLabel';

/** The bar draws positive totals only. The rows are its text alternative. */
export function ZoneSplit({zoneTotals}: {zoneTotals: ZoneTotals}) {
  const {t} = useTranslation();
  const {fills} = useTheme();
  const percents = getPercentShares(ZONES.map(zone => zoneTotals[zone]));
  return (
    <View style={styles.split}>
      <View aria-hidden style={styles.bar}>
        {ZONES.map(
          (zone, index) =>
            zoneTotals[zone] > 0 && (
              <View
                key={zone}
                style={[
                  styles.segment,
                  {flexGrow: percents[index], backgroundColor: fills[zone]},
                ]}
              />
            ),
        )}
      </View>
      {ZONES.map(zone => (
        <View key={zone} accessible>
          <SplitLine>
            <LegendLabel
              tone={zone}
              text={t(`insights.history.zones.${zone}`)}
            />
            <InlineAmount
              value={zoneTotals[zone]}
              color={zoneTotals[zone] < 0 ? 'negative' : 'text'}
            />
          </SplitLine>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  split: {gap: SPACING.small},
  bar: {
    flexDirection: 'row',
    gap: 2,
    marginBottom: SPACING.tiny,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  segment: {height: 10, minWidth: 2},
});

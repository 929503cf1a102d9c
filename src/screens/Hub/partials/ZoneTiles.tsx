import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {TouchableCard} from '@components/atoms/Card';
import {FitToWidth} from '@components/atoms/FitToWidth';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import type {HubSummary} from '@services/hub';

const TILES = [
  {zone: 'savings', tab: 'Savings', testID: 'hub-savings-total'},
  {zone: 'crypto', tab: 'Crypto', testID: 'hub-crypto-total'},
  {zone: 'investments', tab: 'Investments', testID: 'hub-investment-total'},
] as const;

/** With a longer amount, the tiles become full-width rows. */
const MAX_TILE_AMOUNT_LENGTH = 14;

export function ZoneTiles({zoneTotals}: Pick<HubSummary, 'zoneTotals'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount} = useFormatter();
  const isStacked = TILES.some(
    ({zone}) => formatAmount(zoneTotals[zone]).length > MAX_TILE_AMOUNT_LENGTH,
  );
  return (
    <View style={isStacked ? styles.rows : styles.tiles}>
      {TILES.map(({zone, tab, testID}) => (
        <TouchableCard
          key={zone}
          label={`${t(`ledger.zones.${zone}`)}, ${formatAmount(zoneTotals[zone])}`}
          onPress={() => navigation.navigate('Tabs', {screen: tab})}
          style={isStacked ? styles.row : styles.tile}>
          <FitToWidth style={isStacked && styles.rowName}>
            <AppText variant="captionStrong" color={zone}>
              {t(`ledger.zones.${zone}`)}
            </AppText>
          </FitToWidth>
          <FitToWidth
            align={isStacked ? 'right' : 'left'}
            style={isStacked && styles.rowAmount}>
            <Amount
              testID={testID}
              value={zoneTotals[zone]}
              variant="section"
            />
          </FitToWidth>
        </TouchableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: SPACING.small},
  tile: {flex: 1, padding: SPACING.gap, gap: 2},
  rows: {gap: SPACING.small},
  row: {flexDirection: 'row', paddingVertical: SPACING.gap},
  rowName: {flex: 1},
  rowAmount: {flex: 2},
});

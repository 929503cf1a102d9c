import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {getGainColor} from '@components/molecules/gainContent';
import {InlineAmount} from '@components/molecules/InlineAmount';
import {SymbolBadge} from '@components/molecules/SymbolBadge';
import {SplitLine} from '@components/molecules/SplitLine';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import type {AssetSummary} from '@ledger/portfolio';

/** Shows the cost basis, or the overall result once the asset is sold out. */
export function AssetRow({summary}: {summary: AssetSummary}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount, formatHolding, formatRoundedPrice} = useFormatter();
  const {asset, position, averagePrice} = summary;
  const result = summary.status === 'soldOut' ? summary.overallResult : null;
  const amount = result ?? summary.costBasis;
  const signMode = result === null ? 'negative' : 'always';
  const holding = formatHolding(position.quantity, asset.symbol);
  const average =
    averagePrice &&
    t('crypto.list.average', {price: formatRoundedPrice(averagePrice)});
  const caption = result === null ? average : t('crypto.overallResult');

  return (
    <Touchable
      label={[asset.name, holding, formatAmount(amount, signMode), caption]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('AssetDetail', {assetId: asset.id})}
      style={styles.row}>
      <SymbolBadge symbol={asset.symbol} />
      <View style={styles.lines}>
        <SplitLine>
          <AppText variant="rowTitle" numberOfLines={1}>
            {asset.name}
          </AppText>
          <InlineAmount
            value={amount}
            signMode={signMode}
            color={getGainColor(result ?? 0)}
          />
        </SplitLine>
        <SplitLine>
          <AppText variant="caption" color="textMuted">
            {holding}
          </AppText>
          {caption && (
            <AppText variant="caption" color="textMuted">
              {caption}
            </AppText>
          )}
        </SplitLine>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  lines: {flex: 1},
});

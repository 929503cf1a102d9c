import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {SymbolBadge} from '@components/molecules/SymbolBadge';
import {EstimateFigures} from '@components/organisms/EstimateFigures';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import type {AssetSummary} from '@ledger/portfolio';
import type {Estimate} from '@ledger/valuation';

interface HoldingPreviewProps {
  summary: AssetSummary;
  /** At the typed price. Null while that is empty or invalid. */
  estimate: Estimate | null;
}

export function HoldingPreview({summary, estimate}: HoldingPreviewProps) {
  const {t} = useTranslation();
  const {formatAmount, formatHolding} = useFormatter();
  const {asset, position, costBasis} = summary;
  return (
    <Card>
      <View accessible style={styles.holding}>
        <SymbolBadge symbol={asset.symbol} />
        <View style={styles.texts}>
          <AppText variant="control">
            {formatHolding(position.quantity, asset.symbol)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {`${t('crypto.costBasis')} ${formatAmount(costBasis)}`}
          </AppText>
        </View>
      </View>
      {estimate && <EstimateFigures estimate={estimate} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  holding: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  texts: {flex: 1},
});

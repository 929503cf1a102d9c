import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {SymbolBadge} from '@components/molecules/SymbolBadge';
import type {CryptoAsset} from '@ledger/entities';

/** Repeats the fields, so screen readers skip it. */
export function AssetPreview({
  symbol,
  name,
}: Pick<CryptoAsset, 'symbol' | 'name'>) {
  const {t} = useTranslation();
  const hasName = name.trim() !== '';
  return (
    <Card aria-hidden style={styles.card}>
      <SymbolBadge symbol={symbol.trim().toUpperCase()} size={56} />
      <AppText
        variant="section"
        color={hasName ? 'text' : 'textMuted'}
        numberOfLines={2}
        style={styles.name}>
        {hasName ? name : t('crypto.form.unnamed')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  name: {flex: 1},
});

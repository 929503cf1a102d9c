import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '@components/atoms/Card';
import {ListRow} from '@components/molecules/ListRow';
import {EstimateFigures} from '@components/organisms/EstimateFigures';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {useTheme} from '@context/theme';
import type {AssetSummary} from '@ledger/portfolio';
import {describeManualPrice} from '../mappers';

export function PriceCard({summary}: {summary: AssetSummary}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {asset, estimate} = summary;
  return (
    <Card isList>
      {estimate && (
        <View style={[styles.estimate, {borderColor: colors.surfaceMuted}]}>
          <EstimateFigures estimate={estimate} />
        </View>
      )}
      <ListRow
        icon="tag-outline"
        title={t('crypto.setManualPrice')}
        subtitle={describeManualPrice(asset, formatter, t)}
        onPress={() => navigation.navigate('ManualPrice', {assetId: asset.id})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  estimate: {
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.tiny,
    paddingVertical: SPACING.gap,
    borderBottomWidth: 1,
  },
});

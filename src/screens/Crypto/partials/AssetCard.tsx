import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {
  formatGainMagnitude,
  getGainLabel,
} from '@components/molecules/gainContent';
import {GainText} from '@components/molecules/GainText';
import {useFormatter} from '@context/formatter';
import type {AssetSummary} from '@ledger/portfolio';
import {describeEstimatedValue} from '../mappers';
import {AssetRow} from './AssetRow';
import {StatusButton} from './StatusButton';

/** The row and the status are sibling controls, so each can get focus. */
export function AssetCard({summary}: {summary: AssetSummary}) {
  return (
    <Card isList>
      <AssetRow summary={summary} />
      <AssetStatus summary={summary} />
    </Card>
  );
}

function AssetStatus({summary}: {summary: AssetSummary}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {asset, status, estimate} = summary;
  const assetId = asset.id;
  const openPriceForm = () => navigation.navigate('ManualPrice', {assetId});

  if (status === 'untraded') {
    return (
      <StatusButton
        text={t('crypto.noTrades')}
        label={t('crypto.buy')}
        hint={asset.name}
        onPress={() =>
          navigation.navigate('Entry', {
            template: {type: 'crypto_buy', assetId},
          })
        }
      />
    );
  }
  if (estimate === null) {
    return (
      <StatusButton
        text={t('crypto.list.noPrice')}
        label={t('crypto.list.setPrice')}
        hint={asset.name}
        onPress={openPriceForm}
      />
    );
  }
  const text = describeEstimatedValue(asset, estimate, formatter, t);
  return (
    <StatusButton
      text={text}
      label={`${text}, ${getGainLabel(estimate.gain, t)} ${formatGainMagnitude(estimate, formatter)}`}
      hint={t('crypto.setManualPrice')}
      trailing={<GainText estimate={estimate} variant="captionStrong" />}
      onPress={openPriceForm}
    />
  );
}

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {FigureGrid} from '@components/molecules/FigureGrid';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SummaryCard} from '@components/organisms/SummaryCard';
import {useFormatter} from '@context/formatter';
import type {AssetSummary} from '@ledger/portfolio';
import {toHoldingFigures} from '../mappers';
import {PriceCard} from './PriceCard';
import {ResultCard} from './ResultCard';

/** Everything above the list of trades. */
export function AssetOverview({summary}: {summary: AssetSummary}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {asset, status} = summary;
  const openEntry = (type: 'crypto_buy' | 'crypto_sell') =>
    navigation.navigate('Entry', {template: {type, assetId: asset.id}});

  return (
    <>
      <SummaryCard
        label={t('crypto.costBasis')}
        amount={summary.costBasis}
        amountTestID="asset-cost-basis">
        <FigureGrid
          labelColor="onBrandMuted"
          figures={toHoldingFigures(summary, formatter, t).map(
            ({label, text}) => ({
              label,
              value: (
                <AppText variant="strong" color="onBrand">
                  {text}
                </AppText>
              ),
            }),
          )}
        />
      </SummaryCard>
      <ButtonRow>
        <Button
          icon="plus"
          label={t('crypto.buy')}
          onPress={() => openEntry('crypto_buy')}
        />
        <Button
          variant="secondary"
          icon="minus"
          label={t('crypto.sell')}
          disabled={status !== 'held'}
          onPress={() => openEntry('crypto_sell')}
        />
      </ButtonRow>
      <PriceCard summary={summary} />
      {status !== 'untraded' && (
        <>
          <ResultCard summary={summary} />
          <SectionHeader title={t('crypto.detail.trades')} />
        </>
      )}
    </>
  );
}

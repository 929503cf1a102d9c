import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {EmptyState} from '@components/molecules/EmptyState';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SummaryCard} from '@components/organisms/SummaryCard';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {useLedgerQuery} from '@hooks/useLedgerQuery';
import type {TabScreenProps} from '@navigation/routes';
import {loadCryptoOverview} from '@services/portfolio';
import {toSummaryFigures} from './mappers';
import {AssetCard} from './partials/AssetCard';
import {AssetRow} from './partials/AssetRow';

export function CryptoScreen({navigation}: TabScreenProps<'Crypto'>) {
  const {t} = useTranslation();
  const portfolioState = useLedgerQuery(['cryptoOverview'], loadCryptoOverview);
  const openAssetForm = () => navigation.navigate('AssetForm', {});

  return (
    <ScreenLayout
      variant="tab"
      title={t('common.tabs.Crypto')}
      headerAction={
        <Button
          size="compact"
          icon="plus"
          label={t('crypto.addAsset')}
          onPress={openAssetForm}
        />
      }>
      <LoadBoundary state={portfolioState}>
        {({costBasis, estimate, activeAssets, soldOutAssets}) => (
          <ScreenScroll>
            <SummaryCard
              label={t('crypto.costBasis')}
              amount={costBasis}
              amountTestID="crypto-cost-basis"
              figures={toSummaryFigures(estimate, t)}
            />
            {activeAssets.length + soldOutAssets.length === 0 && (
              <EmptyState
                {...MOVEMENT_TYPE_ICONS.crypto_buy}
                title={t('crypto.list.empty.title')}
                message={t('crypto.list.empty.message')}>
                <Button
                  label={t('crypto.list.empty.action')}
                  onPress={openAssetForm}
                />
              </EmptyState>
            )}
            {activeAssets.map(summary => (
              <AssetCard key={summary.asset.id} summary={summary} />
            ))}
            {soldOutAssets.length > 0 && (
              <>
                <SectionHeader title={t('crypto.list.soldOut')} />
                <Card isList>
                  {soldOutAssets.map(summary => (
                    <AssetRow key={summary.asset.id} summary={summary} />
                  ))}
                </Card>
              </>
            )}
          </ScreenScroll>
        )}
      </LoadBoundary>
    </ScreenLayout>
  );
}

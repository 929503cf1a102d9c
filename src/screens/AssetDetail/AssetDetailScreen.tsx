import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import {MoreActionsButton} from '@components/molecules/MoreActionsButton';
import {DeletedRecordScreen} from '@components/templates/DeletedRecordScreen';
import {DetailMovementList} from '@components/templates/DetailMovementList';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {useCatalog} from '@context/catalog';
import {combineLoadStates} from '@hooks/combineLoadStates';
import {useDetailMovementList} from '@hooks/useDetailMovementList';
import {useLedgerQuery} from '@hooks/useLedgerQuery';
import type {RootScreenProps} from '@navigation/routes';
import {loadAssetDetail} from '@services/portfolio';
import {AssetOverview} from './partials/AssetOverview';
import {useAssetMenu} from './useAssetMenu';

export function AssetDetailScreen({route}: RootScreenProps<'AssetDetail'>) {
  const {assetId} = route.params;
  const {t} = useTranslation();
  const openMenu = useAssetMenu();
  const summaryState = useLedgerQuery(['assetDetail', assetId], dependencies =>
    loadAssetDetail(dependencies, assetId),
  );
  const listState = useDetailMovementList({kind: 'asset', id: assetId});
  const summary = summaryState.data;
  const asset = useCatalog().assets.find(({id}) => id === assetId);

  if (!asset) {
    return <DeletedRecordScreen />;
  }

  return (
    <ScreenLayout
      variant="detail"
      title={asset.name}
      headerAction={
        summary && <MoreActionsButton onPress={() => openMenu(summary)} />
      }>
      <LoadBoundary state={combineLoadStates(summaryState, listState)}>
        {([, listProps]) =>
          summary && (
            <DetailMovementList
              header={<AssetOverview summary={summary} />}
              empty={
                <EmptyState
                  {...MOVEMENT_TYPE_ICONS.crypto_buy}
                  title={t('crypto.noTrades')}
                  message={t('crypto.detail.noTradesMessage', {
                    symbol: asset.symbol,
                  })}
                />
              }
              {...listProps}
            />
          )
        }
      </LoadBoundary>
    </ScreenLayout>
  );
}

import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {EmptyState} from '@components/molecules/EmptyState';
import {DeletedRecordScreen} from '@components/templates/DeletedRecordScreen';
import {DetailMovementList} from '@components/templates/DetailMovementList';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {useCatalog} from '@context/catalog';
import {combineLoadStates} from '@hooks/combineLoadStates';
import {useLedgerQuery} from '@hooks/useLedgerQuery';
import {useMovementEditor} from '@hooks/useMovementEditor';
import {useReferenceMovements} from '@hooks/useReferenceMovements';
import type {RootScreenProps} from '@navigation/routes';
import {loadAssetDetail} from '@services/portfolio';
import {AssetOverview} from './partials/AssetOverview';
import {useAssetMenu} from './useAssetMenu';

export function AssetDetailScreen({route}: RootScreenProps<'AssetDetail'>) {
  const {assetId} = route.params;
  const {t} = useTranslation();
  const catalog = useCatalog();
  const editMovement = useMovementEditor();
  const openMenu = useAssetMenu();
  const summaryState = useLedgerQuery(['assetDetail', assetId], dependencies =>
    loadAssetDetail(dependencies, assetId),
  );
  const tradesState = useReferenceMovements({kind: 'asset', id: assetId});
  const summary = summaryState.data;
  const asset = catalog.assets.find(({id}) => id === assetId);

  if (!asset) {
    return <DeletedRecordScreen />;
  }

  return (
    <ScreenLayout
      variant="detail"
      title={asset.name}
      headerAction={
        summary && (
          <IconButton
            label={t('common.moreActions')}
            icon="dots-horizontal"
            onPress={() => openMenu(summary)}
          />
        )
      }>
      <LoadBoundary state={combineLoadStates(summaryState, tradesState)}>
        {([, trades]) =>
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
              movements={trades}
              catalog={catalog}
              onMovementPress={editMovement}
              onEndReached={tradesState.loadNextPage}
            />
          )
        }
      </LoadBoundary>
    </ScreenLayout>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDialog} from '@components/organisms/DialogProvider';
import {useConfirmation} from '@hooks/useConfirmation';
import {useLedgerAction} from '@hooks/useLedgerAction';
import type {AssetSummary} from '@ledger/portfolio';
import {deleteAsset} from '@services/assets';

/** Returns the function that opens an asset's Edit and Delete menu. */
export function useAssetMenu() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const requestConfirmation = useConfirmation();
  const runAction = useLedgerAction();

  async function requestDeletion({asset, tradeCount}: AssetSummary) {
    const {id, symbol} = asset;
    if (tradeCount > 0) {
      await showDialog({
        title: t('crypto.deletion.blockedTitle', {symbol}),
        message: t('crypto.deletion.blockedMessage', {count: tradeCount}),
        actions: [],
        cancelLabel: t('common.close'),
      });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('crypto.deletion.title', {symbol}),
      message: t('crypto.deletion.message'),
      confirmLabel: t('crypto.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        dependencies => deleteAsset(dependencies, id),
        t('crypto.deletion.done'),
      );
    }
  }

  return async function openMenu(summary: AssetSummary): Promise<void> {
    const choice = await showDialog({
      title: summary.asset.name,
      layout: 'menu',
      actions: [
        {value: 'edit', label: t('common.edit'), icon: 'pencil-outline'},
        {
          value: 'delete',
          label: t('common.delete'),
          icon: 'trash-can-outline',
          variant: 'destructive',
        },
      ],
    });
    if (choice === 'edit') {
      navigation.navigate('AssetForm', {assetId: summary.asset.id});
    } else if (choice === 'delete') {
      await requestDeletion(summary);
    }
  };
}

import {useTranslation} from 'react-i18next';
import {useCatalog} from '@context/catalog';
import {useCreatedRecordReturn} from '@hooks/useCreatedRecordReturn';
import {useLedgerForm} from '@hooks/useLedgerForm';
import {useRecordId} from '@hooks/useRecordId';
import {assetSchema} from '@ledger/recordSchemas';
import type {RootStackParamList} from '@navigation/routes';
import {saveAsset} from '@services/assets';

const FORM_SCHEMA = assetSchema.pick({symbol: true, name: true});

export function useAssetForm({
  assetId,
  isOpenedFromEntry,
}: RootStackParamList['AssetForm']) {
  const {t} = useTranslation();
  const id = useRecordId(assetId);
  const stored = useCatalog().assets.find(asset => asset.id === assetId);
  const closeForm = useCreatedRecordReturn(
    {kind: 'asset', id},
    isOpenedFromEntry,
  );
  const {form, commitWrite, saveError} = useLedgerForm({
    schema: FORM_SCHEMA,
    defaultValues: {symbol: stored?.symbol ?? '', name: stored?.name ?? ''},
  });

  const submitAsset = form.handleSubmit(values =>
    commitWrite({
      write: dependencies => saveAsset(dependencies, {id, ...values}),
      successMessage: assetId
        ? t('crypto.form.updated')
        : t('crypto.form.added'),
      navigate: closeForm,
    }),
  );

  return {form, saveError, submitAsset};
}

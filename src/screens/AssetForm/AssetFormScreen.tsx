import {useTranslation} from 'react-i18next';
import {FormTextField} from '@components/molecules/FormTextField';
import {Notice} from '@components/molecules/Notice';
import {SaveFooter} from '@components/templates/SaveFooter';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import type {RootScreenProps} from '@navigation/routes';
import {AssetPreview} from './partials/AssetPreview';
import {useAssetForm} from './useAssetForm';

export function AssetFormScreen({route}: RootScreenProps<'AssetForm'>) {
  const {t} = useTranslation();
  const {form, saveError, submitAsset} = useAssetForm(route.params);
  const isNew = route.params.assetId === undefined;

  return (
    <ScreenLayout
      variant="modal"
      title={isNew ? t('crypto.addAsset') : t('crypto.form.editTitle')}>
      <ScreenScroll>
        <AssetPreview {...form.watch()} />
        <FormTextField
          control={form.control}
          name="symbol"
          label={t('crypto.form.symbol')}
          placeholder={t('crypto.form.symbolPlaceholder')}
          autoFocus={isNew}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('name')}
        />
        <FormTextField
          control={form.control}
          name="name"
          label={t('common.name')}
          placeholder={t('crypto.form.namePlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => submitAsset()}
        />
        {isNew && <Notice kind="info" message={t('crypto.form.hint')} />}
      </ScreenScroll>
      <SaveFooter error={saveError} onSave={submitAsset} />
    </ScreenLayout>
  );
}

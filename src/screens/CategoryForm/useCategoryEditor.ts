import {useTranslation} from 'react-i18next';
import {useDialog} from '@components/organisms/DialogProvider';
import {useCatalog} from '@context/catalog';
import {useConfirmation} from '@hooks/useConfirmation';
import {useLedgerForm} from '@hooks/useLedgerForm';
import {useRecordId} from '@hooks/useRecordId';
import {isLastActiveCategory} from '@ledger/categories';
import {categorySchema} from '@ledger/recordSchemas';
import type {RootStackParamList} from '@navigation/routes';
import {saveCategory, setCategoryArchived} from '@services/categories';

const FORM_SCHEMA = categorySchema.pick({name: true, icon: true});
const DEFAULT_ICON = 'shape';

export function useCategoryEditor({
  kind,
  categoryId,
}: RootStackParamList['CategoryForm']) {
  const {t} = useTranslation();
  const {categories} = useCatalog();
  const showDialog = useDialog();
  const requestConfirmation = useConfirmation();
  const id = useRecordId(categoryId);
  const stored = categories.find(category => category.id === categoryId);
  const {form, commitWrite, saveError} = useLedgerForm({
    schema: FORM_SCHEMA,
    defaultValues: {
      name: stored?.name ?? '',
      icon: stored?.icon ?? DEFAULT_ICON,
    },
  });

  const submitCategory = form.handleSubmit(fields =>
    commitWrite({
      write: dependencies => saveCategory(dependencies, {id, kind, ...fields}),
      successMessage: t('settings.categories.saved'),
    }),
  );

  async function archiveCategory() {
    if (isLastActiveCategory(categories, {id, kind})) {
      await showDialog({
        title: t('errors.lastActiveCategory'),
        message: t('settings.categories.lastActiveHint'),
        actions: [],
        cancelLabel: t('settings.categories.acknowledge'),
      });
      return;
    }
    const explanation = t('settings.categories.archiveMessage');
    const isConfirmed = await requestConfirmation({
      title: t('settings.categories.archiveTitle', {name: stored?.name}),
      message: form.formState.isDirty
        ? `${explanation} ${t('settings.categories.unsavedChanges')}`
        : explanation,
      confirmLabel: t('common.archive'),
    });
    if (isConfirmed) {
      await commitWrite({
        write: dependencies =>
          setCategoryArchived(dependencies, {id, archived: true}),
        successMessage: t('settings.categories.archived'),
      });
    }
  }

  return {form, saveError, submitCategory, archiveCategory};
}

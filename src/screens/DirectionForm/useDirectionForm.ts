import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useCatalog} from '@context/catalog';
import {useCreatedRecordReturn} from '@hooks/useCreatedRecordReturn';
import {useLedgerForm} from '@hooks/useLedgerForm';
import {useRecordId} from '@hooks/useRecordId';
import {longTextSchema, shortTextSchema} from '@ledger/fieldSchemas';
import {directionSchema} from '@ledger/recordSchemas';
import type {RootStackParamList} from '@navigation/routes';
import {saveDirection} from '@services/containers';

const FORM_SCHEMA = z.object({
  name: directionSchema.shape.name,
  category: directionSchema.shape.category,
  purpose: shortTextSchema,
  notes: longTextSchema,
});

export function useDirectionForm({
  directionId,
  isOpenedFromEntry,
}: RootStackParamList['DirectionForm']) {
  const {t} = useTranslation();
  const {directions} = useCatalog();
  const id = useRecordId(directionId);
  const closeForm = useCreatedRecordReturn(
    {kind: 'direction', id},
    isOpenedFromEntry,
  );
  const stored = directions.find(direction => direction.id === directionId);
  const {form, commitWrite, saveError} = useLedgerForm({
    schema: FORM_SCHEMA,
    defaultValues: {
      name: stored?.name ?? '',
      category: stored?.category ?? 'stocks',
      purpose: stored?.purpose ?? '',
      notes: stored?.notes ?? '',
    },
  });

  const submitDirection = form.handleSubmit(values =>
    commitWrite({
      write: dependencies => saveDirection(dependencies, {...values, id}),
      successMessage: directionId
        ? t('investments.form.updated')
        : t('investments.form.created'),
      navigate: closeForm,
    }),
  );

  return {form, saveError, submitDirection};
}

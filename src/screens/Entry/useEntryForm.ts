import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCatalog} from '@context/catalog';
import {useDependencies} from '@context/dependencies';
import {useFormatter} from '@context/formatter';
import {useConfirmation} from '@hooks/useConfirmation';
import {useLedgerForm} from '@hooks/useLedgerForm';
import {useRecordId} from '@hooks/useRecordId';
import {toOccurredAt} from '@ledger/dates';
import {getBalanceEffect, type MovementType} from '@ledger/movementTypes';
import {getBalanceChange} from '@ledger/totals';
import type {RootStackParamList} from '@navigation/routes';
import type {EntryContext} from '@services/movementLoaders';
import {deleteMovement, saveMovement} from '@services/movements';
import {createEntrySchema, readFigures} from './entrySchema';
import {
  chooseReferenceId,
  getSelectableCatalog,
  toEntryValues,
} from './mappers';

export function useEntryForm(
  {storedMovement, sums}: EntryContext,
  {template, createdReference}: RootStackParamList['Entry'],
) {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const catalog = useCatalog();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();
  const id = useRecordId(storedMovement?.id);
  const [initial] = useState(
    () =>
      storedMovement ?? {
        type: 'expense' as const,
        ...template,
        occurredAt: toOccurredAt(clock.now()),
      },
  );
  const [defaultValues] = useState(() =>
    toEntryValues(initial, catalog, formatter),
  );
  const {form, commitWrite, saveError} = useLedgerForm({
    schema: createEntrySchema(formatter.numberStyle),
    defaultValues,
  });
  const {setValue} = form;
  const values = form.watch();
  const figures = readFigures(values, formatter.numberStyle);

  useEffect(() => {
    if (createdReference) {
      setValue('referenceId', createdReference.id, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }, [createdReference, setValue]);

  const balanceAfter =
    getBalanceChange(sums) -
    (storedMovement ? getBalanceEffect(storedMovement) : 0) +
    getBalanceEffect({
      type: values.type,
      amount: figures.amount ?? 0,
      fee: figures.fee,
    });

  function changeType(type: MovementType) {
    const selectable = getSelectableCatalog(catalog, type, initial);
    // Choosing a type for a new movement is not yet input worth asking about.
    const options = {shouldDirty: storedMovement !== null};
    if (figures.amount !== null && figures.unitPrice !== null) {
      setValue('amount', formatter.toAmountInputText(figures.amount));
    } else if (values.amount !== '' && values.unitPrice === '') {
      setValue('typedPriceField', 'amount');
    }
    setValue('type', type, options);
    setValue(
      'referenceId',
      chooseReferenceId(selectable, [
        values.referenceId,
        defaultValues.referenceId,
      ]),
      options,
    );
    form.clearErrors();
  }

  const submitEntry = form.handleSubmit(draft =>
    commitWrite({
      write: (dependencies, options) =>
        saveMovement(dependencies, {...draft, id}, options),
      successMessage: storedMovement ? t('entry.updated') : t('entry.saved'),
    }),
  );

  async function deleteEntry() {
    const isConfirmed = await requestConfirmation({
      title: t('entry.deletion.title'),
      message: t('entry.deletion.message'),
      confirmLabel: t('entry.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await commitWrite({
        write: (dependencies, options) =>
          deleteMovement(dependencies, id, options),
        successMessage: t('entry.deleted'),
      });
    }
  }

  return {
    id,
    form,
    values,
    figures,
    selectableCatalog: getSelectableCatalog(catalog, values.type, initial),
    balanceAfter,
    saveError,
    changeType,
    submitEntry,
    deleteEntry,
  };
}

export type EntryFormState = ReturnType<typeof useEntryForm>;

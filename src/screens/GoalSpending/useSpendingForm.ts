import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useCatalog} from '@context/catalog';
import {useDependencies} from '@context/dependencies';
import {useFormatter} from '@context/formatter';
import {useConfirmation} from '@hooks/useConfirmation';
import {useLedgerForm} from '@hooks/useLedgerForm';
import {useLedgerWrite} from '@hooks/useLedgerWrite';
import {findPresetCategory} from '@ledger/categories';
import {toOccurredAt} from '@ledger/dates';
import type {Goal} from '@ledger/entities';
import {shortTextSchema, withReason} from '@ledger/fieldSchemas';
import type {Hundredths} from '@ledger/money';
import {createTypedFieldSchema, parseAmount} from '@ledger/typedFields';
import {setContainerArchived} from '@services/containers';
import {spendFromGoal} from '@services/moneyEvents';

export function useSpendingForm(goal: Goal, saved: Hundredths) {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const {numberStyle, toAmountInputText} = useFormatter();
  const {categories} = useCatalog();
  const requestConfirmation = useConfirmation();
  const runWrite = useLedgerWrite();
  const {form, commitWrite, saveError} = useLedgerForm({
    schema: z.object({
      amount: createTypedFieldSchema(parseAmount, numberStyle),
      categoryId: z
        .string()
        .nullable()
        .pipe(z.string(withReason('categoryRequired'))),
      occurredAt: z.string(),
      note: shortTextSchema,
    }),
    defaultValues: {
      amount: '',
      categoryId: findPresetCategory(categories, 'otherExpense')?.id ?? null,
      occurredAt: toOccurredAt(clock.now()),
      note: t('savings.spending.defaultNote', {name: goal.name}),
    },
  });
  const typedAmount = parseAmount(form.watch('amount'), numberStyle);

  function fillWholeAmount() {
    form.setValue('amount', toAmountInputText(saved), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  /** A failure asks again, since a toast would lie under this modal on iOS. */
  async function offerArchive(message: string): Promise<void> {
    const shouldArchive = await requestConfirmation({
      title: t('savings.spending.emptiedTitle', {name: goal.name}),
      message,
      confirmLabel: t('savings.spending.archive'),
      cancelLabel: t('savings.spending.keep'),
    });
    if (shouldArchive) {
      await runWrite(dependencies =>
        setContainerArchived(dependencies, {
          kind: 'goal',
          id: goal.id,
          archived: true,
        }),
      ).catch(() => offerArchive(t('savings.spending.archiveFailed')));
    }
  }

  const submitSpending = form.handleSubmit(values =>
    commitWrite({
      write: dependencies =>
        spendFromGoal(dependencies, {...values, goalId: goal.id}),
      async onWritten(savedAfter) {
        if (savedAfter === 0 && !goal.archived) {
          await offerArchive(t('savings.spending.emptiedMessage'));
        }
      },
      successMessage: t('savings.spending.saved'),
    }),
  );

  return {
    form,
    /** Null until the typed amount is one that the goal can cover. */
    savedAfter:
      typedAmount.ok && typedAmount.value <= saved
        ? saved - typedAmount.value
        : null,
    saveError,
    fillWholeAmount,
    submitSpending,
  };
}

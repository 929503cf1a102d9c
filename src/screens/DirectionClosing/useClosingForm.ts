import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useCatalog} from '@context/catalog';
import {useDependencies} from '@context/dependencies';
import {useFormatter} from '@context/formatter';
import {useLedgerForm} from '@hooks/useLedgerForm';
import {toOccurredAt} from '@ledger/dates';
import type {Direction} from '@ledger/entities';
import {shortTextSchema} from '@ledger/fieldSchemas';
import type {Hundredths} from '@ledger/money';
import {createTypedFieldSchema, parseAmountOrZero} from '@ledger/typedFields';
import {closeDirection} from '@services/moneyEvents';
import {getCategoryChoice} from './mappers';

export function useClosingForm(direction: Direction, total: Hundredths) {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const {numberStyle} = useFormatter();
  const {categories} = useCatalog();
  const {form, commitWrite, saveError} = useLedgerForm({
    schema: z.object({
      received: createTypedFieldSchema(parseAmountOrZero, numberStyle),
      categoryId: z.string().nullable(),
      occurredAt: z.string(),
      note: shortTextSchema,
    }),
    defaultValues: {
      received: '',
      categoryId: null,
      occurredAt: toOccurredAt(clock.now()),
      note: t('investments.closing.defaultNote', {name: direction.name}),
    },
  });
  const [receivedText, chosenId] = form.watch(['received', 'categoryId']);
  const received = parseAmountOrZero(receivedText, numberStyle);
  const gain = received.ok ? received.value - total : null;
  const categoryChoice = getCategoryChoice(categories, gain ?? 0, chosenId);

  const submitClosing = form.handleSubmit(values =>
    commitWrite({
      write: (dependencies, options) =>
        closeDirection(
          dependencies,
          {
            ...values,
            directionId: direction.id,
            categoryId: categoryChoice?.selectedId ?? null,
          },
          options,
        ),
      successMessage: t('investments.closing.saved'),
    }),
  );

  return {form, gain, categoryChoice, saveError, submitClosing};
}

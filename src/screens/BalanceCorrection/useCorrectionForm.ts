import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useDependencies} from '@context/dependencies';
import {useFormatter} from '@context/formatter';
import {useLedgerForm} from '@hooks/useLedgerForm';
import {toOccurredAt} from '@ledger/dates';
import {shortTextSchema} from '@ledger/fieldSchemas';
import type {Hundredths} from '@ledger/money';
import {createTypedFieldSchema, parseAmountOrZero} from '@ledger/typedFields';
import {correctBalance} from '@services/moneyEvents';

export interface CorrectionContext {
  balance: Hundredths;
  /** Nothing is recorded yet, so the correction is the starting balance. */
  isStarting: boolean;
}

export function useCorrectionForm({balance, isStarting}: CorrectionContext) {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const {numberStyle} = useFormatter();
  const [sign, setSign] = useState<1 | -1>(1);
  const {form, commitWrite, saveError} = useLedgerForm({
    schema: z.object({
      actualBalance: createTypedFieldSchema(parseAmountOrZero, numberStyle),
      occurredAt: z.string(),
      note: shortTextSchema,
    }),
    defaultValues: {
      actualBalance: '',
      occurredAt: toOccurredAt(clock.now()),
      note: isStarting ? t('entry.correction.startingNote') : '',
    },
  });
  const typedBalance = parseAmountOrZero(
    form.watch('actualBalance'),
    numberStyle,
  );

  const submitCorrection = form.handleSubmit(({actualBalance, ...details}) =>
    commitWrite({
      write: dependencies =>
        correctBalance(dependencies, {
          ...details,
          actualBalance: sign * actualBalance,
        }),
      successMessage: t('entry.correction.saved'),
    }),
  );

  return {
    form,
    sign,
    setSign,
    difference: typedBalance.ok ? sign * typedBalance.value - balance : 0,
    saveError,
    submitCorrection,
  };
}

import {z} from 'zod';
import type {OccurredAt} from '@ledger/dates';
import type {DecimalString} from '@ledger/decimal';
import type {ValidationCode} from '@ledger/errors';
import {shortTextSchema} from '@ledger/fieldSchemas';
import type {Hundredths} from '@ledger/money';
import {
  acceptsFee,
  isTradeType,
  MOVEMENT_RULES,
  REFERENCE_FIELDS,
  type MovementType,
} from '@ledger/movementTypes';
import {calculateTradeAmount, calculateUnitPrice} from '@ledger/trades';
import {
  parseAmount,
  parseFee,
  parsePrice,
  parseQuantity,
} from '@ledger/typedFields';
import type {NumberStyle, ParseResult} from '@ledger/typedNumber';
import type {MovementDraft} from '@services/movements';

export interface EntryValues {
  type: MovementType;
  /** The category, goal, asset or direction, as `type` requires. */
  referenceId: string | null;
  amount: string;
  quantity: string;
  unitPrice: string;
  /** Which of the two a trade's author typed last. The other is calculated. */
  typedPriceField: 'unitPrice' | 'amount';
  fee: string;
  occurredAt: OccurredAt;
  note: string;
}

interface EntryFigures {
  amount: Hundredths | null;
  quantity: DecimalString | null;
  unitPrice: DecimalString | null;
  fee: Hundredths | null;
  issues: {field: keyof EntryValues; reason: ValidationCode}[];
}

/** Reads as many of the numbers as are valid, so the form can preview them. */
export function readFigures(
  values: EntryValues,
  style: NumberStyle,
): EntryFigures {
  const issues: EntryFigures['issues'] = [];
  function unwrapResult<T>(field: keyof EntryValues, result: ParseResult<T>) {
    if (!result.ok) {
      issues.push({field, reason: result.reason});
    }
    return result.ok ? result.value : null;
  }

  if (!isTradeType(values.type)) {
    const amount = unwrapResult('amount', parseAmount(values.amount, style));
    return {amount, quantity: null, unitPrice: null, fee: null, issues};
  }
  const quantity = unwrapResult(
    'quantity',
    parseQuantity(values.quantity, style),
  );
  const fee = acceptsFee(values.type)
    ? unwrapResult('fee', parseFee(values.fee, style))
    : null;
  if (values.typedPriceField === 'amount') {
    const amount = unwrapResult('amount', parseAmount(values.amount, style));
    const unitPrice =
      quantity && amount
        ? unwrapResult('amount', calculateUnitPrice(quantity, amount))
        : null;
    return {amount, quantity, unitPrice, fee, issues};
  }
  const unitPrice = unwrapResult(
    'unitPrice',
    parsePrice(values.unitPrice, style),
  );
  const amount =
    quantity && unitPrice
      ? unwrapResult('amount', calculateTradeAmount(quantity, unitPrice))
      : null;
  return {amount, quantity, unitPrice, fee, issues};
}

type EntryDraft = Omit<MovementDraft, 'id'>;

/** Which fields count depends on the type, so one transform reads them all. */
export function createEntrySchema(style: NumberStyle) {
  return z.custom<EntryValues>().transform((values, context): EntryDraft => {
    const {type, referenceId, occurredAt, note} = values;
    const {issues, amount, ...tradeFigures} = readFigures(values, style);
    const {referenceKind} = MOVEMENT_RULES[type];
    if (referenceKind && referenceId === null) {
      issues.push({field: 'referenceId', reason: `${referenceKind}Required`});
    }
    const [noteIssue] = shortTextSchema.safeParse(note).error?.issues ?? [];
    if (noteIssue) {
      issues.push({field: 'note', reason: noteIssue.message as ValidationCode});
    }
    for (const {field, reason} of issues) {
      context.addIssue({code: 'custom', path: [field], message: reason});
    }
    if (amount === null) {
      return z.NEVER;
    }
    return {
      type,
      amount,
      occurredAt,
      note,
      ...tradeFigures,
      ...(referenceKind && {[REFERENCE_FIELDS[referenceKind]]: referenceId}),
    };
  });
}

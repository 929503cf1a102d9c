import {z} from 'zod';
import {
  Decimal,
  hasTooManyIntegerDigits,
  PRICE_DECIMAL_PLACES,
  QUANTITY_DECIMAL_PLACES,
  type DecimalString,
} from './decimal';
import type {ValidationCode} from './errors';
import {
  AMOUNT_DECIMAL_PLACES,
  MAX_AMOUNT,
  toHundredths,
  type Hundredths,
} from './money';
import {
  parseTypedNumber,
  type NumberStyle,
  type ParseResult,
} from './typedNumber';

export type TypedFieldParser<T> = (
  text: string,
  style: NumberStyle,
) => ParseResult<T>;

function parseDecimal(
  text: string,
  style: NumberStyle,
  maxDecimalPlaces: number,
  tooManyDecimalsReason: ValidationCode,
): ParseResult<DecimalString> {
  const result = parseTypedNumber(text, style);
  if (!result.ok) {
    return result;
  }
  const [, fractionDigits = ''] = result.value.split('.');
  return fractionDigits.length > maxDecimalPlaces
    ? {ok: false, reason: tooManyDecimalsReason}
    : result;
}

function requirePositiveDecimal(
  result: ParseResult<DecimalString>,
): ParseResult<DecimalString> {
  if (!result.ok) {
    return result;
  }
  const value = new Decimal(result.value);
  if (value.isZero()) {
    return {ok: false, reason: 'zeroNumber'};
  }
  return hasTooManyIntegerDigits(value)
    ? {ok: false, reason: 'numberTooLarge'}
    : {ok: true, value: value.toFixed()};
}

export const parseAmountOrZero: TypedFieldParser<Hundredths> = (
  text,
  style,
) => {
  const result = parseDecimal(
    text,
    style,
    AMOUNT_DECIMAL_PLACES,
    'amountDecimals',
  );
  if (!result.ok) {
    return result;
  }
  const amount = toHundredths(result.value);
  return amount > MAX_AMOUNT
    ? {ok: false, reason: 'amountTooLarge'}
    : {ok: true, value: amount};
};

export const parseAmount: TypedFieldParser<Hundredths> = (text, style) => {
  const result = parseAmountOrZero(text, style);
  return result.ok && result.value === 0
    ? {ok: false, reason: 'zeroNumber'}
    : result;
};

/** An empty fee and a fee of 0 both give null. */
export const parseFee: TypedFieldParser<Hundredths | null> = (text, style) => {
  const result = parseAmountOrZero(text, style);
  const isAbsent = result.ok
    ? result.value === 0
    : result.reason === 'numberRequired';
  return isAbsent ? {ok: true, value: null} : result;
};

export const parseQuantity: TypedFieldParser<DecimalString> = (text, style) =>
  requirePositiveDecimal(
    parseDecimal(text, style, QUANTITY_DECIMAL_PLACES, 'quantityDecimals'),
  );

export const parsePrice: TypedFieldParser<DecimalString> = (text, style) =>
  requirePositiveDecimal(
    parseDecimal(text, style, PRICE_DECIMAL_PLACES, 'priceDecimals'),
  );

/** Wraps `parse` as a form field schema whose issues are validation codes. */
export function createTypedFieldSchema<T>(
  parse: TypedFieldParser<T>,
  style: NumberStyle,
) {
  return z.string().transform((text, context) => {
    const result = parse(text, style);
    if (result.ok) {
      return result.value;
    }
    context.addIssue({code: 'custom', message: result.reason});
    return z.NEVER;
  });
}

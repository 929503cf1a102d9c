import DecimalBase from 'decimal.js';

/** A non-negative number in plain notation with a dot, such as "0.00001234". */
export type DecimalString = string;

/** 50 digits hold the product of the longest quantity and unit price exactly. */
export const Decimal = DecimalBase.clone({
  precision: 50,
  rounding: DecimalBase.ROUND_HALF_UP,
});
export type Decimal = DecimalBase;

export const QUANTITY_DECIMAL_PLACES = 8;
export const PRICE_DECIMAL_PLACES = 12;
export const MAX_INTEGER_DIGITS = 15;

export function hasTooManyIntegerDigits(value: Decimal): boolean {
  return value.gte(`1e${MAX_INTEGER_DIGITS}`);
}

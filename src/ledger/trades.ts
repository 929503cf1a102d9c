import {
  Decimal,
  hasTooManyIntegerDigits,
  PRICE_DECIMAL_PLACES,
  type DecimalString,
} from './decimal';
import {
  MAX_AMOUNT,
  MIN_AMOUNT,
  toHundredths,
  toMajorUnits,
  type Hundredths,
} from './money';
import type {ParseResult} from './typedNumber';

/** Returns quantity × unit price, rounded once. */
export function getMarketValue(
  quantity: DecimalString,
  unitPrice: DecimalString,
): Hundredths {
  return toHundredths(new Decimal(quantity).times(unitPrice));
}

export function calculateTradeAmount(
  quantity: DecimalString,
  unitPrice: DecimalString,
): ParseResult<Hundredths> {
  const amount = getMarketValue(quantity, unitPrice);
  if (amount < MIN_AMOUNT) {
    return {ok: false, reason: 'tradeAmountTooSmall'};
  }
  return amount > MAX_AMOUNT
    ? {ok: false, reason: 'tradeAmountTooLarge'}
    : {ok: true, value: amount};
}

/** Returns the shortest unit price at which `quantity` costs exactly `total`. */
export function calculateUnitPrice(
  quantity: DecimalString,
  total: Hundredths,
): ParseResult<DecimalString> {
  const exactPrice = new Decimal(toMajorUnits(total)).div(quantity);
  if (hasTooManyIntegerDigits(exactPrice)) {
    return {ok: false, reason: 'numberTooLarge'};
  }
  for (
    let decimalPlaces = 2;
    decimalPlaces <= PRICE_DECIMAL_PLACES;
    decimalPlaces++
  ) {
    const unitPrice = exactPrice.toDecimalPlaces(decimalPlaces).toFixed();
    if (getMarketValue(quantity, unitPrice) === total) {
      return {ok: true, value: unitPrice};
    }
  }
  return {ok: false, reason: 'totalNotReproducible'};
}

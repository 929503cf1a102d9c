import {Decimal, type DecimalString} from './decimal';

/** An integer count of hundredths of the app currency. */
export type Hundredths = number;

export const AMOUNT_DECIMAL_PLACES = 2;
export const MIN_AMOUNT: Hundredths = 1;
export const MAX_AMOUNT: Hundredths = 99_999_999_999;

/** Converts major units to hundredths, rounding half up. */
export function toHundredths(majorUnits: Decimal | DecimalString): Hundredths {
  return Number(new Decimal(majorUnits).times(100).toFixed(0));
}

/** Returns major units with two decimals: -150 gives "-1.50". */
export function toMajorUnits(amount: Hundredths): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sumAmounts(amounts: readonly Hundredths[]): Hundredths {
  return amounts.reduce((total, amount) => {
    const nextTotal = total + amount;
    if (!Number.isSafeInteger(nextTotal)) {
      throw new RangeError(`${total} + ${amount} is not a safe integer`);
    }
    return nextTotal;
  }, 0);
}

/**
 * Returns whole percentages that sum to 100, by the largest remainder method.
 * An amount that is not positive gets 0.
 */
export function getPercentShares(amounts: readonly Hundredths[]): number[] {
  const weights = amounts.map(amount => Math.max(amount, 0));
  const total = sumAmounts(weights);
  if (total === 0) {
    return weights;
  }
  const shares = weights.map(weight => {
    const scaled = new Decimal(weight).times(100);
    return {
      percent: scaled.divToInt(total).toNumber(),
      remainder: scaled.mod(total).toNumber(),
    };
  });
  const unassignedPercent =
    100 - sumAmounts(shares.map(share => share.percent));
  const roundedUpShares = [...shares]
    .sort((left, right) => right.remainder - left.remainder)
    .slice(0, unassignedPercent);
  return shares.map(share =>
    roundedUpShares.includes(share) ? share.percent + 1 : share.percent,
  );
}

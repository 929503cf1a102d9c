import type {Movement} from '@ledger/entities';

// The spec's formulas in BigInt. This shares no code with src/, so that the
// property tests compare two independent calculations.

function sumByType(movements: Movement[], ...types: string[]): bigint {
  return movements
    .filter(movement => types.includes(movement.type))
    .reduce((total, movement) => total + BigInt(movement.amount), 0n);
}

export function calculateBalance(movements: Movement[]): bigint {
  const fees = movements.reduce((total, {fee}) => total + BigInt(fee ?? 0), 0n);
  return (
    sumByType(
      movements,
      'income',
      'refund',
      'adjust_in',
      'save_out',
      'crypto_sell',
      'invest_out',
    ) -
    sumByType(
      movements,
      'expense',
      'adjust_out',
      'save_in',
      'crypto_buy',
      'invest_in',
    ) -
    fees
  );
}

export function calculateIncome(movements: Movement[]): bigint {
  return sumByType(movements, 'income');
}

export function calculateExpenses(movements: Movement[]): bigint {
  return sumByType(movements, 'expense') - sumByType(movements, 'refund');
}

export function calculateSaved(movements: Movement[]): bigint {
  return (
    sumByType(movements, 'save_in', 'save_opening') -
    sumByType(movements, 'save_out')
  );
}

export function calculateInvested(movements: Movement[]): bigint {
  return (
    sumByType(movements, 'invest_in', 'invest_opening') -
    sumByType(movements, 'invest_out')
  );
}

/** Returns the quantity as a count of 10^-8. */
export function toQuantityUnits(quantity: string): bigint {
  const [integer, fraction = ''] = quantity.split('.');
  return BigInt(integer + fraction.padEnd(8, '0'));
}

/** Returns null if the holding is negative at any point. */
export function calculateHolding(tradesInEntryOrder: Movement[]) {
  const timeline = [...tradesInEntryOrder].sort(
    (left, right) => Date.parse(left.occurredAt) - Date.parse(right.occurredAt),
  );
  let heldUnits = 0n;
  let boughtUnits = 0n;
  let boughtAmount = 0n;
  for (const {type, quantity, amount} of timeline) {
    const units = toQuantityUnits(quantity!);
    if (type === 'crypto_sell') {
      heldUnits -= units;
    } else {
      heldUnits += units;
      boughtUnits += units;
      boughtAmount += BigInt(amount);
    }
    if (heldUnits < 0n) {
      return null;
    }
    if (heldUnits === 0n) {
      boughtUnits = 0n;
      boughtAmount = 0n;
    }
  }
  const costBasis =
    heldUnits === 0n
      ? 0n
      : (2n * heldUnits * boughtAmount + boughtUnits) / (2n * boughtUnits);
  return {heldUnits, costBasis};
}

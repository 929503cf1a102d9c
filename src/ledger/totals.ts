import type {CategoryKind} from './entities';
import {LedgerError} from './errors';
import {sumAmounts, type Hundredths} from './money';
import {
  getBalanceEffect,
  getReferenceEffect,
  isOpeningType,
  MOVEMENT_RULES,
  type MovementType,
  type TypedAmount,
  type Zone,
} from './movementTypes';

/** The sum of the movements that share a type and a reference. */
export interface MovementSum {
  type: MovementType;
  referenceId: string | null;
  amount: Hundredths;
  fee: Hundredths;
  movementCount: number;
}

export interface CashFlow {
  income: Hundredths;
  /** Net of refunds, so it can be negative. */
  expenses: Hundredths;
  net: Hundredths;
}

export function getBalanceChange(sums: readonly TypedAmount[]): Hundredths {
  return sumAmounts(sums.map(getBalanceEffect));
}

export function sumReferenceEffects(sums: readonly TypedAmount[]): Hundredths {
  return sumAmounts(sums.map(getReferenceEffect));
}

export function countMovements(sums: readonly MovementSum[]): number {
  return sums.reduce((count, sum) => count + sum.movementCount, 0);
}

/** Returns the total of one category, goal or direction. */
export function getReferenceTotal(
  sums: readonly MovementSum[],
  referenceId: string,
): Hundredths {
  return sumReferenceEffects(
    sums.filter(sum => sum.referenceId === referenceId),
  );
}

/** The crypto zone's total is a cost basis instead: see `sumCostBases`. */
export function getZoneTotal(
  sums: readonly TypedAmount[],
  zone: 'savings' | 'investments',
): Hundredths {
  return sumReferenceEffects(
    sums.filter(sum => MOVEMENT_RULES[sum.type].zone === zone),
  );
}

/** Returns deposits less withdrawals, without opening amounts or fees. */
export function getZoneInflow(
  sums: readonly TypedAmount[],
  zone: Exclude<Zone, 'balance'>,
): Hundredths {
  return sumReferenceEffects(
    sums.filter(
      sum => MOVEMENT_RULES[sum.type].zone === zone && !isOpeningType(sum.type),
    ),
  );
}

function getCategoryKindTotal(
  sums: readonly TypedAmount[],
  kind: CategoryKind,
): Hundredths {
  return sumReferenceEffects(
    sums.filter(sum => MOVEMENT_RULES[sum.type].categoryKind === kind),
  );
}

export function getCashFlow(sums: readonly TypedAmount[]): CashFlow {
  const income = getCategoryKindTotal(sums, 'income');
  const expenses = getCategoryKindTotal(sums, 'expense');
  return {income, expenses, net: income - expenses};
}

/** If all amounts and fees sum to a safe integer, so does every other total. */
export function assertTotalsInRange(sums: readonly TypedAmount[]): void {
  const grossTotal = sums.reduce(
    (total, {amount, fee}) => total + amount + (fee ?? 0),
    0,
  );
  if (!Number.isSafeInteger(grossTotal)) {
    throw new LedgerError({code: 'totalTooLarge'});
  }
}

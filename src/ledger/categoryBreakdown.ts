import type {CategoryKind} from './entities';
import {getPercentShares, sumAmounts, type Hundredths} from './money';
import {getReferenceEffect, MOVEMENT_RULES} from './movementTypes';
import type {MovementSum} from './totals';

interface ComparedTotal {
  /** Net of refunds, so it can be negative. */
  total: Hundredths;
  /** From the period before. Null if there is none to compare with. */
  change: Hundredths | null;
}

export interface CategoryShare extends ComparedTotal {
  categoryId: string;
  /** Of the positive totals. The shares sum to 100, and the others have 0. */
  percent: number;
}

export interface CategoryBreakdown extends ComparedTotal {
  /** The categories with a movement in the period, largest total first. */
  shares: CategoryShare[];
}

function sumByCategory(
  sums: readonly MovementSum[],
  kind: CategoryKind,
): Map<string, Hundredths> {
  const totals = new Map<string, Hundredths>();
  for (const sum of sums) {
    const {type, referenceId} = sum;
    if (referenceId !== null && MOVEMENT_RULES[type].categoryKind === kind) {
      totals.set(
        referenceId,
        (totals.get(referenceId) ?? 0) + getReferenceEffect(sum),
      );
    }
  }
  return totals;
}

export function getCategoryBreakdown(
  kind: CategoryKind,
  sums: readonly MovementSum[],
  previousSums: readonly MovementSum[] | null,
): CategoryBreakdown {
  const previousTotals = previousSums && sumByCategory(previousSums, kind);
  const rows = Array.from(sumByCategory(sums, kind), ([categoryId, total]) => ({
    categoryId,
    total,
    change: previousTotals && total - (previousTotals.get(categoryId) ?? 0),
  })).sort(
    // Sums come in no given order, so the id keeps ties stable between loads.
    (left, right) =>
      right.total - left.total || (left.categoryId < right.categoryId ? -1 : 1),
  );
  const totals = rows.map(row => row.total);
  const percents = getPercentShares(totals);
  const total = sumAmounts(totals);
  return {
    total,
    change: previousTotals && total - sumAmounts([...previousTotals.values()]),
    shares: rows.map((row, index) => ({...row, percent: percents[index] ?? 0})),
  };
}

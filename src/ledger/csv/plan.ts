import {getLocalDate, type OccurredAt} from '../dates';
import type {Category, Movement} from '../entities';
import {getViolation} from '../errors';
import type {Hundredths} from '../money';
import type {DateRange} from '../periods';
import {
  assertTotalsInRange,
  getBalanceChange,
  getCashFlow,
  type CashFlow,
} from '../totals';
import type {PlannedRow} from './plannedRows';
import type {Remark} from './remarks';

/** More than this means that the wrong column was taken for the category. */
export const MAX_NEW_CATEGORY_COUNT = 300;

export type PlanProblem = 'tooManyCategories' | 'totalTooLarge';

/** Everything that an import would write, and what it says about the other rows. */
export interface ImportPlan {
  movements: Movement[];
  newCategories: Category[];
  /** Stored categories that receive movements and stay archived. */
  archivedCategories: Category[];
  cashFlow: CashFlow;
  balanceChange: Hundredths;
  dateRange: DateRange | null;
  skipped: Remark[];
  changed: Remark[];
  alreadyRecorded: Remark[];
  /** How many rows look like refunds although the file does not call them so. */
  likelyRefundCount: number;
}

export function findDateRange(
  items: readonly {occurredAt: OccurredAt}[],
): DateRange | null {
  const dates = [
    ...new Set(items.map(({occurredAt}) => getLocalDate(occurredAt))),
  ].sort();
  const [from] = dates;
  return from ? {from, to: dates[dates.length - 1] ?? from} : null;
}

function isTotalTooLarge(movements: readonly Movement[]): boolean {
  try {
    assertTotalsInRange(movements);
    return false;
  } catch (error) {
    return getViolation(error)?.code === 'totalTooLarge';
  }
}

export function buildImportPlan(parts: {
  importedRows: readonly PlannedRow[];
  recordedRows: readonly PlannedRow[];
  skipped: readonly Remark[];
  storedCategories: readonly Category[];
  unstoredCategories: readonly Category[];
  likelyRefundCount: number;
}): {plan: ImportPlan; problem: null} | {plan: null; problem: PlanProblem} {
  const movements = parts.importedRows.map(({movement}) => movement);
  const usedIds = new Set(movements.map(({categoryId}) => categoryId));
  const isUsed = ({id}: Category) => usedIds.has(id);
  const newCategories = parts.unstoredCategories.filter(isUsed);
  if (newCategories.length > MAX_NEW_CATEGORY_COUNT) {
    return {plan: null, problem: 'tooManyCategories'};
  }
  if (isTotalTooLarge(movements)) {
    return {plan: null, problem: 'totalTooLarge'};
  }
  const plan: ImportPlan = {
    movements,
    newCategories,
    archivedCategories: parts.storedCategories.filter(
      category => category.archived && isUsed(category),
    ),
    cashFlow: getCashFlow(movements),
    balanceChange: getBalanceChange(movements),
    dateRange: findDateRange(movements),
    skipped: [...parts.skipped].sort(
      (left, right) => left.record.line - right.record.line,
    ),
    changed: parts.importedRows.flatMap(({record, changes}) =>
      changes.map(reason => ({record, reason})),
    ),
    alreadyRecorded: parts.recordedRows.map(({record}) => ({
      record,
      reason: 'alreadyRecorded',
    })),
    likelyRefundCount: parts.likelyRefundCount,
  };
  return {plan, problem: null};
}

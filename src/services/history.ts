import {getLocalDate, type IsoDate} from '@ledger/dates';
import type {Hundredths} from '@ledger/money';
import type {MovementFilter} from '@ledger/movementFilter';
import {getBalanceEffect, MOVEMENT_RULES} from '@ledger/movementTypes';
import {
  countMovements,
  getBalanceChange,
  getCashFlow,
  type CashFlow,
} from '@ledger/totals';
import type {LedgerDependencies} from './dependencies';
import {loadMovementPage} from './movementLoaders';
import type {MovementCursor, MovementPage} from './repository';

export interface HistoryPage extends MovementPage {
  /** The balance change of each date on the page, over all of its matches. */
  dayTotals: Record<IsoDate, Hundredths>;
}

export interface HistoryTotals extends CashFlow {
  /** Null if only incomes, expenses and refunds match: it would repeat `net`. */
  balanceChange: Hundredths | null;
  movementCount: number;
  /** True if there is no movement at all, whatever the filter. */
  isLedgerEmpty: boolean;
}

export async function loadHistoryPage(
  dependencies: LedgerDependencies,
  filter: MovementFilter,
  cursor: MovementCursor | null,
): Promise<HistoryPage> {
  const page = await loadMovementPage(dependencies, filter, cursor);
  const dates = page.movements.map(({occurredAt}) => getLocalDate(occurredAt));
  const from = dates[dates.length - 1];
  const to = dates[0];
  const dayTotals: HistoryPage['dayTotals'] = {};
  if (from && to) {
    const dailySums = await dependencies.repository.read(reader =>
      reader.sumMovementsByDay({...filter, range: {from, to}}),
    );
    for (const sum of dailySums) {
      dayTotals[sum.date] = (dayTotals[sum.date] ?? 0) + getBalanceEffect(sum);
    }
  }
  return {...page, dayTotals};
}

export function loadHistoryTotals(
  {repository}: LedgerDependencies,
  filter: MovementFilter,
): Promise<HistoryTotals> {
  return repository.read(async reader => {
    const sums = await reader.sumMovements(filter);
    const isCashFlowOnly = sums.every(
      ({type}) => MOVEMENT_RULES[type].categoryKind !== null,
    );
    return {
      ...getCashFlow(sums),
      balanceChange: isCashFlowOnly ? null : getBalanceChange(sums),
      movementCount: countMovements(sums),
      isLedgerEmpty:
        sums.length === 0 && (await reader.sumMovements({})).length === 0,
    };
  });
}

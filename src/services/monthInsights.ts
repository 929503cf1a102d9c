import {
  getCategoryBreakdown,
  type CategoryBreakdown,
} from '@ledger/categoryBreakdown';
import {addIsoMonths, type IsoMonth} from '@ledger/dates';
import type {CategoryKind} from '@ledger/entities';
import {
  clampMonth,
  getBrowsableMonths,
  getWindowEnd,
  listMonthsEndingAt,
  type MonthRange,
} from '@ledger/monthWindows';
import {
  getBalanceChange,
  getCashFlow,
  getZoneInflow,
  type CashFlow,
} from '@ledger/totals';
import type {ZoneTotals} from '@ledger/zoneTotals';
import type {LedgerDependencies} from './dependencies';

const CASH_FLOW_MONTH_COUNT = 6;

export interface MonthCashFlow extends CashFlow {
  month: IsoMonth;
}

export interface MonthInsights {
  /** The requested month, or the nearest of `browsableMonths`. */
  month: IsoMonth;
  browsableMonths: MonthRange;
  cashFlow: CashFlow;
  /** Six months that include `month`, oldest first. */
  cashFlowWindow: MonthCashFlow[];
  breakdowns: Record<CategoryKind, CategoryBreakdown>;
  /** What went into each zone less what came out, without opening amounts. */
  zoneInflows: ZoneTotals;
}

/** Reads seven months of cached totals. Returns null without any movement. */
export function loadMonthInsights(
  {repository}: LedgerDependencies,
  requestedMonth: IsoMonth,
  currentMonth: IsoMonth,
): Promise<MonthInsights | null> {
  return repository.read(async reader => {
    const movementDates = await reader.getMovementDateRange();
    if (movementDates === null) {
      return null;
    }
    const browsableMonths = getBrowsableMonths(movementDates, currentMonth);
    const month = clampMonth(requestedMonth, browsableMonths);
    const latestMonth =
      month > currentMonth ? browsableMonths.last : currentMonth;
    const windowEnd = getWindowEnd(month, latestMonth, CASH_FLOW_MONTH_COUNT);
    // Starts one month before the window, for its first month's comparison.
    const windowSums = await reader.sumMovementsByMonth(
      addIsoMonths(windowEnd, -CASH_FLOW_MONTH_COUNT),
      windowEnd,
    );
    const getSums = (sumMonth: IsoMonth) =>
      windowSums.filter(sum => sum.month === sumMonth);
    const sums = getSums(month);
    const previousSums =
      month > browsableMonths.first ? getSums(addIsoMonths(month, -1)) : null;

    return {
      month,
      browsableMonths,
      cashFlow: getCashFlow(sums),
      cashFlowWindow: listMonthsEndingAt(windowEnd, CASH_FLOW_MONTH_COUNT).map(
        windowMonth => ({
          month: windowMonth,
          ...getCashFlow(getSums(windowMonth)),
        }),
      ),
      breakdowns: {
        expense: getCategoryBreakdown('expense', sums, previousSums),
        income: getCategoryBreakdown('income', sums, previousSums),
      },
      zoneInflows: {
        balance: getBalanceChange(sums),
        savings: getZoneInflow(sums, 'savings'),
        crypto: getZoneInflow(sums, 'crypto'),
        investments: getZoneInflow(sums, 'investments'),
      },
    };
  });
}

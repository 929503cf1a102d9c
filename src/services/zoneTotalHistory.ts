import {addIsoMonths, type IsoMonth} from '@ledger/dates';
import type {Position} from '@ledger/holdings';
import {sumAmounts, type Hundredths} from '@ledger/money';
import {getBrowsableMonths, listMonthsEndingAt} from '@ledger/monthWindows';
import type {TypedAmount} from '@ledger/movementTypes';
import {getMonthRange} from '@ledger/periods';
import {
  getMonthEndPosition,
  replayTimeline,
  rewindTimeline,
  type PositionTimeline,
} from '@ledger/positionTimeline';
import {getZoneTotals, type ZoneTotals} from '@ledger/zoneTotals';
import type {LedgerDependencies} from './dependencies';
import type {LedgerReader} from './repository';

export const HISTORY_MONTH_COUNT = 12;

export interface MonthEndTotal {
  month: IsoMonth;
  zoneTotals: ZoneTotals;
  total: Hundredths;
}

/** Reads an asset's whole history only if it was sold out since `firstMonth`. */
async function readPositionTimelines(
  reader: LedgerReader,
  positions: Map<string, Position>,
  firstMonth: IsoMonth,
): Promise<PositionTimeline[]> {
  // The first month's own trades are read too: across time zones, one of them
  // can follow a trade of the next month.
  const {from} = getMonthRange(firstMonth);
  const timelines: PositionTimeline[] = [];
  for (const [assetId, position] of positions) {
    timelines.push(
      rewindTimeline(position, await reader.listTrades(assetId, from)) ??
        replayTimeline(await reader.listTrades(assetId)),
    );
  }
  return timelines;
}

function negateSum({type, amount, fee}: TypedAmount): TypedAmount {
  return {type, amount: -amount, fee: -(fee ?? 0)};
}

function toMonthEndTotal(
  month: IsoMonth,
  zoneTotals: ZoneTotals,
): MonthEndTotal {
  return {month, zoneTotals, total: sumAmounts(Object.values(zoneTotals))};
}

/**
 * Returns the totals at the end of the twelve months up to `lastMonth`, oldest
 * first, without the months before the first movement. Each is today's total
 * less what came later, so older history adds no cost. Like the Hub, the
 * current month counts the movements that are dated ahead.
 */
export function loadZoneTotalHistory(
  {repository}: LedgerDependencies,
  lastMonth: IsoMonth,
  currentMonth: IsoMonth,
): Promise<MonthEndTotal[]> {
  return repository.read(async reader => {
    const movementDates = await reader.getMovementDateRange();
    if (movementDates === null) {
      return [];
    }
    const {first, last} = getBrowsableMonths(movementDates, currentMonth);
    const firstMonth = addIsoMonths(lastMonth, 1 - HISTORY_MONTH_COUNT);
    const allTimeSums = await reader.sumMovements({});
    const recentSums = await reader.sumMovementsByMonth(firstMonth, last);
    const positions = await reader.getPositions();
    const timelines = await readPositionTimelines(
      reader,
      positions,
      firstMonth,
    );

    function getMonthEndTotals(month: IsoMonth): ZoneTotals {
      if (month >= currentMonth) {
        return getZoneTotals(allTimeSums, positions.values());
      }
      const laterSums = recentSums.filter(sum => sum.month > month);
      return getZoneTotals(
        [...allTimeSums, ...laterSums.map(negateSum)],
        timelines.map(timeline => getMonthEndPosition(timeline, month)),
      );
    }

    return listMonthsEndingAt(lastMonth, HISTORY_MONTH_COUNT)
      .filter(month => month >= first)
      .map(month => toMonthEndTotal(month, getMonthEndTotals(month)));
  });
}

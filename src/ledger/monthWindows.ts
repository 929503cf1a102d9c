import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {parseISO} from 'date-fns/parseISO';
import {addIsoMonths, getIsoMonth, type IsoMonth} from './dates';
import type {DateRange} from './periods';

/** Both ends are inclusive. */
export interface MonthRange {
  first: IsoMonth;
  last: IsoMonth;
}

/** Spans the movements' dates and the current month. */
export function getBrowsableMonths(
  movementDates: DateRange,
  currentMonth: IsoMonth,
): MonthRange {
  const first = getIsoMonth(movementDates.from);
  const last = getIsoMonth(movementDates.to);
  return {
    first: first < currentMonth ? first : currentMonth,
    last: last > currentMonth ? last : currentMonth,
  };
}

export function clampMonth(
  month: IsoMonth,
  {first, last}: MonthRange,
): IsoMonth {
  if (month < first) {
    return first;
  }
  return month > last ? last : month;
}

/** Oldest first. */
export function listMonthsEndingAt(
  lastMonth: IsoMonth,
  monthCount: number,
): IsoMonth[] {
  return Array.from({length: monthCount}, (_, index) =>
    addIsoMonths(lastMonth, index + 1 - monthCount),
  );
}

/**
 * Returns the last month of the chart window that holds `month`. Windows are
 * counted back from `latestMonth`, so a chart stays still while the selected
 * month moves within it. A later `month` gets the latest window.
 */
export function getWindowEnd(
  month: IsoMonth,
  latestMonth: IsoMonth,
  windowMonthCount: number,
): IsoMonth {
  const monthsBack = differenceInCalendarMonths(
    parseISO(latestMonth),
    parseISO(month),
  );
  const windowIndex = Math.max(Math.floor(monthsBack / windowMonthCount), 0);
  return addIsoMonths(latestMonth, -windowIndex * windowMonthCount);
}

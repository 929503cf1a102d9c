import {endOfMonth} from 'date-fns/endOfMonth';
import {parseISO} from 'date-fns/parseISO';
import {startOfWeek} from 'date-fns/startOfWeek';
import {addIsoDays, toIsoDate, type IsoDate, type IsoMonth} from './dates';

/** Both ends are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** ISO weekday number: 1 is Monday, 7 is Sunday. */
export type WeekStart = 1 | 7;

export function getMonthRange(month: IsoMonth): DateRange {
  return {from: `${month}-01`, to: toIsoDate(endOfMonth(parseISO(month)))};
}

export function getWeekRange(date: IsoDate, weekStart: WeekStart): DateRange {
  const from = toIsoDate(
    startOfWeek(parseISO(date), {weekStartsOn: weekStart === 7 ? 0 : 1}),
  );
  return {from, to: addIsoDays(from, 6)};
}

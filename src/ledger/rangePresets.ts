import {addIsoMonths, getIsoMonth, type IsoDate, type IsoMonth} from './dates';
import {
  getMonthRange,
  getWeekRange,
  type DateRange,
  type WeekStart,
} from './periods';

export const RANGE_PRESETS = ['thisWeek', 'thisMonth', 'lastMonth'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];
export type PresetRanges = Record<RangePreset, DateRange>;

function areRangesEqual(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

export function getPresetRanges(
  today: IsoDate,
  weekStart: WeekStart,
): PresetRanges {
  const month = getIsoMonth(today);
  return {
    thisWeek: getWeekRange(today, weekStart),
    thisMonth: getMonthRange(month),
    lastMonth: getMonthRange(addIsoMonths(month, -1)),
  };
}

export function findRangePreset(
  range: DateRange,
  presetRanges: PresetRanges,
): RangePreset | undefined {
  return RANGE_PRESETS.find(preset =>
    areRangesEqual(range, presetRanges[preset]),
  );
}

/** Returns the month if `range` is exactly one calendar month. */
export function findWholeMonth(range: DateRange): IsoMonth | undefined {
  const month = getIsoMonth(range.from);
  return areRangesEqual(range, getMonthRange(month)) ? month : undefined;
}

/** Sets one bound. The other follows it if they would otherwise cross. */
export function setRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: IsoDate,
): DateRange {
  const updated = {...range, [bound]: date};
  return updated.from <= updated.to ? updated : {from: date, to: date};
}

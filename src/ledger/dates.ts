import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

/** A calendar date: "2027-05-01". */
export type IsoDate = string;
/** A calendar month: "2027-05". */
export type IsoMonth = string;
/** Local time to the minute with its offset: "2027-05-01T07:30:00+08:00". */
export type OccurredAt = string;

export function toOccurredAt(date: Date): OccurredAt {
  return format(date, "yyyy-MM-dd'T'HH:mm':00'xxx");
}

export function toIsoDate(date: Date): IsoDate {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the date at which it occurred, whatever the device's time zone. */
export function getLocalDate(occurredAt: OccurredAt): IsoDate {
  return occurredAt.slice(0, 10);
}

/** Returns the "HH:mm" at which it occurred. */
export function getLocalTime(occurredAt: OccurredAt): string {
  return occurredAt.slice(11, 16);
}

export function getIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** Returns milliseconds since the Unix epoch. */
export function getInstant(occurredAt: OccurredAt): number {
  return Date.parse(occurredAt);
}

/** Returns the same wall-clock reading in the device's time zone, for pickers. */
export function toWallClockDate(value: OccurredAt | IsoDate): Date {
  return parseISO(value.slice(0, 16));
}

/** `time` is "HH:mm". One that daylight saving skips moves an hour later. */
export function toLocalDateTime(date: IsoDate, time: string): Date {
  return toWallClockDate(`${date}T${time}`);
}

/** Keeps `current`, offset included, if the picker returned the same reading. */
export function replaceWallClock(
  current: OccurredAt,
  picked: Date,
): OccurredAt {
  const replacement = toOccurredAt(picked);
  return replacement === toOccurredAt(toWallClockDate(current))
    ? current
    : replacement;
}

export function addIsoDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

export function addIsoMonths(month: IsoMonth, monthCount: number): IsoMonth {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** A typed date may be at most one day in the future. */
export function getLatestAllowedDate(now: Date): Date {
  return addDays(now, 1);
}

export function isTooFarInFuture(occurredAt: OccurredAt, now: Date): boolean {
  return getInstant(occurredAt) > getLatestAllowedDate(now).getTime();
}

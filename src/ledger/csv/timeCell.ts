import type {IsoDate, OccurredAt} from '../dates';

export interface TimeOfDay {
  /** "HH:mm". Seconds are dropped, as the ledger keeps minutes. */
  clock: string;
  /** "+01:00", or null if the file does not say. */
  offset: string | null;
}

/** Noon stays on its date whichever way the offset is applied. */
const DEFAULT_CLOCK = '12:00';

const TIME_PATTERN =
  /(^|\D)([01]?\d|2[0-3]):([0-5]\d)(?::[0-5]\d(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*([a-z]{0,4}\s?(?:[+-][\d:]+)?)$/i;
const OFFSET_PATTERN = /^(?:utc|gmt)?\s?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/i;

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** Returns null for anything but UTC or a numeric offset, such as "CET". */
export function parseOffset(text: string): string | null {
  if (/^(z|utc|gmt)$/i.test(text)) {
    return '+00:00';
  }
  const [, sign, hours = '', minutes = '00'] = OFFSET_PATTERN.exec(text) ?? [];
  return sign ? `${sign}${padNumber(hours)}:${minutes}` : null;
}

/** Separates a time at the end of `text` from what precedes it. */
export function splitTrailingTime(text: string): {
  rest: string;
  time: TimeOfDay | null;
} {
  const match = TIME_PATTERN.exec(text);
  if (match === null) {
    return {rest: text, time: null};
  }
  const [, separator = '', hourText = '', minutes, meridiem, zone = ''] = match;
  const hours = meridiem
    ? (Number(hourText) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : hourText;
  return {
    rest: text.slice(0, match.index) + separator,
    time: {clock: `${padNumber(hours)}:${minutes}`, offset: parseOffset(zone)},
  };
}

function getDeviceOffset(date: IsoDate, clock: string): string {
  const minutes = -new Date(`${date}T${clock}:00`).getTimezoneOffset();
  const size = Math.abs(Math.round(minutes));
  return `${minutes < 0 ? '-' : '+'}${padNumber(Math.floor(size / 60))}:${padNumber(size % 60)}`;
}

/** Keeps the file's wall-clock reading, even one that daylight saving skips. */
export function buildOccurredAt(
  date: IsoDate,
  time: TimeOfDay | null,
): OccurredAt {
  const clock = time?.clock ?? DEFAULT_CLOCK;
  return `${date}T${clock}:00${time?.offset ?? getDeviceOffset(date, clock)}`;
}

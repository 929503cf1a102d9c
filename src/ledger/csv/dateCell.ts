import type {IsoDate} from '../dates';
import {toSearchKey} from '../text';
import {splitTrailingTime, type TimeOfDay} from './timeCell';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date under each order in which the text is a valid one. */
type DateReadings = Record<DateOrder, IsoDate | null>;

export interface DateCell {
  readings: DateReadings;
  time: TimeOfDay | null;
}

const MAX_CELL_LENGTH = 80;
/** The kanji are the units and weekdays of "2027年3月4日(木)", and separate like dots. */
const TOKEN_PATTERN = /\d+|[^\d\s.,/'’()（）\-–º年月日火水木金土曜]+/g;

const MONTH_NAMES = [
  'january enero januar janner',
  'february febrero februar',
  'march marzo marz maerz mrz',
  'april abril',
  'may mayo mai',
  'june junio juni',
  'july julio juli',
  'august agosto',
  'september septiembre setiembre',
  'october octubre oktober',
  'november noviembre',
  'december diciembre dezember',
].map(names => names.split(' '));

const WEEKDAY_NAMES = `monday tuesday wednesday thursday friday saturday sunday
  lunes martes miercoles jueves viernes sabado domingo
  montag dienstag mittwoch donnerstag freitag samstag sonntag`.split(/\s+/);

const FILLER_WORDS = 't st nd rd th of at de del a la las um'.split(' ');

/** A spreadsheet's day count since 30 December 1899, for the years 1982 to 2064. */
const SERIAL_PATTERN = /^[3-5]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SECONDS_PER_DAY = 86_400;

/** Returns 1 to 12 for a name or its abbreviation, and 0 for any other word. */
export function findMonthNumber(word: string): number {
  const isNamed = (names: string[]) =>
    names.some(name => name.startsWith(word));
  return word.length < 3 ? 0 : MONTH_NAMES.findIndex(isNamed) + 1;
}

function isIgnoredWord(word: string): boolean {
  return (
    FILLER_WORDS.includes(word) ||
    (word.length > 1 && WEEKDAY_NAMES.some(name => name.startsWith(word)))
  );
}

function expandYear(year: string): string {
  if (year.length !== 2) {
    return year;
  }
  return (year < '70' ? '20' : '19') + year;
}

function buildDate(year: string, month: string, day: string): IsoDate | null {
  const fullYear = expandYear(year);
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isValid =
    /^(19|2\d)\d\d-(0[1-9]|1[0-2])-\d\d$/.test(date) &&
    new Date(Date.UTC(+fullYear, +month - 1, +day)).getUTCDate() === +day;
  return isValid ? date : null;
}

function createSingleReading(date: IsoDate | null): DateReadings {
  return {dayFirst: date, monthFirst: date, yearFirst: date};
}

function readNumbers([first = '', second = '', third = '']: string[]) {
  return first.length === 4
    ? createSingleReading(buildDate(first, second, third))
    : {
        dayFirst: buildDate(third, second, first),
        monthFirst: buildDate(third, first, second),
        yearFirst: buildDate(first, second, third),
      };
}

function readNamedMonth([first = '', second = '']: string[], month: number) {
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return createSingleReading(buildDate(year, String(month), day));
}

function readDate(text: string): DateReadings | null {
  const separatedText = text.replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3');
  const tokens: string[] = separatedText.match(TOKEN_PATTERN) ?? [];
  const numbers = tokens.filter(token => /^\d/.test(token));
  const words = tokens.filter(token => !/^\d/.test(token)).map(toSearchKey);
  if (numbers.length === 3 && words.every(isIgnoredWord)) {
    return readNumbers(numbers);
  }
  // The last name is the month: the Spanish "mar" is also a weekday.
  const month = words.map(findMonthNumber).filter(Boolean).pop();
  const areWordsKnown = words.every(
    word => isIgnoredWord(word) || findMonthNumber(word) > 0,
  );
  return numbers.length === 2 && month && areWordsKnown
    ? readNamedMonth(numbers, month)
    : null;
}

function formatSerialDate(text: string): string {
  const seconds = Math.round(Number(text.replace(',', '.')) * SECONDS_PER_DAY);
  return new Date(SERIAL_EPOCH_MS + seconds * 1000)
    .toISOString()
    .slice(0, /[.,]/.test(text) ? 16 : 10);
}

/** Returns null unless `cell` is a whole date in at least one order. */
export function parseDateCell(cell: string): DateCell | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const {rest, time} = splitTrailingTime(
    SERIAL_PATTERN.test(cell) ? formatSerialDate(cell) : cell,
  );
  const readings = readDate(rest);
  return readings && DATE_ORDERS.some(order => readings[order])
    ? {readings, time}
    : null;
}

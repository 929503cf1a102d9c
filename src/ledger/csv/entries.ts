import {isBlankAmount, parseAmountCell, type AmountCell} from './amountCell';
import {cacheByKey} from './cache';
import {
  AMOUNT_ROLES,
  listNoteIndexes,
  parseColumnName,
  type ColumnRoles,
} from './columns';
import {toCurrencyLabel} from './currencyLabels';
import {parseDateCell, type DateCell} from './dateCell';
import {unescapeText} from './textEscape';
import {
  createMarkerReader,
  isSkipMarker,
  isTotalRow,
  type TypeMarker,
} from './markers';
import type {CsvRecord} from './records';
import type {SkipReason} from './remarks';
import {createExtraCellCheck, createSplitAmountCheck} from './shiftedCells';
import type {CsvTable} from './table';
import {parseOffset, splitTrailingTime} from './timeCell';
import type {ColumnRole} from './vocabulary';

const NOTE_SEPARATOR = ' · ';
const COLUMN_MARKERS = {
  amount: null,
  income: 'inflow',
  expense: 'outflow',
} as const;

/** One amount of a row, before the formats of its columns are known. */
export interface Entry {
  record: CsvRecord;
  dateText: string;
  date: DateCell;
  amountText: string;
  amount: AmountCell;
  marker: TypeMarker | null;
  currencyLabel: string;
  categoryName: string;
  note: string;
}

/** A skipped row's date still tells the order of its column. */
export interface SkippedEntry {
  record: CsvRecord;
  reason: SkipReason;
  date: DateCell | null;
}

function readText(cell: string): string {
  return unescapeText(cell).trim();
}

function readDate(dateText: string, timeText: string, zoneText: string) {
  const date = parseDateCell(dateText);
  const time = timeText === '' ? date?.time : splitTrailingTime(timeText).time;
  if (date === null || !time) {
    return timeText === '' ? date : null;
  }
  const offset = time.offset ?? parseOffset(zoneText);
  return {readings: date.readings, time: {clock: time.clock, offset}};
}

/** A row with both an income and an expense gives two entries. */
export function createEntryReader(table: CsvTable, roles: ColumnRoles) {
  const readMarker = createMarkerReader();
  const getCurrencyLabel = cacheByKey(toCurrencyLabel);
  const hasExtraCells = createExtraCellCheck(table);
  const hasSplitAmount = createSplitAmountCheck(table, roles);
  const dateHeader = table.columnNames[roles.indexOf('date')]?.toLowerCase();
  const noteIndexes = listNoteIndexes(table.columnNames, roles);
  const amountColumns = AMOUNT_ROLES.filter(role => roles.includes(role)).map(
    role => ({
      role,
      ...parseColumnName(table.columnNames[roles.indexOf(role)] ?? ''),
    }),
  );

  function readNote({cells}: CsvRecord): string {
    const parts = noteIndexes.map(index => readText(cells[index] ?? ''));
    return [...new Set(parts)].filter(Boolean).join(NOTE_SEPARATOR);
  }

  return function readEntries(record: CsvRecord): (Entry | SkippedEntry)[] {
    if (record.isMalformed || hasExtraCells(record)) {
      const reason = record.isMalformed ? 'malformed' : 'extraCells';
      return [{record, reason, date: null}];
    }
    const getCell = (role: ColumnRole) =>
      record.cells[roles.indexOf(role)] ?? '';
    const dateText = getCell('date');
    const date = readDate(dateText, getCell('time'), getCell('timeZone'));
    const skipRow = (reason: SkipReason) => ({record, reason, date});
    if (dateText !== '' && dateText.toLowerCase() === dateHeader) {
      return [skipRow('repeatedHeader')];
    }
    if (hasSplitAmount(record)) {
      return [skipRow('splitAmount')];
    }
    const categoryName = readText(getCell('category'));
    const note = readNote(record);
    const marker = readMarker(record, {
      typeText: getCell('type'),
      categoryName,
      note,
    });
    if (isSkipMarker(marker)) {
      return [skipRow(marker)];
    }
    if (date === null) {
      const reason = dateText === '' ? 'noDate' : 'invalidDate';
      return [skipRow(isTotalRow(record) ? 'total' : reason)];
    }
    const filledColumns = amountColumns.filter(
      ({role}) => !isBlankAmount(getCell(role)),
    );
    if (filledColumns.length === 0) {
      const hasZero = amountColumns.some(({role}) =>
        getCell(role).includes('0'),
      );
      return [skipRow(hasZero ? 'zeroAmount' : 'noAmount')];
    }
    return filledColumns.map(column => {
      const amountText = getCell(column.role);
      const amount = parseAmountCell(amountText);
      if (amount === null) {
        return skipRow('invalidAmount');
      }
      return {
        record,
        dateText,
        date,
        amountText,
        amount,
        marker: COLUMN_MARKERS[column.role] ?? marker,
        currencyLabel:
          getCurrencyLabel(getCell('currency')) ||
          amount.currencyLabel ||
          column.currencyLabel,
        categoryName,
        note,
      };
    });
  };
}

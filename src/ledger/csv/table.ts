import {detectColumnRoles, findMissingColumn} from './columns';
import {parseDateCell} from './dateCell';
import {parseRecordBatches, type CsvRecord} from './records';
import {CsvRefusalError, MAX_CSV_COLUMN_COUNT} from './refusals';

const DELIMITERS = [',', ';', '\t', '|'];
/** How many non-blank records at the start of a file may be its header. */
const HEADER_SEARCH_COUNT = 40;
/** Excel's hint on the first line. The delimiter is detected regardless. */
const DELIMITER_HINT_PATTERN = /^sep=.?$/i;

/** Where a file's table starts, and how its cells are separated. */
export interface TableLayout {
  delimiter: string;
  /** Empty strings if the file has no header. */
  columnNames: string[];
  /** The line of the header, or of the first row if there is no header. */
  firstLine: number;
  hasHeader: boolean;
}

export interface CsvTable {
  delimiter: string;
  columnNames: string[];
  /** What stands above the header, such as a title. */
  titleRecords: CsvRecord[];
  records: CsvRecord[];
}

interface Candidate {
  delimiter: string;
  record: CsvRecord;
  /** Its cells name both a date column and an amount column. */
  isCompleteHeader: boolean;
  /** How many of its cells are known header names. */
  roleCount: number;
  /** How many sampled records have a date cell when split at `delimiter`. */
  datedCount: number;
  /** How many sampled records have as many cells as it has. */
  sameWidthCount: number;
}

function parseSample(text: string, delimiter: string): CsvRecord[] {
  let sample: CsvRecord[] = [];
  for (const {records} of parseRecordBatches(text, delimiter)) {
    sample = sample.concat(records);
    if (sample.length >= HEADER_SEARCH_COUNT) {
      break;
    }
  }
  return sample.slice(0, HEADER_SEARCH_COUNT);
}

function hasDate({cells}: CsvRecord): boolean {
  return cells
    .slice(0, MAX_CSV_COLUMN_COUNT)
    .some(cell => parseDateCell(cell) !== null);
}

function listCandidates(text: string, delimiter: string): Candidate[] {
  const sample = parseSample(text, delimiter);
  const datedCount = sample.filter(hasDate).length;
  return sample
    .filter(({cells}) => cells.filter(Boolean).length > 1)
    .map(record => {
      const roles = detectColumnRoles(
        record.cells.slice(0, MAX_CSV_COLUMN_COUNT),
      );
      return {
        delimiter,
        record,
        isCompleteHeader: findMissingColumn(roles) === null,
        roleCount: hasDate(record) ? 0 : roles.filter(Boolean).length,
        datedCount,
        sameWidthCount: sample.filter(
          ({cells}) => cells.length === record.cells.length,
        ).length,
      };
    });
}

/** One known name may be a coincidence, such as "Income" in a summary line. */
function getNameScore({roleCount}: Candidate): number {
  return roleCount > 1 ? roleCount : 0;
}

function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    Number(right.isCompleteHeader) - Number(left.isCompleteHeader) ||
    getNameScore(right) - getNameScore(left) ||
    right.datedCount - left.datedCount ||
    right.sameWidthCount - left.sameWidthCount ||
    left.record.line - right.record.line ||
    right.record.cells.length - left.record.cells.length
  );
}

/**
 * The header is the record with the most known names. Without one, the table
 * starts at the first record of the most common width.
 */
export function detectTableLayout(text: string): TableLayout {
  const [best] = DELIMITERS.flatMap(delimiter =>
    listCandidates(text, delimiter),
  ).sort(compareCandidates);
  if (best === undefined) {
    throw new CsvRefusalError(
      /[^\s,;|"]/.test(text) ? 'singleColumn' : 'empty',
    );
  }
  const {delimiter, record} = best;
  if (record.cells.filter(Boolean).length > MAX_CSV_COLUMN_COUNT) {
    throw new CsvRefusalError('tooManyColumns');
  }
  const hasHeader = best.isCompleteHeader || !hasDate(record);
  return {
    delimiter,
    columnNames: record.cells.map(cell => (hasHeader ? cell : '')),
    firstLine: record.line,
    hasHeader,
  };
}

export function isTableRow({line}: CsvRecord, layout: TableLayout): boolean {
  return layout.hasHeader ? line > layout.firstLine : line >= layout.firstLine;
}

export function isTitleRecord(record: CsvRecord, layout: TableLayout): boolean {
  return (
    record.line < layout.firstLine &&
    !DELIMITER_HINT_PATTERN.test(record.cells.join(''))
  );
}

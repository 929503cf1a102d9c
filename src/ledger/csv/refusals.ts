export const MAX_CSV_MEGABYTES = 50;
export const MAX_CSV_BYTE_COUNT = MAX_CSV_MEGABYTES * 1_000_000;
export const MAX_CSV_ROW_COUNT = 200_000;
export const MAX_CSV_COLUMN_COUNT = 200;
/** Each malformed row restarts the parser, so a file of them would be slow. */
export const MAX_MALFORMED_ROW_COUNT = 500;

/** Each is a key of the `csv.refusals` translations. */
export type CsvRefusal =
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'unbalancedQuotes'
  | 'empty'
  | 'headerOnly'
  | 'workbook'
  | 'encoding'
  | 'json'
  | 'singleColumn';

/** The file cannot be previewed, whichever columns are chosen. */
export class CsvRefusalError extends Error {
  readonly refusal: CsvRefusal;

  constructor(refusal: CsvRefusal) {
    super(`CSV file refused: ${refusal}`);
    this.name = 'CsvRefusalError';
    this.refusal = refusal;
  }
}

/** The ZIP signature of .xlsx, .ods and .numbers, or that of .xls once decoded. */
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\ufffd\ufffd\x11'];

export function assertCsvText(text: string): void {
  if (WORKBOOK_SIGNATURES.some(signature => text.startsWith(signature))) {
    throw new CsvRefusalError('workbook');
  }
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new CsvRefusalError('encoding');
  }
  if (/^\s*(\[\s*)?\{/.test(text)) {
    throw new CsvRefusalError('json');
  }
}

import {parseRecordBatches} from '@ledger/csv/records';
import {
  assertCsvText,
  CsvRefusalError,
  MAX_CSV_BYTE_COUNT,
  MAX_CSV_ROW_COUNT,
  MAX_MALFORMED_ROW_COUNT,
} from '@ledger/csv/refusals';
import {
  detectTableLayout,
  isTableRow,
  isTitleRecord,
  type CsvTable,
} from '@ledger/csv/table';
import type {ServiceDependencies} from './dependencies';
import {createBatchCallback, type ProgressCallback} from './progress';
import {FileTooLargeError, pickTextFile, type TextFile} from './textFiles';

/** A malformed line ends its batch early, and a timer for each would be slow. */
const CHARACTERS_PER_REPORT = 50_000;

/** Resolves to null if the person cancels. */
export async function pickCsvFile(
  dependencies: Pick<ServiceDependencies, 'fileAccess'>,
): Promise<TextFile | null> {
  try {
    return await pickTextFile(dependencies, MAX_CSV_BYTE_COUNT);
  } catch (error) {
    throw error instanceof FileTooLargeError
      ? new CsvRefusalError('tooLarge')
      : error;
  }
}

/** Rejects with `CsvRefusalError` if `text` holds no table within the limits. */
export async function parseCsvTable(
  text: string,
  onProgress?: ProgressCallback,
): Promise<CsvTable> {
  assertCsvText(text);
  const layout = detectTableLayout(text);
  const table: CsvTable = {
    delimiter: layout.delimiter,
    columnNames: layout.columnNames,
    titleRecords: [],
    records: [],
  };
  const onBatch = createBatchCallback(text.length, onProgress);
  let reportedIndex = 0;
  let malformedCount = 0;
  for (const {records, endIndex} of parseRecordBatches(
    text,
    layout.delimiter,
  )) {
    for (const record of records) {
      if (isTableRow(record, layout)) {
        table.records.push(record);
      } else if (isTitleRecord(record, layout)) {
        table.titleRecords.push(record);
      }
    }
    malformedCount += records.filter(record => record.isMalformed).length;
    if (malformedCount > MAX_MALFORMED_ROW_COUNT) {
      throw new CsvRefusalError('unbalancedQuotes');
    }
    if (table.records.length > MAX_CSV_ROW_COUNT) {
      throw new CsvRefusalError('tooManyRows');
    }
    if (endIndex - reportedIndex >= CHARACTERS_PER_REPORT) {
      reportedIndex = endIndex;
      await onBatch(endIndex);
    }
  }
  if (table.records.length === 0) {
    throw new CsvRefusalError('headerOnly');
  }
  return table;
}

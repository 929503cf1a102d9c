import Papa from 'papaparse';

/** Characters parsed at a time, and so the most that one record can have. */
const WINDOW_LENGTH = 65_536;
const MALFORMED_EXCERPT_LENGTH = 200;
const CONTENT_PATTERN = /[^\s,;|]/;

export interface CsvRecord {
  /** The line of the file on which the record starts, from 1. */
  line: number;
  /** Trimmed. A malformed record has one cell: the start of its line. */
  cells: string[];
  /** Its quotes are unbalanced, or it exceeds `WINDOW_LENGTH`. */
  isMalformed: boolean;
}

export interface RecordBatch {
  records: CsvRecord[];
  /** The index in the text up to which records have been parsed. */
  endIndex: number;
}

interface Dialect {
  delimiter: string;
  newline: '\n' | '\r';
}

/** CRLF counts as LF: its CR is trimmed off the last cell, so the two can mix. */
function detectNewline(text: string): Dialect['newline'] {
  return /\r{0,2}\n|\r/.exec(text)?.[0].endsWith('\r') ? '\r' : '\n';
}

function countLines(cells: string[], newline: string): number {
  return cells.reduce(
    (count, cell) =>
      cell.includes(newline) ? count + cell.split(newline).length - 1 : count,
    1,
  );
}

/** Returns the rows before the first one that is malformed or cut off. */
function parseWindow(window: string, dialect: Dialect) {
  const rows: string[][] = [];
  let parsedLength = 0;
  // Papa drops a leading BOM, which would shift its cursor.
  const bomLength = window.startsWith(Papa.BYTE_ORDER_MARK) ? 1 : 0;
  Papa.parse<string[]>(window, {
    ...dialect,
    step({data, errors, meta}, parser) {
      const endIndex = meta.cursor + bomLength;
      const isComplete =
        endIndex > parsedLength && window[endIndex - 1] === dialect.newline;
      if (errors.length > 0 || !isComplete) {
        parser.abort();
        return;
      }
      rows.push(data);
      parsedLength = endIndex;
    },
  });
  return {rows, parsedLength};
}

/**
 * Parses a window at a time, so that the caller can yield in between. Blank
 * records are left out. A malformed record costs only its first line, so a stray
 * quote never swallows the rows after it.
 */
export function* parseRecordBatches(
  fileText: string,
  delimiter: string,
): Generator<RecordBatch> {
  const newline = detectNewline(fileText);
  const text = fileText.endsWith(newline) ? fileText : fileText + newline;
  let index = 0;
  let line = 1;
  while (index < text.length) {
    const window = text.slice(index, index + WINDOW_LENGTH);
    // A spreadsheet can end with a million blank rows, which need no parser.
    if (!CONTENT_PATTERN.test(window) && window.includes(newline)) {
      line += countLines([window], newline) - 1;
      index += window.lastIndexOf(newline) + 1;
      continue;
    }
    const {rows, parsedLength} = parseWindow(window, {delimiter, newline});
    const records: CsvRecord[] = [];
    for (const row of rows) {
      const cells = row.map(cell => cell.trim());
      if (cells.some(cell => cell !== '')) {
        records.push({line, cells, isMalformed: false});
      }
      line += countLines(row, newline);
    }
    index += parsedLength;
    if (rows.length === 0) {
      const lineEnd = text.indexOf(newline, index);
      const excerptEnd = Math.min(lineEnd, index + MALFORMED_EXCERPT_LENGTH);
      const cells = [text.slice(index, excerptEnd).trim()];
      records.push({line, cells, isMalformed: true});
      line += 1;
      index = lineEnd + 1;
    }
    yield {records, endIndex: Math.min(index, fileText.length)};
  }
}

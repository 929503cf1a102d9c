import Papa from 'papaparse';
import {getReferenceName} from '../catalog';
import {getLocalDate, getLocalTime, type OccurredAt} from '../dates';
import type {Catalog, Movement} from '../entities';
import {toMajorUnits} from '../money';
import {
  getBalanceEffect,
  isOpeningType,
  REFERENCE_FIELDS,
  type ReferenceKind,
} from '../movementTypes';
import {escapeText} from './textEscape';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';

export interface ExportContext {
  catalog: Catalog;
  currency: string;
}

type CellFormatter = (movement: Movement, context: ExportContext) => string;

function createNameFormatter(kind: ReferenceKind): CellFormatter {
  return (movement, {catalog}) => {
    const id = movement[REFERENCE_FIELDS[kind]];
    return id ? escapeText(getReferenceName(catalog, {kind, id})) : '';
  };
}

/** The prefix keeps a spreadsheet from evaluating the leading sign. */
function formatTimeZone(occurredAt: OccurredAt): string {
  return `UTC${occurredAt.endsWith('Z') ? '+00:00' : occurredAt.slice(-6)}`;
}

const COLUMNS: Record<string, CellFormatter> = {
  // Excel reads this as a date, which it would not with the offset attached.
  Date: ({occurredAt}) =>
    `${getLocalDate(occurredAt)} ${getLocalTime(occurredAt)}`,
  Type: ({type}) => type,
  Amount: movement => toMajorUnits(getBalanceEffect(movement)),
  Currency: (_movement, {currency}) => currency,
  Category: createNameFormatter('category'),
  Goal: createNameFormatter('goal'),
  Asset: createNameFormatter('asset'),
  Direction: createNameFormatter('direction'),
  Quantity: ({quantity}) => quantity ?? '',
  'Unit price': ({unitPrice}) => unitPrice ?? '',
  Fee: ({fee}) => (fee ? toMajorUnits(fee) : ''),
  Note: ({note}) => escapeText(note ?? ''),
  'Opening amount': ({type, amount}) =>
    isOpeningType(type) ? toMajorUnits(amount) : '',
  'Time zone': ({occurredAt}) => formatTimeZone(occurredAt),
};

function formatLines(rows: string[][]): string {
  const text = Papa.unparse(rows, {
    newline: LINE_BREAK,
    // LibreOffice also splits unquoted text at these by default.
    quotes: cell => /[;\t]/.test(cell),
  });
  return rows.length === 0 ? '' : text + LINE_BREAK;
}

export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + formatLines([Object.keys(COLUMNS)]);
}

export function formatCsvRows(
  movements: readonly Movement[],
  context: ExportContext,
): string {
  const formatters = Object.values(COLUMNS);
  return formatLines(
    movements.map(movement =>
      formatters.map(formatCell => formatCell(movement, context)),
    ),
  );
}

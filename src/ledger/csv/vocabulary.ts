import {toSearchKey} from '../text';

/**
 * The header names of each column role, in English, Spanish, German and Japanese.
 * An earlier name wins over a later one, except that all notes are joined, in this order.
 */
// prettier-ignore
export const HEADER_SYNONYMS = {
  date: [
    'date', 'transaction date', 'date time', 'date and time', 'booking date', 'posting date', 'posted date', 'timestamp', 'period', 'day', 'when',
    'fecha', 'fecha y hora', 'fecha de operación', 'fecha operación', 'día',
    'datum', 'buchungstag', 'buchungsdatum', 'buchung',
    '日付', 'time',
  ],
  amount: [
    'amount', 'transaction amount', 'value',
    'importe', 'monto', 'valor', 'cantidad',
    'betrag', 'umsatz', 'wert',
    '金額',
  ],
  income: [
    'income', 'incomes', 'income amount', 'credit', 'credit amount', 'money in', 'paid in', 'in', 'inflow', 'deposit', 'deposits', 'received',
    'ingreso', 'ingresos', 'abono', 'abonos', 'entrada', 'entradas', 'depósito', 'depósitos', 'haber',
    'einnahme', 'einnahmen', 'eingang', 'haben',
    '収入', '入金',
  ],
  expense: [
    'expense', 'expenses', 'expense amount', 'debit', 'debit amount', 'money out', 'paid out', 'out', 'outflow', 'withdrawal', 'withdrawals', 'spent', 'cost', 'price',
    'gasto', 'gastos', 'egreso', 'egresos', 'cargo', 'cargos', 'salida', 'salidas', 'retiro', 'retiros', 'debe', 'precio',
    'ausgabe', 'ausgaben', 'ausgang', 'soll', 'kosten', 'preis',
    '支出', '出金',
  ],
  // Beside an amount column, "income" holds true or false.
  type: [
    'income/expense', 'income', 'type', 'transaction type', 'debit/credit', 'credit/debit', 'in/out', 'kind',
    'ingreso/gasto', 'tipo', 'tipo de movimiento',
    'einnahme/ausgabe', 'soll/haben', 's/h', 'typ', 'art',
    '収入/支出', '収支',
  ],
  category: ['category', 'category name', 'categoría', 'rubro', 'kategorie', 'カテゴリ', 'カテゴリー', '費目'],
  note: [
    'title', 'payee', 'merchant', 'item', 'note', 'notes', 'description', 'memo', 'comment', 'comments', 'details', 'remarks', 'subcategory', 'subcategory name',
    'título', 'concepto', 'nota', 'notas', 'descripción', 'detalle', 'comentario', 'comentarios', 'subcategoría',
    'titel', 'bezeichnung', 'notiz', 'notizen', 'beschreibung', 'verwendungszweck', 'kommentar', 'bemerkung', 'unterkategorie',
    '内容', 'メモ', '摘要',
  ],
  currency: ['currency', 'currency code', 'moneda', 'divisa', 'währung', 'waehrung'],
  time: ['time', 'hora', 'uhrzeit', 'zeit'],
  timeZone: ['time zone', 'zona horaria', 'zeitzone'],
} as const;

/**
 * The cell values that mark a row's type. `inflow` and `outflow` give only a
 * direction, and the last four mark rows that are not imported.
 */
// prettier-ignore
const MARKER_VALUES = {
  income: ['income', 'incomes', 'inc', 'ingreso', 'ingresos', 'einnahme', 'einnahmen', 'revenu', 'receita', 'entrata', '収入'],
  expense: ['expense', 'expenses', 'exp', 'gasto', 'gastos', 'egreso', 'ausgabe', 'ausgaben', 'dépense', 'despesa', 'spesa', 'uscita', '支出'],
  refund: ['refund', 'reembolso', 'devolución', 'erstattung'],
  adjust_in: ['adjust_in'],
  adjust_out: ['adjust_out'],
  inflow: ['true', 'credit', 'cr', 'in', 'deposit', 'verdadero', 'abono', 'entrada', 'depósito', 'wahr', 'haben', 'h', 'gutschrift', 'eingang'],
  outflow: ['false', 'debit', 'dr', 'out', 'withdrawal', 'falso', 'cargo', 'salida', 'retiro', 'falsch', 'soll', 's', 'lastschrift', 'ausgang'],
  transfer: ['transfer', 'transfers', 'transfer-in', 'transfer-out', 'balance correction', 'income balance', 'expense balance', "to '…'", "from '…'", 'transferencia', 'traspaso', 'traspasos', 'umbuchung', 'umbuchungen', '振替'],
  openingBalance: ['initial balance', "initial balance '…'", 'opening balance', 'starting balance', 'beginning balance', 'balance brought forward', 'saldo inicial', 'saldo anterior', 'anfangssaldo', 'anfangsbestand', '繰越'],
  total: ['total', 'totals', 'subtotal', 'grand total', 'sum', 'closing balance', 'ending balance', 'totales', 'suma', 'saldo final', 'summe', 'gesamt', 'zwischensumme', 'endsaldo', '合計'],
  zoneMovement: ['save_in', 'save_out', 'save_opening', 'crypto_buy', 'crypto_sell', 'crypto_opening', 'invest_in', 'invest_out', 'invest_opening'],
} as const;

export type ColumnRole = keyof typeof HEADER_SYNONYMS;
export type Marker = keyof typeof MARKER_VALUES;

/** Ignores case, accents, spaces, punctuation and a quoted account name. */
export function toVocabularyKey(text: string): string {
  return toSearchKey(text.normalize('NFKC'))
    .replace(/ ['‘].+['’]$/, "''")
    .replace(/[\s_.:/*&\-\u200b\ufeff]/g, '');
}

const MARKERS_BY_KEY = new Map(
  Object.entries(MARKER_VALUES).flatMap(([marker, values]) =>
    values.map(value => [toVocabularyKey(value), marker as Marker] as const),
  ),
);

export function findMarker(cell: string): Marker | null {
  return MARKERS_BY_KEY.get(toVocabularyKey(cell)) ?? null;
}

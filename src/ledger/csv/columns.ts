import {isCurrencyLabel, toCurrencyLabel} from './currencyLabels';
import {HEADER_SYNONYMS, toVocabularyKey, type ColumnRole} from './vocabulary';

/** The role of each column, or null if it is not imported. Only `note` repeats. */
export type ColumnRoles = readonly (ColumnRole | null)[];

export const COLUMN_ROLES = Object.keys(HEADER_SYNONYMS) as ColumnRole[];
export const AMOUNT_ROLES = ['amount', 'income', 'expense'] as const;

const MAX_HEADER_LENGTH = 80;
/** The unit of "Amount (EUR)", "Importe €" or "Betrag in EUR". */
const UNIT_PATTERN =
  /\s*[([](?:(?:in|en) )?(.+)[)\]]$|(?: in| en)?[ _]([^ _]+)$/i;
/** The hint of "Date (dd/mm/yyyy)". */
const DATE_HINT_PATTERN = /\([dmyatj./ -]+\)$/i;

/** Separates the currency that a header may name from the rest of it. */
export function parseColumnName(columnName: string) {
  const name = columnName
    .slice(0, MAX_HEADER_LENGTH)
    .replace(DATE_HINT_PATTERN, '');
  const unit = UNIT_PATTERN.exec(name);
  const label = toCurrencyLabel(unit?.[1] ?? unit?.[2] ?? '');
  return unit && isCurrencyLabel(label)
    ? {key: toVocabularyKey(name.slice(0, unit.index)), currencyLabel: label}
    : {key: toVocabularyKey(name), currencyLabel: ''};
}

/** Returns the first index of each synonym that `keys` has, best synonym first. */
function findColumnIndexes(keys: string[], role: ColumnRole): number[] {
  return HEADER_SYNONYMS[role]
    .map(synonym => keys.indexOf(toVocabularyKey(synonym)))
    .filter(index => index !== -1);
}

/** A pair of income and expense columns beats an amount column; half a pair does not. */
function listUnusedAmountRoles(keys: string[]): ColumnRole[] {
  const hasRole = (role: ColumnRole) =>
    findColumnIndexes(keys, role).length > 0;
  const hasPair = hasRole('income') && hasRole('expense');
  return hasRole('amount') && !hasPair ? ['income', 'expense'] : ['amount'];
}

export function detectColumnRoles(columnNames: readonly string[]): ColumnRoles {
  const keys = columnNames.map(name => parseColumnName(name).key);
  const unusedRoles = listUnusedAmountRoles(keys);
  const roles: (ColumnRole | null)[] = keys.map(() => null);
  for (const role of COLUMN_ROLES.filter(each => !unusedRoles.includes(each))) {
    const indexes = findColumnIndexes(keys, role).filter(
      index => roles[index] === null,
    );
    for (const index of role === 'note' ? indexes : indexes.slice(0, 1)) {
      roles[index] = role;
    }
  }
  return roles;
}

/** In the order of the synonyms, so that moving a column does not change the notes. */
export function listNoteIndexes(
  columnNames: readonly string[],
  roles: ColumnRoles,
): number[] {
  const keys = columnNames.map(name => parseColumnName(name).key);
  const indexes = new Set([
    ...findColumnIndexes(keys, 'note'),
    ...roles.keys(),
  ]);
  return [...indexes].filter(index => roles[index] === 'note');
}

function areRolesExclusive(role: ColumnRole, other: ColumnRole): boolean {
  const pair = [role, other];
  return role === other
    ? role !== 'note'
    : pair.includes('amount') &&
        (pair.includes('income') || pair.includes('expense'));
}

/** Gives one column a role, and clears the columns that conflict with it. */
export function assignColumnRole(
  roles: ColumnRoles,
  columnIndex: number,
  role: ColumnRole | null,
): ColumnRoles {
  return roles.map((current, index) => {
    if (index === columnIndex) {
      return role;
    }
    return role && current && areRolesExclusive(role, current) ? null : current;
  });
}

export type MissingColumn = 'noDateColumn' | 'noAmountColumn';

export function findMissingColumn(roles: ColumnRoles): MissingColumn | null {
  if (!roles.includes('date')) {
    return 'noDateColumn';
  }
  return AMOUNT_ROLES.some(role => roles.includes(role))
    ? null
    : 'noAmountColumn';
}

import {AMOUNT_ROLES, type ColumnRoles} from './columns';
import type {CsvRecord} from './records';
import type {CsvTable} from './table';

const INTEGER_PART = /^\D*\d+$/;
/** The decimals of -3,20, or the last group of -1,200.00. */
const REMAINING_PART = /^\d{1,3}(\.\d{1,2})?$/;

/** An unquoted delimiter, as in 12,50, shifts every later cell of its row. */
export function createExtraCellCheck({columnNames, records}: CsvTable) {
  const width = columnNames.length;
  const widerCount = records.filter(({cells}) => cells.length > width).length;
  const isPaddingUsual = widerCount > records.length / 2;
  return ({cells}: CsvRecord) =>
    cells.length > width &&
    (!isPaddingUsual || cells.slice(width).some(Boolean));
}

/**
 * A row that also omits its last cell has the right width. Its unquoted comma
 * shows only as digits in the category or note that follows an integer amount.
 */
export function createSplitAmountCheck(
  {delimiter}: CsvTable,
  roles: ColumnRoles,
) {
  const amountIndexes = AMOUNT_ROLES.map(role => roles.indexOf(role)).filter(
    index =>
      index >= 0 &&
      (roles[index + 1] === 'category' || roles[index + 1] === 'note'),
  );
  return ({cells}: CsvRecord) =>
    delimiter === ',' &&
    amountIndexes.some(
      index =>
        INTEGER_PART.test(cells[index] ?? '') &&
        REMAINING_PART.test(cells[index + 1] ?? ''),
    );
}

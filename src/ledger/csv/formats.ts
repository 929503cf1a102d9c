import {
  DECIMAL_SEPARATORS,
  inferDecimalSeparator,
  type DecimalSeparator,
} from './amountCell';
import {DATE_ORDERS, type DateCell, type DateOrder} from './dateCell';
import type {Entry} from './entries';

/** What the file shows about one of its conventions. */
export interface Inference<Value> {
  /** More than one means that the person must choose. */
  options: readonly Value[];
  /** An entry whose meaning depends on the choice. */
  example?: Entry;
}

/** In 27/03/14, the number that varies more down the column is not the year. */
function canBeYearFirst(dates: readonly DateCell[]): boolean {
  const readings = dates
    .filter(date => date.readings.yearFirst !== date.readings.dayFirst)
    .flatMap(date => date.readings.yearFirst ?? []);
  const years = new Set(readings.map(date => date.slice(0, 4)));
  const days = new Set(readings.map(date => date.slice(8)));
  return years.size <= days.size;
}

/** `dates` holds the whole column, skipped rows included. */
export function inferDateOrder(
  dates: readonly DateCell[],
  entries: readonly Entry[],
): Inference<DateOrder> {
  const orders = DATE_ORDERS.filter(
    order => order !== 'yearFirst' || canBeYearFirst(dates),
  );
  const fittingOrders = orders.filter(order =>
    dates.every(({readings}) => readings[order]),
  );
  // If no order fits every row, those that the chosen one misses are skipped.
  const options =
    fittingOrders.length > 0
      ? fittingOrders
      : orders.filter(order => order !== 'yearFirst');
  const countReadings = ({date}: Entry) =>
    new Set(options.map(order => date.readings[order])).size;
  const dependentEntries = entries.filter(entry => countReadings(entry) > 1);
  const example =
    dependentEntries.find(({date}) =>
      options.every(order => date.readings[order]),
    ) ?? dependentEntries[0];
  return example ? {options, example} : {options: options.slice(0, 1)};
}

export function inferColumnSeparator(
  entries: readonly Entry[],
): Inference<DecimalSeparator> {
  // The pattern only saves time: most amounts do not end in three digits.
  const example = entries.find(
    ({amount}) =>
      /[.,].{3}$/.test(amount.numberText) &&
      inferDecimalSeparator(amount) === 'ambiguous',
  );
  if (example === undefined) {
    // Every amount reads the same with either separator.
    return {options: ['dot']};
  }
  const evidence = new Set(
    entries.map(({amount}) => inferDecimalSeparator(amount)),
  );
  const proven = DECIMAL_SEPARATORS.filter(separator =>
    evidence.has(separator),
  );
  return {options: proven.length === 1 ? proven : DECIMAL_SEPARATORS, example};
}

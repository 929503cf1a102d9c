import type {CategoryKind} from '../entities';
import type {Entry} from './entries';
import type {Inference} from './formats';

/** What an amount is when neither a sign nor a type says so. */
export type UnsignedMeaning = 'expense' | 'income' | 'byCategory';
/** Whether a sign that is unusual for its type reverses the movement. */
export type OppositeSignMeaning = 'reversal' | 'ignored';

/** Returns the kinds of the stored categories that have this name. */
export type GetCategoryKinds = (name: string) => readonly CategoryKind[];

export interface SignConventions {
  unsignedMeaning: UnsignedMeaning;
  oppositeSignMeaning: OppositeSignMeaning;
  areExpensesNegative: boolean;
}

const isNegative = ({amount}: Entry) => amount.sign === '-';
const isMarkedIncome = ({marker}: Entry) =>
  marker === 'income' || marker === 'inflow';
const isMarkedExpense = ({marker}: Entry) =>
  marker === 'expense' || marker === 'outflow';

function findOnlyKind(entry: Entry, getKinds: GetCategoryKinds) {
  const kinds = getKinds(entry.categoryName);
  return kinds.length === 1 ? kinds[0] : undefined;
}

/** Minus means an expense unless the counts or the categories speak against it. */
export function inferUnsignedMeaning(
  entries: readonly Entry[],
  getKinds: GetCategoryKinds,
): Inference<UnsignedMeaning> {
  const unmarked = entries.filter(({marker}) => marker === null);
  const unsigned = unmarked.filter(({amount}) => amount.sign === '');
  const negativeCount = unmarked.filter(isNegative).length;
  const countInKind = (group: Entry[], kind: CategoryKind) =>
    group.filter(entry => findOnlyKind(entry, getKinds) === kind).length;
  const incomeCount = countInKind(unsigned, 'income');
  const supportCount =
    incomeCount + countInKind(unmarked.filter(isNegative), 'expense');
  const unexplainedCount = unsigned.length - incomeCount;
  const isConventional =
    supportCount >= countInKind(unsigned, 'expense') &&
    // Positives that outnumber the negatives may be a card statement's charges.
    unexplainedCount <= negativeCount;
  if (isConventional) {
    return {options: ['income']};
  }
  return {
    options:
      incomeCount > 0
        ? ['byCategory', 'expense', 'income']
        : ['expense', 'income'],
    example: unsigned[0],
  };
}

/** Some apps write an expense as -5 and others as 5: the majority tells which, and a tie means 5. */
export function areExpensesNegative(entries: readonly Entry[]): boolean {
  const expenses = entries.filter(isMarkedExpense);
  return expenses.filter(isNegative).length * 2 > expenses.length;
}

function hasOppositeSign(entry: Entry, isNegativeUsual: boolean): boolean {
  return isMarkedExpense(entry)
    ? isNegative(entry) !== isNegativeUsual
    : isMarkedIncome(entry) && isNegative(entry);
}

export function inferOppositeSignMeaning(
  entries: readonly Entry[],
): Inference<OppositeSignMeaning> {
  const isNegativeUsual = areExpensesNegative(entries);
  const example = entries.find(entry =>
    hasOppositeSign(entry, isNegativeUsual),
  );
  return {options: example ? ['reversal', 'ignored'] : ['ignored'], example};
}

/** Returns true if the entry adds money to the balance. */
export function isInflow(
  entry: Entry,
  conventions: SignConventions,
  getKinds: GetCategoryKinds,
): boolean {
  const {unsignedMeaning, oppositeSignMeaning} = conventions;
  if (entry.marker !== null) {
    const isReversed =
      oppositeSignMeaning === 'reversal' &&
      hasOppositeSign(entry, conventions.areExpensesNegative);
    const isMarkedOutflow =
      isMarkedExpense(entry) || entry.marker === 'adjust_out';
    return isMarkedOutflow ? isReversed : !isReversed;
  }
  switch (entry.amount.sign) {
    case '+':
      return true;
    case '-':
      // Where expenses have no sign, as on a card statement, minus is money back.
      return unsignedMeaning === 'expense';
    case '':
      return unsignedMeaning === 'byCategory'
        ? findOnlyKind(entry, getKinds) === 'income'
        : unsignedMeaning === 'income';
  }
}

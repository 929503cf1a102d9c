import type {DecimalSeparator} from './amountCell';
import type {DateCell, DateOrder} from './dateCell';
import type {Entry} from './entries';
import {inferColumnSeparator, inferDateOrder, type Inference} from './formats';
import {
  areExpensesNegative,
  inferOppositeSignMeaning,
  inferUnsignedMeaning,
  type GetCategoryKinds,
  type OppositeSignMeaning,
  type SignConventions,
  type UnsignedMeaning,
} from './signs';

export interface Answers {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  unsignedMeaning: UnsignedMeaning;
  oppositeSignMeaning: OppositeSignMeaning;
}

export type Conventions = Answers & SignConventions;

export type Question = {
  [Id in keyof Answers]: {
    id: Id;
    options: readonly Answers[Id][];
    example: Entry;
    answer: Answers[Id] | null;
  };
}[keyof Answers];

/** `conventions` is null until every question has an answer. Nothing is guessed. */
export function resolveConventions(
  file: {entries: readonly Entry[]; dates: readonly DateCell[]},
  getKinds: GetCategoryKinds,
  answers: Partial<Answers>,
): {questions: Question[]; conventions: Conventions | null} {
  const {entries, dates} = file;
  const questions: Question[] = [];

  function decideValue<Id extends keyof Answers>(
    id: Id,
    {options, example}: Inference<Answers[Id]>,
  ): Answers[Id] | undefined {
    if (options.length === 1) {
      return options[0];
    }
    const answer = options.find(option => option === answers[id]);
    questions.push({id, options, example, answer: answer ?? null} as Question);
    return answer;
  }

  const dateOrder = decideValue('dateOrder', inferDateOrder(dates, entries));
  const decimalSeparator = decideValue(
    'decimalSeparator',
    inferColumnSeparator(entries),
  );
  const unsignedMeaning = decideValue(
    'unsignedMeaning',
    inferUnsignedMeaning(entries, getKinds),
  );
  const oppositeSignMeaning = decideValue(
    'oppositeSignMeaning',
    inferOppositeSignMeaning(entries),
  );
  const conventions =
    dateOrder && decimalSeparator && unsignedMeaning && oppositeSignMeaning
      ? {
          dateOrder,
          decimalSeparator,
          unsignedMeaning,
          oppositeSignMeaning,
          areExpensesNegative: areExpensesNegative(entries),
        }
      : null;
  return {questions, conventions};
}

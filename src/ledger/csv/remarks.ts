import type {CsvRecord} from './records';

/** Why a row is not imported. */
export type SkipReason =
  | 'aboveHeader'
  | 'repeatedHeader'
  | 'malformed'
  | 'extraCells'
  | 'splitAmount'
  | 'total'
  | 'transfer'
  | 'openingBalance'
  | 'zoneMovement'
  | 'otherCurrency'
  | 'noDate'
  | 'invalidDate'
  | 'futureDate'
  | 'noAmount'
  | 'invalidAmount'
  | 'zeroAmount'
  | 'amountTooLarge'
  | 'invalidText';

/** How an imported row differs from what the file says. */
export type ChangeReason =
  | 'amountRounded'
  | 'noteShortened'
  | 'categoryShortened'
  | 'savedAsRefund'
  | 'savedAsExpense';

/** What the preview says about one row. Reasons are keys of `csv.reasons`. */
export interface Remark {
  record: CsvRecord;
  reason: SkipReason | ChangeReason | 'alreadyRecorded';
}

/** Splits the results of one step into the rows that go on and the skipped ones. */
export function separateRemarks<Result extends object>(
  results: readonly Result[],
): [Exclude<Result, Remark>[], Extract<Result, Remark>[]] {
  return [
    results.filter(
      (result): result is Exclude<Result, Remark> => !('reason' in result),
    ),
    results.filter(
      (result): result is Extract<Result, Remark> => 'reason' in result,
    ),
  ];
}

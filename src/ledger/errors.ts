import type {IsoDate} from './dates';
import type {DecimalString} from './decimal';
import type {Hundredths} from './money';

/** Why a field is invalid. Each is a key of the `validation` translations. */
export type ValidationCode =
  | 'required'
  | 'invalidValue'
  | 'invalidCharacter'
  | 'numberRequired'
  | 'notANumber'
  | 'negativeNumber'
  | 'zeroNumber'
  | 'numberTooLarge'
  | 'amountDecimals'
  | 'quantityDecimals'
  | 'priceDecimals'
  | 'amountTooLarge'
  | 'tradeAmountTooSmall'
  | 'tradeAmountTooLarge'
  | 'tradeAmountMismatch'
  | 'totalNotReproducible'
  | 'invalidDate'
  | 'futureDate'
  | 'categoryRequired'
  | 'goalRequired'
  | 'assetRequired'
  | 'directionRequired'
  | 'nameRequired'
  | 'nameTooLong'
  | 'categoryNameTooLong'
  | 'shortTextTooLong'
  | 'longTextTooLong'
  | 'symbolLength'
  | 'symbolCharacters'
  | 'duplicateSymbol'
  | 'duplicateCategoryName'
  | 'balanceUnchanged'
  | 'correctionTooLarge';

export type Violation =
  | {code: 'invalidField'; field: string; reason: ValidationCode}
  /** A withdrawal exceeds what the goal or direction holds. */
  | {code: 'amountUnavailable'; available: Hundredths}
  /** A sale exceeds what can be sold at its date. */
  | {code: 'quantityUnavailable'; available: DecimalString}
  /** Later withdrawals depend on the deposit being edited or deleted. */
  | {code: 'goalOverdrawn' | 'directionOverdrawn'; shortfall: Hundredths}
  /** The sale on `date` depends on the purchase being edited or deleted. */
  | {code: 'holdingOversold'; date: IsoDate}
  /** The write is allowed once the person has confirmed it. */
  | {code: 'negativeBalance'; balance: Hundredths}
  | {code: 'assetHasTrades'}
  | {code: 'lastActiveCategory'}
  | {code: 'totalTooLarge'}
  | {code: 'valueTooLarge'}
  | {code: 'recordMissing'};

/** A write that the ledger's rules reject. Nothing has changed. */
export class LedgerError extends Error {
  readonly violation: Violation;

  constructor(violation: Violation) {
    super(`Ledger rule violated: ${JSON.stringify(violation)}`);
    this.name = 'LedgerError';
    this.violation = violation;
  }
}

export function createFieldError(
  field: string,
  reason: ValidationCode,
): LedgerError {
  return new LedgerError({code: 'invalidField', field, reason});
}

/** Returns null for any other error, such as a storage failure. */
export function getViolation(error: unknown): Violation | null {
  return error instanceof LedgerError ? error.violation : null;
}

export function requireRecord<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) {
    throw new LedgerError({code: 'recordMissing'});
  }
  return record;
}

export function requireRecordById<T extends {id: string}>(
  records: readonly T[],
  id: string,
): T {
  return requireRecord(records.find(record => record.id === id));
}

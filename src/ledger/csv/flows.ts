import {isTooFarInFuture, type OccurredAt} from '../dates';
import {MAX_AMOUNT, MIN_AMOUNT, type Hundredths} from '../money';
import type {MovementType} from '../movementTypes';
import {toNameKey} from '../text';
import {readAmount} from './amountCell';
import {cacheByKey} from './cache';
import type {Entry} from './entries';
import type {Conventions} from './questions';
import type {Remark, SkipReason} from './remarks';
import {isInflow, type GetCategoryKinds} from './signs';
import {buildOccurredAt} from './timeCell';

/** An entry whose date, amount and direction are settled. */
export interface Flow {
  entry: Entry;
  occurredAt: OccurredAt;
  amount: Hundredths;
  isRounded: boolean;
  isInflow: boolean;
}

export function readFlow(
  entry: Entry,
  context: {conventions: Conventions; getKinds: GetCategoryKinds; now: Date},
): Flow | Remark {
  const {conventions, getKinds, now} = context;
  const skipRow = (reason: SkipReason) => ({record: entry.record, reason});
  const date = entry.date.readings[conventions.dateOrder];
  if (date === null) {
    return skipRow('invalidDate');
  }
  const occurredAt = buildOccurredAt(date, entry.date.time);
  if (isTooFarInFuture(occurredAt, now)) {
    return skipRow('futureDate');
  }
  const reading = readAmount(entry.amount, conventions.decimalSeparator);
  if (reading === null) {
    return skipRow('invalidAmount');
  }
  if (reading.amount < MIN_AMOUNT) {
    return skipRow('zeroAmount');
  }
  if (reading.amount > MAX_AMOUNT) {
    return skipRow('amountTooLarge');
  }
  return {
    entry,
    occurredAt,
    amount: reading.amount,
    isRounded: reading.isRounded,
    isInflow: isInflow(entry, conventions, getKinds),
  };
}

/**
 * Returns a check for money that comes back into an expense category: a stored
 * one, or a new one in which the file spends at least as much as it receives.
 */
export function createRefundCheck(
  flows: readonly Flow[],
  getKinds: GetCategoryKinds,
) {
  const getNameKey = cacheByKey(toNameKey);
  const netsByName = new Map<string, Hundredths>();
  for (const flow of flows) {
    const nameKey = getNameKey(flow.entry.categoryName);
    const effect = flow.isInflow ? flow.amount : -flow.amount;
    netsByName.set(nameKey, (netsByName.get(nameKey) ?? 0) + effect);
  }
  return function isLikelyRefund(flow: Flow): boolean {
    const {marker, categoryName} = flow.entry;
    const isTypeOpen = marker === null || marker === 'inflow';
    if (!flow.isInflow || !isTypeOpen || categoryName === '') {
      return false;
    }
    const kinds = getKinds(categoryName);
    return kinds.length > 0
      ? !kinds.includes('income')
      : (netsByName.get(getNameKey(categoryName)) ?? 0) <= 0;
  };
}

export function getMovementType(flow: Flow, isRefund: boolean): MovementType {
  const {marker} = flow.entry;
  if (
    marker === 'refund' ||
    marker === 'adjust_in' ||
    marker === 'adjust_out'
  ) {
    return marker;
  }
  if (!flow.isInflow) {
    return 'expense';
  }
  const isReversedExpense = marker === 'expense' || marker === 'outflow';
  return isRefund || isReversedExpense ? 'refund' : 'income';
}

import type {Movement} from '@ledger/entities';
import {LedgerError, requireRecordById} from '@ledger/errors';
import {
  applyTrade,
  EMPTY_POSITION,
  getSellableQuantity,
  isLatestTrade,
  replayTrades,
  type Position,
} from '@ledger/holdings';
import type {Hundredths} from '@ledger/money';
import {
  getBalanceEffect,
  getReference,
  getReferenceEffect,
  type Reference,
} from '@ledger/movementTypes';
import {
  assertTotalsInRange,
  getBalanceChange,
  getReferenceTotal,
} from '@ledger/totals';
import {assertValueInRange} from '@ledger/valuation';
import type {LedgerReader, LedgerWriter} from './repository';

/** `before` is null for an insert, and `after` is null for a delete. */
export interface MovementChange {
  before: Movement | null;
  after: Movement | null;
}

export interface WriteOptions {
  /** Set once the person has confirmed the `negativeBalance` violation. */
  allowNegativeBalance?: boolean;
}

/** Returns the movement as written, if it takes money out of `reference`. */
function findWithdrawal(
  {after}: MovementChange,
  reference: Reference,
): Movement | null {
  const isWithdrawal =
    after !== null &&
    getReference(after)?.id === reference.id &&
    getReferenceEffect(after) < 0;
  return isWithdrawal ? after : null;
}

async function assertNotOverdrawn(
  reader: LedgerReader,
  reference: Reference,
  change: MovementChange,
): Promise<void> {
  const sums = await reader.sumMovements({reference});
  const total = getReferenceTotal(sums, reference.id);
  if (total >= 0) {
    return;
  }
  const available = total + (findWithdrawal(change, reference)?.amount ?? 0);
  if (available >= 0) {
    throw new LedgerError({code: 'amountUnavailable', available});
  }
  throw new LedgerError({
    code: reference.kind === 'goal' ? 'goalOverdrawn' : 'directionOverdrawn',
    shortfall: -total,
  });
}

async function calculatePosition(
  reader: LedgerReader,
  reference: Reference,
  change: MovementChange,
): Promise<Position> {
  const {before, after} = change;
  const stored = (await reader.getPositions()).get(reference.id);
  const position = stored ?? EMPTY_POSITION;
  try {
    // Appending needs no replay, so its cost is independent of the history.
    return before === null && after !== null && isLatestTrade(position, after)
      ? applyTrade(position, after)
      : replayTrades(await reader.listTrades(reference.id));
  } catch (error) {
    const sale = findWithdrawal(change, reference);
    if (error instanceof LedgerError && sale?.quantity) {
      const trades = await reader.listTrades(reference.id);
      const sellable = getSellableQuantity(trades, sale);
      if (sellable.gte(0) && sellable.lt(sale.quantity)) {
        const available = sellable.toFixed();
        throw new LedgerError({code: 'quantityUnavailable', available});
      }
    }
    throw error;
  }
}

async function updatePosition(
  writer: LedgerWriter,
  reference: Reference,
  change: MovementChange,
): Promise<void> {
  const position = await calculatePosition(writer, reference, change);
  const {assets} = await writer.getCatalog();
  const asset = requireRecordById(assets, reference.id);
  assertValueInRange(position, asset.manualPrice);
  await writer.putPosition(asset.id, position);
}

function listChangedReferences({before, after}: MovementChange): Reference[] {
  const newReference = after && getReference(after);
  const oldReference = before && getReference(before);
  const references =
    newReference?.id === oldReference?.id
      ? [newReference]
      : [newReference, oldReference];
  return references.filter(reference => reference !== null);
}

/**
 * Checks the old and the new goal, asset or direction of a change that was just
 * written, and stores the positions that it affects.
 */
export async function enforceReferenceInvariants(
  writer: LedgerWriter,
  change: MovementChange,
): Promise<void> {
  for (const reference of listChangedReferences(change)) {
    if (reference.kind === 'asset') {
      await updatePosition(writer, reference, change);
    } else if (reference.kind !== 'category') {
      await assertNotOverdrawn(writer, reference, change);
    }
  }
}

/** A write that lowers the balance to below zero needs a confirmation. */
export function assertBalanceConfirmed(
  balance: Hundredths,
  balanceChange: Hundredths,
  {allowNegativeBalance = false}: WriteOptions,
): void {
  if (balanceChange < 0 && balance < 0 && !allowNegativeBalance) {
    throw new LedgerError({code: 'negativeBalance', balance});
  }
}

/** Checks the whole ledger after `changes` were written. */
export async function assertLedgerTotals(
  reader: LedgerReader,
  changes: readonly MovementChange[],
  options: WriteOptions,
): Promise<void> {
  const sums = await reader.sumMovements({});
  assertTotalsInRange(sums);
  const balance = getBalanceChange(sums);
  const balanceChange = changes.reduce(
    (total, {before, after}) =>
      total +
      (after ? getBalanceEffect(after) : 0) -
      (before ? getBalanceEffect(before) : 0),
    0,
  );
  assertBalanceConfirmed(balance, balanceChange, options);
}

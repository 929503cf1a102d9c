import {Decimal, type DecimalString} from '@ledger/decimal';
import type {Movement} from '@ledger/entities';
import {requireRecord} from '@ledger/errors';
import {getSellableQuantity, type Position} from '@ledger/holdings';
import type {MovementFilter} from '@ledger/movementFilter';
import {countMovements, type MovementSum} from '@ledger/totals';
import type {LedgerDependencies} from './dependencies';
import type {MovementCursor, MovementPage} from './repository';

const MOVEMENTS_PER_PAGE = 50;

export function loadMovementPage(
  {repository}: LedgerDependencies,
  filter: MovementFilter,
  cursor: MovementCursor | null,
): Promise<MovementPage> {
  return repository.read(reader =>
    reader.listMovements(filter, {limit: MOVEMENTS_PER_PAGE, cursor}),
  );
}

export async function loadMovementCount({
  repository,
}: LedgerDependencies): Promise<number> {
  return countMovements(
    await repository.read(reader => reader.sumMovements({})),
  );
}

export interface EntryContext {
  /** The movement to edit, or null for a new one. */
  storedMovement: Movement | null;
  /** All-time sums: the balance, each reference's total and its use count. */
  sums: MovementSum[];
  positions: Map<string, Position>;
}

export function loadEntryContext(
  {repository}: LedgerDependencies,
  movementId?: string,
): Promise<EntryContext> {
  return repository.read(async reader => ({
    storedMovement: movementId
      ? requireRecord(await reader.getMovement(movementId))
      : null,
    sums: await reader.sumMovements({}),
    positions: await reader.getPositions(),
  }));
}

/** Returns the most that `sale`, new or stored, can sell at its date. */
export async function loadSellableQuantity(
  {repository}: LedgerDependencies,
  sale: {id: string; assetId: string; occurredAt: string},
): Promise<DecimalString> {
  const trades = await repository.read(reader =>
    reader.listTrades(sale.assetId),
  );
  return Decimal.max(getSellableQuantity(trades, sale), 0).toFixed();
}

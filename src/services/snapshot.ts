import type {LedgerSnapshot, Movement} from '@ledger/entities';
import {replayTrades} from '@ledger/holdings';
import {groupMovementsByReference} from '@ledger/movementGroups';
import type {BatchCallback} from './progress';
import type {LedgerReader, LedgerWriter, MovementCursor} from './repository';

export const MOVEMENTS_PER_BATCH = 2000;

/** Passes every movement to `onMovements` in entry order, a batch at a time. */
export async function readMovementsInBatches(
  reader: LedgerReader,
  onMovements: (movements: Movement[]) => void | Promise<void>,
): Promise<void> {
  let cursor: MovementCursor | null = null;
  do {
    const page = await reader.listMovementsInEntryOrder({
      limit: MOVEMENTS_PER_BATCH,
      cursor,
    });
    await onMovements(page.movements);
    cursor = page.nextCursor;
  } while (cursor !== null);
}

export async function readSnapshot(
  reader: LedgerReader,
): Promise<LedgerSnapshot> {
  const movements: Movement[] = [];
  await readMovementsInBatches(reader, batch => {
    movements.push(...batch);
  });
  return {...(await reader.getCatalog()), movements};
}

export async function insertMovementsInBatches(
  writer: LedgerWriter,
  movements: readonly Movement[],
  onBatch?: BatchCallback,
): Promise<void> {
  for (let start = 0; start < movements.length; start += MOVEMENTS_PER_BATCH) {
    const batch = movements.slice(start, start + MOVEMENTS_PER_BATCH);
    await writer.insertMovements(batch);
    await onBatch?.(start + batch.length);
  }
}

/** Replaces the whole ledger with `snapshot`, which the caller has validated. */
export async function writeSnapshot(
  writer: LedgerWriter,
  snapshot: LedgerSnapshot,
  onBatch?: BatchCallback,
): Promise<void> {
  await writer.deleteAll();
  for (const category of snapshot.categories) {
    await writer.putCategory(category);
  }
  for (const goal of snapshot.goals) {
    await writer.putGoal(goal);
  }
  for (const direction of snapshot.directions) {
    await writer.putDirection(direction);
  }
  const movementsByReference = groupMovementsByReference(snapshot.movements);
  for (const asset of snapshot.assets) {
    const trades = movementsByReference.get(asset.id) ?? [];
    await writer.putAsset(asset);
    await writer.putPosition(asset.id, replayTrades(trades));
  }
  await insertMovementsInBatches(writer, snapshot.movements, onBatch);
}

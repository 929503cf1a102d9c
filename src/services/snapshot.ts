import type {LedgerSnapshot} from '@ledger/entities';
import {replayTrades} from '@ledger/holdings';
import {groupMovementsByReference} from '@ledger/movementGroups';
import {insertMovementsInBatches} from './movementBatches';
import type {BatchCallback} from './progress';
import type {LedgerWriter} from './repository';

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

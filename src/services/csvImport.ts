import type {ImportPlan} from '@ledger/csv/plan';
import type {Movement} from '@ledger/entities';
import {parseRecord} from '@ledger/fieldSchemas';
import type {Hundredths} from '@ledger/money';
import {isZoneType} from '@ledger/movementTypes';
import {categorySchema} from '@ledger/recordSchemas';
import {getBalanceChange} from '@ledger/totals';
import type {LedgerDependencies} from './dependencies';
import {
  insertMovementsInBatches,
  readMovementsInBatches,
} from './movementBatches';
import {
  assertBalanceConfirmed,
  assertLedgerTotals,
  enforceReferenceInvariants,
  type WriteOptions,
} from './movementInvariants';
import {createBatchCallback, type ProgressCallback} from './progress';
import type {LedgerReader, LedgerWriter} from './repository';

const DELETIONS_PER_BATCH = 2000;

type ImportedRecords = Pick<ImportPlan, 'movements' | 'newCategories'>;

/** Asks about a negative balance before the rows are written, not after all of them. */
async function assertChangeConfirmed(
  reader: LedgerReader,
  balanceChange: Hundredths,
  options: WriteOptions,
): Promise<void> {
  const balance = getBalanceChange(await reader.sumMovements({}));
  assertBalanceConfirmed(balance + balanceChange, balanceChange, options);
}

/** Adds the plan's categories and movements in one transaction. */
export function applyCsvImport(
  {repository}: LedgerDependencies,
  {movements, newCategories}: ImportedRecords,
  options: WriteOptions = {},
  onProgress?: ProgressCallback,
): Promise<void> {
  return repository.write(async writer => {
    await assertChangeConfirmed(writer, getBalanceChange(movements), options);
    for (const category of newCategories) {
      await writer.putCategory(parseRecord(categorySchema, category));
    }
    const onBatch = createBatchCallback(movements.length, onProgress);
    await insertMovementsInBatches(writer, movements, onBatch);
    const changes = movements.map(after => ({before: null, after}));
    await assertLedgerTotals(writer, changes, options);
  });
}

/** A movement may have been edited or deleted since it was imported. */
async function readCurrentVersions(
  reader: LedgerReader,
  movements: readonly Movement[],
): Promise<Movement[]> {
  const ids = new Set(movements.map(({id}) => id));
  const currentVersions: Movement[] = [];
  await readMovementsInBatches(reader, batch => {
    currentVersions.push(...batch.filter(({id}) => ids.has(id)));
  });
  return currentVersions;
}

async function deleteUnusedCategories(
  writer: LedgerWriter,
  {newCategories}: ImportedRecords,
): Promise<void> {
  const sums = await writer.sumMovements({});
  const usedIds = new Set(sums.map(({referenceId}) => referenceId));
  for (const {id} of newCategories.filter(each => !usedIds.has(each.id))) {
    await writer.deleteRecord({kind: 'category', id});
  }
}

/** Deletes the imported movements, and the created categories that are then unused. */
export function undoCsvImport(
  {repository}: LedgerDependencies,
  imported: ImportedRecords,
  options: WriteOptions = {},
  onProgress?: ProgressCallback,
): Promise<void> {
  return repository.write(async writer => {
    const movements = await readCurrentVersions(writer, imported.movements);
    await assertChangeConfirmed(writer, -getBalanceChange(movements), options);
    const onBatch = createBatchCallback(movements.length, onProgress);
    for (
      let start = 0;
      start < movements.length;
      start += DELETIONS_PER_BATCH
    ) {
      const batch = movements.slice(start, start + DELETIONS_PER_BATCH);
      await writer.deleteMovements(batch.map(({id}) => id));
      await onBatch(start + batch.length);
    }
    const changes = movements.map(before => ({before, after: null}));
    for (const change of changes.filter(({before}) =>
      isZoneType(before.type),
    )) {
      await enforceReferenceInvariants(writer, change);
    }
    await assertLedgerTotals(writer, changes, options);
    await deleteUnusedCategories(writer, imported);
  });
}

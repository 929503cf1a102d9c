import {isTooFarInFuture} from '@ledger/dates';
import type {Movement} from '@ledger/entities';
import {createFieldError, requireRecord} from '@ledger/errors';
import {parseRecord} from '@ledger/fieldSchemas';
import {createReferenceCheck, movementSchema} from '@ledger/movementSchema';
import type {LedgerDependencies} from './dependencies';
import {
  assertLedgerTotals,
  enforceReferenceInvariants,
  type MovementChange,
  type WriteOptions,
} from './movementInvariants';
import type {LedgerWriter} from './repository';

/**
 * A form creates the id when it opens, so saving twice writes one movement.
 * An absent optional field is stored as null.
 */
export type MovementDraft = Pick<
  Movement,
  'id' | 'type' | 'amount' | 'occurredAt'
> &
  Partial<Omit<Movement, 'createdAt' | 'updatedAt'>>;

async function writeDraft(
  writer: LedgerWriter,
  draft: MovementDraft,
  now: Date,
): Promise<MovementChange> {
  const before = await writer.getMovement(draft.id);
  const after = parseRecord(movementSchema, {
    ...draft,
    createdAt: before?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  });
  const isNewDate = after.occurredAt !== before?.occurredAt;
  if (isNewDate && isTooFarInFuture(after.occurredAt, now)) {
    throw createFieldError('occurredAt', 'futureDate');
  }
  const assertReferenceExists = createReferenceCheck(await writer.getCatalog());
  assertReferenceExists(after);
  await (before
    ? writer.updateMovement(after)
    : writer.insertMovements([after]));
  const change = {before, after};
  await enforceReferenceInvariants(writer, change);
  return change;
}

/** Inserts or updates `drafts` in order, inside the caller's transaction. */
export async function writeMovements(
  writer: LedgerWriter,
  drafts: readonly MovementDraft[],
  now: Date,
  options: WriteOptions,
): Promise<void> {
  const changes: MovementChange[] = [];
  for (const draft of drafts) {
    changes.push(await writeDraft(writer, draft, now));
  }
  await assertLedgerTotals(writer, changes, options);
}

export function saveMovement(
  {repository, clock}: LedgerDependencies,
  draft: MovementDraft,
  options: WriteOptions = {},
): Promise<void> {
  return repository.write(writer =>
    writeMovements(writer, [draft], clock.now(), options),
  );
}

export function deleteMovement(
  {repository}: LedgerDependencies,
  id: string,
  options: WriteOptions = {},
): Promise<void> {
  return repository.write(async writer => {
    const before = requireRecord(await writer.getMovement(id));
    const change = {before, after: null};
    await writer.deleteMovements([id]);
    await enforceReferenceInvariants(writer, change);
    await assertLedgerTotals(writer, [change], options);
  });
}

import {
  getContainerTotals,
  type ContainerTotals,
} from '@ledger/containerTotals';
import type {Direction, Goal} from '@ledger/entities';
import {requireRecordById} from '@ledger/errors';
import {parseRecord} from '@ledger/fieldSchemas';
import type {Hundredths} from '@ledger/money';
import {directionSchema, goalSchema} from '@ledger/recordSchemas';
import {countMovements, getBalanceChange} from '@ledger/totals';
import type {LedgerDependencies} from './dependencies';
import {assertBalanceConfirmed, type WriteOptions} from './movementInvariants';
import type {LedgerReader} from './repository';

/** A goal or a direction. */
export interface ContainerReference {
  kind: 'goal' | 'direction';
  id: string;
}

export type GoalDraft = Omit<Goal, 'archived' | 'createdAt'>;
export type DirectionDraft = Omit<Direction, 'archived' | 'createdAt'>;

export interface DeletionImpact {
  movementCount: number;
  balanceChange: Hundredths;
  balanceAfter: Hundredths;
}

export function loadContainerTotals(
  {repository}: LedgerDependencies,
  reference: ContainerReference,
): Promise<ContainerTotals> {
  return repository.read(async reader =>
    getContainerTotals(await reader.sumMovements({reference}), reference.id),
  );
}

/** Creates the goal, or updates the one with the same id. */
export function saveGoal(
  {repository, clock}: LedgerDependencies,
  draft: GoalDraft,
): Promise<void> {
  return repository.write(async writer => {
    const {goals} = await writer.getCatalog();
    const stored = goals.find(({id}) => id === draft.id);
    const initial = {archived: false, createdAt: clock.now().toISOString()};
    await writer.putGoal(
      parseRecord(goalSchema, {...(stored ?? initial), ...draft}),
    );
  });
}

/** Creates the direction, or updates the one with the same id. */
export function saveDirection(
  {repository, clock}: LedgerDependencies,
  draft: DirectionDraft,
): Promise<void> {
  return repository.write(async writer => {
    const {directions} = await writer.getCatalog();
    const stored = directions.find(({id}) => id === draft.id);
    const initial = {archived: false, createdAt: clock.now().toISOString()};
    await writer.putDirection(
      parseRecord(directionSchema, {...(stored ?? initial), ...draft}),
    );
  });
}

export function saveDirectionNotes(
  {repository}: LedgerDependencies,
  {id, notes}: Pick<Direction, 'id' | 'notes'>,
): Promise<void> {
  return repository.write(async writer => {
    const {directions} = await writer.getCatalog();
    const stored = requireRecordById(directions, id);
    await writer.putDirection(parseRecord(directionSchema, {...stored, notes}));
  });
}

export function setContainerArchived(
  {repository}: LedgerDependencies,
  {kind, id, archived}: ContainerReference & {archived: boolean},
): Promise<void> {
  return repository.write(async writer => {
    const {goals, directions} = await writer.getCatalog();
    if (kind === 'goal') {
      const goal = requireRecordById(goals, id);
      await writer.putGoal({...goal, archived});
    } else {
      const direction = requireRecordById(directions, id);
      await writer.putDirection({...direction, archived});
    }
  });
}

async function getDeletionImpact(
  reader: LedgerReader,
  reference: ContainerReference,
): Promise<DeletionImpact> {
  const containerSums = await reader.sumMovements({reference});
  const balance = getBalanceChange(await reader.sumMovements({}));
  const balanceAfter = balance - getBalanceChange(containerSums);
  return {
    movementCount: countMovements(containerSums),
    balanceChange: balanceAfter - balance,
    balanceAfter,
  };
}

/** Returns what the person must confirm before `deleteContainer`. */
export function loadDeletionImpact(
  {repository}: LedgerDependencies,
  reference: ContainerReference,
): Promise<DeletionImpact> {
  return repository.read(reader => getDeletionImpact(reader, reference));
}

/** Deletes the goal or direction together with its movements. */
export function deleteContainer(
  {repository}: LedgerDependencies,
  reference: ContainerReference,
  options: WriteOptions = {},
): Promise<void> {
  return repository.write(async writer => {
    const impact = await getDeletionImpact(writer, reference);
    assertBalanceConfirmed(impact.balanceAfter, impact.balanceChange, options);
    await writer.deleteMovementsByReference(reference);
    await writer.deleteRecord(reference);
  });
}

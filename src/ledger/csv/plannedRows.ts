import type {Movement} from '../entities';
import {TEXT_LIMITS} from '../fieldSchemas';
import {movementSchema} from '../movementSchema';
import {MOVEMENT_RULES, type MovementType} from '../movementTypes';
import {countCharacters} from '../text';
import type {CategoryLookup} from './categoryLookup';
import type {Flow} from './flows';
import type {CsvRecord} from './records';
import type {ChangeReason, Remark} from './remarks';
import {shortenText} from './shortenText';

/** A row as it would be saved. */
export interface PlannedRow {
  record: CsvRecord;
  movement: Movement;
  changes: ChangeReason[];
  isRecorded: boolean;
}

interface RowContext {
  categories: CategoryLookup;
  createId(): string;
  createdAt: string;
  /** Returns whether the ledger has an equal movement that no earlier row matched. */
  consumeMatch(movement: Movement): boolean;
}

function listChanges({entry, isRounded}: Flow, movement: Movement) {
  const {marker, note, categoryName} = entry;
  const isChanged: Record<ChangeReason, boolean> = {
    amountRounded: isRounded,
    noteShortened: (movement.note ?? '') !== note,
    categoryShortened:
      movement.categoryId !== null &&
      countCharacters(categoryName) > TEXT_LIMITS.categoryName,
    savedAsRefund: movement.type === 'refund' && marker !== 'refund',
    savedAsExpense:
      movement.type === 'expense' &&
      (marker === 'income' || marker === 'inflow'),
  };
  return (Object.keys(isChanged) as ChangeReason[]).filter(
    reason => isChanged[reason],
  );
}

export function planRow(
  flow: Flow,
  type: MovementType,
  {categories, createId, createdAt, consumeMatch}: RowContext,
): PlannedRow | Remark {
  const {record, note, categoryName} = flow.entry;
  const {categoryKind} = MOVEMENT_RULES[type];
  const result = movementSchema.safeParse({
    id: createId(),
    type,
    amount: flow.amount,
    occurredAt: flow.occurredAt,
    note: shortenText(note, TEXT_LIMITS.shortText),
    categoryId:
      categoryKind && categories.getCategory(categoryKind, categoryName).id,
    createdAt,
    updatedAt: createdAt,
  });
  if (!result.success) {
    return {record, reason: 'invalidText'};
  }
  const movement = result.data;
  return {
    record,
    movement,
    changes: listChanges(flow, movement),
    isRecorded: consumeMatch(movement),
  };
}

import type {Formatter} from '@i18n/formatter';
import type {OccurredAt} from '@ledger/dates';
import type {Catalog, Movement} from '@ledger/entities';
import {
  isWithdrawalType,
  MOVEMENT_RULES,
  REFERENCE_FIELDS,
  type MovementType,
} from '@ledger/movementTypes';
import type {MovementTemplate} from '@navigation/routes';
import type {EntryValues} from './entrySchema';

function getReferenceId(template: MovementTemplate): string | null {
  const {referenceKind} = MOVEMENT_RULES[template.type];
  return (referenceKind && template[REFERENCE_FIELDS[referenceKind]]) ?? null;
}

/** Only a stored movement, or a refund of one, keeps an archived record. */
function getKeptReferenceId(initial: MovementTemplate): string | null {
  const isKept = 'id' in initial || initial.type === 'refund';
  return isKept && !isWithdrawalType(initial.type)
    ? getReferenceId(initial)
    : null;
}

/**
 * Returns the records that a movement of `type` can refer to. An archived one
 * can be withdrawn from, and stays available to the movement that began with it.
 */
export function getSelectableCatalog(
  catalog: Catalog,
  type: MovementType,
  initial: MovementTemplate,
): Catalog {
  const {referenceKind, categoryKind} = MOVEMENT_RULES[type];
  const keptId = getKeptReferenceId(initial);
  const isSelectable = (record: {id: string; archived: boolean}) =>
    !record.archived || isWithdrawalType(type) || record.id === keptId;
  return {
    categories: catalog.categories.filter(
      category => category.kind === categoryKind && isSelectable(category),
    ),
    goals: referenceKind === 'goal' ? catalog.goals.filter(isSelectable) : [],
    assets: referenceKind === 'asset' ? catalog.assets : [],
    directions:
      referenceKind === 'direction'
        ? catalog.directions.filter(isSelectable)
        : [],
  };
}

/** Returns the first selectable of `preferredIds`. A sole record needs no tap. */
export function chooseReferenceId(
  {categories, goals, assets, directions}: Catalog,
  preferredIds: (string | null)[],
): string | null {
  const ids = [...categories, ...goals, ...assets, ...directions].map(
    ({id}) => id,
  );
  const candidates = ids.length === 1 ? ids : preferredIds;
  return candidates.find(id => id !== null && ids.includes(id)) ?? null;
}

export function toEntryValues(
  initial: MovementTemplate & {occurredAt: OccurredAt},
  catalog: Catalog,
  {toAmountInputText, toInputText}: Formatter,
): EntryValues {
  const {type, amount, quantity, unitPrice, fee, occurredAt, note} = initial;
  const initialId = getReferenceId(initial);
  const chosenId = chooseReferenceId(
    getSelectableCatalog(catalog, type, initial),
    [initialId],
  );
  return {
    type,
    // No other record replaces an archived one without the person's choice.
    referenceId: initialId === null || chosenId === initialId ? chosenId : null,
    amount: amount ? toAmountInputText(amount) : '',
    quantity: quantity ? toInputText(quantity) : '',
    unitPrice: unitPrice ? toInputText(unitPrice) : '',
    typedPriceField: 'unitPrice',
    fee: fee ? toAmountInputText(fee) : '',
    occurredAt,
    note: note ?? '',
  };
}

export function toDuplicateTemplate(movement: Movement): MovementTemplate {
  const {type, amount, note, quantity, unitPrice, fee} = movement;
  const {categoryId, goalId, assetId, directionId} = movement;
  return {
    type,
    amount,
    note,
    quantity,
    unitPrice,
    fee,
    categoryId,
    goalId,
    assetId,
    directionId,
  };
}

import {z} from 'zod';
import type {Catalog, Movement} from './entities';
import {createFieldError, type ValidationCode} from './errors';
import {
  allowAbsent,
  amountSchema,
  feeSchema,
  idSchema,
  INVALID_VALUE,
  priceSchema,
  quantitySchema,
  shortTextSchema,
  timestampSchema,
} from './fieldSchemas';
import {
  acceptsFee,
  isTradeType,
  MOVEMENT_RULES,
  MOVEMENT_TYPES,
  REFERENCE_FIELDS,
  REFERENCE_KINDS,
} from './movementTypes';
import {getMarketValue} from './trades';

interface FieldIssue {
  field: keyof Movement;
  reason: ValidationCode;
}

function findReferenceIssue(movement: Movement): FieldIssue | null {
  const expectedKind = MOVEMENT_RULES[movement.type].referenceKind;
  for (const kind of REFERENCE_KINDS) {
    const field = REFERENCE_FIELDS[kind];
    if (kind === expectedKind && movement[field] === null) {
      return {field, reason: `${kind}Required`};
    }
    if (kind !== expectedKind && movement[field] !== null) {
      return {field, reason: 'invalidValue'};
    }
  }
  return null;
}

function findTradeIssue(movement: Movement): FieldIssue | null {
  const {type, amount, quantity, unitPrice, fee} = movement;
  if (fee !== null && fee > 0 && !acceptsFee(type)) {
    return {field: 'fee', reason: 'invalidValue'};
  }
  if (!isTradeType(type)) {
    if (quantity !== null) {
      return {field: 'quantity', reason: 'invalidValue'};
    }
    return unitPrice === null
      ? null
      : {field: 'unitPrice', reason: 'invalidValue'};
  }
  if (quantity === null) {
    return {field: 'quantity', reason: 'required'};
  }
  if (unitPrice === null) {
    return {field: 'unitPrice', reason: 'required'};
  }
  return getMarketValue(quantity, unitPrice) === amount
    ? null
    : {field: 'amount', reason: 'tradeAmountMismatch'};
}

const movementFieldsSchema = z.object(
  {
    id: idSchema,
    type: z.enum(MOVEMENT_TYPES, INVALID_VALUE),
    amount: amountSchema,
    occurredAt: timestampSchema,
    note: allowAbsent(shortTextSchema).transform(note => note || null),
    categoryId: allowAbsent(idSchema),
    goalId: allowAbsent(idSchema),
    assetId: allowAbsent(idSchema),
    directionId: allowAbsent(idSchema),
    quantity: allowAbsent(quantitySchema),
    unitPrice: allowAbsent(priceSchema),
    fee: allowAbsent(feeSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  },
  INVALID_VALUE,
);

/**
 * The rules that one movement must meet alone, for every way of writing it.
 * It is compiled for imports: that is three times as fast without a JIT.
 */
export const movementSchema = z.compile(
  movementFieldsSchema.transform((movement, context): Movement => {
    const issue = findReferenceIssue(movement) ?? findTradeIssue(movement);
    if (issue) {
      context.addIssue({
        code: 'custom',
        path: [issue.field],
        message: issue.reason,
      });
    }
    return movement;
  }),
);

/**
 * Returns a check that throws `invalidField` if a movement refers to a record
 * that `catalog` lacks, or to a category of the wrong kind.
 */
export function createReferenceCheck(catalog: Catalog) {
  const categoryKindsById = new Map(
    catalog.categories.map(category => [category.id, category.kind]),
  );
  const idsByKind = {
    goal: new Set(catalog.goals.map(goal => goal.id)),
    asset: new Set(catalog.assets.map(asset => asset.id)),
    direction: new Set(catalog.directions.map(direction => direction.id)),
  };
  return function assertReferenceExists(movement: Movement): void {
    const {referenceKind, categoryKind} = MOVEMENT_RULES[movement.type];
    if (referenceKind === null) {
      return;
    }
    const field = REFERENCE_FIELDS[referenceKind];
    const id = movement[field] ?? '';
    const exists =
      referenceKind === 'category'
        ? categoryKindsById.get(id) === categoryKind
        : idsByKind[referenceKind].has(id);
    if (!exists) {
      throw createFieldError(field, `${referenceKind}Required`);
    }
  };
}

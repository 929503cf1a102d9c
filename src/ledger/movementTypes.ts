import type {CategoryKind, Movement} from './entities';
import type {Hundredths} from './money';

export const ZONES = ['balance', 'savings', 'crypto', 'investments'] as const;
export type Zone = (typeof ZONES)[number];

export const REFERENCE_KINDS = [
  'category',
  'goal',
  'asset',
  'direction',
] as const;
export type ReferenceKind = (typeof REFERENCE_KINDS)[number];

/** The category, goal, asset or direction that a movement belongs to. */
export interface Reference {
  kind: ReferenceKind;
  id: string;
}

type Sign = -1 | 0 | 1;

interface MovementRule {
  zone: Zone;
  referenceKind: ReferenceKind | null;
  categoryKind: CategoryKind | null;
  /** Effect of the amount on the main balance. */
  balanceSign: Sign;
  /** Effect on the total of the category, goal, asset or direction. */
  referenceSign: Sign;
}

// prettier-ignore
export const MOVEMENT_RULES = {
  income:         {zone: 'balance',     referenceKind: 'category',  categoryKind: 'income',  balanceSign:  1, referenceSign:  1},
  expense:        {zone: 'balance',     referenceKind: 'category',  categoryKind: 'expense', balanceSign: -1, referenceSign:  1},
  refund:         {zone: 'balance',     referenceKind: 'category',  categoryKind: 'expense', balanceSign:  1, referenceSign: -1},
  adjust_in:      {zone: 'balance',     referenceKind: null,        categoryKind: null,      balanceSign:  1, referenceSign:  0},
  adjust_out:     {zone: 'balance',     referenceKind: null,        categoryKind: null,      balanceSign: -1, referenceSign:  0},
  save_in:        {zone: 'savings',     referenceKind: 'goal',      categoryKind: null,      balanceSign: -1, referenceSign:  1},
  save_out:       {zone: 'savings',     referenceKind: 'goal',      categoryKind: null,      balanceSign:  1, referenceSign: -1},
  save_opening:   {zone: 'savings',     referenceKind: 'goal',      categoryKind: null,      balanceSign:  0, referenceSign:  1},
  crypto_buy:     {zone: 'crypto',      referenceKind: 'asset',     categoryKind: null,      balanceSign: -1, referenceSign:  1},
  crypto_sell:    {zone: 'crypto',      referenceKind: 'asset',     categoryKind: null,      balanceSign:  1, referenceSign: -1},
  crypto_opening: {zone: 'crypto',      referenceKind: 'asset',     categoryKind: null,      balanceSign:  0, referenceSign:  1},
  invest_in:      {zone: 'investments', referenceKind: 'direction', categoryKind: null,      balanceSign: -1, referenceSign:  1},
  invest_out:     {zone: 'investments', referenceKind: 'direction', categoryKind: null,      balanceSign:  1, referenceSign: -1},
  invest_opening: {zone: 'investments', referenceKind: 'direction', categoryKind: null,      balanceSign:  0, referenceSign:  1},
} as const satisfies Record<string, MovementRule>;

export type MovementType = keyof typeof MOVEMENT_RULES;
export const MOVEMENT_TYPES = Object.keys(MOVEMENT_RULES) as MovementType[];

export const QUICK_ACTION_TYPES = [
  'income',
  'expense',
  'save_in',
  'crypto_buy',
  'invest_in',
] as const satisfies readonly MovementType[];

export const REFERENCE_FIELDS = {
  category: 'categoryId',
  goal: 'goalId',
  asset: 'assetId',
  direction: 'directionId',
} as const satisfies Record<ReferenceKind, keyof Movement>;

/** One movement, or the sum of several of one type. */
export interface TypedAmount {
  type: MovementType;
  amount: Hundredths;
  fee: Hundredths | null;
}

/** The types that move money into or out of a goal, asset or direction. */
export type ZoneMovementType = Extract<
  MovementType,
  `${'save' | 'crypto' | 'invest'}_${string}`
>;

export function isZoneType(type: MovementType): type is ZoneMovementType {
  return MOVEMENT_RULES[type].zone !== 'balance';
}

/** True for a return from a goal, a sale, or a withdrawal from a direction. */
export function isWithdrawalType(type: MovementType): boolean {
  return isZoneType(type) && MOVEMENT_RULES[type].referenceSign < 0;
}

export function isTradeType(type: MovementType): boolean {
  return MOVEMENT_RULES[type].zone === 'crypto';
}

/** True for what the person had before using the app. */
export function isOpeningType(type: MovementType): boolean {
  return MOVEMENT_RULES[type].balanceSign === 0;
}

export function acceptsFee(type: MovementType): boolean {
  return isTradeType(type) && !isOpeningType(type);
}

export function getReference(movement: Movement): Reference | null {
  const kind = MOVEMENT_RULES[movement.type].referenceKind;
  const id = kind && movement[REFERENCE_FIELDS[kind]];
  return kind && id ? {kind, id} : null;
}

export function getBalanceEffect({type, amount, fee}: TypedAmount): Hundredths {
  return MOVEMENT_RULES[type].balanceSign * amount - (fee ?? 0);
}

export function getReferenceEffect({type, amount}: TypedAmount): Hundredths {
  return MOVEMENT_RULES[type].referenceSign * amount;
}

import en from '@i18n/locales/en/ledger.json';
import {PRESET_CATEGORIES} from '@ledger/categories';
import type {IsoMonth} from '@ledger/dates';
import type {
  Category,
  CryptoAsset,
  Direction,
  Goal,
  LedgerSnapshot,
  Movement,
} from '@ledger/entities';
import {
  MOVEMENT_RULES,
  REFERENCE_FIELDS,
  type MovementType,
} from '@ledger/movementTypes';
import type {MovementSum} from '@ledger/totals';
import {getMarketValue} from '@ledger/trades';

/** Sunday 14 March 2027, 14:05 in the tests' time zone. */
export const NOW = '2027-03-14T14:05:00+01:00';
const CREATED_AT = '2027-01-01T00:00:00.000Z';

let lastMovementNumber = 0;

/** The built-in categories. Each one's id is its preset key, such as "salary". */
export function buildCategories(): Category[] {
  return PRESET_CATEGORIES.map(({key, kind, icon}, sortOrder) => ({
    id: key,
    kind,
    name: en.presetCategories[key],
    icon,
    sortOrder,
    archived: false,
    presetKey: key,
  }));
}

export function buildGoal(fields: Partial<Goal> = {}): Goal {
  return {
    id: 'trip',
    name: 'Trip',
    target: 1000_00,
    deadline: null,
    color: '#17B39B',
    archived: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildAsset(fields: Partial<CryptoAsset> = {}): CryptoAsset {
  return {
    id: 'btc',
    symbol: 'BTC',
    name: 'Bitcoin',
    manualPrice: null,
    manualPriceAt: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildDirection(fields: Partial<Direction> = {}): Direction {
  return {
    id: 'fund',
    name: 'Index fund',
    category: 'funds',
    purpose: 'Retire early',
    notes: '',
    archived: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** The goal, asset and direction that movements refer to by default. */
export function buildZoneRecords() {
  return {
    goals: [buildGoal()],
    assets: [buildAsset()],
    directions: [buildDirection()],
  };
}

/** The movement fields for noon on the 10th of `month`, such as "2027-01". */
export function buildMonthFields(month: IsoMonth) {
  return {occurredAt: `${month}-10T12:00:00+01:00`};
}

function getDefaultReference(type: MovementType): Partial<Movement> {
  const {referenceKind, categoryKind} = MOVEMENT_RULES[type];
  const ids = {
    category: categoryKind === 'income' ? 'salary' : 'groceries',
    goal: 'trip',
    asset: 'btc',
    direction: 'fund',
  };
  return referenceKind
    ? {[REFERENCE_FIELDS[referenceKind]]: ids[referenceKind]}
    : {};
}

/** Refers to Salary, Groceries, or the default goal, asset or direction. */
export function buildMovement(
  type: MovementType,
  amount: number,
  fields: Partial<Movement> = {},
): Movement {
  lastMovementNumber += 1;
  return {
    id: `movement-${lastMovementNumber}`,
    type,
    amount,
    occurredAt: '2027-03-10T12:00:00+01:00',
    note: null,
    categoryId: null,
    goalId: null,
    assetId: null,
    directionId: null,
    quantity: null,
    unitPrice: null,
    fee: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...getDefaultReference(type),
    ...fields,
  };
}

export function buildTrade(
  type: MovementType,
  quantity: string,
  unitPrice: string,
  fields: Partial<Movement> = {},
): Movement {
  return buildMovement(type, getMarketValue(quantity, unitPrice), {
    quantity,
    unitPrice,
    ...fields,
  });
}

export function buildSum(
  type: MovementType,
  referenceId: string,
  amount: number,
  movementCount = 1,
): MovementSum {
  return {type, referenceId, amount, fee: 0, movementCount};
}

export function buildLedger(
  fields: Partial<LedgerSnapshot> = {},
): LedgerSnapshot {
  return {
    categories: buildCategories(),
    goals: [],
    assets: [],
    directions: [],
    movements: [],
    ...fields,
  };
}

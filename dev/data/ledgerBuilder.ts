import type {PresetKey} from '@ledger/categories';
import {getInstant, toOccurredAt} from '@ledger/dates';
import type {
  Category,
  CryptoAsset,
  Direction,
  Goal,
  LedgerSnapshot,
  Movement,
} from '@ledger/entities';
import type {MovementType} from '@ledger/movementTypes';
import {getMarketValue} from '@ledger/trades';
import {createRandom} from './random';

type MovementFields = Pick<Movement, 'type' | 'amount'> & Partial<Movement>;

interface TradeFields extends Partial<Movement> {
  type: MovementType;
  assetId: string;
  quantity: string;
  unitPrice: string;
}

/** Collects a generated ledger. A movement dated after `now` is dropped. */
export function createLedgerBuilder(
  categories: Category[],
  now: Date,
  seed: number,
) {
  const random = createRandom(seed);
  const createdAt = now.toISOString();
  const ledger: LedgerSnapshot = {
    categories,
    goals: [],
    assets: [],
    directions: [],
    movements: [],
  };

  function addGoal(
    fields: Pick<Goal, 'name' | 'target' | 'color'> & Partial<Goal>,
  ): string {
    const id = random.createUuid();
    ledger.goals.push({
      id,
      deadline: null,
      archived: false,
      createdAt,
      ...fields,
    });
    return id;
  }

  function addAsset(
    fields: Pick<CryptoAsset, 'symbol' | 'name'> & Partial<CryptoAsset>,
  ): string {
    const id = random.createUuid();
    ledger.assets.push({
      id,
      manualPrice: null,
      manualPriceAt: null,
      createdAt,
      ...fields,
    });
    return id;
  }

  function addDirection(
    fields: Pick<Direction, 'name' | 'category' | 'purpose'> &
      Partial<Direction>,
  ): string {
    const id = random.createUuid();
    ledger.directions.push({
      id,
      notes: '',
      archived: false,
      createdAt,
      ...fields,
    });
    return id;
  }

  function addMovement(date: Date, fields: MovementFields): void {
    if (date > now) {
      return;
    }
    ledger.movements.push({
      id: random.createUuid(),
      occurredAt: toOccurredAt(date),
      note: null,
      categoryId: null,
      goalId: null,
      assetId: null,
      directionId: null,
      quantity: null,
      unitPrice: null,
      fee: null,
      createdAt: date.toISOString(),
      updatedAt: date.toISOString(),
      ...fields,
    });
  }

  function addTrade(date: Date, fields: TradeFields): void {
    addMovement(date, {
      ...fields,
      amount: getMarketValue(fields.quantity, fields.unitPrice),
    });
  }

  function getCategory(presetKey: PresetKey): Category {
    const category = categories.find(record => record.presetKey === presetKey);
    if (!category) {
      throw new Error(`No category has presetKey "${presetKey}"`);
    }
    return category;
  }

  /** Adds an income or an expense, as the category's kind requires. */
  function addCashFlow(
    date: Date,
    presetKey: PresetKey,
    amount: number,
    note: string | null = null,
  ): void {
    const {kind, id} = getCategory(presetKey);
    addMovement(date, {type: kind, categoryId: id, amount, note});
  }

  function buildLedger(): LedgerSnapshot {
    ledger.movements.sort(
      (left, right) =>
        getInstant(left.occurredAt) - getInstant(right.occurredAt),
    );
    return ledger;
  }

  return {
    random,
    addGoal,
    addAsset,
    addDirection,
    addMovement,
    addTrade,
    addCashFlow,
    getCategory,
    buildLedger,
  };
}

export type LedgerBuilder = ReturnType<typeof createLedgerBuilder>;

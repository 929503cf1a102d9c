import {addMinutes} from 'date-fns';
import type {PresetKey} from '@ledger/categories';
import {toOccurredAt} from '@ledger/dates';
import type {Category, LedgerSnapshot} from '@ledger/entities';
import {createLedgerBuilder} from './ledgerBuilder';

const MOVEMENTS_PER_DAY = 30;
const MINUTES_BETWEEN_MOVEMENTS = (24 * 60) / MOVEMENTS_PER_DAY;
/** Each cycle has one trade, one transfer, one contribution and three incomes. */
const CYCLE_LENGTH = 50;

const EXPENSE_KEYS: PresetKey[] = [
  'groceries',
  'eatingOut',
  'transport',
  'housing',
  'bills',
  'health',
  'shopping',
  'entertainment',
  'travel',
  'otherExpense',
];
const NOTES = [
  null,
  null,
  'Weekly shop',
  'Café con leche',
  'Lunch',
  'Taxi home',
  'Pharmacy',
  'Birthday present',
];

/** `movementCount` movements that end at `now`: 30 a day, 2% of them trades. */
export function createLargeLedger(
  categories: Category[],
  now: Date,
  movementCount: number,
): LedgerSnapshot {
  const builder = createLedgerBuilder(categories, now, 7);
  const {random, addMovement, addTrade, addCashFlow} = builder;
  const goalIds = ['House deposit', 'Sabbatical', 'Emergency fund'].map(name =>
    builder.addGoal({name, target: 20000000, color: '#17B39B'}),
  );
  const assetIds = ['BTC', 'ETH', 'SOL'].map(symbol =>
    builder.addAsset({
      symbol,
      name: symbol,
      manualPrice: '2500',
      manualPriceAt: toOccurredAt(now),
    }),
  );
  const directionIds = ['Index fund', 'Pension', 'Bonds'].map(name =>
    builder.addDirection({
      name,
      category: 'funds',
      purpose: 'Long-term growth.',
    }),
  );

  for (let index = 0; index < movementCount; index++) {
    const date = addMinutes(
      now,
      (index + 1 - movementCount) * MINUTES_BETWEEN_MOVEMENTS,
    );
    const cycle = Math.floor(index / CYCLE_LENGTH);
    const step = index % CYCLE_LENGTH;
    // Each record gets three deposits for every smaller withdrawal.
    const recordIndex = cycle % 3;
    const isWithdrawal = cycle % 12 >= 9;
    const amount = isWithdrawal ? 2000 : random.pickInteger(2000, 9000);
    if (step === 10) {
      addTrade(date, {
        type: isWithdrawal ? 'crypto_sell' : 'crypto_buy',
        assetId: assetIds[recordIndex] as string,
        quantity: isWithdrawal
          ? '0.01'
          : `0.0${random.pickInteger(100000, 399999)}1`,
        unitPrice: String(random.pickInteger(1500, 3500)),
        fee: 50,
      });
    } else if (step === 20) {
      addMovement(date, {
        type: isWithdrawal ? 'save_out' : 'save_in',
        goalId: goalIds[recordIndex],
        amount,
      });
    } else if (step === 30) {
      addMovement(date, {
        type: isWithdrawal ? 'invest_out' : 'invest_in',
        directionId: directionIds[recordIndex],
        amount,
      });
    } else if (step % 17 === 0) {
      addCashFlow(
        date,
        random.pickItem(['salary', 'freelance'] as const),
        random.pickInteger(30000, 60000),
      );
    } else if (step % 10 === 5) {
      addCashFlow(date, 'eatingOut', 380, 'Flat white');
    } else {
      addCashFlow(
        date,
        random.pickItem(EXPENSE_KEYS),
        random.pickInteger(100, 5000),
        random.pickItem(NOTES),
      );
    }
  }
  return builder.buildLedger();
}

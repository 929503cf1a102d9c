import {addDays, addMinutes} from 'date-fns';
import {toIsoDate, toOccurredAt} from '@ledger/dates';
import type {Category, LedgerSnapshot} from '@ledger/entities';
import {TEXT_LIMITS} from '@ledger/fieldSchemas';
import {MAX_AMOUNT} from '@ledger/money';
import {createLedgerBuilder} from './ledgerBuilder';

function createText(length: number): string {
  return (
    'Wonderfully comprehensive long-term plan '
      .repeat(length)
      .slice(0, length - 1) + 'W'
  );
}

/** The longest names and the largest amounts, with a balance of −999,999,999.99. */
export function createExtremeLedger(
  presetCategories: Category[],
  now: Date,
): LedgerSnapshot {
  const categories = presetCategories.map(category =>
    category.presetKey === 'groceries' || category.presetKey === 'salary'
      ? {...category, name: createText(TEXT_LIMITS.categoryName)}
      : category,
  );
  const builder = createLedgerBuilder(categories, now, 1);
  const name = createText(TEXT_LIMITS.name);
  const note = createText(TEXT_LIMITS.shortText);
  const amount = MAX_AMOUNT;
  const goalId = builder.addGoal({
    name,
    target: amount,
    color: '#EE5BA5',
    deadline: toIsoDate(addDays(now, 400)),
  });
  builder.addGoal({
    name,
    target: amount,
    color: '#2E9BEA',
    deadline: toIsoDate(addDays(now, -40)),
  });
  const directionId = builder.addDirection({
    name,
    category: 'real_estate',
    purpose: note,
    notes: createText(TEXT_LIMITS.longText),
  });
  const assetId = builder.addAsset({
    symbol: 'WWWWWWWWWW',
    name,
    manualPrice: '0.000000123456',
    manualPriceAt: toOccurredAt(now),
  });
  const date = addMinutes(now, -1);
  builder.addCashFlow(addDays(now, -35), 'salary', amount, note);
  builder.addCashFlow(date, 'salary', amount, note);
  builder.addMovement(date, {type: 'adjust_in', amount, note});
  builder.addCashFlow(date, 'groceries', amount, note);
  builder.addMovement(date, {type: 'save_in', goalId, amount, note});
  builder.addMovement(date, {type: 'invest_in', directionId, amount, note});
  builder.addTrade(date, {
    type: 'crypto_buy',
    assetId,
    quantity: '999999999990000.12345678',
    unitPrice: '0.000001',
    note,
  });
  return builder.buildLedger();
}

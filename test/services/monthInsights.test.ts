import type {Movement} from '@ledger/entities';
import {loadMonthInsights} from '@services/monthInsights';
import {
  buildMonthFields,
  buildMovement,
  buildTrade,
  buildZoneRecords,
} from '../support/builders';
import {createTestDependencies} from '../support/testDependencies';

const CURRENT_MONTH = '2027-03';

async function loadMonth(month: string, movements: Movement[]) {
  const dependencies = await createTestDependencies({
    ledger: {
      ...buildZoneRecords(),
      movements,
    },
  });
  return loadMonthInsights(dependencies, month, CURRENT_MONTH);
}

it('returns null without any movement', async () => {
  expect(await loadMonth('2027-03', [])).toBeNull();
});

it('gives six months of cash flow, empty months included', async () => {
  const insights = await loadMonth('2027-01', [
    buildMovement('income', 900_00, buildMonthFields('2026-09')),
    buildMovement('income', 100_00, buildMonthFields('2026-10')),
    buildMovement('expense', 40_00, buildMonthFields('2027-03')),
  ]);

  expect(insights?.cashFlowWindow.map(({month, net}) => [month, net])).toEqual([
    ['2026-10', 100_00],
    ['2026-11', 0],
    ['2026-12', 0],
    ['2027-01', 0],
    ['2027-02', 0],
    ['2027-03', -40_00],
  ]);
});

it('assigns a movement to the month of its own local date', async () => {
  const insights = await loadMonth('2027-01', [
    buildMovement('expense', 1_00, {occurredAt: '2027-01-31T23:59:00-08:00'}),
    buildMovement('expense', 2_00, {occurredAt: '2027-02-01T00:00:00+09:00'}),
  ]);

  expect(insights?.cashFlow.expenses).toBe(1_00);
});

it("compares the window's first month with the month before the window", async () => {
  const insights = await loadMonth('2026-10', [
    buildMovement('expense', 30_00, buildMonthFields('2026-09')),
    buildMovement('expense', 50_00, buildMonthFields('2026-10')),
  ]);

  expect(insights?.breakdowns.expense.change).toBe(20_00);
});

it('has no comparison in the month of the first movement', async () => {
  const insights = await loadMonth('2027-03', [
    buildMovement('expense', 50_00),
  ]);

  expect(insights?.breakdowns.expense.change).toBeNull();
});

it('moves a month before the first movement to the first month', async () => {
  const insights = await loadMonth('2026-05', [
    buildMovement('expense', 50_00, buildMonthFields('2027-02')),
  ]);

  expect(insights?.month).toBe('2027-02');
});

it('shows a future month that has a movement', async () => {
  const insights = await loadMonth('2027-04', [
    buildMovement('expense', 50_00, buildMonthFields('2027-04')),
  ]);

  expect(insights?.cashFlowWindow[5]).toMatchObject({
    month: '2027-04',
    expenses: 50_00,
  });
});

it('nets what went into each zone against what came out', async () => {
  const insights = await loadMonth('2027-03', [
    buildMovement('income', 2000_00),
    buildMovement('save_in', 300_00),
    buildMovement('save_out', 100_00),
    buildTrade('crypto_buy', '0.5', '1000', {fee: 2_00}),
    buildMovement('invest_in', 50_00),
  ]);

  expect(insights?.zoneInflows).toEqual({
    savings: 200_00,
    crypto: 500_00,
    investments: 50_00,
    balance: 1248_00,
  });
});

it('counts no opening amount as an inflow', async () => {
  const insights = await loadMonth('2027-03', [
    buildMovement('save_opening', 300_00),
    buildTrade('crypto_opening', '1', '100'),
    buildMovement('invest_opening', 50_00),
  ]);

  expect(insights?.zoneInflows).toEqual({
    savings: 0,
    crypto: 0,
    investments: 0,
    balance: 0,
  });
});

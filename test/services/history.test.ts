import type {Movement} from '@ledger/entities';
import {loadHistoryPage, loadHistoryTotals} from '@services/history';
import {
  buildAsset,
  buildGoal,
  buildMovement,
  buildTrade,
} from '../support/builders';
import {createTestDependencies} from '../support/testDependencies';

function createDependencies(movements: Movement[]) {
  return createTestDependencies({
    ledger: {goals: [buildGoal()], assets: [buildAsset()], movements},
  });
}

function buildExpenses(count: number, amount: number): Movement[] {
  return Array.from({length: count}, () => buildMovement('expense', amount));
}

describe('loadHistoryPage', () => {
  it('totals each day by its effect on the balance, fees included', async () => {
    const dependencies = await createDependencies([
      buildMovement('income', 2000_00, {
        occurredAt: '2027-03-09T09:00:00+01:00',
      }),
      buildMovement('save_in', 300_00),
      buildTrade('crypto_buy', '0.5', '1000', {fee: 2_00}),
    ]);

    const {dayTotals} = await loadHistoryPage(dependencies, {}, null);

    expect(dayTotals).toEqual({'2027-03-09': 2000_00, '2027-03-10': -802_00});
  });

  it('totals all 60 movements of a day on a page that holds 50', async () => {
    const dependencies = await createDependencies(buildExpenses(60, 1_00));

    const page = await loadHistoryPage(dependencies, {}, null);

    expect(page.movements).toHaveLength(50);
    expect(page.dayTotals).toEqual({'2027-03-10': -60_00});
  });

  it('totals the whole day on a page that starts inside it', async () => {
    const dependencies = await createDependencies(buildExpenses(60, 1_00));
    const {nextCursor} = await loadHistoryPage(dependencies, {}, null);

    const page = await loadHistoryPage(dependencies, {}, nextCursor);

    expect(page.movements).toHaveLength(10);
    expect(page.dayTotals).toEqual({'2027-03-10': -60_00});
  });

  it('leaves movements that do not match out of a day total', async () => {
    const dependencies = await createDependencies([
      buildMovement('expense', 3_80, {note: 'Café'}),
      buildMovement('expense', 64_20, {note: 'Weekly shop'}),
    ]);

    const page = await loadHistoryPage(
      dependencies,
      {searchText: 'cafe'},
      null,
    );

    expect(page.dayTotals).toEqual({'2027-03-10': -3_80});
  });

  it('counts a movement on its own local date, whatever its offset', async () => {
    const dependencies = await createDependencies([
      buildMovement('expense', 5_00, {occurredAt: '2027-03-01T00:30:00+08:00'}),
    ]);

    const {dayTotals} = await loadHistoryPage(dependencies, {}, null);

    expect(dayTotals).toEqual({'2027-03-01': -5_00});
  });

  it('returns an empty last page when nothing matches', async () => {
    const dependencies = await createDependencies(buildExpenses(1, 5_00));

    expect(
      await loadHistoryPage(dependencies, {types: ['income']}, null),
    ).toEqual({movements: [], nextCursor: null, dayTotals: {}});
  });
});

describe('loadHistoryTotals', () => {
  it('covers all 120 matches, not one page', async () => {
    const dependencies = await createDependencies(buildExpenses(120, 2_00));

    expect(await loadHistoryTotals(dependencies, {})).toMatchObject({
      expenses: 240_00,
      movementCount: 120,
    });
  });

  it('lowers expenses of 110 to 10 with a refund of 100', async () => {
    const dependencies = await createDependencies([
      buildMovement('expense', 110_00),
      buildMovement('refund', 100_00),
    ]);

    expect(await loadHistoryTotals(dependencies, {})).toMatchObject({
      income: 0,
      expenses: 10_00,
      net: -10_00,
    });
  });

  it('has no balance change for incomes, expenses and refunds alone', async () => {
    const dependencies = await createDependencies([
      buildMovement('income', 500_00),
      buildMovement('expense', 110_00),
      buildMovement('refund', 100_00),
    ]);

    expect(
      (await loadHistoryTotals(dependencies, {})).balanceChange,
    ).toBeNull();
  });

  it('counts a purchase of 500 with a fee of 2 in the balance change only', async () => {
    const dependencies = await createDependencies([
      buildMovement('income', 2000_00),
      buildTrade('crypto_buy', '0.5', '1000', {fee: 2_00}),
    ]);

    expect(
      await loadHistoryTotals(dependencies, {types: ['expense', 'crypto_buy']}),
    ).toMatchObject({income: 0, expenses: 0, net: 0, balanceChange: -502_00});
  });

  it('counts adjustments in the balance change only', async () => {
    const dependencies = await createDependencies([
      buildMovement('adjust_in', 5000_00),
      buildMovement('adjust_out', 20_00),
    ]);

    expect(await loadHistoryTotals(dependencies, {})).toMatchObject({
      income: 0,
      expenses: 0,
      balanceChange: 4980_00,
    });
  });

  it('gives an opening amount a balance change of 0', async () => {
    const dependencies = await createDependencies([
      buildMovement('save_opening', 800_00),
    ]);

    expect((await loadHistoryTotals(dependencies, {})).balanceChange).toBe(0);
  });

  it('does not report an empty ledger when only the result is empty', async () => {
    const dependencies = await createDependencies(buildExpenses(1, 5_00));

    expect(
      await loadHistoryTotals(dependencies, {types: ['income']}),
    ).toMatchObject({movementCount: 0, isLedgerEmpty: false});
  });

  it('reports an empty ledger under any filter', async () => {
    const dependencies = await createDependencies([]);

    const totals = await loadHistoryTotals(dependencies, {types: ['income']});

    expect(totals.isLedgerEmpty).toBe(true);
  });
});

import type {LedgerSnapshot, Movement} from '@ledger/entities';
import {loadSellableQuantity} from '@services/movementLoaders';
import {deleteMovement, saveMovement} from '@services/movements';
import {
  buildAsset,
  buildDirection,
  buildGoal,
  buildMovement,
  buildTrade,
} from '../support/builders';
import {getRejection, loadZoneTotals} from '../support/ledgerAssertions';
import {createTestDependencies} from '../support/testDependencies';

const MARCH_1 = {occurredAt: '2027-03-01T12:00:00+01:00'};
const MARCH_12 = {occurredAt: '2027-03-12T12:00:00+01:00'};

/** A ledger with 10,000.00 of income, two goals, two assets and a direction. */
function createDependencies(
  movements: Movement[] = [],
  records: Partial<LedgerSnapshot> = {},
) {
  return createTestDependencies({
    ledger: {
      goals: [buildGoal(), buildGoal({id: 'car', name: 'Car'})],
      assets: [buildAsset(), buildAsset({id: 'eth', symbol: 'ETH'})],
      directions: [buildDirection()],
      movements: [buildMovement('income', 10000_00), ...movements],
      ...records,
    },
  });
}

describe('a goal with 300 saved and 200 returned', () => {
  const deposit = buildMovement('save_in', 300_00);
  const withdrawal = buildMovement('save_out', 200_00);
  const createGoalDependencies = () =>
    createDependencies([deposit, withdrawal]);

  it('rejects returning more than is left', async () => {
    const write = saveMovement(
      await createGoalDependencies(),
      buildMovement('save_out', 100_01),
    );
    expect(await getRejection(write)).toEqual({
      code: 'amountUnavailable',
      available: 100_00,
    });
  });

  it('leaves the edited return out of what is available', async () => {
    const write = saveMovement(await createGoalDependencies(), {
      ...withdrawal,
      amount: 400_00,
    });
    expect(await getRejection(write)).toEqual({
      code: 'amountUnavailable',
      available: 300_00,
    });
  });

  it('rejects deleting the 300', async () => {
    const write = deleteMovement(await createGoalDependencies(), deposit.id);
    expect(await getRejection(write)).toEqual({
      code: 'goalOverdrawn',
      shortfall: 200_00,
    });
  });

  it('rejects editing the 300 to 100', async () => {
    const write = saveMovement(await createGoalDependencies(), {
      ...deposit,
      amount: 100_00,
    });
    expect(await getRejection(write)).toEqual({
      code: 'goalOverdrawn',
      shortfall: 100_00,
    });
  });

  it('rejects moving the 300 to another goal', async () => {
    const write = saveMovement(await createGoalDependencies(), {
      ...deposit,
      goalId: 'car',
    });
    expect(await getRejection(write)).toEqual({
      code: 'goalOverdrawn',
      shortfall: 200_00,
    });
  });
});

it("rejects a withdrawal above a direction's total", async () => {
  const dependencies = await createDependencies([
    buildMovement('invest_in', 100_00),
  ]);
  const write = saveMovement(dependencies, buildMovement('invest_out', 150_00));
  expect(await getRejection(write)).toEqual({
    code: 'amountUnavailable',
    available: 100_00,
  });
});

describe('a holding bought on 10 March and partly sold on 12 March', () => {
  const buy = buildTrade('crypto_buy', '1', '1000');
  const sale = buildTrade('crypto_sell', '0.75', '1200', MARCH_12);
  const createHoldingDependencies = () => createDependencies([buy, sale]);

  it('rejects a sale above the quantity held', async () => {
    const write = saveMovement(
      await createHoldingDependencies(),
      buildTrade('crypto_sell', '0.3', '1000', MARCH_12),
    );
    expect(await getRejection(write)).toEqual({
      code: 'quantityUnavailable',
      available: '0.25',
    });
  });

  it('rejects a sale dated before the buy', async () => {
    const write = saveMovement(
      await createHoldingDependencies(),
      buildTrade('crypto_sell', '0.1', '1000', MARCH_1),
    );
    expect(await getRejection(write)).toEqual({
      code: 'quantityUnavailable',
      available: '0',
    });
  });

  it('rejects an earlier sale that would break the later one', async () => {
    const write = saveMovement(
      await createHoldingDependencies(),
      buildTrade('crypto_sell', '0.5', '1000'),
    );
    expect(await getRejection(write)).toEqual({
      code: 'quantityUnavailable',
      available: '0.25',
    });
  });

  it('rejects deleting the buy, naming the date of the sale', async () => {
    const write = deleteMovement(await createHoldingDependencies(), buy.id);
    expect(await getRejection(write)).toEqual({
      code: 'holdingOversold',
      date: '2027-03-12',
    });
  });

  it('rejects moving the buy to another asset', async () => {
    const write = saveMovement(await createHoldingDependencies(), {
      ...buy,
      assetId: 'eth',
    });
    expect(await getRejection(write)).toEqual({
      code: 'holdingOversold',
      date: '2027-03-12',
    });
  });

  it('recalculates the cost basis for a buy dated before both', async () => {
    const dependencies = await createHoldingDependencies();
    await saveMovement(
      dependencies,
      buildTrade('crypto_buy', '1', '3000', MARCH_1),
    );
    expect((await loadZoneTotals(dependencies)).crypto).toBe(2500_00);
  });

  it('offers the whole holding when the sale is edited', async () => {
    expect(
      await loadSellableQuantity(await createHoldingDependencies(), {
        ...sale,
        assetId: 'btc',
      }),
    ).toBe('1');
  });
});

it('rejects a buy that would make the estimated value inexact', async () => {
  const dependencies = await createDependencies([], {
    assets: [buildAsset({manualPrice: '1000000'})],
  });
  const write = saveMovement(
    dependencies,
    buildTrade('crypto_buy', '1000000000000', '0.000000001'),
  );
  expect(await getRejection(write)).toEqual({code: 'valueTooLarge'});
});

describe('a balance below zero', () => {
  it('needs confirmation for an outflow', async () => {
    const write = saveMovement(
      await createDependencies(),
      buildMovement('expense', 10000_01),
    );
    expect(await getRejection(write)).toEqual({
      code: 'negativeBalance',
      balance: -1,
    });
  });

  it('is written once confirmed', async () => {
    const dependencies = await createDependencies();
    await saveMovement(dependencies, buildMovement('expense', 10050_00), {
      allowNegativeBalance: true,
    });
    expect((await loadZoneTotals(dependencies)).balance).toBe(-50_00);
  });

  it('needs confirmation for a deleted income', async () => {
    const income = buildMovement('income', 100_00);
    const dependencies = await createDependencies([
      income,
      buildMovement('expense', 10040_00),
    ]);
    expect(await getRejection(deleteMovement(dependencies, income.id))).toEqual(
      {code: 'negativeBalance', balance: -40_00},
    );
  });

  it('needs no confirmation for a write that raises it', async () => {
    const dependencies = await createDependencies([
      buildMovement('expense', 20000_00),
    ]);
    expect(
      await getRejection(
        saveMovement(dependencies, buildMovement('income', 1_00)),
      ),
    ).toBeNull();
  });
});

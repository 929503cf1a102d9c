import type {Movement} from '@ledger/entities';
import {
  closeDirection,
  correctBalance,
  spendFromGoal,
} from '@services/moneyEvents';
import {
  buildDirection,
  buildGoal,
  buildMovement,
  NOW,
} from '../support/builders';
import {getRejection, loadLedger} from '../support/ledgerAssertions';
import {
  createTestDependencies,
  type TestDependencies,
} from '../support/testDependencies';

function createDependencies(movement: Movement) {
  return createTestDependencies({
    ledger: {
      goals: [buildGoal()],
      directions: [buildDirection()],
      movements: [movement],
    },
  });
}

async function listAddedMovements(dependencies: TestDependencies) {
  const {movements} = await loadLedger(dependencies);
  return movements.slice(1).map(({type, amount}) => [type, amount]);
}

describe('correcting a balance of 100', () => {
  it.each([
    [5000_00, ['adjust_in', 4900_00]],
    [0, ['adjust_out', 100_00]],
    [-20_00, ['adjust_out', 120_00]],
  ])('to %i records the difference', async (actualBalance, expected) => {
    const dependencies = await createDependencies(
      buildMovement('income', 100_00),
    );
    await correctBalance(dependencies, {actualBalance, occurredAt: NOW});
    expect(await listAddedMovements(dependencies)).toEqual([expected]);
  });

  it.each([
    [100_00, 'balanceUnchanged'],
    [-999999999_99, 'correctionTooLarge'],
  ])('to %i is rejected with %s', async (actualBalance, reason) => {
    const dependencies = await createDependencies(
      buildMovement('income', 100_00),
    );
    const write = correctBalance(dependencies, {
      actualBalance,
      occurredAt: NOW,
    });
    expect(await getRejection(write)).toMatchObject({reason});
  });
});

describe('spending from a goal of 300', () => {
  const spending = {
    goalId: 'trip',
    categoryId: 'travel',
    amount: 120_00,
    occurredAt: NOW,
  };

  it('records a return, then an expense', async () => {
    const dependencies = await createDependencies(
      buildMovement('save_in', 300_00),
    );
    await spendFromGoal(dependencies, spending);
    expect(await listAddedMovements(dependencies)).toEqual([
      ['save_out', 120_00],
      ['expense', 120_00],
    ]);
  });

  it('resolves to what is left', async () => {
    const dependencies = await createDependencies(
      buildMovement('save_in', 300_00),
    );
    expect(await spendFromGoal(dependencies, spending)).toBe(180_00);
  });

  it('writes neither movement if the second is invalid', async () => {
    const dependencies = await createDependencies(
      buildMovement('save_in', 300_00),
    );
    await getRejection(
      spendFromGoal(dependencies, {...spending, categoryId: 'salary'}),
    );
    expect(await listAddedMovements(dependencies)).toEqual([]);
  });
});

describe('closing a direction of 1,200', () => {
  const closing = {directionId: 'fund', occurredAt: NOW};

  it.each([
    [
      1380_00,
      'investmentGains',
      [
        ['invest_out', 1200_00],
        ['income', 180_00],
      ],
    ],
    [
      900_00,
      'investmentLosses',
      [
        ['invest_out', 1200_00],
        ['expense', 300_00],
      ],
    ],
    [
      0,
      'investmentLosses',
      [
        ['invest_out', 1200_00],
        ['expense', 1200_00],
      ],
    ],
    [1200_00, null, [['invest_out', 1200_00]]],
  ])('for %i books the difference', async (received, categoryId, expected) => {
    const dependencies = await createDependencies(
      buildMovement('invest_in', 1200_00),
    );
    await closeDirection(dependencies, {...closing, received, categoryId});
    expect(await listAddedMovements(dependencies)).toEqual(expected);
  });

  it('archives it', async () => {
    const dependencies = await createDependencies(
      buildMovement('invest_in', 1200_00),
    );
    await closeDirection(dependencies, {
      ...closing,
      received: 1200_00,
      categoryId: null,
    });
    expect((await loadLedger(dependencies)).directions).toMatchObject([
      {archived: true},
    ]);
  });
});

import type {Movement} from '@ledger/entities';
import {
  deleteContainer,
  loadDeletionImpact,
  saveDirectionNotes,
  saveGoal,
} from '@services/containers';
import {buildDirection, buildGoal, buildMovement} from '../support/builders';
import {
  getRejection,
  loadLedger,
  loadZoneTotals,
} from '../support/ledgerAssertions';
import {createTestDependencies} from '../support/testDependencies';

const TRIP = {kind: 'goal', id: 'trip'} as const;

function createGoalDependencies(movements: Movement[]) {
  return createTestDependencies({ledger: {goals: [buildGoal()], movements}});
}

it('keeps the archived flag and the creation time of an edited goal', async () => {
  const stored = buildGoal({archived: true});
  const dependencies = await createTestDependencies({
    ledger: {goals: [stored]},
  });
  const {id, target, deadline, color} = stored;
  await saveGoal(dependencies, {id, target, deadline, color, name: 'Japan'});
  expect((await loadLedger(dependencies)).goals).toEqual([
    {...stored, name: 'Japan'},
  ]);
});

it.each([
  [2000, null],
  [2001, {code: 'invalidField', field: 'notes', reason: 'longTextTooLong'}],
])('checks notes of %i characters', async (length, expected) => {
  const dependencies = await createTestDependencies({
    ledger: {directions: [buildDirection()]},
  });
  const notes = 'n'.repeat(length);
  expect(
    await getRejection(saveDirectionNotes(dependencies, {id: 'fund', notes})),
  ).toEqual(expected);
});

describe('deleting a goal', () => {
  it('reports its movement count and the change of the balance', async () => {
    const dependencies = await createGoalDependencies([
      buildMovement('income', 1000_00),
      buildMovement('save_in', 300_00),
      buildMovement('save_out', 100_00),
    ]);
    expect(await loadDeletionImpact(dependencies, TRIP)).toEqual({
      movementCount: 2,
      balanceChange: 200_00,
      balanceAfter: 1000_00,
    });
  });

  it('deletes its own movements and no others', async () => {
    const income = buildMovement('income', 1000_00);
    const dependencies = await createGoalDependencies([
      income,
      buildMovement('save_in', 300_00),
    ]);
    await deleteContainer(dependencies, TRIP);
    expect(await loadLedger(dependencies)).toMatchObject({
      goals: [],
      movements: [income],
    });
  });

  it('needs no confirmation to raise a balance that stays negative', async () => {
    const dependencies = await createGoalDependencies([
      buildMovement('expense', 50_00),
      buildMovement('save_in', 300_00),
    ]);
    expect(await getRejection(deleteContainer(dependencies, TRIP))).toBeNull();
  });
});

describe('deleting a goal whose opening 500 was returned, and 200 spent', () => {
  const movements = [
    buildMovement('save_opening', 500_00),
    buildMovement('save_out', 500_00),
    buildMovement('expense', 200_00),
  ];

  it('is rejected until the balance of −200 is confirmed', async () => {
    const dependencies = await createGoalDependencies(movements);
    expect(await getRejection(deleteContainer(dependencies, TRIP))).toEqual({
      code: 'negativeBalance',
      balance: -200_00,
    });
  });

  it('leaves a balance of −200 once confirmed', async () => {
    const dependencies = await createGoalDependencies(movements);
    await deleteContainer(dependencies, TRIP, {allowNegativeBalance: true});
    expect((await loadZoneTotals(dependencies)).balance).toBe(-200_00);
  });
});

import type {Goal, Movement} from '@ledger/entities';
import {loadSavingsOverview} from '@services/savings';
import {buildGoal, buildMovement} from '../support/builders';
import {createTestDependencies} from '../support/testDependencies';

async function loadOverview(goals: Goal[], movements: Movement[]) {
  const dependencies = await createTestDependencies({
    ledger: {goals, movements},
  });
  return loadSavingsOverview(dependencies, '2027-03-14');
}

it('counts an archived goal in the total', async () => {
  const {total} = await loadOverview(
    [buildGoal(), buildGoal({id: 'bike', archived: true})],
    [
      buildMovement('save_in', 300_00),
      buildMovement('save_in', 50_00, {goalId: 'bike'}),
    ],
  );
  expect(total).toBe(350_00);
});

it('leaves an archived goal out of what is left to save', async () => {
  const {remaining} = await loadOverview(
    [buildGoal({target: 1000_00}), buildGoal({id: 'bike', archived: true})],
    [buildMovement('save_in', 300_00)],
  );
  expect(remaining).toBe(700_00);
});

it("does not offset one goal's shortfall with another's surplus", async () => {
  const {remaining} = await loadOverview(
    [buildGoal({target: 1000_00}), buildGoal({id: 'bike', target: 100_00})],
    [buildMovement('save_in', 400_00, {goalId: 'bike'})],
  );
  expect(remaining).toBe(1000_00);
});

describe("the month's inflow", () => {
  it.each([
    ['subtracts a return', buildMovement('save_out', 100_00), 200_00],
    [
      'leaves out an opening amount',
      buildMovement('save_opening', 900_00),
      300_00,
    ],
    [
      'leaves out the last minute of the month before',
      buildMovement('save_in', 50_00, {
        occurredAt: '2027-02-28T23:59:00+01:00',
      }),
      300_00,
    ],
  ])('of 300 %s', async (_title, movement, expected) => {
    const {monthInflow} = await loadOverview(
      [buildGoal()],
      [buildMovement('save_in', 300_00), movement],
    );
    expect(monthInflow).toBe(expected);
  });
});

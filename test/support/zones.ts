import type {Direction, Goal, Movement} from '@ledger/entities';
import {buildDirection, buildGoal, buildMovement} from './builders';
import {renderApp} from './renderApp';
import type {TestDependencies} from './testDependencies';
import {openTab, pressButton} from './userActions';

const buildIncome = () => buildMovement('income', 2000_00);

/** Opens the screen of the goal "Trip" in a ledger with 2,000.00 of income. */
export async function renderGoalDetail(
  movements: Movement[] = [],
  fields: Partial<Goal> = {},
): Promise<TestDependencies> {
  const dependencies = await renderApp({
    ledger: {
      goals: [buildGoal(fields)],
      movements: [buildIncome(), ...movements],
    },
  });
  await openTab('Savings');
  await pressButton(/^Trip/);
  return dependencies;
}

/** Opens the screen of "Index fund" in a ledger with 2,000.00 of income. */
export async function renderDirectionDetail(
  movements: Movement[] = [],
  fields: Partial<Direction> = {},
): Promise<TestDependencies> {
  const dependencies = await renderApp({
    ledger: {
      directions: [buildDirection(fields)],
      movements: [buildIncome(), ...movements],
    },
  });
  await openTab('Investments');
  await pressButton(/^Index fund/);
  return dependencies;
}

import type {Direction, Movement} from '@ledger/entities';
import type {MovementType} from '@ledger/movementTypes';
import {loadInvestmentsOverview} from '@services/investments';
import {buildDirection, buildMovement} from '../support/builders';
import {createTestDependencies} from '../support/testDependencies';

async function loadOverview(
  movements: Movement[],
  directions: Direction[] = [buildDirection()],
) {
  const dependencies = await createTestDependencies({
    ledger: {directions, movements},
  });
  return loadInvestmentsOverview(dependencies, '2027-03-14');
}

function buildDatedMovement(type: MovementType, amount: number, date: string) {
  return buildMovement(type, amount, {occurredAt: `${date}T12:00:00+01:00`});
}

it('sums the month, the year and all time apart', async () => {
  const overview = await loadOverview([
    buildDatedMovement('invest_in', 400_00, '2026-12-31'),
    buildDatedMovement('invest_in', 20_00, '2027-01-01'),
    buildDatedMovement('invest_in', 1_00, '2027-03-01'),
  ]);
  expect(overview).toMatchObject({
    monthInflow: 1_00,
    yearInflow: 21_00,
    total: 421_00,
  });
});

it("counts an opening amount in the total but not in the year's inflow", async () => {
  const overview = await loadOverview([
    buildMovement('invest_opening', 900_00),
  ]);
  expect(overview).toMatchObject({total: 900_00, yearInflow: 0});
});

it('counts an archived direction in the total', async () => {
  const {total} = await loadOverview(
    [buildMovement('invest_in', 100_00)],
    [buildDirection({archived: true})],
  );
  expect(total).toBe(100_00);
});

describe('the date of the last contribution', () => {
  it('is the latest date, whatever the entry order', async () => {
    const {directions} = await loadOverview([
      buildDatedMovement('invest_in', 100_00, '2027-03-01'),
      buildDatedMovement('invest_in', 100_00, '2027-01-09'),
    ]);
    expect(directions[0]?.lastContributionDate).toBe('2027-03-01');
  });

  it('ignores a later withdrawal', async () => {
    const {directions} = await loadOverview([
      buildDatedMovement('invest_in', 100_00, '2027-01-09'),
      buildDatedMovement('invest_out', 50_00, '2027-03-01'),
    ]);
    expect(directions[0]?.lastContributionDate).toBe('2027-01-09');
  });

  it('is null without contributions', async () => {
    const {directions} = await loadOverview([]);
    expect(directions[0]?.lastContributionDate).toBeNull();
  });
});

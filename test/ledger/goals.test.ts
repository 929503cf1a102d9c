import {getGoalProgress, getGoalStatus} from '@ledger/goals';
import {buildGoal} from '../support/builders';

const TODAY = '2027-03-14';

describe('progress', () => {
  it('rounds down, so 999.99 of 1,000 is 99%', () => {
    expect(
      getGoalProgress(buildGoal({target: 1000_00}), 999_99, TODAY).percent,
    ).toBe(99);
  });

  it('stops at 100% with nothing remaining', () => {
    expect(
      getGoalProgress(buildGoal({target: 1000_00}), 1500_00, TODAY),
    ).toMatchObject({percent: 100, remaining: 0});
  });
});

describe('status', () => {
  it.each([
    [999_99, false, 'active'],
    [1000_00, false, 'reached'],
    [1000_00, true, 'archived'],
  ])(
    'with %i of 1,000.00 saved and archived %s is %s',
    (saved, archived, expected) => {
      expect(getGoalStatus(buildGoal({target: 1000_00, archived}), saved)).toBe(
        expected,
      );
    },
  );
});

describe('the amount needed each month', () => {
  it.each([
    ['divides by the whole months', '2027-09-30', 1500_00, 250_00],
    ['counts a month that ends on the same day', '2027-06-14', 300_00, 100_00],
    ['leaves out a month that is one day short', '2027-06-13', 300_00, 150_00],
    ['rounds up to a hundredth', '2027-06-14', 100_00, 33_34],
    ['is everything when the deadline is today', TODAY, 300_00, 300_00],
  ])('%s', (_description, deadline, target, expected) => {
    expect(
      getGoalProgress(buildGoal({target, deadline}), 0, TODAY).neededPerMonth,
    ).toBe(expected);
  });

  it('is absent once the goal is overdue', () => {
    expect(
      getGoalProgress(buildGoal({deadline: '2027-03-13'}), 0, TODAY),
    ).toMatchObject({isOverdue: true, neededPerMonth: null});
  });
});

it('never marks a reached goal as overdue', () => {
  const goal = buildGoal({target: 100_00, deadline: '2027-01-01'});
  expect(getGoalProgress(goal, 100_00, TODAY).isOverdue).toBe(false);
});

import {screen} from '@testing-library/react-native';
import type {Goal, Movement} from '@ledger/entities';
import {buildGoal, buildMovement} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton} from '../support/userActions';

async function renderSavings(goals: Goal[], movements: Movement[] = []) {
  await renderApp({ledger: {goals, movements}});
  await openTab('Savings');
}

it('offers to create the first goal', async () => {
  await renderSavings([]);
  await pressButton('Create a goal');
  expect(screen.getByLabelText('Target amount')).toBeOnTheScreen();
});

it('sums what is saved, added this month and left to save', async () => {
  await renderSavings(
    [buildGoal({target: 1000_00})],
    [buildMovement('save_opening', 100_00), buildMovement('save_in', 250_00)],
  );
  expect(screen.getByTestId('savings-total')).toHaveTextContent('€350.00');
  expect(screen.getByText('€250.00')).toBeOnTheScreen();
  expect(screen.getByText('€650.00')).toBeOnTheScreen();
});

it('loads again after a failed read', async () => {
  const {repository} = await renderApp({ledger: {goals: [buildGoal()]}});
  jest.spyOn(repository, 'read').mockRejectedValueOnce(new Error('I/O error'));
  await openTab('Savings');
  await pressButton('Try again');
  expect(screen.getByText('Trip')).toBeOnTheScreen();
});

describe('a goal card', () => {
  it('shows 300 of 1,000 as 30%', async () => {
    await renderSavings([buildGoal()], [buildMovement('save_in', 300_00)]);
    expect(screen.getByText('30%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Progress')).toHaveAccessibilityValue({
      now: 30,
    });
  });

  it('reads its figures to a screen reader', async () => {
    await renderSavings([buildGoal()], [buildMovement('save_in', 300_00)]);
    expect(
      screen.getByLabelText('Trip, €300.00 of €1,000.00, 30%, No deadline'),
    ).toBeOnTheScreen();
  });

  it('shows the amount needed each month until its deadline', async () => {
    await renderSavings([buildGoal({target: 1500_00, deadline: '2027-10-01'})]);
    expect(screen.getByText('By 1 Oct · €250.00 a month')).toBeOnTheScreen();
  });

  it('is overdue from the day after its deadline', async () => {
    await renderSavings([buildGoal({deadline: '2027-03-13'})]);
    expect(screen.getByText('Overdue since 13 Mar')).toBeOnTheScreen();
  });

  it('is reached, not overdue, at its target after its deadline', async () => {
    await renderSavings(
      [buildGoal({deadline: '2027-03-13'})],
      [buildMovement('save_in', 1000_00)],
    );
    expect(screen.getByText('Reached')).toBeOnTheScreen();
    expect(screen.queryByText(/Overdue/)).toBeNull();
  });
});

describe('the Archived section', () => {
  it('lists an archived goal with what it holds', async () => {
    await renderSavings(
      [buildGoal({archived: true})],
      [buildMovement('save_in', 40_00)],
    );
    expect(screen.getByRole('heading', {name: 'Archived'})).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Trip, Target €1,000.00, €40.00'),
    ).toBeOnTheScreen();
  });

  it('is absent without archived goals', async () => {
    await renderSavings([buildGoal()]);
    expect(screen.queryByText('Archived')).toBeNull();
  });
});

import {screen} from '@testing-library/react-native';
import type {Direction, Movement} from '@ledger/entities';
import {buildDirection, buildMovement} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton} from '../support/userActions';

async function renderInvestments(
  directions: Direction[],
  movements: Movement[] = [],
) {
  await renderApp({ledger: {directions, movements}});
  await openTab('Investments');
}

it('offers to create the first direction', async () => {
  await renderInvestments([]);
  await pressButton('Create a direction');
  expect(screen.getByLabelText('Purpose')).toBeOnTheScreen();
});

it('sums the contributions of all time, this month and this year', async () => {
  await renderInvestments(
    [buildDirection()],
    [
      buildMovement('invest_in', 400_00, {
        occurredAt: '2026-11-04T12:00:00+01:00',
      }),
      buildMovement('invest_in', 50_00, {
        occurredAt: '2027-01-09T12:00:00+01:00',
      }),
      buildMovement('invest_in', 20_00),
    ],
  );
  expect(screen.getByTestId('investments-total')).toHaveTextContent('€470.00');
  expect(screen.getByText('€20.00')).toBeOnTheScreen();
  expect(screen.getByText('€70.00')).toBeOnTheScreen();
});

it('loads again after a failed read', async () => {
  const {repository} = await renderApp({
    ledger: {directions: [buildDirection()]},
  });
  jest.spyOn(repository, 'read').mockRejectedValueOnce(new Error('I/O error'));
  await openTab('Investments');
  await pressButton('Try again');
  expect(screen.getByText('Index fund')).toBeOnTheScreen();
});

describe('a direction card', () => {
  it('has the name, category, total, purpose and contributions', async () => {
    await renderInvestments(
      [buildDirection()],
      [buildMovement('invest_in', 100_00)],
    );
    expect(
      screen.getByLabelText(
        'Index fund, Funds, €100.00, Retire early, 1 contribution · 10 Mar',
      ),
    ).toBeOnTheScreen();
  });

  it('does not count a withdrawal as a contribution', async () => {
    await renderInvestments(
      [buildDirection()],
      [
        buildMovement('invest_in', 100_00),
        buildMovement('invest_in', 100_00),
        buildMovement('invest_out', 30_00),
      ],
    );
    expect(
      screen.getByText('2 contributions · last on 10 Mar'),
    ).toBeOnTheScreen();
  });

  it('says when there are no contributions', async () => {
    await renderInvestments([buildDirection()]);
    expect(screen.getByText('No contributions yet')).toBeOnTheScreen();
  });
});

it('lists an archived direction in the Archived section', async () => {
  await renderInvestments(
    [buildDirection({archived: true})],
    [buildMovement('invest_in', 40_00)],
  );
  expect(screen.getByRole('heading', {name: 'Archived'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Index fund, Funds, €40.00')).toBeOnTheScreen();
});

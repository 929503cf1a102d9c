import {screen} from '@testing-library/react-native';
import type {Movement} from '@ledger/entities';
import {buildGoal, buildMovement} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {chooseOption, openTab, pressButton} from '../support/userActions';

const FEBRUARY = {occurredAt: '2027-02-10T12:00:00+01:00'};
const TWO_MONTHS = [
  buildMovement('income', 2000_00, FEBRUARY),
  buildMovement('expense', 400_00, FEBRUARY),
  buildMovement('income', 2100_00),
  buildMovement('expense', 350_00),
  buildMovement('refund', 100_00),
  buildMovement('expense', 750_00, {categoryId: 'housing'}),
  buildMovement('save_in', 300_00),
];

async function openInsights(movements: Movement[]) {
  await renderApp({ledger: {goals: [buildGoal()], movements}});
  await pressButton('Insights');
}

it('offers to record a movement when there is none', async () => {
  await openInsights([]);

  await pressButton('Record a movement');

  expect(screen.getByRole('heading', {name: 'New income'})).toBeOnTheScreen();
});

describe('months', () => {
  it('does not step past the current month', async () => {
    await openInsights(TWO_MONTHS);

    expect(screen.getByRole('button', {name: 'Next month'})).toBeDisabled();
  });

  it('does not step before the first movement', async () => {
    await openInsights(TWO_MONTHS);

    await pressButton('Previous month');

    expect(
      screen.getByRole('heading', {name: 'February 2027'}),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Previous month'})).toBeDisabled();
  });

  it('steps into a future month that has a movement', async () => {
    await openInsights([
      buildMovement('income', 50_00, {occurredAt: '2027-04-01T09:00:00+02:00'}),
    ]);

    await pressButton('Next month');

    expect(screen.getByTestId('insights-net')).toHaveTextContent('+€50.00');
  });

  it('selects the month whose bars are tapped', async () => {
    await openInsights(TWO_MONTHS);

    await chooseOption('February 2027: income €2,000.00, expenses €400.00');

    expect(screen.getByTestId('insights-net')).toHaveTextContent('+€1,600.00');
  });

  it('disables the bars of a month before the first movement', async () => {
    await openInsights(TWO_MONTHS);

    expect(screen.getByRole('radio', {name: /^January 2027/})).toBeDisabled();
  });
});

describe('categories', () => {
  it("shows a category's total after refunds, its share and its change", async () => {
    await openInsights(TWO_MONTHS);

    expect(
      screen.getByRole('button', {
        name: 'Groceries, €250.00, 25%, €150.00 less than February',
      }),
    ).toBeOnTheScreen();
  });

  it('switches to income', async () => {
    await openInsights(TWO_MONTHS);

    await chooseOption('Income');

    expect(screen.getByTestId('insights-category-total')).toHaveTextContent(
      '€2,100.00',
    );
  });

  it('marks a category whose refunds exceed its expenses', async () => {
    await openInsights([buildMovement('refund', 100_00)]);

    expect(
      screen.getByRole('button', {name: 'Groceries, −€100.00, Refunded'}),
    ).toBeOnTheScreen();
  });

  it('shows a share that rounds to 0% as below 1%', async () => {
    await openInsights([
      buildMovement('expense', 1_00),
      buildMovement('expense', 999_00, {categoryId: 'housing'}),
    ]);

    expect(screen.getByText('<1%')).toBeOnTheScreen();
  });

  it('says when a month has no expenses', async () => {
    await openInsights([buildMovement('income', 100_00)]);

    expect(screen.getByText('No expenses in March')).toBeOnTheScreen();
  });

  it("applies an earlier month's category to the History it was opened from", async () => {
    await renderApp({ledger: {goals: [buildGoal()], movements: TWO_MONTHS}});
    await openTab('History');
    await pressButton('Insights');
    await pressButton('Previous month');

    await pressButton(/^Groceries, €400.00/);

    expect(screen.getByTestId('history-expense-total')).toHaveTextContent(
      '€400.00',
    );
  });

  it('opens History with the same total', async () => {
    await openInsights(TWO_MONTHS);

    await pressButton(/^Groceries, €250.00/);

    expect(screen.getByTestId('history-expense-total')).toHaveTextContent(
      '€250.00',
    );
  });
});

describe('zones', () => {
  it('shows what went to savings in the month', async () => {
    await openInsights(TWO_MONTHS);

    expect(screen.getByTestId('insights-savings-inflow')).toHaveTextContent(
      '+€300.00',
    );
  });

  it("shows the total at the selected month's end", async () => {
    await openInsights(TWO_MONTHS);

    await pressButton('Previous month');

    expect(screen.getByTestId('insights-zone-total')).toHaveTextContent(
      '€1,600.00',
    );
  });

  it("compares today's total with the chart's first month", async () => {
    await openInsights(TWO_MONTHS);

    expect(
      screen.getByText('Today · +€1,100.00 since 28 Feb'),
    ).toBeOnTheScreen();
  });

  it('draws no line for a single month', async () => {
    await openInsights([buildMovement('income', 100_00)]);

    expect(screen.queryByRole('img', {name: /^Total across zones/})).toBeNull();
  });

  it("gives the line chart's values as text", async () => {
    await openInsights(TWO_MONTHS);

    expect(
      screen.getByRole('img', {
        name: 'Total across zones by month. February 2027: €1,600.00; March 2027: €2,700.00',
      }),
    ).toBeOnTheScreen();
  });
});

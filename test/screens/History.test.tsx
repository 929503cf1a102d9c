import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildAsset,
  buildDirection,
  buildGoal,
  buildMovement,
  buildTrade,
  NOW,
} from '../support/builders';
import {getDayLabels, getRowLabels, renderHistory} from '../support/history';
import {renderApp} from '../support/renderApp';
import {
  chooseOption,
  flushUpdates,
  openTab,
  pressButton,
  typeText,
} from '../support/userActions';

const CONTAINERS = {
  goals: [buildGoal()],
  assets: [buildAsset()],
  directions: [buildDirection()],
};

async function scrollTimeline(offset: number): Promise<void> {
  fireEvent.scroll(screen.getByTestId('history-timeline'), {
    nativeEvent: {
      contentOffset: {x: 0, y: offset},
      contentSize: {width: 400, height: offset + 900},
      layoutMeasurement: {width: 400, height: 900},
    },
  });
  await flushUpdates();
}

describe('timeline', () => {
  it('groups movements by day, newest first, with each day total', async () => {
    await renderHistory({
      ledger: {
        movements: [
          buildMovement('expense', 64_20, {occurredAt: NOW}),
          buildMovement('income', 2850_00, {
            occurredAt: '2027-03-12T09:00:00+01:00',
          }),
          buildMovement('expense', 3_80, {occurredAt: NOW}),
        ],
      },
    });

    expect(getDayLabels()).toEqual([
      'Today, −€68.00',
      expect.stringMatching(/^Friday,? 12 March, \+€2,850\.00$/),
    ]);
  });

  it('shows each row with its label, signed amount and zone', async () => {
    await renderHistory({
      ledger: {
        ...CONTAINERS,
        movements: [
          buildMovement('income', 2000_00, {note: 'March'}),
          buildMovement('save_in', 300_00),
          buildTrade('crypto_buy', '0.5', '1000', {fee: 2_00}),
          buildMovement('invest_in', 100_00),
        ],
      },
    });

    expect(getRowLabels()).toEqual([
      'Index fund, Invest, −€100.00, Investments',
      'Bought BTC, 0.5 at €1,000.00, −€502.00, Crypto',
      'Trip, To savings, −€300.00, Savings',
      'Salary, March, +€2,000.00, Balance',
    ]);
  });

  it('signs refunds and corrections, but not opening amounts', async () => {
    await renderHistory({
      ledger: {
        ...CONTAINERS,
        movements: [
          buildMovement('save_opening', 800_00),
          buildMovement('adjust_out', 20_00),
          buildMovement('refund', 15_00),
        ],
      },
    });

    expect(getRowLabels()).toEqual([
      'Groceries, Refund, +€15.00, Balance',
      'Balance correction, −€20.00, Balance',
      'Trip, Already saved, €800.00, Savings',
    ]);
  });

  it('loads the second page when the list is scrolled to its end', async () => {
    const expenses = Array.from({length: 50}, () =>
      buildMovement('expense', 1_00),
    );
    await renderHistory({
      ledger: {movements: [buildMovement('income', 900_00), ...expenses]},
    });

    await scrollTimeline(4500);

    expect(getRowLabels()).toContain('Salary, +€900.00, Balance');
  });

  it('shows an edited amount in its row', async () => {
    await renderHistory({
      ledger: {movements: [buildMovement('income', 2000_00)]},
    });

    await pressButton(/^Salary/);
    await typeText('Amount', '2500');
    await pressButton('Save');

    expect(getRowLabels()).toEqual(['Salary, +€2,500.00, Balance']);
  });

  it('lists a movement that was recorded on another tab', async () => {
    await renderHistory({
      ledger: {movements: [buildMovement('income', 100_00)]},
    });

    await openTab('Hub');
    await pressButton('Expense');
    await typeText('Amount', '24.50');
    await chooseOption('Groceries');
    await pressButton('Save');
    await openTab('History');

    expect(getDayLabels()).toContain('Today, −€24.50');
  });
});

describe('totals bar', () => {
  it('shows income, expenses and their difference', async () => {
    await renderHistory({
      ledger: {
        movements: [
          buildMovement('income', 2850_00),
          buildMovement('expense', 1412_30),
        ],
      },
    });

    expect(screen.getByTestId('history-income-total')).toHaveTextContent(
      '€2,850.00',
    );
    expect(screen.getByTestId('history-expense-total')).toHaveTextContent(
      '€1,412.30',
    );
    expect(screen.getByTestId('history-net-total')).toHaveTextContent(
      '+€1,437.70',
    );
  });

  it('omits the balance change when it would repeat the net result', async () => {
    await renderHistory({
      ledger: {movements: [buildMovement('income', 2850_00)]},
    });

    expect(screen.getByText('Net result')).toBeOnTheScreen();
    expect(screen.queryByText('Balance change')).not.toBeOnTheScreen();
  });

  it('adds the balance change when a transfer is listed', async () => {
    await renderHistory({
      ledger: {
        ...CONTAINERS,
        movements: [
          buildMovement('income', 2000_00),
          buildMovement('save_in', 300_00),
        ],
      },
    });

    expect(screen.getByTestId('history-balance-change')).toHaveTextContent(
      '+€1,700.00',
    );
  });

  it('shows the largest amount in full', async () => {
    await renderHistory({
      ledger: {movements: [buildMovement('expense', 999_999_999_99)]},
    });

    expect(screen.getByTestId('history-net-total')).toHaveTextContent(
      '−€999,999,999.99',
    );
  });
});

describe('empty ledger', () => {
  it('has its own message and no filter controls', async () => {
    await renderHistory();

    expect(screen.getByText('No movements yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Filters'})).toBeNull();
  });

  it('lists the first movement that is recorded from it', async () => {
    await renderHistory();

    await pressButton('Record a movement');
    await typeText('Amount', '2000');
    await chooseOption('Salary');
    await pressButton('Save');

    expect(getRowLabels()).toEqual(['Salary, +€2,000.00, Balance']);
  });
});

it('lists the movements when a failed load is retried', async () => {
  const {repository} = await renderApp({
    ledger: {movements: [buildMovement('income', 100_00)]},
  });
  jest.spyOn(repository, 'read').mockRejectedValueOnce(new Error('I/O error'));
  await openTab('History');

  await pressButton('Try again');

  expect(getRowLabels()).toEqual(['Salary, +€100.00, Balance']);
});

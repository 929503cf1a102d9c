import {screen} from '@testing-library/react-native';
import type {Movement} from '@ledger/entities';
import {buildCategoriesWithArchived} from '../support/archivedCategories';
import {
  buildAsset,
  buildDirection,
  buildGoal,
  buildMovement,
  buildTrade,
} from '../support/builders';
import {getRowLabels, renderHistory, searchNotes} from '../support/history';
import type {TestOptions} from '../support/testDependencies';
import {
  chooseOption,
  openTab,
  pickDate,
  pressButton,
  toggleCheckbox,
} from '../support/userActions';

const ZONE_LEDGER = {
  goals: [buildGoal({archived: true})],
  assets: [buildAsset()],
  directions: [buildDirection()],
  movements: [
    buildMovement('income', 2000_00),
    buildMovement('expense', 110_00, {note: 'Weekly shop'}),
    buildMovement('refund', 100_00),
    buildMovement('save_in', 300_00),
    buildTrade('crypto_buy', '0.5', '1000', {fee: 2_00}),
    buildMovement('invest_opening', 400_00),
  ],
};
const EXPENSE_ROW = 'Groceries, Weekly shop, −€110.00, Balance';
const REFUND_ROW = 'Groceries, Refund, +€100.00, Balance';
const GOAL_ROW = 'Trip, To savings, −€300.00, Savings';
const TRADE_ROW = 'Bought BTC, 0.5 at €1,000.00, −€502.00, Crypto';
const OPENING_ROW = 'Index fund, Already invested, €400.00, Investments';

/** The note repeats `localTime`, so that a row identifies its date. */
function buildExpenseAt(localTime: string): Movement {
  return buildMovement('expense', 1_00, {
    occurredAt: `${localTime}:00+01:00`,
    note: localTime,
  });
}

const DATED_LEDGER = {
  movements: [
    '2027-01-31T23:59',
    '2027-02-28T23:59',
    '2027-03-01T00:00',
    '2027-03-08T00:00',
    '2027-03-14T09:00',
  ].map(buildExpenseAt),
};

const getRowTimes = () => getRowLabels().map(label => label.split(', ')[1]);
const getChip = (name: string) =>
  screen.getByRole('button', {name: `Remove filter: ${name}`});

async function openPanel(options: TestOptions): Promise<void> {
  await renderHistory(options);
  await pressButton('Filters');
}

describe('types', () => {
  it('offers all 14 movement types', async () => {
    await openPanel({ledger: ZONE_LEDGER});

    expect(screen.getAllByRole('checkbox')).toHaveLength(14);
  });

  it('lists the movements of any checked type', async () => {
    await openPanel({ledger: ZONE_LEDGER});

    await toggleCheckbox('Refund');
    await toggleCheckbox('Already invested');
    await pressButton('Show results');

    expect(getRowLabels()).toEqual([OPENING_ROW, REFUND_ROW]);
  });

  it('drops a type that is unchecked in a reopened panel', async () => {
    await openPanel({ledger: ZONE_LEDGER});
    await toggleCheckbox('Expense');
    await toggleCheckbox('Buy crypto');
    await pressButton('Show results');

    await pressButton('Filters');
    await toggleCheckbox('Buy crypto');
    await pressButton('Show results');

    expect(getRowLabels()).toEqual([EXPENSE_ROW]);
  });

  it('drops one type when its chip is pressed', async () => {
    await openPanel({ledger: ZONE_LEDGER});
    await toggleCheckbox('Expense');
    await toggleCheckbox('Buy crypto');
    await pressButton('Show results');

    await pressButton('Remove filter: Expense');

    expect(getRowLabels()).toEqual([TRADE_ROW]);
  });
});

describe('references', () => {
  it('totals a category net of its refunds', async () => {
    await openPanel({ledger: ZONE_LEDGER});

    await pressButton('Category');
    await chooseOption('Groceries');
    await pressButton('Show results');

    expect(screen.getByTestId('history-expense-total')).toHaveTextContent(
      '€10.00',
    );
  });

  it('offers an archived category, marked as such', async () => {
    const categories = buildCategoriesWithArchived('groceries');
    await openPanel({ledger: {...ZONE_LEDGER, categories}});

    await pressButton('Category');

    expect(screen.getByRole('radio', {name: 'Groceries'})).toHaveTextContent(
      /Expense · Archived/,
    );
  });

  it.each([
    ['an archived goal', 'Trip', GOAL_ROW],
    ['an asset', 'BTC · Bitcoin', TRADE_ROW],
    ['a direction', 'Index fund', OPENING_ROW],
  ])('lists the movements of %s', async (_, option, expectedRow) => {
    await openPanel({ledger: ZONE_LEDGER});

    await pressButton('Goal, asset or direction');
    await chooseOption(option);
    await pressButton('Show results');

    expect(getRowLabels()).toEqual([expectedRow]);
  });

  it('replaces a chosen category with a goal', async () => {
    await openPanel({ledger: ZONE_LEDGER});
    await pressButton('Category');
    await chooseOption('Groceries');

    await pressButton('Goal, asset or direction');
    await chooseOption('Trip');

    expect(
      screen.getByRole('button', {name: 'Category'}),
    ).toHaveAccessibilityValue({text: 'Any'});
  });

  it('keeps a removable chip for an asset that is then deleted', async () => {
    await openPanel({
      ledger: {
        assets: [buildAsset()],
        movements: [buildMovement('income', 5_00)],
      },
    });
    await pressButton('Goal, asset or direction');
    await chooseOption('BTC · Bitcoin');
    await pressButton('Show results');

    await openTab('Crypto');
    await pressButton(/^Bitcoin,/);
    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete asset');
    await openTab('History');

    expect(getChip('Deleted asset')).toBeOnTheScreen();
  });

  it('drops the reference when its chip is pressed', async () => {
    await openPanel({ledger: ZONE_LEDGER});
    await pressButton('Category');
    await chooseOption('Groceries');
    await pressButton('Show results');

    await pressButton('Remove filter: Groceries');

    expect(getRowLabels()).toHaveLength(6);
  });
});

describe('periods, on Sunday 14 March', () => {
  it.each([
    ['This week', 1, ['2027-03-14T09:00', '2027-03-08T00:00']],
    ['This week', 7, ['2027-03-14T09:00']],
    [
      'This month',
      1,
      ['2027-03-14T09:00', '2027-03-08T00:00', '2027-03-01T00:00'],
    ],
    ['Last month', 1, ['2027-02-28T23:59']],
  ] as const)(
    'lists "%s" when weeks start on ISO weekday %d',
    async (period, weekStart, expectedTimes) => {
      await openPanel({ledger: DATED_LEDGER, settings: {weekStart}});

      await chooseOption(period);
      await pressButton('Show results');

      expect(getRowTimes()).toEqual(expectedTimes);
    },
  );

  async function applyCustomRange(from: string, to: string): Promise<void> {
    await openPanel({ledger: DATED_LEDGER});
    await chooseOption('Custom');
    await pickDate('From', `${from}T12:00`);
    await pickDate('To', `${to}T12:00`);
    await pressButton('Show results');
  }

  it('includes both ends of a custom range', async () => {
    await applyCustomRange('2027-02-28', '2027-03-01');

    expect(getRowTimes()).toEqual(['2027-03-01T00:00', '2027-02-28T23:59']);
  });

  it('moves the start back to an end that precedes it', async () => {
    await applyCustomRange('2027-03-08', '2027-02-28');

    expect(getRowTimes()).toEqual(['2027-02-28T23:59']);
  });

  it.each([
    ['2027-03-02', '2027-03-09', '2 Mar – 9 Mar'],
    ['2027-02-01', '2027-02-28', 'Last month'],
    ['2027-01-01', '2027-01-31', 'January 2027'],
  ])('names the range %s to %s "%s"', async (from, to, expectedName) => {
    await applyCustomRange(from, to);

    expect(getChip(expectedName)).toBeOnTheScreen();
  });

  it('drops the range when its chip is pressed', async () => {
    await openPanel({ledger: DATED_LEDGER});
    await chooseOption('Last month');
    await pressButton('Show results');

    await pressButton('Remove filter: Last month');

    expect(getRowLabels()).toHaveLength(5);
  });
});

describe('panel', () => {
  it('counts the matches before they are shown', async () => {
    await openPanel({ledger: DATED_LEDGER});

    await chooseOption('This month');

    expect(screen.getByText('3 movements')).toBeOnTheScreen();
  });

  it('applies nothing when it is closed', async () => {
    await openPanel({ledger: ZONE_LEDGER});
    await toggleCheckbox('Expense');

    await pressButton('Close');

    expect(getRowLabels()).toHaveLength(6);
  });

  it('resets its own conditions and keeps the search', async () => {
    await renderHistory({ledger: ZONE_LEDGER});
    await searchNotes('shop');
    await pressButton('Filters');
    await chooseOption('Last month');
    await toggleCheckbox('Income');

    await pressButton('Reset');

    expect(screen.getByRole('radio', {name: 'All time'})).toBeChecked();
    expect(screen.getByText('1 movement with “shop”')).toBeOnTheScreen();
  });
});

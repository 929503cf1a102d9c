import {fireEvent, screen} from '@testing-library/react-native';
import {buildCategoriesWithArchived} from '../support/archivedCategories';
import {buildMovement} from '../support/builders';
import {renderFundedApp} from '../support/fundedApp';
import {loadLedger} from '../support/ledgerAssertions';
import {renderApp} from '../support/renderApp';
import {failNextWrite} from '../support/testDependencies';
import {
  chooseOption,
  flushUpdates,
  pickDate,
  pressButton,
  typeText,
} from '../support/userActions';

async function fillExpense(amount: string) {
  await pressButton('Expense');
  await typeText('Amount', amount);
  await chooseOption('Groceries');
}

describe('a new expense', () => {
  it('takes three taps plus its digits', async () => {
    await renderFundedApp();
    await fillExpense('24.50');
    await pressButton('Save');
    expect(screen.getByTestId('hub-balance')).toHaveTextContent('€975.50');
  });

  it('opens with the amount focused', async () => {
    await renderFundedApp();
    await pressButton('Expense');
    expect(screen.getByTestId('entry-amount')).toHaveProp('autoFocus', true);
  });

  it('previews the balance after it', async () => {
    await renderFundedApp();
    await fillExpense('24.50');
    expect(screen.getByText('Balance after €975.50')).toBeOnTheScreen();
  });

  it('confirms the save with a toast', async () => {
    await renderFundedApp();
    await fillExpense('5');
    await pressButton('Save');
    expect(screen.getByText('Movement saved')).toBeOnTheScreen();
  });

  it('stores the picked date, the note and a category from the full list', async () => {
    const dependencies = await renderFundedApp();
    await fillExpense('5');
    await pressButton('All categories');
    await chooseOption('Travel');
    await pickDate('Date and time', '2027-03-01T09:00');
    await typeText('Note', ' Train ');
    await pressButton('Save');
    expect((await loadLedger(dependencies)).movements[1]).toMatchObject({
      categoryId: 'travel',
      occurredAt: '2027-03-01T09:00:00+01:00',
      note: 'Train',
    });
  });

  it('is written once after two quick taps on Save', async () => {
    const dependencies = await renderFundedApp();
    await fillExpense('5');
    const saveButton = screen.getByRole('button', {name: 'Save'});
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect((await loadLedger(dependencies)).movements).toHaveLength(2);
  });

  it('offers a much-used category as a tile', async () => {
    await renderFundedApp([
      buildMovement('expense', 1_00, {categoryId: 'travel'}),
    ]);
    await pressButton('Expense');
    expect(screen.getByRole('radio', {name: 'Travel'})).toBeOnTheScreen();
  });

  it('does not offer an archived category', async () => {
    const categories = buildCategoriesWithArchived('groceries');
    await renderApp({ledger: {categories}});
    await pressButton('Expense');
    await pressButton('All categories');
    expect(screen.queryByRole('radio', {name: 'Groceries'})).toBeNull();
  });
});

describe('invalid input', () => {
  it.each([
    ['', 'Enter a number'],
    ['0', 'Must be more than 0'],
    ['1.005', 'Use at most 2 decimals'],
    ['1e3', 'Enter a number such as 12.50'],
    ['1000000000', 'Must be at most €999,999,999.99'],
  ])('names the cause for the amount "%s"', async (amount, message) => {
    await renderFundedApp();
    await fillExpense(amount);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(message, {
      exact: false,
    });
  });

  it('reports every invalid field at once', async () => {
    await renderFundedApp();
    await pressButton('Expense');
    await typeText('Note', 'x'.repeat(201));
    await pressButton('Save');
    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });

  it('clears an error when its field is corrected', async () => {
    await renderFundedApp();
    await fillExpense('0');
    await pressButton('Save');
    await typeText('Amount', '5');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('rejects a date more than one day ahead', async () => {
    await renderFundedApp();
    await fillExpense('5');
    await pickDate('Date and time', '2027-03-15T23:00');
    await pressButton('Save');
    expect(
      screen.getByText("The date can't be more than 1 day ahead"),
    ).toBeOnTheScreen();
  });

  it('forgets an expense category when the type becomes income', async () => {
    await renderFundedApp();
    await fillExpense('5');
    await chooseOption('Income');
    await pressButton('Save');
    expect(screen.getByText('Choose a category')).toBeOnTheScreen();
  });
});

describe('an outflow beyond the balance', () => {
  async function submitOverdraft() {
    const dependencies = await renderFundedApp();
    await fillExpense('1050');
    await pressButton('Save');
    return dependencies;
  }

  it('asks first', async () => {
    await submitOverdraft();
    expect(
      screen.getByText('Balance will be −€50.00. Continue?'),
    ).toBeOnTheScreen();
  });

  it('is saved on Continue', async () => {
    await submitOverdraft();
    await pressButton('Continue');
    expect(screen.getByTestId('hub-balance')).toHaveTextContent('−€50.00');
  });

  it('is not saved on Cancel', async () => {
    const dependencies = await submitOverdraft();
    await pressButton('Cancel');
    expect((await loadLedger(dependencies)).movements).toHaveLength(1);
  });
});

describe('a failed write', () => {
  async function submitFailingWrite() {
    const dependencies = await renderFundedApp();
    await fillExpense('24.50');
    failNextWrite(dependencies);
    await pressButton('Save');
  }

  it('says so and keeps the form', async () => {
    await submitFailingWrite();
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByTestId('entry-amount')).toHaveDisplayValue('24.50');
  });

  it('succeeds on the next try', async () => {
    await submitFailingWrite();
    await pressButton('Save');
    expect(screen.getByTestId('hub-balance')).toHaveTextContent('€975.50');
  });
});

describe('closing the form', () => {
  it('asks nothing when only the type was chosen', async () => {
    await renderFundedApp();
    await pressButton('Expense');
    await chooseOption('Income');
    await pressButton('Close');
    expect(screen.queryByTestId('entry-amount')).toBeNull();
  });

  it('keeps typed input on Keep editing', async () => {
    await renderFundedApp();
    await fillExpense('24.50');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByTestId('entry-amount')).toHaveDisplayValue('24.50');
  });

  it('drops typed input on Discard', async () => {
    await renderFundedApp();
    await fillExpense('24.50');
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.queryByTestId('entry-amount')).toBeNull();
  });
});

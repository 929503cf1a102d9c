import {screen} from '@testing-library/react-native';
import type {Goal} from '@ledger/entities';
import {buildCategoriesWithArchived} from '../support/archivedCategories';
import {buildGoal, buildMovement} from '../support/builders';
import {loadLedger, loadZoneTotals} from '../support/ledgerAssertions';
import {renderApp} from '../support/renderApp';
import {failNextWrite} from '../support/testDependencies';
import {
  chooseOption,
  openTab,
  pressButton,
  typeText,
} from '../support/userActions';
import {renderGoalDetail} from '../support/zones';

/** The goal holds 300.00, and the balance is 1,700.00. */
async function renderSpendingForm(fields: Partial<Goal> = {}) {
  const dependencies = await renderGoalDetail(
    [buildMovement('save_in', 300_00)],
    fields,
  );
  await pressButton('Spend from goal');
  return dependencies;
}

async function submitSpending(amount: string) {
  await typeText('Amount', amount);
  await chooseOption('Transport');
  await pressButton('Save');
}

describe('spending 120 of 300', () => {
  it('previews the 180 that stay in the goal', async () => {
    await renderSpendingForm();
    await typeText('Amount', '120');
    expect(screen.getByText('Leaves €180.00')).toBeOnTheScreen();
  });

  it('returns to the goal, which holds 180', async () => {
    await renderSpendingForm();
    await submitSpending('120');
    expect(screen.getByTestId('goal-saved')).toHaveTextContent('€180.00');
  });

  it('records an expense in the chosen category', async () => {
    const dependencies = await renderSpendingForm();
    await submitSpending('120');
    expect((await loadLedger(dependencies)).movements.at(-1)).toMatchObject({
      type: 'expense',
      amount: 120_00,
      categoryId: 'transport',
    });
  });

  it('leaves the balance unchanged', async () => {
    const dependencies = await renderSpendingForm();
    await submitSpending('120');
    expect(await loadZoneTotals(dependencies)).toMatchObject({
      balance: 1700_00,
      savings: 180_00,
    });
  });

  it('preselects the category Other', async () => {
    await renderSpendingForm();
    expect(screen.getByRole('radio', {name: 'Other'})).toBeChecked();
  });

  it('needs a category while Other is archived', async () => {
    const categories = buildCategoriesWithArchived('otherExpense');
    const movements = [buildMovement('save_opening', 300_00)];
    await renderApp({ledger: {categories, goals: [buildGoal()], movements}});
    await openTab('Savings');
    await pressButton(/^Trip/);
    await pressButton('Spend from goal');
    await typeText('Amount', '120');
    await pressButton('Save');
    expect(screen.getByText('Choose a category')).toBeOnTheScreen();
  });

  it('keeps the form after a failed write', async () => {
    failNextWrite(await renderSpendingForm());
    await submitSpending('120');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('120');
  });
});

it('rejects 300.01 from a goal of 300', async () => {
  await renderSpendingForm();
  await submitSpending('300.01');
  expect(screen.getByText('Only €300.00 available')).toBeOnTheScreen();
});

it('fills in the whole amount with Spend all', async () => {
  await renderSpendingForm();
  await pressButton('Spend all');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300.00');
});

describe('spending that empties the goal', () => {
  it.each([
    ['Archive goal', true],
    ['Keep goal', false],
  ])('after "%s" leaves archived %s', async (answer, archived) => {
    const dependencies = await renderSpendingForm();
    await submitSpending('300');
    await pressButton(answer);
    expect((await loadLedger(dependencies)).goals).toMatchObject([{archived}]);
    expect(screen.getByTestId('goal-saved')).toHaveTextContent('€0.00');
  });

  it('asks again if archiving fails', async () => {
    const dependencies = await renderSpendingForm();
    await submitSpending('300');
    failNextWrite(dependencies);
    await pressButton('Archive goal');
    expect(screen.getByText(/the goal couldn't be archived/)).toBeOnTheScreen();
  });

  it('asks nothing about a goal that is already archived', async () => {
    await renderSpendingForm({archived: true});
    await submitSpending('300');
    expect(screen.getByTestId('goal-saved')).toHaveTextContent('€0.00');
  });
});

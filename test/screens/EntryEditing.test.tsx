import {screen} from '@testing-library/react-native';
import {buildCategoriesWithArchived} from '../support/archivedCategories';
import {
  buildAsset,
  buildGoal,
  buildMovement,
  buildTrade,
} from '../support/builders';
import {loadLedger} from '../support/ledgerAssertions';
import {DE_DE} from '../support/locales';
import {renderApp} from '../support/renderApp';
import {chooseOption, pressButton, typeText} from '../support/userActions';

const INCOME = buildMovement('income', 2000_00);

async function openExpense() {
  const expense = buildMovement('expense', 110_00, {note: 'Market'});
  const dependencies = await renderApp({
    ledger: {goals: [buildGoal()], movements: [INCOME, expense]},
  });
  await pressButton(/^Groceries, /);
  return dependencies;
}

it('saves 2.000 unchanged in de-DE', async () => {
  const dependencies = await renderApp({
    locale: DE_DE,
    ledger: {movements: [INCOME]},
  });
  await pressButton(/^Salary, /);
  await pressButton('Save');
  expect((await loadLedger(dependencies)).movements).toMatchObject([
    {amount: 2000_00},
  ]);
});

it('keeps the offset of a movement from another time zone', async () => {
  const occurredAt = '2027-03-01T07:30:00+08:00';
  const dependencies = await renderApp({
    ledger: {movements: [{...INCOME, occurredAt}]},
  });
  await pressButton(/^Salary, /);
  await typeText('Amount', '2500');
  await pressButton('Save');
  expect((await loadLedger(dependencies)).movements).toMatchObject([
    {occurredAt},
  ]);
});

it('keeps an archived category', async () => {
  const categories = buildCategoriesWithArchived('salary');
  await renderApp({ledger: {categories, movements: [INCOME]}});
  await pressButton(/^Salary, /);
  expect(screen.getByRole('radio', {name: 'Salary'})).toBeChecked();
});

it('shows the saved values when it is opened again', async () => {
  await openExpense();
  await typeText('Amount', '99');
  await pressButton('Save');
  await pressButton(/^Groceries, /);
  expect(screen.getByTestId('entry-amount')).toHaveDisplayValue('99.00');
});

it('restores the category when the type is changed back', async () => {
  await openExpense();
  await chooseOption('Income');
  await chooseOption('Expense');
  expect(screen.getByRole('radio', {name: 'Groceries'})).toBeChecked();
});

it('turns an expense into a transfer to savings', async () => {
  await openExpense();
  await pressButton('Change type');
  await chooseOption('To savings');
  await pressButton('Save');
  expect(screen.getByTestId('hub-savings-total')).toHaveTextContent('€110.00');
});

it('deletes after a confirmation', async () => {
  await openExpense();
  await pressButton('Delete');
  await pressButton('Delete movement');
  expect(screen.getByTestId('hub-balance')).toHaveTextContent('€2,000.00');
});

it('explains why a buy that a sale depends on cannot be deleted', async () => {
  const movements = [
    INCOME,
    buildTrade('crypto_buy', '1', '100'),
    buildTrade('crypto_sell', '1', '150'),
  ];
  await renderApp({ledger: {assets: [buildAsset()], movements}});
  await pressButton(/^Bought BTC, /);
  await pressButton('Delete');
  await pressButton('Delete movement');
  expect(
    screen.getByText(/^The sale on 10 Mar would be more than you held/),
  ).toBeOnTheScreen();
});

it('duplicates a movement with the current date', async () => {
  const dependencies = await openExpense();
  await pressButton('Duplicate');
  await pressButton('Save');
  expect((await loadLedger(dependencies)).movements[2]).toMatchObject({
    type: 'expense',
    amount: 110_00,
    note: 'Market',
    occurredAt: '2027-03-14T14:05:00+01:00',
  });
});

it('asks for a goal when a deposit into an archived one is duplicated', async () => {
  const goals = [
    buildGoal({archived: true}),
    buildGoal({id: 'car', name: 'Car'}),
  ];
  const movements = [INCOME, buildMovement('save_in', 300_00)];
  const dependencies = await renderApp({ledger: {goals, movements}});
  await pressButton(/^Trip, /);
  await pressButton('Duplicate');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Choose a goal/);
  expect((await loadLedger(dependencies)).movements).toHaveLength(2);
});

it("offers an expense's archived category for its refund", async () => {
  const categories = buildCategoriesWithArchived('groceries');
  const movements = [INCOME, buildMovement('expense', 110_00)];
  await renderApp({ledger: {categories, movements}});
  await pressButton(/^Groceries, /);
  await pressButton('Record refund');
  expect(screen.getByRole('radio', {name: 'Groceries'})).toBeChecked();
});

it("records a refund in the expense's category", async () => {
  const dependencies = await openExpense();
  await pressButton('Record refund');
  await typeText('Amount', '100');
  await pressButton('Save');
  expect((await loadLedger(dependencies)).movements[2]).toMatchObject({
    type: 'refund',
    amount: 100_00,
    categoryId: 'groceries',
  });
});

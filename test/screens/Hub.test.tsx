import {screen} from '@testing-library/react-native';
import {buildGoal, buildMovement} from '../support/builders';
import {launchApp, renderApp} from '../support/renderApp';
import {createTestDependencies} from '../support/testDependencies';
import {
  chooseOption,
  flushUpdates,
  pressButton,
  typeText,
} from '../support/userActions';

function buildIncomes(count: number) {
  return Array.from({length: count}, (_, index) =>
    buildMovement('income', (index + 1) * 100),
  );
}

it('lists the five latest movements', async () => {
  await renderApp({ledger: {movements: buildIncomes(7)}});
  const amounts = screen
    .getAllByRole('button', {name: /^Salary, /})
    .map(row => row.props.accessibilityLabel);
  expect(amounts).toEqual(
    [7, 6, 5, 4, 3].map(euros => `Salary, +€${euros}.00, Balance`),
  );
});

it('opens the tab of a tile', async () => {
  await renderApp();
  await pressButton('Savings, €0.00');
  expect(screen.getByRole('tab', {name: 'Savings'})).toBeSelected();
});

it("shows each zone's share of the total", async () => {
  const movements = [
    buildMovement('income', 400_00),
    buildMovement('save_in', 100_00),
  ];
  await renderApp({ledger: {goals: [buildGoal()], movements}});
  expect(screen.getAllByText(/%$/).map(text => text.props.children)).toEqual([
    '75%',
    '25%',
    '0%',
    '0%',
  ]);
});

it('shows no share for a negative balance', async () => {
  await renderApp({
    ledger: {
      goals: [buildGoal()],
      movements: [buildMovement('save_in', 100_00)],
    },
  });
  expect(screen.getAllByText(/%$/).map(text => text.props.children)).toEqual([
    '100%',
    '0%',
    '0%',
  ]);
});

it('shows an opening amount without a sign', async () => {
  await renderApp({
    ledger: {
      goals: [buildGoal()],
      movements: [buildMovement('save_opening', 500_00)],
    },
  });
  expect(
    screen.getByRole('button', {name: 'Trip, Already saved, €500.00, Savings'}),
  ).toBeOnTheScreen();
});

it('records a repeated expense again in two taps', async () => {
  const coffees = [1, 2].map(() =>
    buildMovement('expense', 3_80, {note: 'Flat white'}),
  );
  await renderApp({
    ledger: {movements: [buildMovement('income', 100_00), ...coffees]},
  });
  await pressButton('Record again: Flat white, €3.80');
  await pressButton('Save');
  expect(screen.getByTestId('hub-balance')).toHaveTextContent('€88.60');
});

describe('the starting balance', () => {
  it('sets the balance without counting as income', async () => {
    await renderApp();
    await pressButton('Set starting balance');
    await typeText('Real balance', '5000');
    await pressButton('Save');
    expect(screen.getByTestId('hub-balance')).toHaveTextContent('€5,000.00');
    expect(screen.getByTestId('hub-month-income')).toHaveTextContent('€0.00');
  });

  it('can be negative', async () => {
    await renderApp();
    await pressButton('Set starting balance');
    await chooseOption('Negative');
    await typeText('Real balance', '120');
    await pressButton('Save');
    expect(screen.getByTestId('hub-balance')).toHaveTextContent('−€120.00');
  });

  it('says so when it would change nothing', async () => {
    await renderApp();
    await pressButton('Set starting balance');
    await typeText('Real balance', '0');
    await pressButton('Save');
    expect(screen.getByText("That's already your balance")).toBeOnTheScreen();
  });
});

describe('the backup prompt', () => {
  it('disappears once a backup is exported from it', async () => {
    const {fileAccess} = await renderApp({
      ledger: {movements: buildIncomes(20)},
    });
    await pressButton('Back up your records');
    await flushUpdates();
    expect(fileAccess.savedFiles).toHaveLength(1);
    expect(screen.queryByText('Back up your records')).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const dependencies = await renderApp({
      ledger: {movements: buildIncomes(20)},
    });
    await pressButton('Not now');
    screen.unmount();
    await launchApp(dependencies);
    expect(screen.queryByText('Back up your records')).toBeNull();
  });
});

it('offers a retry instead of zeros when loading fails', async () => {
  const dependencies = await createTestDependencies({
    ledger: {movements: buildIncomes(1)},
  });
  const {read} = dependencies.repository;
  const failingRead = jest
    .spyOn(dependencies.repository, 'read')
    .mockImplementation(callback =>
      read(reader =>
        callback({
          ...reader,
          sumMovements: () => Promise.reject(new Error('I/O error')),
        }),
      ),
    );
  await launchApp(dependencies);
  expect(screen.queryByTestId('hub-balance')).toBeNull();

  failingRead.mockRestore();
  await pressButton('Try again');
  expect(screen.getByTestId('hub-balance')).toHaveTextContent('€1.00');
});

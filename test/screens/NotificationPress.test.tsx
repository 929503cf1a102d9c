import {act, screen} from '@testing-library/react-native';
import type {NotificationTarget} from '@services/notifier';
import {buildMovement} from '../support/builders';
import {launchApp, renderApp} from '../support/renderApp';
import {
  createTestDependencies,
  type TestDependencies,
} from '../support/testDependencies';
import {flushUpdates, pressButton, typeText} from '../support/userActions';

const DAILY: NotificationTarget = {kind: 'daily'};
const WEEKLY: NotificationTarget = {
  kind: 'weekly',
  range: {from: '2027-03-01', to: '2027-03-07'},
};
const LEDGER = {
  movements: [
    buildMovement('income', 70_00, {occurredAt: '2027-03-07T12:00:00+01:00'}),
    buildMovement('income', 8_00, {occurredAt: '2027-03-08T12:00:00+01:00'}),
  ],
};

async function pressNotification(
  dependencies: TestDependencies,
  target: NotificationTarget,
) {
  act(() => dependencies.notifier.pressNotification(target));
  await flushUpdates();
}

async function launchFromNotification(target: NotificationTarget) {
  const dependencies = await createTestDependencies({ledger: LEDGER});
  dependencies.notifier.pressNotification(target);
  await launchApp(dependencies);
}

it('opens a new expense from the daily reminder', async () => {
  const dependencies = await renderApp();

  await pressNotification(dependencies, DAILY);

  expect(screen.getByRole('heading', {name: 'New expense'})).toBeOnTheScreen();
});

it('opens a new expense from a cold start', async () => {
  await launchFromNotification(DAILY);

  expect(
    await screen.findByRole('heading', {name: 'New expense'}),
  ).toBeOnTheScreen();
});

it("closes Settings and opens History on the summary's week", async () => {
  const dependencies = await renderApp({ledger: LEDGER});
  await pressButton('Settings');

  await pressNotification(dependencies, WEEKLY);

  expect(screen.getByTestId('history-income-total')).toHaveTextContent(
    '€70.00',
  );
});

it("opens History on the summary's week from a cold start", async () => {
  await launchFromNotification(WEEKLY);

  expect(await screen.findByTestId('history-income-total')).toHaveTextContent(
    '€70.00',
  );
});

it('leaves an open Entry as it is for the daily reminder', async () => {
  const dependencies = await renderApp();
  await pressButton('Income');
  await typeText('Amount', '24');

  await pressNotification(dependencies, DAILY);

  expect(screen.getByRole('heading', {name: 'New income'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('24');
});

it('opens Entry over another form, which keeps its input', async () => {
  const dependencies = await renderApp();
  await pressButton('Settings');
  await pressButton('Categories');
  await pressButton('New category');
  await typeText('Name', 'Pets');

  await pressNotification(dependencies, DAILY);
  await pressButton('Close');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pets');
});

it('keeps typed input for the summary when asked to', async () => {
  const dependencies = await renderApp({ledger: LEDGER});
  await pressButton('Expense');
  await typeText('Amount', '24');

  await pressNotification(dependencies, WEEKLY);
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('24');
});

it('continues to History once typed input is discarded', async () => {
  const dependencies = await renderApp({ledger: LEDGER});
  await pressButton('Expense');
  await typeText('Amount', '24');

  await pressNotification(dependencies, WEEKLY);
  await pressButton('Discard');

  expect(screen.getByTestId('history-income-total')).toHaveTextContent(
    '€70.00',
  );
});

it('stays in a form that covers another form', async () => {
  const dependencies = await renderApp();
  await pressButton('Settings');
  await pressButton('Categories');
  await pressButton('New category');
  await pressNotification(dependencies, DAILY);

  await pressNotification(dependencies, WEEKLY);

  expect(screen.getByRole('heading', {name: 'New expense'})).toBeOnTheScreen();
});

it('stays in onboarding', async () => {
  const dependencies = await renderApp({isFirstLaunch: true});

  await pressNotification(dependencies, DAILY);

  expect(screen.getByRole('button', {name: 'Next'})).toBeOnTheScreen();
});

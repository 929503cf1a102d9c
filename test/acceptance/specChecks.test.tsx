import {onlineManager} from '@tanstack/react-query';
import {screen} from '@testing-library/react-native';
import {createPickedFile} from '../fakes/fakeFileAccess';
import {loadLedger} from '../support/ledgerAssertions';
import {renderApp} from '../support/renderApp';
import {openSqliteRepository} from '../support/sqlite';
import type {TestOptions} from '../support/testDependencies';
import * as userActions from '../support/userActions';
import {createAcceptanceSteps} from './steps';

const {openTab, pressButton, toggleSwitch} = userActions;
const steps = createAcceptanceSteps(userActions);

async function renderOnSqlite(options?: TestOptions) {
  return renderApp({repository: await openSqliteRepository(), ...options});
}

async function runSteps(
  ...stepNames: Exclude<keyof typeof steps, 'sendToSavings'>[]
) {
  const dependencies = await renderOnSqlite();
  for (const name of stepNames) {
    await steps[name]();
  }
  return dependencies;
}

async function expectHubTotals(
  totals: Partial<
    Record<'balance' | 'savings' | 'crypto' | 'investment', string>
  >,
) {
  await openTab('Hub');
  for (const [zone, text] of Object.entries(totals)) {
    expect(
      screen.getByTestId(
        zone === 'balance' ? 'hub-balance' : `hub-${zone}-total`,
      ),
    ).toHaveTextContent(text);
  }
}

function listMovementRows(): string[] {
  return screen
    .queryAllByRole('button', {
      name: /€.*, (Balance|Savings|Crypto|Investments)$/,
    })
    .map(row => row.props.accessibilityLabel);
}

afterEach(() => {
  onlineManager.setOnline(true);
  jest.restoreAllMocks();
});

it('check 1, first launch: the Hub shows zeros and the empty prompt', async () => {
  await renderOnSqlite({isFirstLaunch: true});
  await steps.completeOnboardingInEuros();

  await expectHubTotals({
    balance: '€0.00',
    savings: '€0.00',
    crypto: '€0.00',
    investment: '€0.00',
  });
  expect(screen.getByText('Record your first income')).toBeOnTheScreen();
});

it('check 2, income: the balance is 2,000 and History has one row', async () => {
  await runSteps('addSalary');

  await expectHubTotals({balance: '€2,000.00'});
  await openTab('History');
  expect(listMovementRows()).toEqual(['Salary, +€2,000.00, Balance']);
});

it('check 3, savings transfer: 300 moves to a goal, which is at 30%', async () => {
  await runSteps('addSalary', 'saveForTrip');

  await expectHubTotals({balance: '€1,700.00', savings: '€300.00'});
  await openTab('Savings');
  expect(screen.getByText('30%')).toBeOnTheScreen();
});

it('check 4, crypto buy: the fee leaves the balance but not the cost basis', async () => {
  await runSteps('addSalary', 'saveForTrip', 'buyBitcoin');

  await expectHubTotals({balance: '€1,198.00', crypto: '€500.00'});
  await openTab('Crypto');
  expect(screen.getByText('0.5 BTC')).toBeOnTheScreen();
  expect(screen.getByText('avg €1,000.00')).toBeOnTheScreen();
});

it('check 5, oversell: an inline error appears and nothing is saved', async () => {
  const dependencies = await runSteps(
    'addSalary',
    'saveForTrip',
    'buyBitcoin',
    'oversellBitcoin',
  );

  expect(screen.getByText('Only 0.5 available')).toBeOnTheScreen();
  expect((await loadLedger(dependencies)).movements).toHaveLength(3);
});

it('check 6, investment card: it shows 100 and one history entry', async () => {
  await runSteps('addSalary', 'investInFund');

  await expectHubTotals({investment: '€100.00'});
  await openTab('Investments');
  await pressButton(/^Index fund, .*€100\.00.*1 contribution/);
  expect(
    screen.getAllByRole('button', {name: /^Contributed, .*\+€100\.00/}),
  ).toHaveLength(1);
});

it('check 7, History filter: only the crypto row and its totals remain', async () => {
  await runSteps(
    'addSalary',
    'saveForTrip',
    'buyBitcoin',
    'investInFund',
    'filterExpensesAndBuys',
  );

  expect(listMovementRows()).toEqual([
    'Bought BTC, 0.5 at €1,000.00, −€502.00, Crypto',
  ]);
  expect(screen.getByTestId('history-income-total')).toHaveTextContent('€0.00');
  expect(screen.getByTestId('history-expense-total')).toHaveTextContent(
    '€0.00',
  );
  expect(screen.getByTestId('history-net-total')).toHaveTextContent('€0.00');
  expect(screen.getByTestId('history-balance-change')).toHaveTextContent(
    '−€502.00',
  );
});

it('check 8, edit movement: the balance rises by 500 everywhere', async () => {
  await runSteps('addSalary');
  await openTab('History');
  await steps.raiseSalary();

  await expectHubTotals({balance: '€2,500.00'});
  await openTab('History');
  expect(listMovementRows()).toEqual(['Salary, +€2,500.00, Balance']);
  expect(screen.getByTestId('history-net-total')).toHaveTextContent(
    '+€2,500.00',
  );
});

it('check 9, reminder without permission: the toggle stays off and the link works', async () => {
  const {notifier} = await renderOnSqlite();
  notifier.permission = 'denied';
  await steps.openSettings();
  await toggleSwitch('Daily reminder');
  await pressButton('Open settings');

  expect(
    screen.getByText('Notifications are off in system settings'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', {name: 'Daily reminder'}),
  ).not.toBeChecked();
  expect(notifier.systemSettingsOpenCount).toBe(1);
});

it('check 10, goal reached: the card says so after 700 more', async () => {
  await runSteps('addSalary', 'saveForTrip');
  await steps.sendToSavings('700');

  await openTab('Savings');
  expect(screen.getByText('Reached')).toBeOnTheScreen();
});

it('check 11, backup round trip: records and totals are identical', async () => {
  const dependencies = await runSteps(
    'addSalary',
    'saveForTrip',
    'buyBitcoin',
    'investInFund',
    'openSettings',
  );
  const ledgerBefore = await loadLedger(dependencies);
  await pressButton('Export backup');
  await steps.eraseAllData();
  expect((await loadLedger(dependencies)).movements).toEqual([]);

  const {name, text} = dependencies.fileAccess.savedFiles[0]!;
  dependencies.fileAccess.fileToPick = createPickedFile(name, text);
  await steps.restoreBackup();

  await expectHubTotals({
    balance: '€1,098.00',
    savings: '€300.00',
    crypto: '€500.00',
    investment: '€100.00',
  });
  expect(await loadLedger(dependencies)).toEqual(ledgerBefore);
});

it('check 12, airplane mode: every tab and a save work without a request', async () => {
  onlineManager.setOnline(false);
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('offline'));
  await runSteps('addSalary');

  for (const [tab, text] of [
    ['Savings', 'What are you saving for?'],
    ['Crypto', 'Add asset'],
    ['Investments', 'Give each investment a purpose'],
    ['History', 'Net result'],
  ] as const) {
    await openTab(tab);
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  }
  await expectHubTotals({balance: '€2,000.00'});
  expect(fetchSpy).not.toHaveBeenCalled();
});

import type {Page} from 'playwright-core';
import {createPageActions} from '../../dev/pageActions';
import {createAcceptanceSteps} from '../acceptance/steps';
import {openPreview} from './support/preview';

async function openApp(address: string) {
  const page = await openPreview(address);
  const actions = createPageActions(page);
  return {page, ...actions, steps: createAcceptanceSteps(actions)};
}

async function readTexts(page: Page, ...testIDs: string[]) {
  return Promise.all(
    testIDs.map(testID => page.getByTestId(testID).textContent()),
  );
}

/** The balance, then the savings, crypto and investment tiles. */
async function readHubTotals(page: Page) {
  await createPageActions(page).openTab('Hub');
  return readTexts(
    page,
    'hub-balance',
    'hub-savings-total',
    'hub-crypto-total',
    'hub-investment-total',
  );
}

it('checks 1 to 8, in order', async () => {
  const {page, steps, openTab, waitForText} = await openApp('/');

  await steps.completeOnboardingInEuros();
  await waitForText('Record your first income');
  expect(await readHubTotals(page)).toEqual([
    '€0.00',
    '€0.00',
    '€0.00',
    '€0.00',
  ]);

  await steps.addSalary();
  expect(await readHubTotals(page)).toEqual([
    '€2,000.00',
    '€0.00',
    '€0.00',
    '€0.00',
  ]);
  await openTab('History');
  await page
    .getByRole('button', {name: 'Salary, +€2,000.00, Balance'})
    .waitFor();

  await steps.saveForTrip();
  expect(await readHubTotals(page)).toEqual([
    '€1,700.00',
    '€300.00',
    '€0.00',
    '€0.00',
  ]);
  await openTab('Savings');
  await waitForText('30%');

  await steps.buyBitcoin();
  expect(await readHubTotals(page)).toEqual([
    '€1,198.00',
    '€300.00',
    '€500.00',
    '€0.00',
  ]);
  await openTab('Crypto');
  await waitForText('avg €1,000.00');

  await steps.oversellBitcoin();
  await waitForText('Only 0.5 available');
  await steps.discardEntry();

  await steps.investInFund();
  expect(await readHubTotals(page)).toEqual([
    '€1,098.00',
    '€300.00',
    '€500.00',
    '€100.00',
  ]);

  await steps.filterExpensesAndBuys();
  await page
    .getByRole('button', {name: /^Salary, /})
    .waitFor({state: 'hidden'});
  await page.getByRole('button', {name: /^Bought BTC, /}).waitFor();
  expect(
    await readTexts(
      page,
      'history-income-total',
      'history-expense-total',
      'history-net-total',
      'history-balance-change',
    ),
  ).toEqual(['€0.00', '€0.00', '€0.00', '−€502.00']);

  await steps.raiseSalary();
  expect(await readHubTotals(page)).toEqual([
    '€1,598.00',
    '€300.00',
    '€500.00',
    '€100.00',
  ]);
});

it('check 9, reminder without permission', async () => {
  const {page, steps, toggleSwitch, pressButton, waitForText} = await openApp(
    '/?scenario=empty&notifications=denied',
  );
  await steps.openSettings();
  await toggleSwitch('Daily reminder');
  await waitForText('Notifications are off in system settings');
  const [message] = await Promise.all([
    page.waitForEvent('console'),
    pressButton('Open settings'),
  ]);

  expect(
    await page.getByRole('switch', {name: 'Daily reminder'}).isChecked(),
  ).toBe(false);
  expect(message.text()).toMatch(/notification settings/);
});

it('check 11, backup round trip', async () => {
  const {page, steps, pressButton, waitForText} =
    await openApp('/?scenario=sample');
  const totalsBefore = await readHubTotals(page);
  await steps.openSettings();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton('Export backup'),
  ]);
  const backupPath = await download.path();
  await steps.eraseAllData();
  page.on('filechooser', chooser => chooser.setFiles(backupPath));
  await steps.restoreBackup();
  await waitForText('Backup restored');

  expect(await readHubTotals(page)).toEqual(totalsBefore);
});

it('check 12, airplane mode', async () => {
  const {page, steps, openTab} = await openApp('/?scenario=empty');
  await page.getByTestId('hub-balance').waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));

  for (const tab of ['Savings', 'Crypto', 'Investments', 'History']) {
    await openTab(tab);
  }
  await steps.addSalary();

  expect((await readHubTotals(page))[0]).toBe('€2,000.00');
  expect(requestedUrls).toEqual([]);
});

import {join} from 'node:path';
import type {Page} from 'playwright-core';
import {createPageActions} from '../../dev/pageActions';
import {openPreview} from './support/preview';

const UTF16_FIXTURE_PATH = join(__dirname, '../fixtures/csv/ivy-wallet.csv');

async function chooseCsvFile(page: Page, path: string): Promise<void> {
  const {pressButton} = createPageActions(page);
  await pressButton('Import CSV');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton('Choose file');
  await (await fileChooser).setFiles(path);
}

async function openSettingsAfterImport(): Promise<Page> {
  const page = await openPreview('/?scenario=empty');
  // The fixture's dates must not be in the future.
  await page.clock.setSystemTime('2027-03-14T14:05:00+01:00');
  const {pressButton} = createPageActions(page);
  await pressButton('Settings');
  await chooseCsvFile(page, UTF16_FIXTURE_PATH);
  await pressButton('Import 4 movements');
  await pressButton('Done');
  return page;
}

it("shows another app's records on the Hub", async () => {
  const page = await openSettingsAfterImport();

  await createPageActions(page).pressButton('Back');

  expect(await page.getByTestId('hub-balance').textContent()).toBe('€6,033.00');
});

it('finds every row of its own export already recorded', async () => {
  const page = await openSettingsAfterImport();
  const download = page.waitForEvent('download');
  await createPageActions(page).pressButton('Export CSV');

  await chooseCsvFile(page, await (await download).path());

  expect(await page.getByText(/rows match/).textContent()).toBe(
    '4 rows match movements you have',
  );
});

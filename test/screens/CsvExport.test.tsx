import {screen} from '@testing-library/react-native';
import {buildMovement} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

async function openSettings(movements = [buildMovement('income', 5_00)]) {
  const {fileAccess} = await renderApp({
    ledger: {movements},
    settings: {currency: 'CHF'},
  });
  await pressButton('Settings');
  return fileAccess;
}

it("exports in the ledger's currency and says so", async () => {
  const fileAccess = await openSettings();

  await pressButton('Export CSV');

  expect(fileAccess.savedFiles[0]?.text).toContain('income,5.00,CHF');
  expect(screen.getByText('CSV file exported')).toBeOnTheScreen();
});

it('says nothing when the export is cancelled', async () => {
  const fileAccess = await openSettings();
  fileAccess.saveOutcome = 'cancelled';

  await pressButton('Export CSV');

  expect(screen.queryByText(/CSV file exported|Couldn't export/)).toBeNull();
});

it('reports a failed export', async () => {
  const fileAccess = await openSettings();
  jest.spyOn(fileAccess, 'saveFile').mockRejectedValue(new Error('Disk full'));

  await pressButton('Export CSV');

  expect(screen.getByText("Couldn't export, try again")).toBeOnTheScreen();
});

it('says when there is nothing to export', async () => {
  await openSettings([]);

  await pressButton('Export CSV');

  expect(
    screen.getByText('There are no movements to export'),
  ).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {buildAsset, buildTrade} from '../support/builders';
import {DE_DE} from '../support/locales';
import {renderApp} from '../support/renderApp';
import {failNextWrite, type TestOptions} from '../support/testDependencies';
import {openTab, pickDate, pressButton, typeText} from '../support/userActions';

/** Opens the form for 2 BTC that were bought at 100. */
async function openPriceForm(
  manualPrice: string | null = null,
  options?: TestOptions,
) {
  const manualPriceAt = manualPrice && '2027-03-02T09:00:00+01:00';
  const dependencies = await renderApp({
    ...options,
    ledger: {
      assets: [buildAsset({manualPrice, manualPriceAt})],
      movements: [buildTrade('crypto_buy', '2', '100')],
    },
  });
  await openTab('Crypto');
  await pressButton(manualPrice ? /^Worth/ : 'Set price');
  return dependencies;
}

it('previews the gain while the price is typed', async () => {
  await openPriceForm();

  await typeText('Unit price', '125');

  expect(screen.getByText('€50.00 · 25.0%')).toBeOnTheScreen();
});

it('dates an updated price today', async () => {
  await openPriceForm('110');

  await typeText('Unit price', '125');
  await pressButton('Save');

  expect(screen.getByText('Worth €250.00 on 14 Mar')).toBeOnTheScreen();
});

it('saves the price with the chosen date', async () => {
  await openPriceForm();

  await typeText('Unit price', '125');
  await pickDate('Date', '2027-03-05T12:00');
  await pressButton('Save');

  expect(screen.getByText('Worth €250.00 on 5 Mar')).toBeOnTheScreen();
});

it("prefills the stored price with the locale's decimal separator", async () => {
  await openPriceForm('1234.125', {locale: DE_DE});

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('1234,125');
});

it('removes the price', async () => {
  await openPriceForm('110');

  await pressButton('Remove price');

  expect(screen.getByText('No price yet')).toBeOnTheScreen();
});

it.each([
  ['', 'Enter a number'],
  ['0', 'Must be more than 0'],
  ['0.0000000000001', 'Use at most 12 decimals'],
  ['999999999999999', /estimated value would be too large/],
])('rejects the price "%s": %s', async (price, message) => {
  await openPriceForm();

  await typeText('Unit price', price);
  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('previews no value that is too large to be exact', async () => {
  await openPriceForm();

  await typeText('Unit price', '999999999999999');

  expect(screen.queryByText('Estimated value')).toBeNull();
});

it('rejects a date more than one day ahead', async () => {
  await openPriceForm('110');

  await pickDate('Date', '2027-03-20T12:00');
  await pressButton('Save');

  expect(
    screen.getByText("The date can't be more than 1 day ahead"),
  ).toBeOnTheScreen();
});

it('keeps the typed price when the write fails', async () => {
  failNextWrite(await openPriceForm());

  await typeText('Unit price', '125');
  await pressButton('Save');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('125');
});

import {screen} from '@testing-library/react-native';
import {buildAsset} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {failNextWrite} from '../support/testDependencies';
import {openTab, pressButton, typeText} from '../support/userActions';

async function openNewAssetForm() {
  const dependencies = await renderApp({ledger: {assets: [buildAsset()]}});
  await openTab('Crypto');
  await pressButton('Add asset');
  return dependencies;
}

async function submitAsset(symbol: string, name: string) {
  await typeText('Symbol', symbol);
  await typeText('Name', name);
  await pressButton('Save');
}

it('stores the symbol in capitals', async () => {
  await openNewAssetForm();

  await submitAsset(' eth ', 'Ethereum');

  expect(
    screen.getByRole('button', {name: 'Ethereum, 0 ETH, €0.00'}),
  ).toBeOnTheScreen();
});

it.each([
  ['E', 'Ethereum', 'Use 2 to 10 characters'],
  ['ETHEREUMETH', 'Ethereum', 'Use 2 to 10 characters'],
  ['E TH', 'Ethereum', 'Use letters A–Z and digits, without spaces'],
  ['btc', 'Wrapped', 'You already have an asset with this symbol'],
  ['ETH', ' ', 'Enter a name'],
])('rejects symbol "%s" with name "%s": %s', async (symbol, name, message) => {
  await openNewAssetForm();

  await submitAsset(symbol, name);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('keeps the typed values when the write fails', async () => {
  failNextWrite(await openNewAssetForm());

  await submitAsset('ETH', 'Ethereum');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ethereum');
});

it('renames an asset while it keeps its symbol', async () => {
  await renderApp({ledger: {assets: [buildAsset()]}});
  await openTab('Crypto');
  await pressButton(/^Bitcoin,/);
  await pressButton('More actions');
  await pressButton('Edit');

  await typeText('Name', 'Cold wallet');
  await pressButton('Save');

  expect(screen.getByRole('heading', {name: 'Cold wallet'})).toBeOnTheScreen();
});

it('hands a new asset back to Entry, which keeps the typed quantity', async () => {
  await renderApp({ledger: {assets: [buildAsset()]}});
  await pressButton('Buy crypto');
  await typeText('Quantity', '0.25');
  await pressButton('Add asset');

  await submitAsset('ETH', 'Ethereum');

  expect(screen.getByText('ETH · Ethereum')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('0.25');
});

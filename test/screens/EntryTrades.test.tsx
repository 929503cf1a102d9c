import {screen} from '@testing-library/react-native';
import {buildAsset, buildMovement, buildTrade} from '../support/builders';
import {loadLedger} from '../support/ledgerAssertions';
import {renderApp} from '../support/renderApp';
import {chooseOption, pressButton, typeText} from '../support/userActions';

/** Opens the trade form with a balance of 1,500.00 and 0.5 BTC. */
async function openTradeForm() {
  const movements = [
    buildMovement('income', 2000_00),
    buildTrade('crypto_buy', '0.5', '1000'),
  ];
  const dependencies = await renderApp({
    ledger: {assets: [buildAsset()], movements},
  });
  await pressButton('Buy crypto');
  return dependencies;
}

it('calculates the amount from the quantity and the unit price', async () => {
  await openTradeForm();
  await typeText('Quantity', '1.005');
  await typeText('Unit price', '1');
  expect(screen.getByTestId('entry-amount')).toHaveDisplayValue('1.01');
});

it('stores a unit price that reproduces a typed total', async () => {
  const dependencies = await openTradeForm();
  await typeText('Quantity', '0.0017');
  await typeText('Amount', '100');
  await pressButton('Save');
  expect((await loadLedger(dependencies)).movements[2]).toMatchObject({
    amount: 100_00,
    unitPrice: '58823.53',
  });
});

it('calculates the amount again once the unit price is typed after a total', async () => {
  await openTradeForm();
  await typeText('Quantity', '2');
  await typeText('Amount', '100');
  await typeText('Unit price', '70');
  expect(screen.getByTestId('entry-amount')).toHaveDisplayValue('140.00');
});

it('says why a typed total cannot be reproduced', async () => {
  await openTradeForm();
  await typeText('Quantity', '700000000000000');
  await typeText('Amount', '10');
  await pressButton('Save');
  expect(
    screen.getByText(/No unit price of up to 12 decimals/),
  ).toBeOnTheScreen();
});

it('rejects a trade worth less than 0.01', async () => {
  await openTradeForm();
  await typeText('Quantity', '0.00000001');
  await typeText('Unit price', '100');
  await pressButton('Save');
  expect(screen.getByText('The amount would be below €0.01')).toBeOnTheScreen();
});

it('fills in the whole holding on Sell all', async () => {
  await openTradeForm();
  await chooseOption('Sell');
  await pressButton('Sell all');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('0.5');
});

it('shows a sale whose fee exceeds its amount as an outflow', async () => {
  await openTradeForm();
  await chooseOption('Sell');
  await typeText('Quantity', '0.001');
  await typeText('Unit price', '1000');
  await typeText('Fee (optional)', '2');
  await pressButton('Save');
  expect(
    screen.getByRole('button', {name: /^Sold BTC, .*−€1\.00/}),
  ).toBeOnTheScreen();
});

it('keeps the calculated amount when the type stops being a trade', async () => {
  await openTradeForm();
  await typeText('Quantity', '2');
  await typeText('Unit price', '70');
  await pressButton('Change type');
  await chooseOption('Expense');
  expect(screen.getByTestId('entry-amount')).toHaveDisplayValue('140.00');
});

it('keeps a typed amount as the total when the type becomes a trade', async () => {
  await renderApp({ledger: {assets: [buildAsset()]}});
  await pressButton('Expense');
  await typeText('Amount', '100');
  await pressButton('Change type');
  await chooseOption('Buy crypto');
  await typeText('Quantity', '4');
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('25');
});

it('shows a large calculated amount with grouping', async () => {
  await openTradeForm();
  await typeText('Quantity', '2');
  await typeText('Unit price', '21000');
  expect(
    screen.getByText('€42,000.00', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

it('keeps a typed total while there is no quantity to calculate one from', async () => {
  await openTradeForm();
  await typeText('Amount', '100');
  await typeText('Unit price', '70');
  expect(screen.getByTestId('entry-amount')).toHaveDisplayValue('100');
});

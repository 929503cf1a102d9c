import {screen} from '@testing-library/react-native';
import type {CryptoAsset, Movement} from '@ledger/entities';
import {buildAsset, buildTrade} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {failNextWrite} from '../support/testDependencies';
import {openTab, pressButton, typeText} from '../support/userActions';

const PRICE = {manualPrice: '150', manualPriceAt: '2027-03-02T09:00:00+01:00'};
const BUY_THREE_SELL_ONE = [
  buildTrade('crypto_buy', '3', '100', {fee: 2_00}),
  buildTrade('crypto_sell', '1', '120', {fee: 1_00}),
];

async function openBitcoin(
  movements: Movement[],
  asset?: Partial<CryptoAsset>,
) {
  const dependencies = await renderApp({
    ledger: {assets: [buildAsset(asset)], movements},
  });
  await openTab('Crypto');
  await pressButton(/^Bitcoin,/);
  return dependencies;
}

async function chooseDelete() {
  await pressButton('More actions');
  await pressButton('Delete');
}

describe('after buying 3 at 100 (fee 2) and selling 1 at 120 (fee 1)', () => {
  it.each([
    ['quantity', '2 BTC'],
    ['average price', '€100.00'],
    ['gain at a price of 150', '€100.00 · 50.0%'],
    ['date of the price', '1 BTC = €150.00 on 2 Mar'],
    ['fees', '€3.00'],
  ])('shows the %s', async (_figure, text) => {
    await openBitcoin(BUY_THREE_SELL_ONE, PRICE);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows an overall result of 300 + 120 − 300 − 3', async () => {
    await openBitcoin(BUY_THREE_SELL_ONE, PRICE);

    expect(screen.getByTestId('asset-overall-result')).toHaveTextContent(
      '+€117.00',
    );
  });

  it('shows no overall result without a manual price', async () => {
    await openBitcoin(BUY_THREE_SELL_ONE);

    expect(screen.queryByTestId('asset-overall-result')).toBeNull();
  });

  it('updates the cost basis when a listed trade is edited', async () => {
    await openBitcoin(BUY_THREE_SELL_ONE);

    await pressButton(/^Sold 1 BTC/);
    await typeText('Quantity', '2');
    await pressButton('Save');

    expect(screen.getByTestId('asset-cost-basis')).toHaveTextContent('€100.00');
  });

  it('disables Sell once everything is sold', async () => {
    await openBitcoin(BUY_THREE_SELL_ONE);

    await pressButton('Sell');
    await pressButton('Sell all');
    await typeText('Unit price', '110');
    await pressButton('Save');

    expect(screen.getByRole('button', {name: 'Sell'})).toBeDisabled();
  });

  it('explains why the asset cannot be deleted', async () => {
    await openBitcoin(BUY_THREE_SELL_ONE);

    await chooseDelete();

    expect(screen.getByText(/^It has 2 trades/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Delete asset'})).toBeNull();
  });
});

describe('without trades', () => {
  it('deletes the asset and returns to the list', async () => {
    await openBitcoin([]);

    await chooseDelete();
    await pressButton('Delete asset');

    expect(screen.getByText('Track the coins you hold')).toBeOnTheScreen();
  });

  it('keeps the asset when the deletion is cancelled', async () => {
    await openBitcoin([]);

    await chooseDelete();
    await pressButton('Cancel');

    expect(screen.getByRole('heading', {name: 'Bitcoin'})).toBeOnTheScreen();
  });

  it('reports a failed deletion and stays on the asset', async () => {
    failNextWrite(await openBitcoin([]));

    await chooseDelete();
    await pressButton('Delete asset');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Bitcoin'})).toBeOnTheScreen();
  });
});

import {screen} from '@testing-library/react-native';
import type {LedgerSnapshot} from '@ledger/entities';
import {buildAsset, buildTrade} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton, typeText} from '../support/userActions';

const PRICED_AT = '2027-03-02T09:00:00+01:00';
const ETHER = buildAsset({id: 'eth', symbol: 'ETH', name: 'Ethereum'});

async function openCrypto(ledger?: Partial<LedgerSnapshot>) {
  await renderApp({ledger});
  await openTab('Crypto');
}

it('offers to add the first asset when there is none', async () => {
  await openCrypto();

  await pressButton('Add your first asset');

  expect(screen.getByLabelText('Symbol')).toBeOnTheScreen();
});

it('shows the quantity, cost basis and average price of a holding', async () => {
  await openCrypto({
    assets: [buildAsset()],
    movements: [buildTrade('crypto_buy', '0.5', '1000', {fee: 2_00})],
  });

  expect(
    screen.getByRole('button', {
      name: 'Bitcoin, 0.5 BTC, €500.00, avg €1,000.00',
    }),
  ).toBeOnTheScreen();
});

it('shows no estimate without a manual price', async () => {
  await openCrypto({
    assets: [buildAsset()],
    movements: [buildTrade('crypto_buy', '0.5', '1000')],
  });

  expect(screen.getByText('No price yet')).toBeOnTheScreen();
  expect(screen.queryByText(/Estimated value/)).toBeNull();
});

it.each([
  ['1200', 'Worth €600.00 on 2 Mar, Gain €100.00 · 20.0%'],
  ['900', 'Worth €450.00 on 2 Mar, Loss €50.00 · 10.0%'],
])('values 0.5 bought at 1,000 at a price of %s', async (manualPrice, name) => {
  await openCrypto({
    assets: [buildAsset({manualPrice, manualPriceAt: PRICED_AT})],
    movements: [buildTrade('crypto_buy', '0.5', '1000')],
  });

  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

it('shows the value of a price that has no date', async () => {
  await openCrypto({
    assets: [buildAsset({manualPrice: '1200'})],
    movements: [buildTrade('crypto_buy', '0.5', '1000')],
  });

  expect(screen.getByText('Worth €600.00')).toBeOnTheScreen();
});

it('says how many holdings the estimated value covers', async () => {
  await openCrypto({
    assets: [
      buildAsset({manualPrice: '1200', manualPriceAt: PRICED_AT}),
      ETHER,
    ],
    movements: [
      buildTrade('crypto_buy', '0.5', '1000'),
      buildTrade('crypto_buy', '2', '100', {assetId: 'eth'}),
    ],
  });

  expect(screen.getByText('Estimated value, 1 of 2')).toBeOnTheScreen();
});

it('lists a sold-out asset with its overall result', async () => {
  await openCrypto({
    assets: [buildAsset()],
    movements: [
      buildTrade('crypto_buy', '1', '100'),
      buildTrade('crypto_sell', '1', '130', {fee: 1_00}),
    ],
  });

  expect(
    screen.getByRole('heading', {name: 'No longer held'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {
      name: 'Bitcoin, 0 BTC, +€29.00, Overall result',
    }),
  ).toBeOnTheScreen();
});

it('records the first purchase from the card of an asset without trades', async () => {
  await openCrypto({assets: [ETHER]});

  await pressButton('Buy');
  await typeText('Quantity', '2');
  await typeText('Unit price', '100');
  await pressButton('Save');
  await pressButton('Continue');

  expect(screen.getByTestId('crypto-cost-basis')).toHaveTextContent('€200.00');
});

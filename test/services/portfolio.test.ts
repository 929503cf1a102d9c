import type {LedgerSnapshot} from '@ledger/entities';
import {loadAssetDetail, loadCryptoOverview} from '@services/portfolio';
import {buildAsset, buildTrade} from '../support/builders';
import {createTestDependencies} from '../support/testDependencies';

const ETHER = buildAsset({id: 'eth', symbol: 'ETH', name: 'Ethereum'});

async function loadOverview(ledger: Partial<LedgerSnapshot>) {
  return loadCryptoOverview(await createTestDependencies({ledger}));
}

describe('loadCryptoOverview', () => {
  it('sums the rounded cost bases of the rows', async () => {
    const {costBasis} = await loadOverview({
      assets: [buildAsset(), ETHER],
      movements: ['btc', 'eth'].flatMap(assetId => [
        buildTrade('crypto_buy', '3', '3.333333', {assetId}),
        buildTrade('crypto_sell', '2', '4', {assetId}),
      ]),
    });

    expect(costBasis).toBe(3_33 + 3_33);
  });

  it('leaves an unpriced holding out of the value and the gain', async () => {
    const {estimate} = await loadOverview({
      assets: [buildAsset({manualPrice: '120'}), ETHER],
      movements: [
        buildTrade('crypto_buy', '1', '100'),
        buildTrade('crypto_buy', '1', '500', {assetId: 'eth'}),
      ],
    });

    expect(estimate).toEqual({
      value: 120_00,
      gain: 20_00,
      pricedCount: 1,
      heldCount: 2,
    });
  });

  it('has no estimate when the only priced asset is sold out', async () => {
    const {estimate} = await loadOverview({
      assets: [buildAsset({manualPrice: '120'})],
      movements: [
        buildTrade('crypto_buy', '1', '100'),
        buildTrade('crypto_sell', '1', '100'),
      ],
    });

    expect(estimate).toBeNull();
  });

  it('orders the assets by cost basis, largest first', async () => {
    const {activeAssets} = await loadOverview({
      assets: [buildAsset({id: 'sol', symbol: 'SOL'}), buildAsset(), ETHER],
      movements: [
        buildTrade('crypto_buy', '1', '100'),
        buildTrade('crypto_buy', '1', '500', {assetId: 'eth'}),
      ],
    });

    expect(activeAssets.map(({asset}) => asset.symbol)).toEqual([
      'ETH',
      'BTC',
      'SOL',
    ]);
  });

  it('separates a sold-out asset from one without trades', async () => {
    const portfolio = await loadOverview({
      assets: [buildAsset(), ETHER],
      movements: [
        buildTrade('crypto_buy', '1', '100'),
        buildTrade('crypto_sell', '1', '100'),
      ],
    });

    expect(portfolio).toMatchObject({
      activeAssets: [{asset: {id: 'eth'}, status: 'untraded'}],
      soldOutAssets: [{asset: {id: 'btc'}, status: 'soldOut'}],
    });
  });
});

describe('loadAssetDetail', () => {
  it("totals the asset's own trades, with an opening holding as bought", async () => {
    const dependencies = await createTestDependencies({
      ledger: {
        assets: [buildAsset(), ETHER],
        movements: [
          buildTrade('crypto_opening', '1', '50'),
          buildTrade('crypto_buy', '1', '100', {fee: 2_00}),
          buildTrade('crypto_sell', '1', '130', {fee: 1_00}),
          buildTrade('crypto_buy', '1', '500', {assetId: 'eth', fee: 9_00}),
        ],
      },
    });

    const summary = await loadAssetDetail(dependencies, 'btc');

    expect(summary?.tradeTotals).toEqual({
      bought: 150_00,
      sold: 130_00,
      fees: 3_00,
    });
  });

  it('gives a loss that rounds to 0.0% no minus sign', async () => {
    const dependencies = await createTestDependencies({
      ledger: {
        assets: [buildAsset({manualPrice: '999.99'})],
        movements: [buildTrade('crypto_buy', '1', '1000')],
      },
    });

    const summary = await loadAssetDetail(dependencies, 'btc');

    expect(summary?.estimate).toMatchObject({gain: -1, gainPercent: '0.0'});
  });

  it('returns null for a deleted asset', async () => {
    const dependencies = await createTestDependencies();

    expect(await loadAssetDetail(dependencies, 'btc')).toBeNull();
  });
});

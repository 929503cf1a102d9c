import type {Movement} from '@ledger/entities';
import {deleteAsset, saveAsset, setManualPrice} from '@services/assets';
import type {LedgerDependencies} from '@services/dependencies';
import {buildAsset, buildTrade, NOW} from '../support/builders';
import {createTestDependencies} from '../support/testDependencies';

const PRICE = {manualPrice: '120', manualPriceAt: NOW};

function createDependencies(movements: Movement[] = []) {
  return createTestDependencies({
    ledger: {assets: [buildAsset(PRICE)], movements},
  });
}

async function readAssets({repository}: LedgerDependencies) {
  return (await repository.read(reader => reader.getCatalog())).assets;
}

describe('saveAsset', () => {
  it('keeps the manual price and the creation time of an edited asset', async () => {
    const dependencies = await createDependencies();

    await saveAsset(dependencies, {id: 'btc', symbol: 'xbt', name: 'Bitcoin'});

    expect(await readAssets(dependencies)).toEqual([
      buildAsset({...PRICE, symbol: 'XBT'}),
    ]);
  });

  it("rejects another asset's symbol in any letter case", async () => {
    const dependencies = await createDependencies();

    await expect(
      saveAsset(dependencies, {id: 'new', symbol: 'btc', name: 'Wrapped'}),
    ).rejects.toMatchObject({
      violation: {field: 'symbol', reason: 'duplicateSymbol'},
    });
  });
});

describe('setManualPrice', () => {
  it('stores all twelve decimals of a price', async () => {
    const dependencies = await createDependencies();

    await setManualPrice(dependencies, {
      ...PRICE,
      id: 'btc',
      manualPrice: '0.000000123456',
    });

    expect(await readAssets(dependencies)).toMatchObject([
      {manualPrice: '0.000000123456'},
    ]);
  });

  it('rejects a price that values the holding at a trillion', async () => {
    const dependencies = await createDependencies([
      buildTrade('crypto_buy', '1000', '1'),
    ]);

    await expect(
      setManualPrice(dependencies, {
        ...PRICE,
        id: 'btc',
        manualPrice: '1000000000',
      }),
    ).rejects.toMatchObject({
      violation: {code: 'valueTooLarge'},
    });
  });

  it('rejects a price for a deleted asset', async () => {
    const dependencies = await createDependencies();

    await expect(
      setManualPrice(dependencies, {...PRICE, id: 'eth'}),
    ).rejects.toMatchObject({violation: {code: 'recordMissing'}});
  });
});

describe('deleteAsset', () => {
  it('deletes an asset without trades', async () => {
    const dependencies = await createDependencies();

    await deleteAsset(dependencies, 'btc');

    expect(await readAssets(dependencies)).toEqual([]);
  });

  it('rejects a sold-out asset, which still has trades', async () => {
    const dependencies = await createDependencies([
      buildTrade('crypto_buy', '1', '100'),
      buildTrade('crypto_sell', '1', '100'),
    ]);

    await expect(deleteAsset(dependencies, 'btc')).rejects.toMatchObject({
      violation: {code: 'assetHasTrades'},
    });
  });
});

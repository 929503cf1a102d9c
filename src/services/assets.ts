import {isTooFarInFuture} from '@ledger/dates';
import type {CryptoAsset} from '@ledger/entities';
import {createFieldError, LedgerError, requireRecordById} from '@ledger/errors';
import {parseRecord} from '@ledger/fieldSchemas';
import {EMPTY_POSITION} from '@ledger/holdings';
import {assetSchema} from '@ledger/recordSchemas';
import {countMovements} from '@ledger/totals';
import {assertValueInRange} from '@ledger/valuation';
import type {LedgerDependencies} from './dependencies';

export type AssetDraft = Pick<CryptoAsset, 'id' | 'symbol' | 'name'>;

/** Creates the asset, or updates the one with the same id. */
export function saveAsset(
  {repository, clock}: LedgerDependencies,
  draft: AssetDraft,
): Promise<void> {
  return repository.write(async writer => {
    const {assets} = await writer.getCatalog();
    const stored = assets.find(({id}) => id === draft.id);
    const initial = {createdAt: clock.now().toISOString()};
    const asset = parseRecord(assetSchema, {...(stored ?? initial), ...draft});
    if (
      assets.some(other => other !== stored && other.symbol === asset.symbol)
    ) {
      throw createFieldError('symbol', 'duplicateSymbol');
    }
    await writer.putAsset(asset);
  });
}

/** Null for both fields removes the price. */
export function setManualPrice(
  {repository, clock}: LedgerDependencies,
  price: Pick<CryptoAsset, 'id' | 'manualPrice' | 'manualPriceAt'>,
): Promise<void> {
  return repository.write(async writer => {
    const {assets} = await writer.getCatalog();
    const stored = requireRecordById(assets, price.id);
    const asset = parseRecord(assetSchema, {...stored, ...price});
    if (
      asset.manualPriceAt !== null &&
      isTooFarInFuture(asset.manualPriceAt, clock.now())
    ) {
      throw createFieldError('manualPriceAt', 'futureDate');
    }
    const position = (await writer.getPositions()).get(asset.id);
    assertValueInRange(position ?? EMPTY_POSITION, asset.manualPrice);
    await writer.putAsset(asset);
  });
}

export function deleteAsset(
  {repository}: LedgerDependencies,
  id: string,
): Promise<void> {
  return repository.write(async writer => {
    const reference = {kind: 'asset', id} as const;
    if (countMovements(await writer.sumMovements({reference})) > 0) {
      throw new LedgerError({code: 'assetHasTrades'});
    }
    await writer.deleteRecord(reference);
  });
}

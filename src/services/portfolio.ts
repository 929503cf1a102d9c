import {EMPTY_POSITION} from '@ledger/holdings';
import {
  summarizeAsset,
  summarizePortfolio,
  type AssetSummary,
  type Portfolio,
} from '@ledger/portfolio';
import type {LedgerDependencies} from './dependencies';

/** Reads cached positions and totals only, never the trades. */
function loadAssetSummaries({
  repository,
}: LedgerDependencies): Promise<AssetSummary[]> {
  return repository.read(async reader => {
    const {assets} = await reader.getCatalog();
    const positions = await reader.getPositions();
    const sums = await reader.sumMovements({});
    return assets.map(asset =>
      summarizeAsset(asset, positions.get(asset.id) ?? EMPTY_POSITION, sums),
    );
  });
}

export async function loadCryptoOverview(
  dependencies: LedgerDependencies,
): Promise<Portfolio> {
  return summarizePortfolio(await loadAssetSummaries(dependencies));
}

/** Returns null once the asset is deleted. */
export async function loadAssetDetail(
  dependencies: LedgerDependencies,
  assetId: string,
): Promise<AssetSummary | null> {
  const summaries = await loadAssetSummaries(dependencies);
  return summaries.find(({asset}) => asset.id === assetId) ?? null;
}

import type {DecimalString} from './decimal';
import type {CryptoAsset} from './entities';
import {isPositionEmpty, type Position} from './holdings';
import {sumAmounts, type Hundredths} from './money';
import {countMovements, type MovementSum} from './totals';
import {
  getAveragePrice,
  getCostBasis,
  getEstimate,
  getOverallResult,
  getTradeTotals,
  type Estimate,
  type TradeTotals,
} from './valuation';

export type HoldingStatus = 'held' | 'soldOut' | 'untraded';

/** Every figure of one asset. */
export interface AssetSummary {
  asset: CryptoAsset;
  status: HoldingStatus;
  position: Position;
  averagePrice: DecimalString | null;
  costBasis: Hundredths;
  /** Null unless something is held and has a manual price. */
  estimate: Estimate | null;
  tradeCount: number;
  tradeTotals: TradeTotals;
  overallResult: Hundredths | null;
}

/** Covers the priced holdings only: an unpriced one is not a total loss. */
export interface PortfolioEstimate extends Pick<Estimate, 'value' | 'gain'> {
  pricedCount: number;
  heldCount: number;
}

export interface Portfolio {
  costBasis: Hundredths;
  estimate: PortfolioEstimate | null;
  /** Largest cost basis first, so assets without trades come last. */
  activeAssets: AssetSummary[];
  soldOutAssets: AssetSummary[];
}

function getHoldingStatus(
  position: Position,
  tradeCount: number,
): HoldingStatus {
  if (!isPositionEmpty(position)) {
    return 'held';
  }
  return tradeCount > 0 ? 'soldOut' : 'untraded';
}

/** `sums` are all-time sums. Those of other references are ignored. */
export function summarizeAsset(
  asset: CryptoAsset,
  position: Position,
  sums: readonly MovementSum[],
): AssetSummary {
  const tradeSums = sums.filter(sum => sum.referenceId === asset.id);
  const tradeCount = countMovements(tradeSums);
  const tradeTotals = getTradeTotals(tradeSums);
  const status = getHoldingStatus(position, tradeCount);
  return {
    asset,
    status,
    position,
    averagePrice: getAveragePrice(position),
    costBasis: getCostBasis(position),
    estimate:
      status === 'held' ? getEstimate(position, asset.manualPrice) : null,
    tradeCount,
    tradeTotals,
    overallResult: getOverallResult(position, asset.manualPrice, tradeTotals),
  };
}

function sumEstimates(
  summaries: readonly AssetSummary[],
): PortfolioEstimate | null {
  const estimates = summaries.flatMap(({estimate}) => estimate ?? []);
  if (estimates.length === 0) {
    return null;
  }
  return {
    value: sumAmounts(estimates.map(({value}) => value)),
    gain: sumAmounts(estimates.map(({gain}) => gain)),
    pricedCount: estimates.length,
    heldCount: summaries.filter(({status}) => status === 'held').length,
  };
}

export function summarizePortfolio(
  summaries: readonly AssetSummary[],
): Portfolio {
  return {
    costBasis: sumAmounts(summaries.map(({costBasis}) => costBasis)),
    estimate: sumEstimates(summaries),
    activeAssets: summaries
      .filter(({status}) => status !== 'soldOut')
      .sort((left, right) => right.costBasis - left.costBasis),
    soldOutAssets: summaries.filter(({status}) => status === 'soldOut'),
  };
}

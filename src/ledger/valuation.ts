import {Decimal, PRICE_DECIMAL_PLACES, type DecimalString} from './decimal';
import {LedgerError} from './errors';
import {isPositionEmpty, type Position} from './holdings';
import {sumAmounts, toMajorUnits, type Hundredths} from './money';
import {getReferenceEffect, type TypedAmount} from './movementTypes';
import {getMarketValue} from './trades';

/** Keeps the sum of estimated values far below 2^53. */
const MAX_ESTIMATED_VALUE: Hundredths = 99_999_999_999_999;

/** The part of a position that decides its cost basis. */
export type CostPosition = Omit<Position, 'lastTradeInstant'>;

export interface Estimate {
  value: Hundredths;
  gain: Hundredths;
  /** Gain relative to the cost basis, to one decimal. Null without a basis. */
  gainPercent: string | null;
}

export interface TradeTotals {
  bought: Hundredths;
  sold: Hundredths;
  fees: Hundredths;
}

/** Returns null when nothing is held. For display only: it is rounded. */
export function getAveragePrice(position: Position): DecimalString | null {
  if (isPositionEmpty(position)) {
    return null;
  }
  return new Decimal(toMajorUnits(position.boughtAmount))
    .div(position.boughtQuantity)
    .toDecimalPlaces(PRICE_DECIMAL_PLACES)
    .toFixed();
}

export function getCostBasis(position: CostPosition): Hundredths {
  if (isPositionEmpty(position)) {
    return 0;
  }
  return new Decimal(position.quantity)
    .times(position.boughtAmount)
    .div(position.boughtQuantity)
    .round()
    .toNumber();
}

/** Sums the rounded cost bases, so the total equals its rows. */
export function sumCostBases(positions: Iterable<CostPosition>): Hundredths {
  return sumAmounts(Array.from(positions, getCostBasis));
}

function getGainPercent(
  gain: Hundredths,
  costBasis: Hundredths,
): string | null {
  if (costBasis === 0) {
    return null;
  }
  const percent = new Decimal(gain).times(100).div(costBasis);
  // Rounding first keeps a tiny loss from becoming "-0.0".
  return percent.toDecimalPlaces(1).toFixed(1);
}

export function getEstimate(
  position: Position,
  manualPrice: DecimalString | null,
): Estimate | null {
  if (manualPrice === null) {
    return null;
  }
  const costBasis = getCostBasis(position);
  const value = getMarketValue(position.quantity, manualPrice);
  const gain = value - costBasis;
  return {value, gain, gainPercent: getGainPercent(gain, costBasis)};
}

export function isEstimateInRange(estimate: Estimate | null): boolean {
  return estimate === null || estimate.value <= MAX_ESTIMATED_VALUE;
}

export function assertValueInRange(
  position: Position,
  manualPrice: DecimalString | null,
): void {
  if (!isEstimateInRange(getEstimate(position, manualPrice))) {
    throw new LedgerError({code: 'valueTooLarge'});
  }
}

export function getTradeTotals(trades: readonly TypedAmount[]): TradeTotals {
  const effects = trades.map(getReferenceEffect);
  return {
    bought: sumAmounts(effects.filter(effect => effect > 0)),
    sold: sumAmounts(effects.filter(effect => effect < 0).map(Math.abs)),
    fees: sumAmounts(trades.map(trade => trade.fee ?? 0)),
  };
}

/** Returns null while something is held that has no manual price. */
export function getOverallResult(
  position: Position,
  manualPrice: DecimalString | null,
  {bought, sold, fees}: TradeTotals,
): Hundredths | null {
  const value = isPositionEmpty(position)
    ? 0
    : getEstimate(position, manualPrice)?.value;
  return value === undefined ? null : sumAmounts([value, sold, -bought, -fees]);
}

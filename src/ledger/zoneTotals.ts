import type {Hundredths} from './money';
import type {TypedAmount, Zone} from './movementTypes';
import {getBalanceChange, getZoneTotal} from './totals';
import {sumCostBases, type CostPosition} from './valuation';

export type ZoneTotals = Record<Zone, Hundredths>;

/** `sums` and `positions` must cover the same movements. */
export function getZoneTotals(
  sums: readonly TypedAmount[],
  positions: Iterable<CostPosition>,
): ZoneTotals {
  return {
    balance: getBalanceChange(sums),
    savings: getZoneTotal(sums, 'savings'),
    crypto: sumCostBases(positions),
    investments: getZoneTotal(sums, 'investments'),
  };
}

import {getIsoMonth, getLocalDate, type IsoMonth} from './dates';
import {Decimal} from './decimal';
import {
  applyTrade,
  EMPTY_POSITION,
  getQuantityEffect,
  isPositionEmpty,
  sortTimeline,
  type Trade,
} from './holdings';
import type {CostPosition} from './valuation';

/** One asset's position before some trades, and after each one in time order. */
export interface PositionTimeline {
  initial: CostPosition;
  steps: {month: IsoMonth; position: CostPosition}[];
}

function getTradeMonth(trade: Trade): IsoMonth {
  return getIsoMonth(getLocalDate(trade.occurredAt));
}

/** The inverse of `applyTrade`, for a `position` that holds something. */
function revertTrade(position: CostPosition, trade: Trade): CostPosition {
  const quantityEffect = getQuantityEffect(trade);
  const quantity = new Decimal(position.quantity)
    .minus(quantityEffect)
    .toFixed();
  if (quantityEffect.lt(0)) {
    return {...position, quantity};
  }
  return {
    quantity,
    boughtQuantity: new Decimal(position.boughtQuantity)
      .minus(quantityEffect)
      .toFixed(),
    boughtAmount: position.boughtAmount - trade.amount,
  };
}

/**
 * Works back from `current` through the asset's latest trades. Returns null if
 * one of them sold the holding out, since that discarded its average price.
 */
export function rewindTimeline(
  current: CostPosition,
  latestTradesInEntryOrder: readonly Trade[],
): PositionTimeline | null {
  const steps: PositionTimeline['steps'] = [];
  let position = current;
  for (const trade of sortTimeline(latestTradesInEntryOrder).reverse()) {
    if (isPositionEmpty(position)) {
      return null;
    }
    steps.push({month: getTradeMonth(trade), position});
    position = revertTrade(position, trade);
  }
  return {initial: position, steps: steps.reverse()};
}

/** Works forward through all of the asset's trades. */
export function replayTimeline(
  tradesInEntryOrder: readonly Trade[],
): PositionTimeline {
  let position = EMPTY_POSITION;
  const steps: PositionTimeline['steps'] = [];
  for (const trade of sortTimeline(tradesInEntryOrder)) {
    position = applyTrade(position, trade);
    steps.push({month: getTradeMonth(trade), position});
  }
  return {initial: EMPTY_POSITION, steps};
}

/**
 * Returns the position after the last trade dated in or before `month`. Across
 * time zones, a trade dated later can precede that one, and then counts too.
 */
export function getMonthEndPosition(
  {initial, steps}: PositionTimeline,
  month: IsoMonth,
): CostPosition {
  return steps.reduce(
    (position, step) => (step.month <= month ? step.position : position),
    initial,
  );
}

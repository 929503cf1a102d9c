import {getInstant, getLocalDate} from './dates';
import {Decimal, type DecimalString} from './decimal';
import type {Movement} from './entities';
import {LedgerError} from './errors';
import type {Hundredths} from './money';
import {MOVEMENT_RULES} from './movementTypes';

export type Trade = Pick<
  Movement,
  'id' | 'type' | 'amount' | 'occurredAt' | 'quantity'
>;

/** The state of one asset after its trades. */
export interface Position {
  quantity: DecimalString;
  /** Sums over the buys since the holding last stood at zero. */
  boughtQuantity: DecimalString;
  boughtAmount: Hundredths;
  lastTradeInstant: number | null;
}

export const EMPTY_POSITION: Position = {
  quantity: '0',
  boughtQuantity: '0',
  boughtAmount: 0,
  lastTradeInstant: null,
};

export function isPositionEmpty({
  quantity,
}: Pick<Position, 'quantity'>): boolean {
  return quantity === '0';
}

export function getQuantityEffect({id, type, quantity}: Trade): Decimal {
  if (quantity === null) {
    throw new TypeError(`Movement ${id} of type ${type} has no quantity`);
  }
  return new Decimal(quantity).times(MOVEMENT_RULES[type].referenceSign);
}

/** Orders by instant. The sort is stable, so ties keep entry order. */
export function sortTimeline(tradesInEntryOrder: readonly Trade[]): Trade[] {
  return tradesInEntryOrder
    .map(trade => ({trade, instant: getInstant(trade.occurredAt)}))
    .sort((left, right) => left.instant - right.instant)
    .map(({trade}) => trade);
}

/** Returns the position after `trade`, which must be the latest in time. */
export function applyTrade(position: Position, trade: Trade): Position {
  const quantityEffect = getQuantityEffect(trade);
  const quantity = quantityEffect.plus(position.quantity);
  const lastTradeInstant = getInstant(trade.occurredAt);
  if (quantity.lt(0)) {
    const date = getLocalDate(trade.occurredAt);
    throw new LedgerError({code: 'holdingOversold', date});
  }
  if (quantity.isZero()) {
    return {...EMPTY_POSITION, lastTradeInstant};
  }
  if (quantityEffect.lt(0)) {
    return {...position, quantity: quantity.toFixed(), lastTradeInstant};
  }
  return {
    quantity: quantity.toFixed(),
    boughtQuantity: quantityEffect.plus(position.boughtQuantity).toFixed(),
    boughtAmount: position.boughtAmount + trade.amount,
    lastTradeInstant,
  };
}

export function isLatestTrade(position: Position, trade: Trade): boolean {
  return (
    position.lastTradeInstant === null ||
    getInstant(trade.occurredAt) >= position.lastTradeInstant
  );
}

/** Throws `holdingOversold` if the holding is negative at any point. */
export function replayTrades(tradesInEntryOrder: readonly Trade[]): Position {
  return sortTimeline(tradesInEntryOrder).reduce(applyTrade, EMPTY_POSITION);
}

/**
 * Returns the most that `sale` can sell at its date without breaking a later
 * sale. A stored trade with the same id is left out. The result is negative if
 * the other trades already oversell.
 */
export function getSellableQuantity(
  tradesInEntryOrder: readonly Trade[],
  sale: Pick<Trade, 'id' | 'occurredAt'>,
): Decimal {
  const emptySale: Trade = {
    ...sale,
    type: 'crypto_sell',
    amount: 0,
    quantity: '0',
  };
  const trades = tradesInEntryOrder.map(trade =>
    trade.id === sale.id ? emptySale : trade,
  );
  if (!trades.includes(emptySale)) {
    trades.push(emptySale);
  }
  const timeline = sortTimeline(trades);
  let quantity = new Decimal(0);
  const quantitiesAfterTrade = timeline.map(trade => {
    quantity = quantity.plus(getQuantityEffect(trade));
    return quantity;
  });
  return quantitiesAfterTrade
    .slice(timeline.indexOf(emptySale))
    .reduce((minimum, current) => Decimal.min(minimum, current));
}

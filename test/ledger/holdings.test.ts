import type {Movement} from '@ledger/entities';
import {getSellableQuantity, replayTrades} from '@ledger/holdings';
import {getAveragePrice, getCostBasis, getEstimate} from '@ledger/valuation';
import {buildTrade} from '../support/builders';

function buildMarchFields(day: number) {
  return {occurredAt: `2027-03-${String(day).padStart(2, '0')}T12:00:00+01:00`};
}

function buildBuy(
  quantity: string,
  unitPrice: string,
  fields?: Partial<Movement>,
) {
  return buildTrade('crypto_buy', quantity, unitPrice, fields);
}

function buildSale(
  quantity: string,
  unitPrice: string,
  fields?: Partial<Movement>,
) {
  return buildTrade('crypto_sell', quantity, unitPrice, fields);
}

describe('a position', () => {
  it('leaves the fee out of the cost basis', () => {
    const position = replayTrades([buildBuy('0.5', '1000', {fee: 2_00})]);
    expect([getAveragePrice(position), getCostBasis(position)]).toEqual([
      '1000',
      500_00,
    ]);
  });

  it('shows no gain at a manual price equal to a tiny purchase price', () => {
    const position = replayTrades([buildBuy('5000000', '0.0000126')]);
    expect(getEstimate(position, '0.0000126')).toMatchObject({
      value: 63_00,
      gain: 0,
    });
  });

  it('does not round the average before multiplying', () => {
    expect(getCostBasis(replayTrades([buildBuy('3', '3.333333')]))).toBe(10_00);
  });

  it('has no cost basis and no average once everything is sold', () => {
    const position = replayTrades([
      buildBuy('1', '408'),
      buildBuy('2', '400'),
      buildSale('3', '500'),
    ]);
    expect([
      position.quantity,
      getCostBasis(position),
      getAveragePrice(position),
    ]).toEqual(['0', 0, null]);
  });

  it('averages all buys of the current holding, sold units included', () => {
    const position = replayTrades([
      buildBuy('2', '100'),
      buildSale('1', '150'),
      buildBuy('1', '400'),
    ]);
    expect([getAveragePrice(position), getCostBasis(position)]).toEqual([
      '200',
      400_00,
    ]);
  });

  it('restarts the average after the holding stood at zero', () => {
    const position = replayTrades([
      buildBuy('1', '20000'),
      buildSale('1', '30000'),
      buildBuy('1', '60000'),
    ]);
    expect([getAveragePrice(position), getCostBasis(position)]).toEqual([
      '60000',
      60000_00,
    ]);
  });

  it('sells 0.3 after buying 0.1 and 0.2', () => {
    const trades = [
      buildBuy('0.1', '100'),
      buildBuy('0.2', '100'),
      buildSale('0.3', '100'),
    ];
    expect(replayTrades(trades).quantity).toBe('0');
  });

  it('counts an opening holding as a buy', () => {
    const trades = [
      buildTrade('crypto_opening', '1', '100'),
      buildBuy('1', '300'),
    ];
    expect(getAveragePrice(replayTrades(trades))).toBe('200');
  });

  it('orders trades by instant, not by their local time', () => {
    const sale = buildSale('1', '100', {
      occurredAt: '2027-03-09T20:00:00-08:00',
    });
    const buy = buildBuy('1', '100', {occurredAt: '2027-03-10T09:00:00+08:00'});
    expect(replayTrades([sale, buy]).quantity).toBe('0');
  });
});

describe('getSellableQuantity', () => {
  const sale = buildSale('0.75', '100', buildMarchFields(10));
  const trades = [
    buildBuy('1', '100', buildMarchFields(5)),
    sale,
    buildBuy('2', '100', buildMarchFields(12)),
  ];

  it.each([
    ['nothing before the first buy', 1, '0'],
    ['only what a later sale leaves', 7, '0.25'],
    ['everything after the last trade', 13, '2.25'],
  ])('offers %s', (_description, day, expected) => {
    expect(
      getSellableQuantity(trades, {
        id: 'new',
        ...buildMarchFields(day),
      }).toFixed(),
    ).toBe(expected);
  });

  it('leaves out the sale being edited', () => {
    expect(getSellableQuantity(trades, sale).toFixed()).toBe('1');
  });
});

import fc from 'fast-check';
import {Decimal} from '@ledger/decimal';
import {
  calculateTradeAmount,
  calculateUnitPrice,
  getMarketValue,
} from '@ledger/trades';

describe('calculateTradeAmount', () => {
  it.each([
    ['0.5', '1000', 500_00],
    ['1.005', '1', 1_01],
    ['5000000', '0.0000126', 63_00],
    ['3', '3.333333', 10_00],
  ])('prices %s at %s as %i hundredths', (quantity, unitPrice, value) => {
    expect(calculateTradeAmount(quantity, unitPrice)).toEqual({
      ok: true,
      value,
    });
  });

  it('rejects an amount below 0.01', () => {
    expect(calculateTradeAmount('0.00000001', '100')).toEqual({
      ok: false,
      reason: 'tradeAmountTooSmall',
    });
  });

  it('rejects an amount above 999,999,999.99', () => {
    expect(calculateTradeAmount('1000', '1000000')).toEqual({
      ok: false,
      reason: 'tradeAmountTooLarge',
    });
  });
});

describe('calculateUnitPrice', () => {
  it('returns the shortest price that reproduces the total', () => {
    expect(calculateUnitPrice('3', 10_00)).toEqual({ok: true, value: '3.333'});
  });

  it('says so when 12 decimals cannot reproduce the total', () => {
    expect(calculateUnitPrice('700000000000000', 10_00)).toEqual({
      ok: false,
      reason: 'totalNotReproducible',
    });
  });

  it('reproduces any total for a quantity of up to a million', () => {
    const quantities = fc
      .integer({min: 1000, max: 1e14})
      .map(units => new Decimal(units).div(1e8).toFixed());
    fc.assert(
      fc.property(
        quantities,
        fc.integer({min: 1, max: 99_999_999_999}),
        (quantity, total) => {
          const result = calculateUnitPrice(quantity, total);
          expect(result.ok && getMarketValue(quantity, result.value)).toBe(
            total,
          );
        },
      ),
      {seed: 2},
    );
  });
});

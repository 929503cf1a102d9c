import fc from 'fast-check';
import {
  getPercentShares,
  sumAmounts,
  toHundredths,
  toMajorUnits,
} from '@ledger/money';

it('rounds half up where a double would round down', () => {
  expect(toHundredths('1.005')).toBe(1_01);
});

it.each([
  [0, '0.00'],
  [5, '0.05'],
  [-1_50, '-1.50'],
  [Number.MAX_SAFE_INTEGER, '90071992547409.91'],
])('writes %i hundredths as %s', (amount, expected) => {
  expect(toMajorUnits(amount)).toBe(expected);
});

it('throws instead of returning an inexact sum', () => {
  expect(() => sumAmounts([Number.MAX_SAFE_INTEGER, 1])).toThrow(RangeError);
});

describe('getPercentShares', () => {
  it('gives the unassigned percent to the largest remainder', () => {
    expect(getPercentShares([3482_16, 4350_00, 2161_70, 5200_00])).toEqual([
      23, 29, 14, 34,
    ]);
  });

  it('gives no share to a negative amount', () => {
    expect(getPercentShares([-500, 100, 300])).toEqual([0, 25, 75]);
  });

  it('gives zeros when nothing is positive', () => {
    expect(getPercentShares([0, -5])).toEqual([0, 0]);
  });

  it('always sums to 100', () => {
    const amounts = fc.array(fc.integer({min: 1, max: 1e14}), {
      minLength: 1,
      maxLength: 12,
    });
    fc.assert(
      fc.property(amounts, values => {
        expect(sumAmounts(getPercentShares(values))).toBe(100);
      }),
      {seed: 1},
    );
  });
});

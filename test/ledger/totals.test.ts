import {getBalanceEffect} from '@ledger/movementTypes';
import {
  assertTotalsInRange,
  getCashFlow,
  getZoneInflow,
  getZoneTotal,
} from '@ledger/totals';
import {buildMovement} from '../support/builders';

it.each([
  ['income', 100],
  ['expense', -100],
  ['refund', 100],
  ['adjust_in', 100],
  ['adjust_out', -100],
  ['save_in', -100],
  ['save_out', 100],
  ['save_opening', 0],
  ['crypto_opening', 0],
  ['invest_in', -100],
  ['invest_out', 100],
  ['invest_opening', 0],
] as const)('a %s of 100 changes the balance by %i', (type, expected) => {
  expect(getBalanceEffect({type, amount: 100, fee: null})).toBe(expected);
});

it('takes a buy and its fee from the balance', () => {
  expect(
    getBalanceEffect({type: 'crypto_buy', amount: 500_00, fee: 2_00}),
  ).toBe(-502_00);
});

it('lowers the balance for a sale whose fee exceeds its amount', () => {
  expect(getBalanceEffect({type: 'crypto_sell', amount: 1_00, fee: 2_00})).toBe(
    -1_00,
  );
});

it('counts a refund against expenses, not as income', () => {
  const movements = [
    buildMovement('expense', 110_00),
    buildMovement('refund', 100_00),
  ];
  expect(getCashFlow(movements)).toEqual({
    income: 0,
    expenses: 10_00,
    net: -10_00,
  });
});

it('counts transfers and adjustments as neither income nor expenses', () => {
  const movements = [
    buildMovement('save_in', 5_00),
    buildMovement('invest_out', 7_00),
    buildMovement('adjust_in', 9_00),
  ];
  expect(getCashFlow(movements)).toEqual({income: 0, expenses: 0, net: 0});
});

describe('an opening amount', () => {
  const movements = [
    buildMovement('save_opening', 500_00),
    buildMovement('save_in', 300_00),
    buildMovement('save_out', 100_00),
  ];

  it("counts in its zone's total", () => {
    expect(getZoneTotal(movements, 'savings')).toBe(700_00);
  });

  it('does not count as savings added', () => {
    expect(getZoneInflow(movements, 'savings')).toBe(200_00);
  });
});

it('rejects amounts that sum past 2^53, even if they cancel out', () => {
  const sums = [
    buildMovement('income', 2 ** 52),
    buildMovement('expense', 2 ** 52),
  ];
  expect(() => assertTotalsInRange(sums)).toThrow('totalTooLarge');
});

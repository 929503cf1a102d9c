import {replayTrades} from '@ledger/holdings';
import {
  getMonthEndPosition,
  replayTimeline,
  rewindTimeline,
} from '@ledger/positionTimeline';
import {getCostBasis} from '@ledger/valuation';
import {buildMonthFields, buildTrade} from '../support/builders';

const JANUARY = buildMonthFields('2027-01');
const FEBRUARY = buildMonthFields('2027-02');
const MARCH = buildMonthFields('2027-03');

it('rewinds a sale and a buy to the position before them', () => {
  const latestTrades = [
    buildTrade('crypto_sell', '1', '150', FEBRUARY),
    buildTrade('crypto_buy', '1', '400', MARCH),
  ];
  const current = replayTrades([
    buildTrade('crypto_buy', '2', '100', JANUARY),
    ...latestTrades,
  ]);

  expect(rewindTimeline(current, latestTrades)?.initial).toEqual({
    quantity: '2',
    boughtQuantity: '2',
    boughtAmount: 200_00,
  });
});

it('cannot rewind past a sale of the whole holding', () => {
  const latestTrades = [
    buildTrade('crypto_sell', '2', '150', FEBRUARY),
    buildTrade('crypto_buy', '1', '400', MARCH),
  ];
  const current = replayTrades([
    buildTrade('crypto_buy', '2', '100', JANUARY),
    ...latestTrades,
  ]);

  expect(rewindTimeline(current, latestTrades)).toBeNull();
});

it.each([
  ['2026-12', 0],
  ['2027-01', 200_00],
  ['2027-02', 200_00],
  ['2027-03', 100_00],
])(
  'after buying 2 at 100 in January and selling 1 in March, the cost basis for %s is %i',
  (month, expected) => {
    const timeline = replayTimeline([
      buildTrade('crypto_sell', '1', '150', MARCH),
      buildTrade('crypto_buy', '2', '100', JANUARY),
    ]);

    expect(getCostBasis(getMonthEndPosition(timeline, month))).toBe(expected);
  },
);

it("counts a buy dated in the next month that precedes this month's sale", () => {
  const timeline = replayTimeline([
    buildTrade('crypto_buy', '2', '100', {
      occurredAt: '2027-02-01T00:30:00+09:00',
    }),
    buildTrade('crypto_sell', '1', '100', {
      occurredAt: '2027-01-31T20:00:00-05:00',
    }),
  ]);

  expect(getMonthEndPosition(timeline, '2027-01').quantity).toBe('1');
});

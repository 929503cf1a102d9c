import type {Movement} from '@ledger/entities';
import {loadHubSummary} from '@services/hub';
import {
  buildAsset,
  buildGoal,
  buildMovement,
  buildTrade,
} from '../support/builders';
import {createTestDependencies} from '../support/testDependencies';

async function loadSummary(movements: Movement[], today = '2027-03-14') {
  const ledger = {
    goals: [buildGoal({archived: true})],
    assets: [buildAsset(), buildAsset({id: 'eth', symbol: 'ETH'})],
    movements,
  };
  return loadHubSummary(await createTestDependencies({ledger}), today);
}

it('counts an archived goal in the savings tile', async () => {
  const {zoneTotals} = await loadSummary([buildMovement('save_in', 300_00)]);
  expect(zoneTotals.savings).toBe(300_00);
});

it('sums the rounded cost bases, so the crypto tile equals its rows', async () => {
  const trades = ['btc', 'eth'].flatMap(assetId => [
    buildTrade('crypto_buy', '3', '3.333333', {assetId}),
    buildTrade('crypto_sell', '2', '5', {assetId}),
  ]);
  expect((await loadSummary(trades)).zoneTotals.crypto).toBe(2 * 3_33);
});

it('starts the month at local midnight', async () => {
  const movements = [
    buildMovement('income', 1_00, {occurredAt: '2027-01-31T23:59:00+01:00'}),
    buildMovement('income', 2_00, {occurredAt: '2027-02-01T00:00:00+01:00'}),
  ];
  expect(
    (await loadSummary(movements, '2027-02-04')).monthCashFlow.income,
  ).toBe(2_00);
});

it.each([
  ['2026-12-15', 1],
  ['2026-12-14', 0],
])(
  'seen on 14 March, a repeat first made on %s gives %i chips',
  async (date, chipCount) => {
    const movements = [
      buildMovement('expense', 3_80, {occurredAt: `${date}T08:00:00+01:00`}),
      buildMovement('expense', 3_80),
    ];
    expect((await loadSummary(movements)).repeatedMovements).toHaveLength(
      chipCount,
    );
  },
);

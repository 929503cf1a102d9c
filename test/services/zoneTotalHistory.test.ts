import fc from 'fast-check';
import {addIsoMonths} from '@ledger/dates';
import type {Movement} from '@ledger/entities';
import {getMonthEndPosition, replayTimeline} from '@ledger/positionTimeline';
import {getCostBasis} from '@ledger/valuation';
import {loadHubSummary} from '@services/hub';
import type {Repository} from '@services/repository';
import {loadZoneTotalHistory} from '@services/zoneTotalHistory';
import {
  buildMonthFields,
  buildMovement,
  buildTrade,
  buildZoneRecords,
} from '../support/builders';
import {openSqliteRepository} from '../support/sqlite';
import {createTestDependencies} from '../support/testDependencies';

const CURRENT_MONTH = '2027-03';

function createDependencies(movements: Movement[], repository?: Repository) {
  return createTestDependencies({
    repository,
    ledger: {
      ...buildZoneRecords(),
      movements,
    },
  });
}

async function loadHistory(movements: Movement[], lastMonth = CURRENT_MONTH) {
  return loadZoneTotalHistory(
    await createDependencies(movements),
    lastMonth,
    CURRENT_MONTH,
  );
}

it('is empty without any movement', async () => {
  expect(await loadHistory([])).toEqual([]);
});

it("gives each month's closing total from the first movement on", async () => {
  const history = await loadHistory([
    buildMovement('income', 1000_00, buildMonthFields('2027-01')),
    buildMovement('expense', 300_00, buildMonthFields('2027-03')),
  ]);

  expect(history.map(({month, total}) => [month, total])).toEqual([
    ['2027-01', 1000_00],
    ['2027-02', 1000_00],
    ['2027-03', 700_00],
  ]);
});

it('carries older movements into the first of twelve months', async () => {
  const history = await loadHistory([
    buildMovement('income', 1000_00, buildMonthFields('2020-01')),
  ]);

  expect(history[0]).toMatchObject({month: '2026-04', total: 1000_00});
});

it('leaves later movements out of an earlier year', async () => {
  const history = await loadHistory(
    [
      buildMovement('income', 1000_00, buildMonthFields('2026-03')),
      buildTrade('crypto_buy', '1', '100', {
        ...buildMonthFields('2026-08'),
        fee: 2_00,
      }),
    ],
    '2026-03',
  );

  expect(history).toMatchObject([{month: '2026-03', total: 1000_00}]);
});

it('loses only the fee when money moves between zones', async () => {
  const february = buildMonthFields('2027-02');
  const [februaryEnd] = await loadHistory([
    buildMovement('income', 1000_00, february),
    buildMovement('save_in', 300_00, february),
    buildMovement('invest_in', 100_00, february),
    buildTrade('crypto_buy', '0.5', '1000', {...february, fee: 2_00}),
    buildMovement('save_out', 300_00, buildMonthFields('2027-03')),
  ]);

  expect(februaryEnd).toEqual({
    month: '2027-02',
    zoneTotals: {
      balance: 98_00,
      savings: 300_00,
      crypto: 500_00,
      investments: 100_00,
    },
    total: 998_00,
  });
});

it('keeps the cost basis of a holding that was later sold out', async () => {
  const history = await loadHistory([
    buildTrade('crypto_buy', '1', '20000', buildMonthFields('2025-01')),
    buildTrade('crypto_sell', '1', '30000', buildMonthFields('2027-02')),
    buildTrade('crypto_buy', '1', '60000', buildMonthFields('2027-03')),
  ]);

  expect(history.slice(-3).map(({zoneTotals}) => zoneTotals.crypto)).toEqual([
    20_000_00, 0, 60_000_00,
  ]);
});

it("ends at the Hub's totals, even with a movement dated next month", async () => {
  const dependencies = await createDependencies(
    [
      buildMovement('income', 1000_00),
      buildTrade('crypto_buy', '1', '100', {
        occurredAt: '2027-04-01T09:00:00+02:00',
      }),
    ],
    await openSqliteRepository(),
  );

  const [march] = await loadZoneTotalHistory(
    dependencies,
    CURRENT_MONTH,
    CURRENT_MONTH,
  );

  const hub = await loadHubSummary(dependencies, '2027-03-31');
  expect(march?.zoneTotals).toEqual(hub.zoneTotals);
});

it('reads no older trades of an asset that stayed held', async () => {
  const dependencies = await createDependencies([
    buildTrade('crypto_buy', '2', '100', buildMonthFields('2020-01')),
    buildTrade('crypto_sell', '1', '150', buildMonthFields('2027-01')),
  ]);
  const listTrades = jest.fn();
  const repository: Repository = {
    ...dependencies.repository,
    read: callback =>
      dependencies.repository.read(reader =>
        callback({
          ...reader,
          listTrades: listTrades.mockImplementation(reader.listTrades),
        }),
      ),
  };

  await loadZoneTotalHistory(
    {...dependencies, repository},
    CURRENT_MONTH,
    CURRENT_MONTH,
  );

  expect(listTrades.mock.calls).toEqual([['btc', '2026-04-01']]);
});

/** Trades around 18 month boundaries, in offsets that reorder their dates. */
const tradesArbitrary = fc
  .array(
    fc.record({
      monthsBack: fc.integer({min: 1, max: 18}),
      isBeforeBoundary: fc.boolean(),
      offset: fc.constantFrom('-11:00', '+00:00', '+14:00'),
      quantityChange: fc
        .integer({min: -4, max: 6})
        .filter(change => change !== 0),
      unitPrice: fc.constantFrom('3.333333', '100', '0.07'),
    }),
    {minLength: 1, maxLength: 25, size: 'max'},
  )
  .map(drafts => {
    const timeline = drafts
      .map(({monthsBack, isBeforeBoundary, offset, ...draft}) => {
        const boundary = Date.parse(
          `${addIsoMonths(CURRENT_MONTH, -monthsBack)}-01T00:00:00Z`,
        );
        const wallClock = new Date(boundary - (isBeforeBoundary ? 60_000 : 0))
          .toISOString()
          .slice(0, 19);
        return {...draft, occurredAt: wallClock + offset};
      })
      .sort(
        (left, right) =>
          Date.parse(left.occurredAt) - Date.parse(right.occurredAt),
      );
    let heldQuantity = 0;
    return timeline.map(({quantityChange, unitPrice, occurredAt}) => {
      const change =
        heldQuantity === 0
          ? Math.abs(quantityChange)
          : Math.max(quantityChange, -heldQuantity);
      heldQuantity += change;
      return buildTrade(
        change > 0 ? 'crypto_buy' : 'crypto_sell',
        String(Math.abs(change)),
        unitPrice,
        {occurredAt},
      );
    });
  });

it('matches a replay of every trade at each month end', async () => {
  await fc.assert(
    fc.asyncProperty(tradesArbitrary, async trades => {
      const history = await loadHistory(trades);

      const timeline = replayTimeline(trades);
      expect(history.map(({zoneTotals}) => zoneTotals.crypto)).toEqual(
        history.map(({month}) =>
          getCostBasis(getMonthEndPosition(timeline, month)),
        ),
      );
    }),
    {seed: 5, numRuns: 150},
  );
});

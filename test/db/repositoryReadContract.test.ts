import type {Repository} from '@services/repository';
import {buildCategories, buildMovement, buildTrade} from '../support/builders';
import {listIds, REPOSITORY_FACTORIES, storeLedger} from './contractSupport';

const MARCH = {from: '2027-03-01', to: '2027-03-31'};

describe.each(REPOSITORY_FACTORIES)('%s', (_name, openRepository) => {
  let repository: Repository;

  beforeEach(async () => {
    repository = await openRepository();
  });

  it('lists by local date, then instant, then entry order', async () => {
    await storeLedger(repository, [
      buildMovement('income', 1, {
        id: 'latestDate',
        occurredAt: '2027-03-11T00:30:00+13:00',
      }),
      buildMovement('income', 1, {
        id: 'laterInstant',
        occurredAt: '2027-03-10T10:00:00-08:00',
      }),
      buildMovement('income', 1, {id: 'enteredFirst'}),
      buildMovement('income', 1, {id: 'enteredSecond'}),
    ]);
    expect(await listIds(repository)).toEqual([
      'latestDate',
      'laterInstant',
      'enteredSecond',
      'enteredFirst',
    ]);
  });

  it.each([
    ['cafe', ['accented']],
    ['ΚΑΦΕΣ', ['greek']],
    ['%', ['percent']],
    ['_', []],
  ])('finds the notes that contain "%s"', async (searchText, expected) => {
    await storeLedger(repository, [
      buildMovement('expense', 1, {id: 'accented', note: 'CAFÉ con leche'}),
      buildMovement('expense', 1, {id: 'greek', note: 'Καφές'}),
      buildMovement('expense', 1, {id: 'percent', note: '100% wool'}),
      buildMovement('expense', 1),
    ]);
    expect(await listIds(repository, {searchText})).toEqual(expected);
  });

  it('sums a range that starts and ends inside a month', async () => {
    const dates = [
      '2027-01-14',
      '2027-01-15',
      '2027-02-10',
      '2027-03-05',
      '2027-03-06',
    ];
    await storeLedger(
      repository,
      dates.map((date, index) =>
        buildMovement('expense', 10 ** index, {
          occurredAt: `${date}T12:00:00+01:00`,
        }),
      ),
    );
    const range = {from: '2027-01-15', to: '2027-03-05'};
    expect(
      await repository.read(reader => reader.sumMovements({range})),
    ).toEqual([
      {
        type: 'expense',
        referenceId: 'groceries',
        amount: 1110,
        fee: 0,
        movementCount: 3,
      },
    ]);
  });

  it("lists an asset's trades from a date, in entry order", async () => {
    const trades = ['12', '09', '10'].map(day =>
      buildTrade('crypto_buy', '1', '5', {
        id: day,
        occurredAt: `2027-03-${day}T12:00:00+01:00`,
      }),
    );
    await storeLedger(repository, trades);
    const listed = await repository.read(reader =>
      reader.listTrades('btc', '2027-03-10'),
    );
    expect(listed.map(({id}) => id)).toEqual(['12', '10']);
  });

  it('reports the dates of the earliest and the latest movement', async () => {
    await storeLedger(repository, [
      buildMovement('income', 1),
      buildMovement('income', 1, {occurredAt: '2025-06-01T12:00:00+02:00'}),
    ]);
    expect(
      await repository.read(reader => reader.getMovementDateRange()),
    ).toEqual({from: '2025-06-01', to: '2027-03-10'});
  });

  it('lists repeats of the same category, amount and note, most repeated first', async () => {
    const buildRepeats = (count: number, amount: number, note: string | null) =>
      Array.from({length: count}, () =>
        buildMovement('expense', amount, {note}),
      );
    await storeLedger(repository, [
      ...buildRepeats(2, 950_00, null),
      ...buildRepeats(3, 3_80, 'Coffee'),
      ...buildRepeats(1, 3_80, 'Tea'),
    ]);
    expect(
      await repository.read(reader => reader.listRepeatedMovements(MARCH, 4)),
    ).toEqual([
      {
        type: 'expense',
        categoryId: 'groceries',
        amount: 3_80,
        note: 'Coffee',
        movementCount: 3,
      },
      {
        type: 'expense',
        categoryId: 'groceries',
        amount: 950_00,
        note: null,
        movementCount: 2,
      },
    ]);
  });

  it('lists no repeat in an archived category', async () => {
    const categories = buildCategories().map(category => ({
      ...category,
      archived: category.id === 'groceries',
    }));
    await storeLedger(
      repository,
      [buildMovement('expense', 1), buildMovement('expense', 1)],
      {categories},
    );
    expect(
      await repository.read(reader => reader.listRepeatedMovements(MARCH, 4)),
    ).toEqual([]);
  });
});

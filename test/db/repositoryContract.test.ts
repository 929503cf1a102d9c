import type {
  LedgerSnapshot,
  Movement,
  ReminderSchedule,
} from '@ledger/entities';
import type {MovementFilter} from '@ledger/movementFilter';
import type {Repository} from '@services/repository';
import {writeSnapshot} from '@services/snapshot';
import {createMemoryRepository} from '../fakes/memoryRepository';
import {
  buildAsset,
  buildCategories,
  buildGoal,
  buildLedger,
  buildMovement,
  buildTrade,
  buildZoneRecords,
} from '../support/builders';
import {readSnapshot} from '../support/snapshot';
import {openSqliteRepository} from '../support/sqlite';

const MARCH = {from: '2027-03-01', to: '2027-03-31'};

describe.each([
  ['the SQLite repository', () => openSqliteRepository()],
  ['the in-memory fake', async () => createMemoryRepository()],
])('%s', (_name, openRepository) => {
  let repository: Repository;

  beforeEach(async () => {
    repository = await openRepository();
  });

  async function storeLedger(
    movements: Movement[],
    records: Partial<LedgerSnapshot> = {},
  ) {
    const ledger = buildLedger({
      ...buildZoneRecords(),
      movements,
      ...records,
    });
    await repository.write(writer => writeSnapshot(writer, ledger));
    return ledger;
  }

  async function listIds(filter: MovementFilter = {}) {
    const page = await repository.read(reader =>
      reader.listMovements(filter, {limit: 50}),
    );
    return page.movements.map(({id}) => id);
  }

  it('returns every field as it was written', async () => {
    const ledger = await storeLedger(
      [
        buildTrade('crypto_buy', '123456789012345.12345678', '0.000000000001', {
          fee: 0,
        }),
        buildMovement('income', 999999999_99, {
          note: "Καφές 🙂 '); DROP TABLE movements; --",
        }),
      ],
      {
        goals: [
          buildGoal({name: '007', deadline: '2027-09-30', archived: true}),
        ],
      },
    );
    expect(await repository.read(readSnapshot)).toEqual(ledger);
  });

  it('discards a write whose callback rejects', async () => {
    const ledger = await storeLedger([buildMovement('income', 1_00)]);
    const write = repository.write(async writer => {
      await writer.deleteAll();
      throw new Error('interrupted');
    });
    await expect(write).rejects.toThrow('interrupted');
    expect(await repository.read(readSnapshot)).toEqual(ledger);
  });

  it('hides an open transaction from a concurrent read', async () => {
    await storeLedger([]);
    const write = repository.write(async writer => {
      await writer.insertMovements([buildMovement('income', 1_00)]);
      await new Promise(resolve => setTimeout(resolve, 0));
      throw new Error('interrupted');
    });
    const [, read] = await Promise.allSettled([write, listIds()]);
    expect(read).toEqual({status: 'fulfilled', value: []});
  });

  it('rejects a movement that refers to no record', async () => {
    await storeLedger([]);
    const movement = buildMovement('save_in', 1_00, {goalId: 'absent'});
    await expect(
      repository.write(writer => writer.insertMovements([movement])),
    ).rejects.toThrow(/foreign key/i);
  });

  it('rejects deleting a goal that has movements', async () => {
    await storeLedger([buildMovement('save_in', 1_00)]);
    await expect(
      repository.write(writer =>
        writer.deleteRecord({kind: 'goal', id: 'trip'}),
      ),
    ).rejects.toThrow(/foreign key/i);
  });

  it('rejects a second asset with the same symbol', async () => {
    await storeLedger([]);
    await expect(
      repository.write(writer => writer.putAsset(buildAsset({id: 'other'}))),
    ).rejects.toThrow(/unique/i);
  });

  it('rejects a category name that differs in case only', async () => {
    await storeLedger([]);
    const category = {...buildCategories()[0]!, id: 'other', name: 'SALARY'};
    await expect(
      repository.write(writer => writer.putCategory(category)),
    ).rejects.toThrow(/unique/i);
  });

  it('lists by local date, then instant, then entry order', async () => {
    await storeLedger([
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
    expect(await listIds()).toEqual([
      'latestDate',
      'laterInstant',
      'enteredSecond',
      'enteredFirst',
    ]);
  });

  it('keeps the entry order of an updated movement', async () => {
    const first = buildMovement('income', 1, {id: 'first'});
    await storeLedger([first, buildMovement('income', 1, {id: 'second'})]);
    await repository.write(writer =>
      writer.updateMovement({...first, amount: 2}),
    );
    expect(await listIds()).toEqual(['second', 'first']);
  });

  it.each([
    ['cafe', ['accented']],
    ['ΚΑΦΕΣ', ['greek']],
    ['%', ['percent']],
    ['_', []],
  ])('finds the notes that contain "%s"', async (searchText, expected) => {
    await storeLedger([
      buildMovement('expense', 1, {id: 'accented', note: 'CAFÉ con leche'}),
      buildMovement('expense', 1, {id: 'greek', note: 'Καφές'}),
      buildMovement('expense', 1, {id: 'percent', note: '100% wool'}),
      buildMovement('expense', 1),
    ]);
    expect(await listIds({searchText})).toEqual(expected);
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
    await storeLedger(trades);
    const listed = await repository.read(reader =>
      reader.listTrades('btc', '2027-03-10'),
    );
    expect(listed.map(({id}) => id)).toEqual(['12', '10']);
  });

  it('reports the dates of the earliest and the latest movement', async () => {
    await storeLedger([
      buildMovement('income', 1),
      buildMovement('income', 1, {occurredAt: '2025-06-01T12:00:00+02:00'}),
    ]);
    expect(
      await repository.read(reader => reader.getMovementDateRange()),
    ).toEqual({from: '2025-06-01', to: '2027-03-10'});
  });

  it('has no sum for a type whose last movement was deleted', async () => {
    await storeLedger([buildMovement('save_in', 1_00)]);
    await repository.write(writer =>
      writer.deleteMovementsByReference({kind: 'goal', id: 'trip'}),
    );
    expect(await repository.read(reader => reader.sumMovements({}))).toEqual(
      [],
    );
  });

  it('lists repeats of the same category, amount and note, most repeated first', async () => {
    const buildRepeats = (count: number, amount: number, note: string | null) =>
      Array.from({length: count}, () =>
        buildMovement('expense', amount, {note}),
      );
    await storeLedger([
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
      [buildMovement('expense', 1), buildMovement('expense', 1)],
      {categories},
    );
    expect(
      await repository.read(reader => reader.listRepeatedMovements(MARCH, 4)),
    ).toEqual([]);
  });

  it('deletes the position together with its asset', async () => {
    await storeLedger([]);
    await repository.write(writer =>
      writer.deleteRecord({kind: 'asset', id: 'btc'}),
    );
    expect((await repository.read(reader => reader.getPositions())).size).toBe(
      0,
    );
  });

  describe('reminder schedules', () => {
    function storeSchedules(...days: number[]) {
      const schedules = days.map((day): ReminderSchedule => ({
        kind: 'daily',
        notificationId: `daily-${day}`,
        nextFire: `2027-03-${day}T19:00:00.000Z`,
      }));
      return repository.write(writer =>
        writer.replaceReminderSchedules(schedules),
      );
    }

    const listSchedules = () =>
      repository.read(reader => reader.listReminderSchedules());

    it('replace the stored ones', async () => {
      await storeSchedules(14);

      await storeSchedules(15);

      expect(await listSchedules()).toEqual([
        {
          kind: 'daily',
          notificationId: 'daily-15',
          nextFire: '2027-03-15T19:00:00.000Z',
        },
      ]);
    });

    it('are listed earliest first', async () => {
      await storeSchedules(16, 15);

      expect(await listSchedules()).toMatchObject([
        {notificationId: 'daily-15'},
        {notificationId: 'daily-16'},
      ]);
    });
  });

  it.each(['{"currency":"JPY"}', null])(
    'replaces the pending settings with %s',
    async json => {
      await repository.write(writer => writer.setPendingSettings('{}'));
      await repository.write(writer => writer.setPendingSettings(json));
      expect(await repository.read(reader => reader.getPendingSettings())).toBe(
        json,
      );
    },
  );
});

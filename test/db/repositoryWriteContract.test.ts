import type {ReminderSchedule} from '@ledger/entities';
import type {Repository} from '@services/repository';
import {
  buildAsset,
  buildCategories,
  buildGoal,
  buildMovement,
  buildTrade,
} from '../support/builders';
import {readSnapshot} from '../support/snapshot';
import {listIds, REPOSITORY_FACTORIES, storeLedger} from './contractSupport';

describe.each(REPOSITORY_FACTORIES)('%s', (_name, openRepository) => {
  let repository: Repository;

  beforeEach(async () => {
    repository = await openRepository();
  });

  it('returns every field as it was written', async () => {
    const ledger = await storeLedger(
      repository,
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
    const ledger = await storeLedger(repository, [
      buildMovement('income', 1_00),
    ]);
    const write = repository.write(async writer => {
      await writer.deleteAll();
      throw new Error('interrupted');
    });
    await expect(write).rejects.toThrow('interrupted');
    expect(await repository.read(readSnapshot)).toEqual(ledger);
  });

  it('hides an open transaction from a concurrent read', async () => {
    await storeLedger(repository, []);
    const write = repository.write(async writer => {
      await writer.insertMovements([buildMovement('income', 1_00)]);
      await new Promise(resolve => setTimeout(resolve, 0));
      throw new Error('interrupted');
    });
    const [, read] = await Promise.allSettled([write, listIds(repository)]);
    expect(read).toEqual({status: 'fulfilled', value: []});
  });

  it('rejects a movement that refers to no record', async () => {
    await storeLedger(repository, []);
    const movement = buildMovement('save_in', 1_00, {goalId: 'absent'});
    await expect(
      repository.write(writer => writer.insertMovements([movement])),
    ).rejects.toThrow(/foreign key/i);
  });

  it('rejects deleting a goal that has movements', async () => {
    await storeLedger(repository, [buildMovement('save_in', 1_00)]);
    await expect(
      repository.write(writer =>
        writer.deleteRecord({kind: 'goal', id: 'trip'}),
      ),
    ).rejects.toThrow(/foreign key/i);
  });

  it('rejects a second asset with the same symbol', async () => {
    await storeLedger(repository, []);
    await expect(
      repository.write(writer => writer.putAsset(buildAsset({id: 'other'}))),
    ).rejects.toThrow(/unique/i);
  });

  it('rejects a category name that differs in case only', async () => {
    await storeLedger(repository, []);
    const category = {...buildCategories()[0]!, id: 'other', name: 'SALARY'};
    await expect(
      repository.write(writer => writer.putCategory(category)),
    ).rejects.toThrow(/unique/i);
  });

  it('keeps the entry order of an updated movement', async () => {
    const first = buildMovement('income', 1, {id: 'first'});
    await storeLedger(repository, [
      first,
      buildMovement('income', 1, {id: 'second'}),
    ]);
    await repository.write(writer =>
      writer.updateMovement({...first, amount: 2}),
    );
    expect(await listIds(repository)).toEqual(['second', 'first']);
  });

  it('has no sum for a type whose last movement was deleted', async () => {
    await storeLedger(repository, [buildMovement('save_in', 1_00)]);
    await repository.write(writer =>
      writer.deleteMovementsByReference({kind: 'goal', id: 'trip'}),
    );
    expect(await repository.read(reader => reader.sumMovements({}))).toEqual(
      [],
    );
  });

  it('deletes the position together with its asset', async () => {
    await storeLedger(repository, []);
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

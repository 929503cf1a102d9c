import {refreshReminders} from '@hooks/refreshReminders';
import type {Movement} from '@ledger/entities';
import {updateSettings} from '@services/settings';
import {writeSnapshot} from '@services/snapshot';
import {buildGoal, buildLedger, buildMovement} from '../support/builders';
import {ES_MX} from '../support/locales';
import {openSqliteRepository} from '../support/sqlite';
import {
  createTestDependencies,
  type TestDependencies,
  type TestOptions,
} from '../support/testDependencies';

// The clock reads Sunday 14 March 2027, 14:05, and movements default to the 10th.
const NEXT_DAILY_ID = 'daily-2027-03-14';
const NEXT_WEEKLY_ID = 'weekly-2027-03-15';

/** Both reminders are on and permitted, and have been scheduled once. */
async function createScheduledApp(options: TestOptions = {}) {
  const app = await createTestDependencies({
    ...options,
    settings: {reminderEnabled: true, weeklyEnabled: true, ...options.settings},
  });
  app.notifier.permission = 'granted';
  await refreshReminders(app);
  return app;
}

function insertMovement({repository}: TestDependencies, movement: Movement) {
  return repository.write(writer => writer.insertMovements([movement]));
}

function listSchedules({repository}: TestDependencies) {
  return repository.read(reader => reader.listReminderSchedules());
}

function getSummaryBody({notifier}: TestDependencies) {
  return notifier.pending.get(NEXT_WEEKLY_ID)?.body;
}

describe('texts', () => {
  it("asks about today's money moves at 20:00", async () => {
    const {notifier} = await createScheduledApp();

    expect(notifier.pending.get(NEXT_DAILY_ID)).toMatchObject({
      body: "Did you record today's money moves?",
      fireAt: new Date('2027-03-14T20:00'),
      target: {kind: 'daily'},
    });
  });

  it('gives the next summary the dates and figures of its week only', async () => {
    const {notifier} = await createScheduledApp({
      ledger: {
        goals: [buildGoal()],
        movements: [
          buildMovement('income', 999_00, {
            occurredAt: '2027-03-07T23:59:00+01:00',
          }),
          buildMovement('income', 2000_00, {
            occurredAt: '2027-03-08T00:00:00+01:00',
          }),
          buildMovement('expense', 86_40),
          buildMovement('save_in', 300_00),
          buildMovement('expense', 5_00, {
            occurredAt: '2027-03-15T00:00:00+01:00',
          }),
        ],
      },
    });

    expect(notifier.pending.get(NEXT_WEEKLY_ID)).toMatchObject({
      title: 'Your week: 8 Mar – 14 Mar',
      body: 'Income €2,000.00 · Expenses €86.40 · Net result +€1,913.60 · Savings added €300.00',
      target: {kind: 'weekly', range: {from: '2027-03-08', to: '2027-03-14'}},
    });
  });

  it('gives a later summary its own week and no figures', async () => {
    const {notifier} = await createScheduledApp();

    expect(notifier.pending.get('weekly-2027-03-22')).toMatchObject({
      title: 'Weekly summary',
      body: 'See where your money went last week.',
      target: {kind: 'weekly', range: {from: '2027-03-15', to: '2027-03-21'}},
    });
  });

  it('moves the figures to the following summary after a delivery', async () => {
    const app = await createScheduledApp({
      ledger: {movements: [buildMovement('income', 2000_00)]},
    });
    app.clock.setTime('2027-03-15T09:00:05+01:00');
    app.notifier.pending.delete(NEXT_WEEKLY_ID);

    await refreshReminders(app);

    expect(app.notifier.pending.get('weekly-2027-03-22')).toMatchObject({
      title: 'Your week: 15 Mar – 21 Mar',
      body: expect.stringContaining('Income €0.00'),
    });
  });

  it('relabels the figures after a currency change', async () => {
    const app = await createScheduledApp();
    await updateSettings(app, {currency: 'GBP'});

    await refreshReminders(app);

    expect(getSummaryBody(app)).toContain('Income £0.00');
  });

  it('translates pending reminders after a language change', async () => {
    const app = await createScheduledApp();

    await refreshReminders({...app, locale: ES_MX});

    expect(app.notifier.pending.get(NEXT_DAILY_ID)?.body).toBe(
      '¿Ya registraste los movimientos de hoy?',
    );
  });
});

describe('triggers and their records', () => {
  it('stores one record for each of 42 pending triggers in SQLite', async () => {
    const app = await createScheduledApp({
      repository: await openSqliteRepository(),
    });

    const schedules = await listSchedules(app);

    expect(schedules).toHaveLength(42);
    expect(schedules).toEqual(
      [...app.notifier.pending.values()].map(({id, target, fireAt}) => ({
        kind: target.kind,
        notificationId: id,
        nextFire: fireAt.toISOString(),
      })),
    );
  });

  it('leaves only the 12 summaries when the daily reminder is turned off', async () => {
    const app = await createScheduledApp();
    await updateSettings(app, {reminderEnabled: false});

    await refreshReminders(app);

    expect(app.notifier.pending.size).toBe(12);
    expect(await listSchedules(app)).toHaveLength(12);
  });

  it('moves a trigger and its record to a new time', async () => {
    const app = await createScheduledApp();
    await updateSettings(app, {reminderTime: '21:30'});

    await refreshReminders(app);

    expect(app.notifier.pending.get(NEXT_DAILY_ID)?.fireAt).toEqual(
      new Date('2027-03-14T21:30'),
    );
    expect((await listSchedules(app))[0]?.nextFire).toBe(
      '2027-03-14T20:30:00.000Z',
    );
  });

  it("cancels today's 20:00 trigger when the new time has passed", async () => {
    const app = await createScheduledApp();
    await updateSettings(app, {reminderTime: '14:00'});

    await refreshReminders(app);

    expect(app.notifier.pending.has(NEXT_DAILY_ID)).toBe(false);
  });

  it('cancels everything once the permission is withdrawn', async () => {
    const app = await createScheduledApp();
    app.notifier.permission = 'denied';

    await refreshReminders(app);

    expect(app.notifier.pending.size).toBe(0);
    expect(await listSchedules(app)).toEqual([]);
  });

  it('refills the set after ten days without the app', async () => {
    const app = await createScheduledApp();
    app.clock.setTime('2027-03-24T14:05:00+01:00');

    await refreshReminders(app);

    expect(app.notifier.pending.size).toBe(42);
    expect(app.notifier.pending.has('daily-2027-04-22')).toBe(true);
  });

  it('keeps a trigger that the system is ten minutes late to deliver', async () => {
    const app = await createScheduledApp();
    app.clock.setTime('2027-03-14T20:10:00+01:00');

    await refreshReminders(app);

    expect(app.notifier.pending.has(NEXT_DAILY_ID)).toBe(true);
    expect((await listSchedules(app))[0]?.notificationId).toBe(NEXT_DAILY_ID);
  });

  it('deletes the record of a delivered trigger', async () => {
    const app = await createScheduledApp();
    app.clock.setTime('2027-03-14T20:10:00+01:00');
    app.notifier.pending.delete(NEXT_DAILY_ID);

    await refreshReminders(app);

    expect((await listSchedules(app))[0]?.notificationId).toBe(NEXT_WEEKLY_ID);
  });

  it('schedules a trigger again that the system dropped', async () => {
    const app = await createScheduledApp();
    app.notifier.pending.delete(NEXT_DAILY_ID);

    await refreshReminders(app);

    expect(app.notifier.pending.has(NEXT_DAILY_ID)).toBe(true);
  });

  it('restores the records that an import deleted', async () => {
    const app = await createScheduledApp();
    await app.repository.write(writer => writeSnapshot(writer, buildLedger()));

    await refreshReminders(app);

    expect(await listSchedules(app)).toHaveLength(42);
  });

  it('cancels triggers that have no record and are no longer planned', async () => {
    const app = await createScheduledApp();
    await app.repository.write(writer => writeSnapshot(writer, buildLedger()));
    await updateSettings(app, {reminderEnabled: false, weeklyEnabled: false});

    await refreshReminders(app);

    expect(app.notifier.pending.size).toBe(0);
  });
});

describe('cost', () => {
  it('schedules and writes nothing when nothing changed', async () => {
    const app = await createScheduledApp();
    const schedule = jest.spyOn(app.notifier, 'schedule');
    const write = jest.spyOn(app.repository, 'write');

    await refreshReminders(app);

    expect(schedule).not.toHaveBeenCalled();
    expect(write).not.toHaveBeenCalled();
  });

  it('replaces only the next summary after an expense', async () => {
    const app = await createScheduledApp();
    await insertMovement(app, buildMovement('expense', 3_80));
    const schedule = jest.spyOn(app.notifier, 'schedule');

    await refreshReminders(app);

    expect(schedule.mock.calls.map(([{id}]) => id)).toEqual([NEXT_WEEKLY_ID]);
  });

  it('schedules all 42 triggers again in a new process', async () => {
    const app = await createScheduledApp();
    const notifier = {...app.notifier, schedule: jest.fn()};

    await refreshReminders({...app, notifier});

    expect(notifier.schedule).toHaveBeenCalledTimes(42);
  });

  it('schedules each of 30 changed triggers once when two runs overlap', async () => {
    const app = await createScheduledApp();
    await updateSettings(app, {reminderTime: '21:30'});
    const schedule = jest.spyOn(app.notifier, 'schedule');

    await Promise.all([refreshReminders(app), refreshReminders(app)]);

    expect(schedule).toHaveBeenCalledTimes(30);
  });
});

describe('failures', () => {
  const failure = new Error('Simulated failure');

  it('resolves when the database does not open', async () => {
    const app = await createScheduledApp();
    jest.spyOn(app.repository, 'open').mockRejectedValue(failure);

    await expect(refreshReminders(app)).resolves.toBeUndefined();
  });

  it('keeps the triggers when the permission cannot be read', async () => {
    const app = await createScheduledApp();
    jest.spyOn(app.notifier, 'getPermission').mockRejectedValue(failure);

    await refreshReminders(app);

    expect(app.notifier.pending.size).toBe(42);
  });

  it('schedules the other 41 triggers when one is refused', async () => {
    const app = await createScheduledApp();
    await app.notifier.cancelAll();
    jest.spyOn(app.notifier, 'schedule').mockRejectedValueOnce(failure);

    await refreshReminders(app);

    expect(app.notifier.pending.size).toBe(41);
    expect(await listSchedules(app)).toHaveLength(41);
  });

  it('cancels a summary whose stale figures cannot be replaced', async () => {
    const app = await createScheduledApp();
    await insertMovement(app, buildMovement('expense', 3_80));
    jest.spyOn(app.notifier, 'schedule').mockRejectedValueOnce(failure);

    await refreshReminders(app);

    expect(app.notifier.pending.has(NEXT_WEEKLY_ID)).toBe(false);
  });

  it('schedules a refused trigger on the next run', async () => {
    const app = await createScheduledApp();
    await insertMovement(app, buildMovement('expense', 3_80));
    jest.spyOn(app.notifier, 'schedule').mockRejectedValueOnce(failure);
    await refreshReminders(app);

    await refreshReminders(app);

    expect(getSummaryBody(app)).toContain('Expenses €3.80');
  });

  it('removes the figures from the summary when they cannot be read', async () => {
    const app = await createScheduledApp();
    const {repository} = app;
    const sumMovements = () => Promise.reject(failure);

    await refreshReminders({
      ...app,
      repository: {
        ...repository,
        read: callback =>
          repository.read(reader => callback({...reader, sumMovements})),
      },
    });

    expect(getSummaryBody(app)).toBe('See where your money went last week.');
  });
});

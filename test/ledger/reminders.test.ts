import {execFileSync} from 'node:child_process';
import {differenceInCalendarDays, format, getISODay, parseISO} from 'date-fns';
import fc from 'fast-check';
import {
  getWeeklyFigures,
  isAwaitingDelivery,
  planDailyReminders,
  planWeeklySummaries,
  type PlannedReminder,
} from '@ledger/reminders';
import {createInitialSettings, type Settings} from '@ledger/settings';
import {buildMovement, buildTrade} from '../support/builders';
import {EN_GB} from '../support/locales';

function buildSettings(fields: Partial<Settings> = {}): Settings {
  return {
    ...createInitialSettings(EN_GB),
    reminderEnabled: true,
    weeklyEnabled: true,
    ...fields,
  };
}

function getLocalTimes(reminders: PlannedReminder[], count: number): string[] {
  return reminders
    .slice(0, count)
    .map(({fireAt}) => format(fireAt, 'yyyy-MM-dd HH:mm'));
}

/** Jest's time zone is fixed, so the planner runs in a process of its own. */
function planInTimeZone(timeZone: string, settings: Settings, now: string) {
  const script = `JSON.stringify(require('./src/ledger/reminders.ts')
    .planDailyReminders(${JSON.stringify(settings)}, new Date('${now}')))`;
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--print', script],
    {env: {...process.env, TZ: timeZone}, encoding: 'utf8'},
  );
  return JSON.parse(output) as {id: string; fireAt: string}[];
}

describe('planDailyReminders', () => {
  it('plans nothing while the daily reminder is off', () => {
    const settings = buildSettings({reminderEnabled: false});

    expect(planDailyReminders(settings, new Date('2027-03-14T12:00'))).toEqual(
      [],
    );
  });

  it('starts today at 19:59 for a 20:00 reminder', () => {
    const plan = planDailyReminders(
      buildSettings(),
      new Date('2027-03-14T19:59'),
    );

    expect(getLocalTimes(plan, 2)).toEqual([
      '2027-03-14 20:00',
      '2027-03-15 20:00',
    ]);
  });

  it('starts tomorrow at exactly 20:00', () => {
    const plan = planDailyReminders(
      buildSettings(),
      new Date('2027-03-14T20:00'),
    );

    expect(getLocalTimes(plan, 1)).toEqual(['2027-03-15 20:00']);
  });

  it('keeps 09:00 in London when daylight saving ends', () => {
    const settings = buildSettings({reminderTime: '09:00'});

    const plan = planInTimeZone('Europe/London', settings, '2027-10-29T12:00Z');

    expect(plan.slice(0, 2).map(({fireAt}) => fireAt)).toEqual([
      '2027-10-30T08:00:00.000Z',
      '2027-10-31T09:00:00.000Z',
    ]);
  });

  it('keeps 09:00 in Berlin when daylight saving starts', () => {
    const settings = buildSettings({reminderTime: '09:00'});

    const plan = planDailyReminders(settings, new Date('2027-03-26T12:00'));

    expect(plan.slice(0, 2).map(({fireAt}) => fireAt.toISOString())).toEqual([
      '2027-03-27T08:00:00.000Z',
      '2027-03-28T07:00:00.000Z',
    ]);
  });

  it('keeps the id and the local time after a move from Berlin to Tokyo', () => {
    const now = '2027-03-14T06:00Z';

    const [inBerlin] = planDailyReminders(buildSettings(), new Date(now));
    const [inTokyo] = planInTimeZone('Asia/Tokyo', buildSettings(), now);

    expect(inBerlin).toEqual({
      id: 'daily-2027-03-14',
      fireAt: new Date('2027-03-14T19:00Z'),
    });
    expect(inTokyo).toEqual({
      id: 'daily-2027-03-14',
      fireAt: '2027-03-14T11:00:00.000Z',
    });
  });

  it('moves a skipped 02:30 to 03:30 on that day only', () => {
    const settings = buildSettings({reminderTime: '02:30'});

    const plan = planDailyReminders(settings, new Date('2027-03-27T12:00'));

    expect(getLocalTimes(plan, 2)).toEqual([
      '2027-03-28 03:30',
      '2027-03-29 02:30',
    ]);
  });

  it('does not fire a repeated 02:30 a second time', () => {
    const settings = buildSettings({reminderTime: '02:30'});

    const plan = planDailyReminders(
      settings,
      new Date('2027-10-31T02:10+01:00'),
    );

    expect(getLocalTimes(plan, 1)).toEqual(['2027-11-01 02:30']);
  });
});

describe('planWeeklySummaries', () => {
  const wednesday = new Date('2026-03-04T12:00');

  it('plans nothing while the weekly summary is off', () => {
    const settings = buildSettings({weeklyEnabled: false});

    expect(planWeeklySummaries(settings, wednesday)).toEqual([]);
  });

  it('covers 2–8 March when planned on the 4th for Monday the 9th', () => {
    expect(planWeeklySummaries(buildSettings(), wednesday)[0]).toEqual({
      id: 'weekly-2026-03-09',
      fireAt: new Date('2026-03-09T09:00'),
      range: {from: '2026-03-02', to: '2026-03-08'},
    });
  });

  it('leaves out the week that ends on the Sunday on which it fires', () => {
    const [summary] = planWeeklySummaries(
      buildSettings({weeklyDay: 7}),
      wednesday,
    );

    expect(summary?.range).toEqual({from: '2026-02-23', to: '2026-03-01'});
  });

  it('covers Sunday to Saturday when the week starts on Sunday', () => {
    const [summary] = planWeeklySummaries(
      buildSettings({weekStart: 7}),
      wednesday,
    );

    expect(summary?.range).toEqual({from: '2026-03-01', to: '2026-03-07'});
  });

  it.each([
    ['2026-03-09T08:59', '2026-03-09 09:00'],
    ['2026-03-09T09:00', '2026-03-16 09:00'],
  ])('planned on Monday %s, first fires at %s', (now, expected) => {
    const plan = planWeeklySummaries(buildSettings(), new Date(now));

    expect(getLocalTimes(plan, 1)).toEqual([expected]);
  });
});

describe('any plan', () => {
  const timeArbitrary = fc
    .tuple(fc.nat(23), fc.nat(59))
    .map(parts => parts.map(part => String(part).padStart(2, '0')).join(':'));
  const settingsArbitrary = fc
    .record({
      reminderTime: timeArbitrary,
      weeklyTime: timeArbitrary,
      weeklyDay: fc.constantFrom(1, 2, 3, 4, 5, 6, 7),
      weekStart: fc.constantFrom(1, 7),
    })
    .map(buildSettings);
  const nowArbitrary = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });

  function assertProperty(predicate: (settings: Settings, now: Date) => void) {
    fc.assert(fc.property(settingsArbitrary, nowArbitrary, predicate), {
      seed: 1,
    });
  }

  it('has 42 future triggers with distinct ids', () => {
    assertProperty((settings, now) => {
      const futureIds = [
        ...planDailyReminders(settings, now),
        ...planWeeklySummaries(settings, now),
      ]
        .filter(({fireAt}) => fireAt > now)
        .map(({id}) => id);

      expect(new Set(futureIds).size).toBe(42);
    });
  });

  it('fires each summary on its weekday', () => {
    assertProperty((settings, now) => {
      for (const {fireAt} of planWeeklySummaries(settings, now)) {
        expect(getISODay(fireAt)).toBe(settings.weeklyDay);
      }
    });
  });

  it('fires each summary 1 to 7 days after its week ends', () => {
    assertProperty((settings, now) => {
      for (const {fireAt, range} of planWeeklySummaries(settings, now)) {
        const dayCount = differenceInCalendarDays(fireAt, parseISO(range.to));
        expect(dayCount).toBeGreaterThanOrEqual(1);
        expect(dayCount).toBeLessThanOrEqual(7);
      }
    });
  });
});

describe('isAwaitingDelivery', () => {
  const schedule = {
    kind: 'daily',
    notificationId: 'daily-2027-03-14',
    nextFire: '2027-03-14T19:00:00.000Z',
  } as const;

  it.each([
    ['18:59', false],
    ['19:00', true],
    ['20:59', true],
    ['21:00', false],
  ])('for a 19:00 trigger at %s is %s', (time, expected) => {
    const now = new Date(`2027-03-14T${time}Z`);

    expect(isAwaitingDelivery(schedule, buildSettings(), now)).toBe(expected);
  });

  it('is false once its reminder is turned off', () => {
    const settings = buildSettings({reminderEnabled: false});

    expect(
      isAwaitingDelivery(schedule, settings, new Date('2027-03-14T19:05Z')),
    ).toBe(false);
  });
});

describe('getWeeklyFigures', () => {
  it('lowers expenses by refunds', () => {
    const figures = getWeeklyFigures([
      buildMovement('income', 500_00),
      buildMovement('expense', 110_00),
      buildMovement('refund', 100_00),
    ]);

    expect(figures).toMatchObject({
      income: 500_00,
      expenses: 10_00,
      net: 490_00,
    });
  });

  it('counts savings added as transfers in less transfers out', () => {
    const figures = getWeeklyFigures([
      buildMovement('save_in', 300_00),
      buildMovement('save_out', 50_00),
    ]);

    expect(figures.savingsAdded).toBe(250_00);
  });

  it('ignores opening amounts, corrections, trades and contributions', () => {
    const figures = getWeeklyFigures([
      buildMovement('save_opening', 4000_00),
      buildMovement('adjust_in', 5000_00),
      buildMovement('invest_in', 100_00),
      buildTrade('crypto_buy', '0.5', '1000'),
    ]);

    expect(figures).toEqual({income: 0, expenses: 0, net: 0, savingsAdded: 0});
  });
});

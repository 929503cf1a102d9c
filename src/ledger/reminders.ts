import {addDays} from 'date-fns/addDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';
import {addIsoDays, toIsoDate, toLocalDateTime, type IsoDate} from './dates';
import type {ReminderSchedule} from './entities';
import type {Hundredths} from './money';
import type {TypedAmount} from './movementTypes';
import {getWeekRange, type DateRange} from './periods';
import type {Settings} from './settings';
import {getCashFlow, getZoneInflow, type CashFlow} from './totals';

// With one overdue trigger of each kind these make 44. iOS keeps at most 64
// pending notifications, and notifee on Android at most 50.
const DAILY_REMINDER_COUNT = 30;
const WEEKLY_REMINDER_COUNT = 12;

/** How late Android may deliver an inexact alarm on an idle phone. */
const MAX_DELIVERY_DELAY_MINUTES = 120;

export type ReminderKind = ReminderSchedule['kind'];

export const REMINDER_SWITCHES = {
  daily: 'reminderEnabled',
  weekly: 'weeklyEnabled',
} as const satisfies Record<ReminderKind, keyof Settings>;

export interface PlannedReminder {
  /** The kind and the local date, such as "daily-2027-03-14". */
  id: string;
  fireAt: Date;
}

export interface PlannedSummary extends PlannedReminder {
  /** The last complete week before `fireAt`. */
  range: DateRange;
}

export interface WeeklyFigures extends CashFlow {
  savingsAdded: Hundredths;
}

/** Steps by calendar days, so `time` holds across a change of UTC offset. */
function listFireTimes(
  series: {start: IsoDate; time: string; stepDays: number; count: number},
  now: Date,
): Date[] {
  const {start, time, stepDays, count} = series;
  const firstIndex = toLocalDateTime(start, time) > now ? 0 : 1;
  return Array.from({length: count}, (_, index) =>
    toLocalDateTime(addIsoDays(start, (firstIndex + index) * stepDays), time),
  );
}

/** Earliest first, in the device's current time zone. */
export function planDailyReminders(
  {reminderEnabled, reminderTime}: Settings,
  now: Date,
): PlannedReminder[] {
  if (!reminderEnabled) {
    return [];
  }
  const series = {
    start: toIsoDate(now),
    time: reminderTime,
    stepDays: 1,
    count: DAILY_REMINDER_COUNT,
  };
  return listFireTimes(series, now).map(fireAt => ({
    id: `daily-${toIsoDate(fireAt)}`,
    fireAt,
  }));
}

/** Earliest first, in the device's current time zone. */
export function planWeeklySummaries(
  {weeklyEnabled, weeklyDay, weeklyTime, weekStart}: Settings,
  now: Date,
): PlannedSummary[] {
  if (!weeklyEnabled) {
    return [];
  }
  const series = {
    start: toIsoDate(addDays(now, (weeklyDay - getISODay(now) + 7) % 7)),
    time: weeklyTime,
    stepDays: 7,
    count: WEEKLY_REMINDER_COUNT,
  };
  return listFireTimes(series, now).map(fireAt => ({
    id: `weekly-${toIsoDate(fireAt)}`,
    fireAt,
    range: getWeekRange(addIsoDays(toIsoDate(fireAt), -7), weekStart),
  }));
}

/** Whether a trigger is past its time but may still be delivered late. */
export function isAwaitingDelivery(
  {kind, nextFire}: ReminderSchedule,
  settings: Settings,
  now: Date,
): boolean {
  const fireAt = parseISO(nextFire);
  return (
    settings[REMINDER_SWITCHES[kind]] &&
    fireAt <= now &&
    differenceInMinutes(now, fireAt) < MAX_DELIVERY_DELAY_MINUTES
  );
}

export function getWeeklyFigures(sums: readonly TypedAmount[]): WeeklyFigures {
  return {...getCashFlow(sums), savingsAdded: getZoneInflow(sums, 'savings')};
}

import type {DateRange} from '@ledger/periods';
import {
  getWeeklyFigures,
  planDailyReminders,
  planWeeklySummaries,
  type WeeklyFigures,
} from '@ledger/reminders';
import type {Settings} from '@ledger/settings';
import type {ScheduledNotification} from './notifier';
import type {Repository} from './repository';

type NotificationText = Pick<ScheduledNotification, 'title' | 'body'>;

export interface ReminderTexts {
  channelName: string;
  daily: NotificationText;
  weeklyWithoutFigures: NotificationText;
  describeWeek(week: {
    range: DateRange;
    figures: WeeklyFigures;
    currency: string;
  }): NotificationText;
}

/**
 * Returns the notifications that should be pending. Only the next weekly one
 * has figures, since the weeks that the later ones cover are still to come.
 */
export async function buildReminderNotifications(
  repository: Repository,
  {settings, now, texts}: {settings: Settings; now: Date; texts: ReminderTexts},
): Promise<ScheduledNotification[]> {
  async function loadSummaryText(range: DateRange) {
    try {
      const sums = await repository.read(reader =>
        reader.sumMovements({range}),
      );
      const figures = getWeeklyFigures(sums);
      return texts.describeWeek({range, figures, currency: settings.currency});
    } catch {
      // The figures that are already scheduled may be stale, so replace them.
      return texts.weeklyWithoutFigures;
    }
  }

  const notifications: ScheduledNotification[] = [];
  const summaries = planWeeklySummaries(settings, now);
  for (const [index, {range, ...reminder}] of summaries.entries()) {
    const text =
      index === 0 ? await loadSummaryText(range) : texts.weeklyWithoutFigures;
    notifications.push({...reminder, ...text, target: {kind: 'weekly', range}});
  }
  for (const reminder of planDailyReminders(settings, now)) {
    notifications.push({...reminder, ...texts.daily, target: {kind: 'daily'}});
  }
  // The system may suspend the app midway, so the earliest are scheduled first.
  return notifications.sort(
    (left, right) => left.fireAt.getTime() - right.fireAt.getTime(),
  );
}

import type {ReminderSchedule} from '@ledger/entities';
import {isAwaitingDelivery} from '@ledger/reminders';
import type {ServiceDependencies} from './dependencies';
import type {Notifier, ScheduledNotification} from './notifier';
import {
  buildReminderNotifications,
  type ReminderTexts,
} from './reminderNotifications';
import {loadSettings} from './settings';
import {createTaskQueue} from './taskQueue';

interface SchedulerState {
  enqueueTask: ReturnType<typeof createTaskQueue>;
  /**
   * The JSON of what this process scheduled, by id. It is not stored, so each
   * start schedules everything: notifee lists alarms that a force stop removed.
   */
  scheduledJson: Map<string, string>;
}

/** The app and the background handler share one notifier, and so one state. */
const schedulerStates = new WeakMap<Notifier, SchedulerState>();

function getSchedulerState(notifier: Notifier): SchedulerState {
  const state = schedulerStates.get(notifier) ?? {
    enqueueTask: createTaskQueue(),
    scheduledJson: new Map(),
  };
  schedulerStates.set(notifier, state);
  return state;
}

function toSchedule(notification: ScheduledNotification): ReminderSchedule {
  return {
    kind: notification.target.kind,
    notificationId: notification.id,
    nextFire: notification.fireAt.toISOString(),
  };
}

function haveSameSchedules(
  left: readonly ReminderSchedule[],
  right: readonly ReminderSchedule[],
): boolean {
  const toKey = (schedules: readonly ReminderSchedule[]) =>
    schedules
      .map(({notificationId, nextFire}) => `${notificationId} ${nextFire}`)
      .sort()
      .join();
  return toKey(left) === toKey(right);
}

/** Returns those of `notifications` that are pending with their current text. */
async function scheduleChangedNotifications(
  notifier: Notifier,
  notifications: readonly ScheduledNotification[],
  {pendingIds, channelName}: {pendingIds: string[]; channelName: string},
): Promise<ScheduledNotification[]> {
  const state = getSchedulerState(notifier);
  const scheduledJson = new Map<string, string>();
  for (const notification of notifications) {
    const {id} = notification;
    const json = JSON.stringify(notification);
    try {
      if (!pendingIds.includes(id) || state.scheduledJson.get(id) !== json) {
        await notifier.schedule(notification, channelName);
      }
      scheduledJson.set(id, json);
    } catch {
      // One refusal must not stop the rest. The next run tries this one again.
    }
  }
  state.scheduledJson = scheduledJson;
  return notifications.filter(({id}) => scheduledJson.has(id));
}

async function synchronizeReminders(
  dependencies: ServiceDependencies,
  texts: ReminderTexts,
): Promise<void> {
  const {repository, notifier, clock} = dependencies;
  const isPermitted = (await notifier.getPermission()) === 'granted';
  const settings = await loadSettings(dependencies);
  const pendingIds = await notifier.listPendingIds();
  const stored = await repository.read(reader =>
    reader.listReminderSchedules(),
  );
  const now = clock.now();

  const planned = isPermitted
    ? await buildReminderNotifications(repository, {settings, now, texts})
    : [];
  const overdue = stored.filter(
    schedule =>
      isAwaitingDelivery(schedule, settings, now) &&
      pendingIds.includes(schedule.notificationId) &&
      !planned.some(({id}) => id === schedule.notificationId),
  );
  const scheduled = await scheduleChangedNotifications(notifier, planned, {
    pendingIds,
    channelName: texts.channelName,
  });
  const schedules = [...overdue, ...scheduled.map(toSchedule)];

  // This includes a trigger whose update was refused: its figures are stale.
  const obsoleteIds = pendingIds.filter(
    id => !schedules.some(({notificationId}) => notificationId === id),
  );
  if (obsoleteIds.length > 0) {
    await notifier.cancel(obsoleteIds);
  }
  if (!haveSameSchedules(stored, schedules)) {
    await repository.write(writer =>
      writer.replaceReminderSchedules(schedules),
    );
  }
}

/**
 * Makes the pending triggers and their records match the settings and the
 * ledger. Calls run one at a time, and touch only the triggers that differ.
 */
export function scheduleReminders(
  dependencies: ServiceDependencies,
  texts: ReminderTexts,
): Promise<void> {
  const {enqueueTask} = getSchedulerState(dependencies.notifier);
  return enqueueTask(() => synchronizeReminders(dependencies, texts));
}

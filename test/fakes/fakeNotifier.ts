import type {
  NotificationTarget,
  Notifier,
  PermissionStatus,
  ScheduledNotification,
} from '@services/notifier';

/** Records what is scheduled. `promptAnswer` is what the system prompt returns. */
export function createFakeNotifier() {
  const listeners = new Set<(target: NotificationTarget) => void>();
  let launchTarget: NotificationTarget | null = null;
  const notifier = {
    permission: 'undetermined' as PermissionStatus,
    promptAnswer: 'granted' as PermissionStatus,
    systemSettingsOpenCount: 0,
    pending: new Map<string, ScheduledNotification>(),

    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.permission = notifier.promptAnswer;
      }
      return notifier.permission;
    },
    async openSystemSettings() {
      notifier.systemSettingsOpenCount += 1;
    },
    async schedule(notification: ScheduledNotification) {
      notifier.pending.set(notification.id, notification);
    },
    listPendingIds: async () => [...notifier.pending.keys()],
    async cancel(notificationIds: string[]) {
      notificationIds.forEach(id => notifier.pending.delete(id));
    },
    async cancelAll() {
      notifier.pending.clear();
    },
    subscribeToPress(listener: (target: NotificationTarget) => void) {
      listeners.add(listener);
      if (launchTarget) {
        listener(launchTarget);
        launchTarget = null;
      }
      return () => {
        listeners.delete(listener);
      };
    },
    /** Before the app has started, this is the tap that launches it. */
    pressNotification(target: NotificationTarget) {
      launchTarget = listeners.size === 0 ? target : null;
      listeners.forEach(listener => listener(target));
    },
  };
  return notifier satisfies Notifier;
}

import type {Notification} from '@notifee/react-native';
import type {
  NotificationTarget,
  ScheduledNotification,
} from '@services/notifier';

type PressListener = (target: NotificationTarget) => void;

/** Strings pass unchanged through the notification stores of both platforms. */
export function toNotificationData({target, fireAt}: ScheduledNotification) {
  return {target: JSON.stringify(target), fireAt: fireAt.toISOString()};
}

/** Reports each press once, and holds it while there is no listener. */
export function createPressDispatcher() {
  const listeners = new Set<PressListener>();
  const reportedKeys = new Set<string>();
  let pendingTarget: NotificationTarget | null = null;

  function flushPendingTarget() {
    const target = pendingTarget;
    if (target && listeners.size > 0) {
      pendingTarget = null;
      listeners.forEach(listener => listener(target));
    }
  }

  return {
    reportPress({id, data}: Notification) {
      // A launch can report one press as an event and as the initial notification.
      const key = `${id} ${data?.fireAt}`;
      if (typeof data?.target === 'string' && !reportedKeys.has(key)) {
        reportedKeys.add(key);
        pendingTarget = JSON.parse(data.target);
        flushPendingTarget();
      }
    },

    addListener(listener: PressListener) {
      listeners.add(listener);
      flushPendingTarget();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

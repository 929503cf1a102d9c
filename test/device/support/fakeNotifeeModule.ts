import type {Notification, TimestampTrigger} from '@notifee/react-native';

interface PendingTrigger {
  notification: Notification;
  trigger: TimestampTrigger;
}

function createState() {
  return {
    /** An AuthorizationStatus: 1 is AUTHORIZED. */
    authorizationStatus: 1,
    promptAnswer: 1,
    channels: new Map<string, {name: string}>(),
    areChannelsBlocked: false,
    pending: new Map<string, PendingTrigger>(),
    displayed: new Map<string, Notification>(),
    initialNotification: null as object | null,
  };
}

/** What the system's notification centre holds. */
export const notificationState = createState();

/** Android's NotificationType, with which notifee selects what to cancel. */
const TRIGGER_TYPE = 2;

function cancelTriggers(ids: string[]): void {
  ids.forEach(id => notificationState.pending.delete(id));
}

/** notifee's native module. Its JavaScript, validation included, runs unmocked. */
export const fakeNotifeeModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  openNotificationSettings: jest.fn(async () => {}),

  getNotificationSettings: async () => ({
    authorizationStatus: notificationState.authorizationStatus,
  }),
  async requestPermission() {
    notificationState.authorizationStatus = notificationState.promptAnswer;
    return {authorizationStatus: notificationState.promptAnswer};
  },
  isChannelBlocked: async (id: string) =>
    notificationState.channels.has(id) && notificationState.areChannelsBlocked,
  async createChannel(channel: {id: string; name: string}) {
    notificationState.channels.set(channel.id, channel);
  },
  async createTriggerNotification(
    notification: Notification & {id: string},
    trigger: TimestampTrigger,
  ) {
    notificationState.pending.set(notification.id, {notification, trigger});
  },
  getTriggerNotificationIds: async () => [...notificationState.pending.keys()],
  getInitialNotification: async () => notificationState.initialNotification,

  cancelTriggerNotificationsWithIds: async (ids: string[]) =>
    cancelTriggers(ids),
  async cancelAllNotificationsWithIds(ids: string[], type?: number) {
    cancelTriggers(ids);
    if (type !== TRIGGER_TYPE) {
      ids.forEach(id => notificationState.displayed.delete(id));
    }
  },
  async cancelAllNotifications() {
    notificationState.pending.clear();
    notificationState.displayed.clear();
  },
};

/** Fires the pending trigger `id`, and returns the displayed notification. */
export function displayNotification(id: string): Notification {
  const {notification} = notificationState.pending.get(id)!;
  notificationState.pending.delete(id);
  notificationState.displayed.set(id, notification);
  return notification;
}

beforeEach(() => {
  Object.assign(notificationState, createState());
});

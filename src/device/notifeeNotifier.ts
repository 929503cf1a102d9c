import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {
  Notifier,
  PermissionStatus,
  ScheduledNotification,
} from '@services/notifier';
import {createPressDispatcher, toNotificationData} from './notificationPresses';

const CHANNEL_ID = 'reminders';
/** A drawable in android/app/src/main/res. */
const SMALL_ICON = 'ic_notification';
/** The balance zone's fill. Android adapts it to a dark notification shade. */
const SMALL_ICON_COLOR = '#4B47E0';
/** notifee throws on a timestamp that has passed when it is validated. */
const MINIMUM_DELAY_MS = 1000;

export interface NotifeeNotifier extends Notifier {
  /** Call once, outside React: Android delivers events without mounting App. */
  registerEventHandlers(handlers: {onDelivery(): Promise<void>}): void;
}

/** Android reports DENIED, never NOT_DETERMINED, before its first prompt. */
async function toPermissionStatus({
  authorizationStatus,
}: NotificationSettings): Promise<PermissionStatus> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

async function scheduleNotification(
  notification: ScheduledNotification,
  channelName: string,
): Promise<void> {
  const {id, title, body, fireAt} = notification;
  // For an existing channel this updates only the name.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    sound: 'default',
  });
  if (fireAt.getTime() - Date.now() < MINIMUM_DELAY_MS) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: toNotificationData(notification),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON,
        color: SMALL_ICON_COLOR,
        // Without a press action, a press does not open the app.
        pressAction: {id: 'default'},
        style: {type: AndroidStyle.BIGTEXT, text: body},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      // An exact alarm needs a permission, and is dropped silently without it.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

export function createNotifeeNotifier(): NotifeeNotifier {
  const presses = createPressDispatcher();

  async function reportLaunchPress() {
    const launch = await notifee.getInitialNotification().catch(() => null);
    // A result without pressAction comes from the activity's intent, which
    // Android repeats when it restores the app from the recent apps.
    if (launch?.pressAction) {
      presses.reportPress(launch.notification);
    }
  }

  return {
    getPermission: () =>
      notifee.getNotificationSettings().then(toPermissionStatus),
    requestPermission: () =>
      notifee.requestPermission().then(toPermissionStatus),
    // notifee's openNotificationSettings does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),
    schedule: scheduleNotification,
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    cancel: notificationIds =>
      notifee.cancelTriggerNotifications(notificationIds),
    cancelAll: () => notifee.cancelAllNotifications(),

    subscribeToPress(listener) {
      reportLaunchPress();
      return presses.addListener(listener);
    },

    registerEventHandlers({onDelivery}) {
      async function handleEvent({type, detail}: Event) {
        if (type === EventType.PRESS && detail.notification) {
          presses.reportPress(detail.notification);
        } else if (type === EventType.DELIVERED) {
          await onDelivery();
        }
      }
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
    },
  };
}

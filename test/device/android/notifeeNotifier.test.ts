import '../support/nativeModules';
import {AlarmType} from '@notifee/react-native';
import {createNotifeeNotifier} from '@device/notifeeNotifier';
import {
  fakeNotifeeModule,
  notificationState,
} from '../support/fakeNotifeeModule';
import {buildNotification} from '../support/notifications';

const notifier = createNotifeeNotifier();

async function scheduleReminder() {
  await notifier.schedule(buildNotification(), 'Recordatorios');
  return notificationState.pending.get('daily-1')!;
}

it('posts to a channel that it creates with the given name', async () => {
  const {notification} = await scheduleReminder();

  const channelId = notification.android!.channelId!;
  expect(notificationState.channels.get(channelId)?.name).toBe('Recordatorios');
});

it('uses the monochrome small icon', async () => {
  const {notification} = await scheduleReminder();

  expect(notification.android?.smallIcon).toBe('ic_notification');
});

it('launches the app on a press', async () => {
  const {notification} = await scheduleReminder();

  expect(notification.android?.pressAction?.launchActivity).toBe('default');
});

it('sets an inexact alarm that is allowed while idle', async () => {
  const {trigger} = await scheduleReminder();

  expect(trigger.alarmManager).toEqual({
    type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  });
});

it('reports a blocked channel as denied', async () => {
  await scheduleReminder();

  notificationState.areChannelsBlocked = true;

  expect(await notifier.getPermission()).toBe('denied');
  expect(await notifier.requestPermission()).toBe('denied');
});

it("opens the app's notification settings", async () => {
  await notifier.openSystemSettings();

  expect(fakeNotifeeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
});

import './support/nativeModules';
import {AuthorizationStatus, TriggerType} from '@notifee/react-native';
import {createNotifeeNotifier} from '@device/notifeeNotifier';
import {
  displayNotification,
  notificationState,
} from './support/fakeNotifeeModule';
import {buildNotification} from './support/notifications';

const notifier = createNotifeeNotifier();

async function scheduleIds(...ids: string[]) {
  for (const id of ids) {
    await notifier.schedule(buildNotification({id}), 'Reminders');
  }
}

describe.each([
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.DENIED, 'denied'],
])('authorization status %i', (status, expectedPermission) => {
  it(`is read as ${expectedPermission}`, async () => {
    notificationState.authorizationStatus = status;

    expect(await notifier.getPermission()).toBe(expectedPermission);
  });

  it(`is returned from the prompt as ${expectedPermission}`, async () => {
    notificationState.promptAnswer = status;

    expect(await notifier.requestPermission()).toBe(expectedPermission);
  });
});

it('schedules a one-shot trigger with the text at fireAt', async () => {
  const notification = buildNotification({title: 'Last week', body: '€20.00'});

  await notifier.schedule(notification, 'Reminders');

  expect(notificationState.pending.get('daily-1')).toMatchObject({
    notification: {title: 'Last week', body: '€20.00'},
    trigger: {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.fireAt.getTime(),
      repeatFrequency: -1,
    },
  });
});

it('skips a fireAt in the past, on which notifee throws', async () => {
  const fireAt = new Date(Date.now() - 1);

  await notifier.schedule(buildNotification({fireAt}), 'Reminders');

  expect(await notifier.listPendingIds()).toEqual([]);
});

it('cancels only the given triggers', async () => {
  await scheduleIds('daily-1', 'daily-2');

  await notifier.cancel(['daily-1']);

  expect(await notifier.listPendingIds()).toEqual(['daily-2']);
});

it('leaves a displayed notification when its id is cancelled', async () => {
  await scheduleIds('daily-1');
  displayNotification('daily-1');

  await notifier.cancel(['daily-1']);

  expect([...notificationState.displayed.keys()]).toEqual(['daily-1']);
});

it('removes pending and displayed notifications in cancelAll', async () => {
  await scheduleIds('daily-1', 'daily-2');
  displayNotification('daily-1');

  await notifier.cancelAll();

  expect(notificationState.pending.size).toBe(0);
  expect(notificationState.displayed.size).toBe(0);
});

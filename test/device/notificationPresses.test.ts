import './support/nativeModules';
import {EventType} from '@notifee/react-native';
import {createNotifeeNotifier} from '@device/notifeeNotifier';
import type {ScheduledNotification} from '@services/notifier';
import {flushUpdates} from '../support/userActions';
import {
  displayNotification,
  notificationState,
} from './support/fakeNotifeeModule';
import {
  APP_STATES,
  buildNotification,
  emitNotifeeEvent,
} from './support/notifications';

const PRESS_ACTION = {id: 'default'};
const listener = jest.fn();
const onDelivery = jest.fn();
let notifier = createNotifeeNotifier();

beforeEach(() => {
  notifier = createNotifeeNotifier();
  notifier.registerEventHandlers({onDelivery});
});

async function showNotification(fields?: Partial<ScheduledNotification>) {
  const scheduled = buildNotification(fields);
  await notifier.schedule(scheduled, 'Reminders');
  return displayNotification(scheduled.id);
}

async function pressNotification(fields?: Partial<ScheduledNotification>) {
  const notification = await showNotification(fields);
  await emitNotifeeEvent('foreground', {
    type: EventType.PRESS,
    detail: {notification},
  });
  return notification;
}

async function subscribeListener() {
  const unsubscribe = notifier.subscribeToPress(listener);
  await flushUpdates();
  return unsubscribe;
}

describe.each(APP_STATES)('in the %s', appState => {
  it('reports the target of a press', async () => {
    const target = {
      kind: 'weekly',
      range: {from: '2027-03-01', to: '2027-03-07'},
    } as const;
    const notification = await showNotification({target});
    await subscribeListener();

    await emitNotifeeEvent(appState, {
      type: EventType.PRESS,
      detail: {notification},
    });

    expect(listener.mock.calls).toEqual([[target]]);
  });

  it('reports a delivery, and not as a press', async () => {
    const notification = await showNotification();
    await subscribeListener();

    await emitNotifeeEvent(appState, {
      type: EventType.DELIVERED,
      detail: {notification},
    });

    expect(onDelivery).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
  });
});

it('does not report a new trigger as a delivery', async () => {
  await emitNotifeeEvent('foreground', {
    type: EventType.TRIGGER_NOTIFICATION_CREATED,
    detail: {notification: await showNotification()},
  });

  expect(onDelivery).not.toHaveBeenCalled();
});

it('holds a press until the app subscribes', async () => {
  await pressNotification();

  await subscribeListener();

  expect(listener.mock.calls).toEqual([[{kind: 'daily'}]]);
});

it('reports the initial notification', async () => {
  notificationState.initialNotification = {
    notification: await showNotification(),
    pressAction: PRESS_ACTION,
  };

  await subscribeListener();

  expect(listener.mock.calls).toEqual([[{kind: 'daily'}]]);
});

it('reports a press once when it is also the initial notification', async () => {
  notificationState.initialNotification = {
    notification: await pressNotification(),
    pressAction: PRESS_ACTION,
  };

  await subscribeListener();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores the initial notification of a restored Android intent', async () => {
  notificationState.initialNotification = {
    notification: await showNotification(),
  };

  await subscribeListener();

  expect(listener).not.toHaveBeenCalled();
});

it('does not repeat a press for a later subscription', async () => {
  await pressNotification();
  const unsubscribe = await subscribeListener();
  unsubscribe();

  await subscribeListener();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports presses on two notifications that had the same id', async () => {
  await subscribeListener();

  await pressNotification({fireAt: new Date('2099-03-01T20:00')});
  await pressNotification({fireAt: new Date('2099-03-01T21:00')});

  expect(listener).toHaveBeenCalledTimes(2);
});

it('reports nothing to a listener that has unsubscribed', async () => {
  const unsubscribe = await subscribeListener();
  unsubscribe();

  await pressNotification();

  expect(listener).not.toHaveBeenCalled();
});

import '../support/nativeModules';
import {AuthorizationStatus} from '@notifee/react-native';
import {Linking} from 'react-native';
import {createNotifeeNotifier} from '@device/notifeeNotifier';
import {notificationState} from '../support/fakeNotifeeModule';

const notifier = createNotifeeNotifier();

it('reports an unanswered prompt as undetermined', async () => {
  notificationState.authorizationStatus = AuthorizationStatus.NOT_DETERMINED;

  expect(await notifier.getPermission()).toBe('undetermined');
});

it('reports a provisional authorization as granted', async () => {
  notificationState.authorizationStatus = AuthorizationStatus.PROVISIONAL;

  expect(await notifier.getPermission()).toBe('granted');
});

it('opens the system settings through Linking', async () => {
  await notifier.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

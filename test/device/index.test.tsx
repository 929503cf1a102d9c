import './support/nativeModules';
import {EventType} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {SAFE_AREA_METRICS} from '../support/renderApp';
import {
  chooseOption,
  flushUpdates,
  pressButton,
  typeText,
} from '../support/userActions';
import {setDeviceSettings} from './support/fakeLocalize';
import {
  displayNotification,
  notificationState,
} from './support/fakeNotifeeModule';
import {emitNotifeeEvent} from './support/notifications';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [registeredName, getRoot] = registerComponent.mock.calls[0]!;
const Root = getRoot();

async function mountRoot() {
  render(<Root />);
  fireEvent(screen.root, 'insetsChange', {nativeEvent: SAFE_AREA_METRICS});
  await flushUpdates();
}

async function completeOnboarding() {
  await mountRoot();
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Start');
}

async function recordSalary(amount: string) {
  await pressButton('Income');
  await typeText('Amount', amount);
  await chooseOption('Salary');
  await pressButton('Save');
}

function displayDailyReminder() {
  const ids = [...notificationState.pending.keys()];
  return displayNotification(ids.find(id => id.startsWith('daily'))!);
}

beforeEach(() => AsyncStorage.clear());

it('registers the name that the native projects start', () => {
  expect(registeredName).toBe('Fourfold');
});

it("goes from onboarding to a saved income in the device's format", async () => {
  await completeOnboarding();

  await recordSalary('2000,50');

  expect(screen.getByTestId('hub-balance')).toHaveTextContent('2.000,50 €');
});

it('shows the stored balance when it mounts again', async () => {
  await completeOnboarding();
  await recordSalary('2000');
  screen.unmount();

  await mountRoot();

  expect(screen.getByTestId('hub-balance')).toHaveTextContent('2.000,00 €');
});

it('reads a changed language when it mounts again', async () => {
  await mountRoot();
  screen.unmount();

  setDeviceSettings({languageCodes: ['es']});
  await mountRoot();

  expect(screen.getByRole('button', {name: 'Siguiente'})).toBeOnTheScreen();
});

it('refills the triggers on a delivery while the app is not mounted', async () => {
  await completeOnboarding();
  screen.unmount();
  const triggerCount = notificationState.pending.size;
  const notification = displayDailyReminder();
  notificationState.pending.clear();

  await emitNotifeeEvent('background', {
    type: EventType.DELIVERED,
    detail: {notification},
  });

  expect(notificationState.pending.size).toBe(triggerCount);
});

it('opens Entry for a daily reminder that was pressed before the mount', async () => {
  await completeOnboarding();
  screen.unmount();
  await emitNotifeeEvent('background', {
    type: EventType.PRESS,
    detail: {notification: displayDailyReminder()},
  });

  await mountRoot();

  expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
});

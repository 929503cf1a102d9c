import {fireEvent, screen} from '@testing-library/react-native';
import {loadSettings} from '@services/settings';
import {DE_DE, EN_US} from '../support/locales';
import {launchApp, renderApp} from '../support/renderApp';
import type {TestOptions} from '../support/testDependencies';
import {
  chooseOption,
  pressButton,
  toggleSwitch,
  typeText,
} from '../support/userActions';

async function openLastPage(options?: TestOptions) {
  const dependencies = await renderApp({isFirstLaunch: true, ...options});
  await pressButton('Next');
  await pressButton('Next');
  return dependencies;
}

it('offers Start after a swipe to the last page', async () => {
  await renderApp({isFirstLaunch: true});
  fireEvent(screen.getByTestId('pager'), 'swipe', 2);
  expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
});

it("defaults to the device's currency", async () => {
  await openLastPage({locale: DE_DE});
  expect(screen.getByText('EUR · Euro')).toBeOnTheScreen();
});

it('saves a currency that was found by its name', async () => {
  const dependencies = await openLastPage();
  await pressButton('Currency');
  await typeText('Search', 'yen');
  await chooseOption('JPY · Yen');
  await pressButton('Start');
  expect(await loadSettings(dependencies)).toMatchObject({
    onboarded: true,
    currency: 'JPY',
  });
});

it("turns on both reminders, the weekly one on the region's first day", async () => {
  const dependencies = await openLastPage({locale: EN_US});
  await pressButton('Start');
  expect(await loadSettings(dependencies)).toMatchObject({
    reminderEnabled: true,
    reminderTime: '20:00',
    weeklyEnabled: true,
    weeklyDay: 7,
    weeklyTime: '09:00',
  });
});

it('leaves reminders off when the permission is denied', async () => {
  const dependencies = await openLastPage();
  dependencies.notifier.promptAnswer = 'denied';
  await pressButton('Start');
  expect(await loadSettings(dependencies)).toMatchObject({
    onboarded: true,
    reminderEnabled: false,
    weeklyEnabled: false,
  });
});

it('shows no permission prompt when reminders are declined', async () => {
  const {notifier} = await openLastPage();
  await toggleSwitch('Allow reminders');
  await pressButton('Start');
  expect(notifier.permission).toBe('undetermined');
});

it('stays open and says so when the settings cannot be saved', async () => {
  const {settingsStore} = await openLastPage();
  jest.spyOn(settingsStore, 'write').mockRejectedValue(new Error('disk full'));
  await pressButton('Start');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});

it('is not shown again after a restart', async () => {
  const dependencies = await openLastPage();
  await pressButton('Start');
  screen.unmount();
  await launchApp(dependencies);
  expect(screen.getByTestId('hub-balance')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import type {PermissionStatus} from '@services/notifier';
import {loadSettings} from '@services/settings';
import {returnToForeground} from '../support/appState';
import {launchApp} from '../support/renderApp';
import {
  createTestDependencies,
  type TestOptions,
} from '../support/testDependencies';
import {
  chooseOption,
  pickDate,
  pressButton,
  toggleSwitch,
  typeText,
} from '../support/userActions';

const BOTH_ON = {settings: {reminderEnabled: true, weeklyEnabled: true}};
const DENIED_NOTICE = 'Notifications are off in system settings';

async function launchWithPermission(
  permission: PermissionStatus,
  options?: TestOptions,
) {
  const dependencies = await createTestDependencies(options);
  dependencies.notifier.permission = permission;
  await launchApp(dependencies);
  return dependencies;
}

async function openSettings(
  permission: PermissionStatus,
  options?: TestOptions,
) {
  const dependencies = await launchWithPermission(permission, options);
  await pressButton('Settings');
  return dependencies;
}

function getSwitch(name: string) {
  return screen.getByRole('switch', {name});
}

describe('switches', () => {
  it('shows no notice before the permission has been asked for', async () => {
    await openSettings('undetermined');

    expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
  });

  it('schedules 30 daily reminders once the prompt is granted', async () => {
    const dependencies = await openSettings('undetermined');

    await toggleSwitch('Daily reminder');

    expect(getSwitch('Daily reminder')).toBeChecked();
    expect(dependencies.notifier.pending.size).toBe(30);
  });

  it('stays off and shows the notice when the prompt is denied', async () => {
    const dependencies = await openSettings('undetermined');
    dependencies.notifier.promptAnswer = 'denied';

    await toggleSwitch('Weekly summary');

    expect(getSwitch('Weekly summary')).not.toBeChecked();
    expect(screen.getByText(DENIED_NOTICE)).toBeOnTheScreen();
    expect((await loadSettings(dependencies)).weeklyEnabled).toBe(false);
  });

  it('opens the system settings from the notice', async () => {
    const dependencies = await openSettings('denied');

    await pressButton('Open settings');

    expect(dependencies.notifier.systemSettingsOpenCount).toBe(1);
  });

  it('says so when the system settings do not open', async () => {
    const dependencies = await openSettings('denied');
    jest
      .spyOn(dependencies.notifier, 'openSystemSettings')
      .mockRejectedValue(new Error('Simulated failure'));

    await pressButton('Open settings');

    expect(
      screen.getByText("Couldn't open the system settings"),
    ).toBeOnTheScreen();
  });

  it('hides the notice on return with the permission granted', async () => {
    const dependencies = await openSettings('denied');
    dependencies.notifier.permission = 'granted';

    await returnToForeground();

    expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
  });

  it('shows a switch as off on return with the permission withdrawn', async () => {
    const dependencies = await openSettings('granted', BOTH_ON);
    dependencies.notifier.permission = 'denied';

    await returnToForeground();

    expect(getSwitch('Daily reminder')).not.toBeChecked();
  });

  it('cancels the 12 summaries when their switch is turned off', async () => {
    const dependencies = await openSettings('granted', {
      settings: {weeklyEnabled: true},
    });
    expect(dependencies.notifier.pending.size).toBe(12);

    await toggleSwitch('Weekly summary');

    expect(dependencies.notifier.pending.size).toBe(0);
  });

  it('moves the daily reminder to 21:30', async () => {
    const dependencies = await openSettings('granted', BOTH_ON);

    await pickDate('Reminder time', '2027-03-14T21:30');

    expect(
      dependencies.notifier.pending.get('daily-2027-03-14')?.fireAt,
    ).toEqual(new Date('2027-03-14T21:30'));
  });

  it('moves the weekly summary to Friday at 18:15', async () => {
    const dependencies = await openSettings('granted', BOTH_ON);

    await pressButton('Summary day');
    await chooseOption('Friday');
    await pickDate('Summary time', '2027-03-14T18:15');

    expect(
      dependencies.notifier.pending.get('weekly-2027-03-19')?.fireAt,
    ).toEqual(new Date('2027-03-19T18:15'));
  });
});

describe('rescheduling', () => {
  async function recordIncome(amount: string) {
    await pressButton('Income');
    await typeText('Amount', amount);
    await chooseOption('Salary');
    await pressButton('Save');
  }

  it('schedules all 42 triggers on start', async () => {
    const dependencies = await launchWithPermission('granted', BOTH_ON);

    expect(dependencies.notifier.pending.size).toBe(42);
  });

  it('extends the triggers on return to the foreground a day later', async () => {
    const dependencies = await launchWithPermission('granted', BOTH_ON);
    dependencies.clock.setTime('2027-03-15T14:05:00+01:00');

    await returnToForeground();

    expect(dependencies.notifier.pending.has('daily-2027-04-13')).toBe(true);
  });

  it('puts a saved income into the next summary', async () => {
    const dependencies = await launchWithPermission('granted', BOTH_ON);

    await recordIncome('2000');

    expect(
      dependencies.notifier.pending.get('weekly-2027-03-15')?.body,
    ).toContain('Income €2,000.00');
  });

  it('leaves no trigger after an erase', async () => {
    const dependencies = await openSettings('granted', BOTH_ON);

    await pressButton('Erase all data');
    await typeText(/ERASE/, 'ERASE');
    await pressButton('Erase all data');

    expect(dependencies.notifier.pending.size).toBe(0);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Simulated failure'))],
    ['never finishes', () => new Promise<void>(() => {})],
  ])('completes a save when scheduling %s', async (_, schedule) => {
    const dependencies = await launchWithPermission('granted', BOTH_ON);
    jest.spyOn(dependencies.notifier, 'schedule').mockImplementation(schedule);

    await recordIncome('2000');

    expect(screen.getByTestId('hub-balance')).toHaveTextContent('€2,000.00');
  });
});

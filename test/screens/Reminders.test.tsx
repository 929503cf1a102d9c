import {act, screen} from '@testing-library/react-native';
import type {NotificationTarget, PermissionStatus} from '@services/notifier';
import {loadSettings} from '@services/settings';
import {returnToForeground} from '../support/appState';
import {buildMovement} from '../support/builders';
import {launchApp, renderApp} from '../support/renderApp';
import {
  createTestDependencies,
  type TestDependencies,
  type TestOptions,
} from '../support/testDependencies';
import {
  chooseOption,
  flushUpdates,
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
  const app = await createTestDependencies(options);
  app.notifier.permission = permission;
  await launchApp(app);
  return app;
}

async function openSettings(
  permission: PermissionStatus,
  options?: TestOptions,
) {
  const app = await launchWithPermission(permission, options);
  await pressButton('Settings');
  return app;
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
    const app = await openSettings('undetermined');

    await toggleSwitch('Daily reminder');

    expect(getSwitch('Daily reminder')).toBeChecked();
    expect(app.notifier.pending.size).toBe(30);
  });

  it('stays off and shows the notice when the prompt is denied', async () => {
    const app = await openSettings('undetermined');
    app.notifier.promptAnswer = 'denied';

    await toggleSwitch('Weekly summary');

    expect(getSwitch('Weekly summary')).not.toBeChecked();
    expect(screen.getByText(DENIED_NOTICE)).toBeOnTheScreen();
    expect((await loadSettings(app)).weeklyEnabled).toBe(false);
  });

  it('opens the system settings from the notice', async () => {
    const app = await openSettings('denied');

    await pressButton('Open settings');

    expect(app.notifier.systemSettingsOpenCount).toBe(1);
  });

  it('says so when the system settings do not open', async () => {
    const app = await openSettings('denied');
    jest
      .spyOn(app.notifier, 'openSystemSettings')
      .mockRejectedValue(new Error('Simulated failure'));

    await pressButton('Open settings');

    expect(
      screen.getByText("Couldn't open the system settings"),
    ).toBeOnTheScreen();
  });

  it('hides the notice on return with the permission granted', async () => {
    const app = await openSettings('denied');
    app.notifier.permission = 'granted';

    await returnToForeground();

    expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
  });

  it('shows a switch as off on return with the permission withdrawn', async () => {
    const app = await openSettings('granted', BOTH_ON);
    app.notifier.permission = 'denied';

    await returnToForeground();

    expect(getSwitch('Daily reminder')).not.toBeChecked();
  });

  it('cancels the 12 summaries when their switch is turned off', async () => {
    const app = await openSettings('granted', {
      settings: {weeklyEnabled: true},
    });
    expect(app.notifier.pending.size).toBe(12);

    await toggleSwitch('Weekly summary');

    expect(app.notifier.pending.size).toBe(0);
  });

  it('moves the daily reminder to 21:30', async () => {
    const app = await openSettings('granted', BOTH_ON);

    await pickDate('Reminder time', '2027-03-14T21:30');

    expect(app.notifier.pending.get('daily-2027-03-14')?.fireAt).toEqual(
      new Date('2027-03-14T21:30'),
    );
  });

  it('moves the weekly summary to Friday at 18:15', async () => {
    const app = await openSettings('granted', BOTH_ON);

    await pressButton('Summary day');
    await chooseOption('Friday');
    await pickDate('Summary time', '2027-03-14T18:15');

    expect(app.notifier.pending.get('weekly-2027-03-19')?.fireAt).toEqual(
      new Date('2027-03-19T18:15'),
    );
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
    const app = await launchWithPermission('granted', BOTH_ON);

    expect(app.notifier.pending.size).toBe(42);
  });

  it('extends the triggers on return to the foreground a day later', async () => {
    const app = await launchWithPermission('granted', BOTH_ON);
    app.clock.setTime('2027-03-15T14:05:00+01:00');

    await returnToForeground();

    expect(app.notifier.pending.has('daily-2027-04-13')).toBe(true);
  });

  it('puts a saved income into the next summary', async () => {
    const app = await launchWithPermission('granted', BOTH_ON);

    await recordIncome('2000');

    expect(app.notifier.pending.get('weekly-2027-03-15')?.body).toContain(
      'Income €2,000.00',
    );
  });

  it('leaves no trigger after an erase', async () => {
    const app = await openSettings('granted', BOTH_ON);

    await pressButton('Erase all data');
    await typeText(/ERASE/, 'ERASE');
    await pressButton('Erase all data');

    expect(app.notifier.pending.size).toBe(0);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Simulated failure'))],
    ['never finishes', () => new Promise<void>(() => {})],
  ])('completes a save when scheduling %s', async (_, schedule) => {
    const app = await launchWithPermission('granted', BOTH_ON);
    jest.spyOn(app.notifier, 'schedule').mockImplementation(schedule);

    await recordIncome('2000');

    expect(screen.getByTestId('hub-balance')).toHaveTextContent('€2,000.00');
  });
});

describe('tapping a notification', () => {
  const DAILY: NotificationTarget = {kind: 'daily'};
  const WEEKLY: NotificationTarget = {
    kind: 'weekly',
    range: {from: '2027-03-01', to: '2027-03-07'},
  };
  const ledger = {
    movements: [
      buildMovement('income', 70_00, {occurredAt: '2027-03-07T12:00:00+01:00'}),
      buildMovement('income', 8_00, {occurredAt: '2027-03-08T12:00:00+01:00'}),
    ],
  };

  async function pressNotification(
    app: TestDependencies,
    target: NotificationTarget,
  ) {
    act(() => app.notifier.pressNotification(target));
    await flushUpdates();
  }

  async function launchFromNotification(target: NotificationTarget) {
    const app = await createTestDependencies({ledger});
    app.notifier.pressNotification(target);
    await launchApp(app);
  }

  it('opens a new expense from the daily reminder', async () => {
    const app = await renderApp();

    await pressNotification(app, DAILY);

    expect(
      screen.getByRole('heading', {name: 'New expense'}),
    ).toBeOnTheScreen();
  });

  it('opens a new expense from a cold start', async () => {
    await launchFromNotification(DAILY);

    expect(
      await screen.findByRole('heading', {name: 'New expense'}),
    ).toBeOnTheScreen();
  });

  it("closes Settings and opens History on the summary's week", async () => {
    const app = await openSettings('granted', {ledger});

    await pressNotification(app, WEEKLY);

    expect(screen.getByTestId('history-income-total')).toHaveTextContent(
      '€70.00',
    );
  });

  it("opens History on the summary's week from a cold start", async () => {
    await launchFromNotification(WEEKLY);

    expect(await screen.findByTestId('history-income-total')).toHaveTextContent(
      '€70.00',
    );
  });

  it('leaves an open Entry as it is for the daily reminder', async () => {
    const app = await renderApp();
    await pressButton('Income');
    await typeText('Amount', '24');

    await pressNotification(app, DAILY);

    expect(screen.getByRole('heading', {name: 'New income'})).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('24');
  });

  it('opens Entry over another form, which keeps its input', async () => {
    const app = await openSettings('granted');
    await pressButton('Categories');
    await pressButton('New category');
    await typeText('Name', 'Pets');

    await pressNotification(app, DAILY);
    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pets');
  });

  it('keeps typed input for the summary when asked to', async () => {
    const app = await renderApp({ledger});
    await pressButton('Expense');
    await typeText('Amount', '24');

    await pressNotification(app, WEEKLY);
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('24');
  });

  it('continues to History once typed input is discarded', async () => {
    const app = await renderApp({ledger});
    await pressButton('Expense');
    await typeText('Amount', '24');

    await pressNotification(app, WEEKLY);
    await pressButton('Discard');

    expect(screen.getByTestId('history-income-total')).toHaveTextContent(
      '€70.00',
    );
  });

  it('stays in a form that covers another form', async () => {
    const app = await openSettings('granted');
    await pressButton('Categories');
    await pressButton('New category');
    await pressNotification(app, DAILY);

    await pressNotification(app, WEEKLY);

    expect(
      screen.getByRole('heading', {name: 'New expense'}),
    ).toBeOnTheScreen();
  });

  it('stays in onboarding', async () => {
    const app = await renderApp({isFirstLaunch: true});

    await pressNotification(app, DAILY);

    expect(screen.getByRole('button', {name: 'Next'})).toBeOnTheScreen();
  });
});

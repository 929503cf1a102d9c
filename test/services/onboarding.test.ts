import {completeOnboarding} from '@services/onboarding';
import {loadSettings} from '@services/settings';
import {createTestDependencies} from '../support/testDependencies';

const WITH_REMINDERS = {currency: 'EUR', allowReminders: true};
const ONBOARDED_WITHOUT_REMINDERS = {
  onboarded: true,
  reminderEnabled: false,
  weeklyEnabled: false,
};

it('turns on 20:00 daily and Monday 09:00 weekly once permitted', async () => {
  const app = await createTestDependencies({isFirstLaunch: true});

  await completeOnboarding(app, WITH_REMINDERS);

  expect(await loadSettings(app)).toMatchObject({
    reminderEnabled: true,
    reminderTime: '20:00',
    weeklyEnabled: true,
    weeklyDay: 1,
    weeklyTime: '09:00',
  });
});

it('leaves the reminders off when the prompt is denied', async () => {
  const app = await createTestDependencies({isFirstLaunch: true});
  app.notifier.promptAnswer = 'denied';

  await completeOnboarding(app, WITH_REMINDERS);

  expect(await loadSettings(app)).toMatchObject(ONBOARDED_WITHOUT_REMINDERS);
});

it('completes without reminders when the prompt fails', async () => {
  const app = await createTestDependencies({isFirstLaunch: true});
  jest
    .spyOn(app.notifier, 'requestPermission')
    .mockRejectedValue(new Error('Simulated failure'));

  await completeOnboarding(app, WITH_REMINDERS);

  expect(await loadSettings(app)).toMatchObject(ONBOARDED_WITHOUT_REMINDERS);
});

it('shows no prompt when reminders are declined', async () => {
  const app = await createTestDependencies({isFirstLaunch: true});

  await completeOnboarding(app, {currency: 'EUR', allowReminders: false});

  expect(app.notifier.permission).toBe('undetermined');
});

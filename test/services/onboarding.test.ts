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
  const dependencies = await createTestDependencies({isFirstLaunch: true});

  await completeOnboarding(dependencies, WITH_REMINDERS);

  expect(await loadSettings(dependencies)).toMatchObject({
    reminderEnabled: true,
    reminderTime: '20:00',
    weeklyEnabled: true,
    weeklyDay: 1,
    weeklyTime: '09:00',
  });
});

it('leaves the reminders off when the prompt is denied', async () => {
  const dependencies = await createTestDependencies({isFirstLaunch: true});
  dependencies.notifier.promptAnswer = 'denied';

  await completeOnboarding(dependencies, WITH_REMINDERS);

  expect(await loadSettings(dependencies)).toMatchObject(
    ONBOARDED_WITHOUT_REMINDERS,
  );
});

it('completes without reminders when the prompt fails', async () => {
  const dependencies = await createTestDependencies({isFirstLaunch: true});
  jest
    .spyOn(dependencies.notifier, 'requestPermission')
    .mockRejectedValue(new Error('Simulated failure'));

  await completeOnboarding(dependencies, WITH_REMINDERS);

  expect(await loadSettings(dependencies)).toMatchObject(
    ONBOARDED_WITHOUT_REMINDERS,
  );
});

it('shows no prompt when reminders are declined', async () => {
  const dependencies = await createTestDependencies({isFirstLaunch: true});

  await completeOnboarding(dependencies, {
    currency: 'EUR',
    allowReminders: false,
  });

  expect(dependencies.notifier.permission).toBe('undetermined');
});

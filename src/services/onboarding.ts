import type {ServiceDependencies} from './dependencies';
import {updateSettings} from './settings';

/** Reminders are turned on only if the person also grants the permission. */
export async function completeOnboarding(
  dependencies: ServiceDependencies,
  {currency, allowReminders}: {currency: string; allowReminders: boolean},
): Promise<void> {
  // A failing permission prompt must not keep the person out of the app.
  const permission = allowReminders
    ? await dependencies.notifier.requestPermission().catch(() => 'denied')
    : 'denied';
  await updateSettings(dependencies, {
    onboarded: true,
    currency,
    reminderEnabled: permission === 'granted',
    weeklyEnabled: permission === 'granted',
  });
}

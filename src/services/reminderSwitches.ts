import {REMINDER_SWITCHES, type ReminderKind} from '@ledger/reminders';
import type {ServiceDependencies} from './dependencies';
import {updateSettings} from './settings';

/** Turning a reminder on asks for permission, and changes nothing without it. */
export async function setReminderEnabled(
  dependencies: ServiceDependencies,
  {kind, isEnabled}: {kind: ReminderKind; isEnabled: boolean},
): Promise<void> {
  const {notifier} = dependencies;
  if (isEnabled && (await notifier.requestPermission()) !== 'granted') {
    return;
  }
  await updateSettings(dependencies, {[REMINDER_SWITCHES[kind]]: isEnabled});
}

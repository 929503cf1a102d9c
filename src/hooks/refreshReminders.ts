import {createReminderTexts} from '@i18n/reminderTexts';
import {toIsoDate} from '@ledger/dates';
import type {ServiceDependencies} from '@services/dependencies';
import {scheduleReminders} from '@services/reminders';

/** Never rejects. Needs no React tree, so the background handler can call it. */
export async function refreshReminders(
  dependencies: ServiceDependencies,
): Promise<void> {
  const {repository, locale, clock} = dependencies;
  try {
    await repository.open();
    const texts = createReminderTexts(locale, toIsoDate(clock.now()));
    await scheduleReminders(dependencies, texts);
  } catch {
    // The next start, return to the foreground or write tries again.
  }
}

import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import type {TFunction} from 'i18next';
import type {Formatter} from '@i18n/formatter';
import {toIsoDate, type IsoDate} from '@ledger/dates';
import type {WeekStart} from '@ledger/periods';
import type {Settings} from '@ledger/settings';

/** An older backup is described by its date. */
const MAX_RELATIVE_DAY_COUNT = 60;

/** Returns the ISO weekday numbers in the order of the person's week. */
export function listWeekdays(weekStart: WeekStart): Settings['weeklyDay'][] {
  return weekStart === 1 ? [1, 2, 3, 4, 5, 6, 7] : [7, 1, 2, 3, 4, 5, 6];
}

export function describeLastBackup(
  lastBackupAt: string | null,
  today: IsoDate,
  {formatRelativeDate}: Formatter,
  t: TFunction,
): string {
  if (lastBackupAt === null) {
    return t('settings.data.noBackup');
  }
  const backupTime = parseISO(lastBackupAt);
  const dayCount = differenceInCalendarDays(parseISO(today), backupTime);
  return dayCount > 1 && dayCount <= MAX_RELATIVE_DAY_COUNT
    ? t('settings.data.daysAgo', {count: dayCount})
    : formatRelativeDate(toIsoDate(backupTime));
}

import type {IsoDate} from '@ledger/dates';
import type {DeviceLocale} from '@services/dependencies';
import type {ReminderTexts} from '@services/reminderNotifications';
import {createI18n} from './createI18n';
import {createFormatter} from './formatter';

export function createReminderTexts(
  locale: DeviceLocale,
  today: IsoDate,
): ReminderTexts {
  const {t} = createI18n(locale);
  return {
    channelName: t('reminders.channelName'),
    daily: {title: t('reminders.daily.title'), body: t('reminders.daily.body')},
    weeklyWithoutFigures: {
      title: t('reminders.weekly.title'),
      body: t('reminders.weekly.body'),
    },
    describeWeek({range, figures, currency}) {
      const {formatAmount, formatDateRange} = createFormatter({
        locale,
        currency,
        today,
        t,
      });
      return {
        title: t('reminders.weekly.datedTitle', {
          dates: formatDateRange(range),
        }),
        body: t('reminders.weekly.figures', {
          income: formatAmount(figures.income),
          expenses: formatAmount(figures.expenses),
          net: formatAmount(figures.net, 'always'),
          savingsAdded: formatAmount(figures.savingsAdded),
        }),
      };
    },
  };
}

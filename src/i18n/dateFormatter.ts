import type {TFunction} from 'i18next';
import {
  addIsoDays,
  getLocalDate,
  getLocalTime,
  type IsoDate,
  type IsoMonth,
  type OccurredAt,
} from '@ledger/dates';
import type {DateRange} from '@ledger/periods';
import type {DeviceLocale} from '@services/dependencies';
import {getAppLanguage} from './createI18n';

const REFERENCE_MONDAY: IsoDate = '2024-01-01';

/** Names are in the app's language; their order follows the device's region. */
export function getDateLanguageTag(locale: DeviceLocale): string {
  return `${getAppLanguage(locale)}-${locale.regionCode}`;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatter(
  locale: DeviceLocale,
  today: IsoDate,
  t: TFunction,
) {
  // Values are wall-clock readings. Formatting them as UTC keeps them unchanged
  // in any device time zone.
  function createFormat(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (date: IsoDate, time = '12:00') => {
      format ??= new Intl.DateTimeFormat(getDateLanguageTag(locale), {
        ...options,
        timeZone: 'UTC',
      });
      return format.format(new Date(`${date}T${time}:00Z`));
    };
  }

  /** Adds the year outside the current one. */
  function createDayFormat(options: Intl.DateTimeFormatOptions) {
    const formatWithoutYear = createFormat(options);
    const formatWithYear = createFormat({...options, year: 'numeric'});
    return (date: IsoDate) =>
      date.slice(0, 4) === today.slice(0, 4)
        ? formatWithoutYear(date)
        : formatWithYear(date);
  }

  const formatDate = createDayFormat({day: 'numeric', month: 'short'});
  const formatLongDate = createDayFormat({
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  const formatLongMonthName = createFormat({month: 'long'});
  const formatShortMonthName = createFormat({month: 'short'});
  const formatMonthAndYear = createFormat({month: 'long', year: 'numeric'});
  const formatWeekdayName = createFormat({weekday: 'long'});
  const formatTwelveHourTime = createFormat({
    hour: 'numeric',
    minute: '2-digit',
    // hour12 would give "0:30 pm" in a region that defaults to 24 hours.
    hourCycle: 'h12',
  });
  const relativeDayNames = new Map<IsoDate, string>([
    [addIsoDays(today, -1), t('common.yesterday')],
    [today, t('common.today')],
    [addIsoDays(today, 1), t('common.tomorrow')],
  ]);

  function formatRelativeDate(date: IsoDate): string {
    return relativeDayNames.get(date) ?? formatDate(date);
  }

  /** `time` is "HH:mm". */
  function formatTime(time: string): string {
    return locale.uses24HourClock ? time : formatTwelveHourTime(today, time);
  }

  return {
    formatDate,
    formatRelativeDate,
    formatTime,
    formatDayHeading: (date: IsoDate) =>
      relativeDayNames.get(date) ?? capitalizeText(formatLongDate(date)),
    formatDateTime: (occurredAt: OccurredAt) =>
      `${formatRelativeDate(getLocalDate(occurredAt))}, ${formatTime(getLocalTime(occurredAt))}`,
    formatDateRange: ({from, to}: DateRange) =>
      from === to
        ? formatDate(from)
        : `${formatDate(from)} – ${formatDate(to)}`,
    /** As it stands inside a sentence. */
    formatMonthName: (month: IsoMonth) => formatLongMonthName(`${month}-01`),
    formatShortMonth: (month: IsoMonth) =>
      capitalizeText(formatShortMonthName(`${month}-01`)),
    formatMonthHeading: (month: IsoMonth) =>
      capitalizeText(formatMonthAndYear(`${month}-01`)),
    /** 1 is Monday, 7 is Sunday. */
    formatWeekday: (isoWeekday: number) =>
      capitalizeText(
        formatWeekdayName(addIsoDays(REFERENCE_MONDAY, isoWeekday - 1)),
      ),
  };
}

import {createI18n} from '@i18n/createI18n';
import {createDateFormatter} from '@i18n/dateFormatter';
import type {DeviceLocale} from '@services/dependencies';
import {EN_GB, EN_US, ES_MX} from '../support/locales';

function createFormatter(locale: DeviceLocale) {
  return createDateFormatter(locale, '2027-03-14', createI18n(locale).t);
}

it.each([
  [EN_GB, '12 Feb'],
  [EN_US, 'Feb 12'],
  [ES_MX, '12 feb'],
])('orders day and month as $languageTag does', (locale, expected) => {
  expect(createFormatter(locale).formatDate('2027-02-12')).toBe(expected);
});

it('adds the year outside the current one', () => {
  expect(createFormatter(EN_GB).formatDate('2026-11-04')).toBe('4 Nov 2026');
});

it('shows the wall-clock time at which a movement was recorded', () => {
  expect(
    createFormatter(EN_GB).formatDateTime('2027-03-13T23:30:00-08:00'),
  ).toBe('Yesterday, 23:30');
});

it("follows the device's 12-hour clock", () => {
  expect(createFormatter(EN_US).formatTime('20:00')).toMatch(/^8:00\sPM$/);
});

it('names ISO weekday 7 Sunday', () => {
  expect(createFormatter(EN_GB).formatWeekday(7)).toBe('Sunday');
});

it('shows 12:30 pm on a 12-hour clock in a 24-hour region', () => {
  const {formatTime} = createFormatter({...EN_GB, uses24HourClock: false});

  expect(formatTime('12:30')).toMatch(/^12:30\spm$/);
});

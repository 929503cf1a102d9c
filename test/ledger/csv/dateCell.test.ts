import {parseDateCell} from '@ledger/csv/dateCell';
import {buildOccurredAt} from '@ledger/csv/timeCell';

function readDayFirst(text: string) {
  const cell = parseDateCell(text);
  const date = cell?.readings.dayFirst;
  return date ? buildOccurredAt(date, cell.time) : null;
}

it.each([
  '2027-03-04',
  '2027/3/4',
  '20270304',
  '2027年3月4日',
  '2027/3/4(木)',
  '04/03/2027',
  '4.3.27',
  '4. 3. 2027',
  '04-Mar-27',
  '2027-MAR-04',
  'March 4th, 2027',
  'Thursday, 4 March 2027',
  'Thu 04/03/2027',
  '4 de marzo de 2027',
  '4. März 2027',
  '4. Mrz 27',
  '46450',
])('reads %s as noon on 4 March 2027', text => {
  expect(readDayFirst(text)).toBe('2027-03-04T12:00:00+01:00');
});

it('takes the Spanish "mar." before a month for a weekday', () => {
  expect(readDayFirst('mar., 6 abr. 2027')).toBe('2027-04-06T12:00:00+02:00');
});

it.each([
  ['2027-03-04 23:30:59.999', '2027-03-04T23:30:00+01:00'],
  ['2027-07-04T08:05', '2027-07-04T08:05:00+02:00'],
  ['4/3/2027 8:05 PM', '2027-03-04T20:05:00+01:00'],
  ['4/3/2027, 12:05 a. m.', '2027-03-04T00:05:00+01:00'],
  ['4 March 2027 at 12:05pm', '2027-03-04T12:05:00+01:00'],
  ['04.03.2027 09:15 Uhr', '2027-03-04T09:15:00+01:00'],
  ['2027-03-04T23:30:00+0545', '2027-03-04T23:30:00+05:45'],
  ['2027-03-04T23:30:00Z', '2027-03-04T23:30:00+00:00'],
  ['2027-03-04 23:30 GMT-5', '2027-03-04T23:30:00-05:00'],
  ['46450.75', '2027-03-04T18:00:00+01:00'],
])('reads the time of %s', (text, occurredAt) => {
  expect(readDayFirst(text)).toBe(occurredAt);
});

it('keeps a time that daylight saving skips', () => {
  expect(readDayFirst('2027-03-28 02:30')).toMatch(/^2027-03-28T02:30:00/);
});

it('gives a reading for each order in which the date exists', () => {
  expect(parseDateCell('04/25/2027')?.readings).toEqual({
    dayFirst: null,
    monthFirst: '2027-04-25',
    yearFirst: null,
  });
});

it.each([
  '',
  'soon',
  '4 March',
  'March 2027',
  "March '27",
  '2027-02-29',
  '31/31/2027',
  '4/3/202',
  '0027-03-04',
  '2027-03-04 25:00',
  'Total 31/03/2027',
  '12.50',
])('rejects %j', text => {
  expect(parseDateCell(text)).toBeNull();
});

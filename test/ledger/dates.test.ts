import {
  addIsoDays,
  getLocalDate,
  isTooFarInFuture,
  replaceWallClock,
  toOccurredAt,
  toWallClockDate,
} from '@ledger/dates';

const IN_SINGAPORE = '2027-05-01T00:30:00+08:00';

it.each([
  ['2027-01-15T09:30:45Z', '2027-01-15T10:30:00+01:00'],
  ['2027-07-15T09:30:45Z', '2027-07-15T11:30:00+02:00'],
])(
  'records %s to the minute with the offset then in force',
  (timestamp, expected) => {
    expect(toOccurredAt(new Date(timestamp))).toBe(expected);
  },
);

it("keeps a movement on its own date in the device's other time zone", () => {
  expect(getLocalDate(IN_SINGAPORE)).toBe('2027-05-01');
});

it('keeps the offset when the picker returns the same reading', () => {
  expect(replaceWallClock(IN_SINGAPORE, toWallClockDate(IN_SINGAPORE))).toBe(
    IN_SINGAPORE,
  );
});

it("takes the device's offset when the picker returns another reading", () => {
  expect(replaceWallClock(IN_SINGAPORE, new Date('2027-05-02T08:00'))).toBe(
    '2027-05-02T08:00:00+02:00',
  );
});

it.each([
  ['2027-03-15T14:05:00+01:00', false],
  ['2027-03-15T14:06:00+01:00', true],
])(
  'seen on 14 March at 14:05, %s being too far ahead is %s',
  (occurredAt, expected) => {
    expect(
      isTooFarInFuture(occurredAt, new Date('2027-03-14T14:05:00+01:00')),
    ).toBe(expected);
  },
);

it('shifts a date by calendar days across daylight saving', () => {
  expect(addIsoDays('2027-10-31', 1)).toBe('2027-11-01');
});

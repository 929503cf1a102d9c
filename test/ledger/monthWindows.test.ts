import {
  getBrowsableMonths,
  getWindowEnd,
  listMonthsEndingAt,
} from '@ledger/monthWindows';

it('lists months across a year boundary, oldest first', () => {
  expect(listMonthsEndingAt('2027-02', 3)).toEqual([
    '2026-12',
    '2027-01',
    '2027-02',
  ]);
});

it.each([
  ['2027-04', '2027-03'],
  ['2027-03', '2027-03'],
  ['2026-10', '2027-03'],
  ['2026-09', '2026-09'],
  ['2026-04', '2026-09'],
  ['2026-03', '2026-03'],
])(
  'in March 2027, the six-month window for %s ends at %s',
  (month, expected) => {
    expect(getWindowEnd(month, '2027-03', 6)).toBe(expected);
  },
);

it.each([
  ['2026-11-30', '2027-01-05', {first: '2026-11', last: '2027-03'}],
  ['2027-03-01', '2027-04-01', {first: '2027-03', last: '2027-04'}],
  ['2027-04-01', '2027-04-01', {first: '2027-03', last: '2027-04'}],
])('in March 2027, movements from %s to %s span %j', (from, to, expected) => {
  expect(getBrowsableMonths({from, to}, '2027-03')).toEqual(expected);
});

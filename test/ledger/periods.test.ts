import {getMonthRange, getWeekRange} from '@ledger/periods';

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

it.each([
  [1, {from: '2027-03-08', to: '2027-03-14'}],
  [7, {from: '2027-03-14', to: '2027-03-20'}],
] as const)(
  'puts Sunday 14 March in its week when weeks start on day %i',
  (weekStart, expected) => {
    expect(getWeekRange('2027-03-14', weekStart)).toEqual(expected);
  },
);

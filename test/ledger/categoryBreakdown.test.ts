import {getCategoryBreakdown} from '@ledger/categoryBreakdown';
import {buildSum} from '../support/builders';

it('orders the categories by total and gives each its share', () => {
  const sums = [
    buildSum('expense', 'groceries', 25_00),
    buildSum('expense', 'housing', 75_00),
  ];

  expect(getCategoryBreakdown('expense', sums, null).shares).toMatchObject([
    {categoryId: 'housing', total: 75_00, percent: 75},
    {categoryId: 'groceries', total: 25_00, percent: 25},
  ]);
});

it('orders equal totals the same whatever the order of the sums', () => {
  const sums = [
    buildSum('expense', 'travel', 10_00),
    buildSum('expense', 'bills', 10_00),
  ];

  expect(getCategoryBreakdown('expense', sums, null)).toEqual(
    getCategoryBreakdown('expense', [...sums].reverse(), null),
  );
});

it('leaves out the other kind and the zones', () => {
  const sums = [
    buildSum('income', 'salary', 2000_00),
    buildSum('expense', 'groceries', 25_00),
    buildSum('save_in', 'trip', 300_00),
  ];

  expect(getCategoryBreakdown('income', sums, null).total).toBe(2000_00);
});

it('lowers a category by its refunds', () => {
  const sums = [
    buildSum('expense', 'shopping', 110_00),
    buildSum('refund', 'shopping', 100_00),
  ];

  expect(getCategoryBreakdown('expense', sums, null).shares).toMatchObject([
    {total: 10_00},
  ]);
});

it('gives a category with a negative total no share', () => {
  const sums = [
    buildSum('refund', 'shopping', 100_00),
    buildSum('expense', 'groceries', 30_00),
  ];

  expect(getCategoryBreakdown('expense', sums, null)).toMatchObject({
    total: -70_00,
    shares: [
      {categoryId: 'groceries', percent: 100},
      {categoryId: 'shopping', total: -100_00, percent: 0},
    ],
  });
});

it('compares each category with the period before', () => {
  const sums = [
    buildSum('expense', 'groceries', 30_00),
    buildSum('expense', 'travel', 20_00),
  ];
  const previousSums = [buildSum('expense', 'groceries', 45_00)];

  expect(
    getCategoryBreakdown('expense', sums, previousSums).shares,
  ).toMatchObject([
    {categoryId: 'groceries', change: -15_00},
    {categoryId: 'travel', change: 20_00},
  ]);
});

it("counts a category without new movements in the total's change", () => {
  const sums = [buildSum('expense', 'groceries', 30_00)];
  const previousSums = [buildSum('expense', 'travel', 500_00)];

  expect(getCategoryBreakdown('expense', sums, previousSums).change).toBe(
    -470_00,
  );
});

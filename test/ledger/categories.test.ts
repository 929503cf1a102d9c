import {
  findCategoryByName,
  getActiveCategories,
  pickMostUsedCategories,
} from '@ledger/categories';
import {buildCategories, buildSum} from '../support/builders';

it('finds a name within its kind only', () => {
  expect(findCategoryByName(buildCategories(), 'income', 'other')?.id).toBe(
    'otherIncome',
  );
});

it('picks the most used categories and keeps them in sort order', () => {
  const categories = getActiveCategories(buildCategories(), 'expense');
  const sums = [
    buildSum('expense', 'travel', 1_00, 9),
    buildSum('expense', 'health', 1_00, 2),
  ];
  expect(pickMostUsedCategories(categories, sums, 3).map(({id}) => id)).toEqual(
    ['groceries', 'health', 'travel'],
  );
});

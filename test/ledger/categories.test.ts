import {
  findCategoryByName,
  getActiveCategories,
  pickMostUsedCategories,
} from '@ledger/categories';
import {toNameKey} from '@ledger/text';
import {buildCategories, buildSum} from '../support/builders';

it('treats names that differ in case, spacing or composition as equal', () => {
  expect(toNameKey(' CAFÉ ')).toBe(toNameKey('cafe\u0301'));
});

it('treats names that differ in an accent as different', () => {
  expect(toNameKey('Año')).not.toBe(toNameKey('Ano'));
});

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

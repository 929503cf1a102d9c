import {CATEGORY_ICONS} from '@constants/icons';
import {KEYWORDS_BY_ICON, suggestCategoryIcon} from '@ledger/csv/categoryIcons';

it.each([
  ['Food & Drinks', 'cart'],
  ['Educación', 'school'],
  ['Carpets', 'shape'],
])('suggests for %s the icon %s', (name, icon) => {
  expect(suggestCategoryIcon(name)).toBe(icon);
});

it('suggests only icons that a category can have', () => {
  expect(CATEGORY_ICONS.map(({icon}) => icon)).toEqual(
    expect.arrayContaining(Object.keys(KEYWORDS_BY_ICON)),
  );
});

import type {Category, CategoryKind} from './entities';
import {toNameKey} from './text';
import {countMovements, type MovementSum} from './totals';

export const PRESET_CATEGORIES = [
  {key: 'salary', kind: 'income', icon: 'briefcase'},
  {key: 'freelance', kind: 'income', icon: 'laptop'},
  {key: 'gifts', kind: 'income', icon: 'gift'},
  {key: 'investmentGains', kind: 'income', icon: 'trending-up'},
  {key: 'otherIncome', kind: 'income', icon: 'shape'},
  {key: 'groceries', kind: 'expense', icon: 'cart'},
  {key: 'eatingOut', kind: 'expense', icon: 'silverware-fork-knife'},
  {key: 'transport', kind: 'expense', icon: 'bus'},
  {key: 'housing', kind: 'expense', icon: 'home'},
  {key: 'bills', kind: 'expense', icon: 'flash'},
  {key: 'health', kind: 'expense', icon: 'heart-pulse'},
  {key: 'shopping', kind: 'expense', icon: 'shopping'},
  {key: 'entertainment', kind: 'expense', icon: 'movie-open'},
  {key: 'travel', kind: 'expense', icon: 'airplane'},
  {key: 'investmentLosses', kind: 'expense', icon: 'trending-down'},
  {key: 'otherExpense', kind: 'expense', icon: 'shape'},
] as const;

export type PresetKey = (typeof PRESET_CATEGORIES)[number]['key'];
export type PresetCategoryNames = Record<PresetKey, string>;

export function createPresetCategories(
  names: PresetCategoryNames,
  createId: () => string,
): Category[] {
  return PRESET_CATEGORIES.map(({key, kind, icon}, index) => ({
    id: createId(),
    kind,
    name: names[key],
    icon,
    sortOrder: index,
    archived: false,
    presetKey: key,
  }));
}

export function getActiveCategories(
  categories: readonly Category[],
  kind: CategoryKind,
): Category[] {
  return categories.filter(
    category => category.kind === kind && !category.archived,
  );
}

/** Returns undefined if the built-in category is archived or absent. */
export function findPresetCategory(
  categories: readonly Category[],
  key: PresetKey,
): Category | undefined {
  return categories.find(
    category => category.presetKey === key && !category.archived,
  );
}

/** Archived categories are matched too, since their names stay taken. */
export function findCategoryByName(
  categories: readonly Category[],
  kind: CategoryKind,
  name: string,
): Category | undefined {
  const nameKey = toNameKey(name);
  return categories.find(
    category => category.kind === kind && toNameKey(category.name) === nameKey,
  );
}

export function getNextSortOrder(categories: readonly Category[]): number {
  return Math.max(-1, ...categories.map(category => category.sortOrder)) + 1;
}

/** The result keeps the order of `categories`, so tiles rarely move. */
export function pickMostUsedCategories(
  categories: readonly Category[],
  sums: readonly MovementSum[],
  limit: number,
): Category[] {
  const mostUsed = categories
    .map(category => ({
      category,
      useCount: countMovements(
        sums.filter(sum => sum.referenceId === category.id),
      ),
    }))
    .sort((left, right) => right.useCount - left.useCount)
    .slice(0, limit)
    .map(({category}) => category);
  return categories.filter(category => mostUsed.includes(category));
}

export function isLastActiveCategory(
  categories: readonly Category[],
  {id, kind}: Pick<Category, 'id' | 'kind'>,
): boolean {
  return getActiveCategories(categories, kind).every(other => other.id === id);
}

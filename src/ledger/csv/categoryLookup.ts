import {
  findCategoryByName,
  findPresetCategory,
  getNextSortOrder,
  type PresetCategoryNames,
} from '../categories';
import {CATEGORY_KINDS, type Category, type CategoryKind} from '../entities';
import {TEXT_LIMITS} from '../fieldSchemas';
import {toNameKey} from '../text';
import {cacheByKey} from './cache';
import {suggestCategoryIcon} from './categoryIcons';
import {shortenText} from './shortenText';

const OTHER_PRESET_KEYS = {
  income: 'otherIncome',
  expense: 'otherExpense',
} as const;

export type CategoryLookup = ReturnType<typeof createCategoryLookup>;

/** Matches a file's category names with `stored`, archived categories included. */
export function createCategoryLookup(
  stored: readonly Category[],
  presetNames: PresetCategoryNames,
  createId: () => string,
) {
  const unstoredByKey = new Map<string, Category>();
  const firstSortOrder = getNextSortOrder(stored);

  function createCategory(kind: CategoryKind, name: string): Category {
    const key = `${kind} ${toNameKey(name)}`;
    const category = unstoredByKey.get(key) ?? {
      id: createId(),
      kind,
      name,
      icon: suggestCategoryIcon(name),
      sortOrder: firstSortOrder + unstoredByKey.size,
      archived: false,
      presetKey: null,
    };
    unstoredByKey.set(key, category);
    return category;
  }

  function resolveCategory(kind: CategoryKind, nameInFile: string): Category {
    const otherKey = OTHER_PRESET_KEYS[kind];
    const name =
      shortenText(nameInFile, TEXT_LIMITS.categoryName) ||
      (findPresetCategory(stored, otherKey)?.name ?? presetNames[otherKey]);
    return findCategoryByName(stored, kind, name) ?? createCategory(kind, name);
  }

  const resolvers = {
    income: cacheByKey(name => resolveCategory('income', name)),
    expense: cacheByKey(name => resolveCategory('expense', name)),
  };

  return {
    stored,
    getKinds: cacheByKey(name =>
      CATEGORY_KINDS.filter(kind => findCategoryByName(stored, kind, name)),
    ),
    /** An empty name gives Other, and an unknown one a category to be created. */
    getCategory: (kind: CategoryKind, name: string) => resolvers[kind](name),
    listUnstored: () => [...unstoredByKey.values()],
  };
}

import {findPresetCategory, getActiveCategories} from '@ledger/categories';
import type {Category, CategoryKind} from '@ledger/entities';
import type {Hundredths} from '@ledger/money';

const PRESET_KEYS = {
  income: 'investmentGains',
  expense: 'investmentLosses',
} as const;

interface CategoryChoice {
  kind: CategoryKind;
  options: Category[];
  selectedId: string | null;
}

/**
 * Returns the categories under which `gain` can be recorded, or null if it is 0.
 * The built-in one is selected until `chosenId` names another of the same kind.
 */
export function getCategoryChoice(
  categories: readonly Category[],
  gain: Hundredths,
  chosenId: string | null,
): CategoryChoice | null {
  if (gain === 0) {
    return null;
  }
  const kind = gain > 0 ? 'income' : 'expense';
  const options = getActiveCategories(categories, kind);
  const selected =
    options.find(({id}) => id === chosenId) ??
    findPresetCategory(options, PRESET_KEYS[kind]);
  return {kind, options, selectedId: selected?.id ?? null};
}

import type {Category} from '@ledger/entities';
import {buildCategories} from './builders';

/** The default categories, of which those in `archivedIds` are archived. */
export function buildCategoriesWithArchived(
  ...archivedIds: string[]
): Category[] {
  return buildCategories().map(category => ({
    ...category,
    archived: archivedIds.includes(category.id),
  }));
}

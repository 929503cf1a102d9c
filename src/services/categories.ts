import {
  findCategoryByName,
  getActiveCategories,
  getNextSortOrder,
  isLastActiveCategory,
} from '@ledger/categories';
import type {Category} from '@ledger/entities';
import {createFieldError, LedgerError, requireRecordById} from '@ledger/errors';
import {parseRecord} from '@ledger/fieldSchemas';
import {categorySchema} from '@ledger/recordSchemas';
import type {LedgerDependencies} from './dependencies';

export type CategoryDraft = Pick<Category, 'id' | 'kind' | 'name' | 'icon'>;

/** Creates the category, or changes the name and icon of a stored one. */
export function saveCategory(
  {repository}: LedgerDependencies,
  {id, kind, name, icon}: CategoryDraft,
): Promise<void> {
  return repository.write(async writer => {
    const {categories} = await writer.getCatalog();
    const stored = categories.find(record => record.id === id);
    const sortOrder = getNextSortOrder(categories);
    const category = parseRecord(categorySchema, {
      ...(stored ?? {id, kind, sortOrder, archived: false}),
      name,
      icon,
    });
    const sameNameCategory = findCategoryByName(
      categories,
      category.kind,
      name,
    );
    if (sameNameCategory && sameNameCategory.id !== id) {
      throw createFieldError('name', 'duplicateCategoryName');
    }
    await writer.putCategory(category);
  });
}

export function setCategoryArchived(
  {repository}: LedgerDependencies,
  {id, archived}: Pick<Category, 'id' | 'archived'>,
): Promise<void> {
  return repository.write(async writer => {
    const {categories} = await writer.getCatalog();
    const category = requireRecordById(categories, id);
    if (archived && isLastActiveCategory(categories, category)) {
      throw new LedgerError({code: 'lastActiveCategory'});
    }
    await writer.putCategory({...category, archived});
  });
}

/** Swaps an active category with the adjacent one. Does nothing at either end. */
export function moveCategory(
  {repository}: LedgerDependencies,
  {id, offset}: {id: string; offset: -1 | 1},
): Promise<void> {
  return repository.write(async writer => {
    const {categories} = await writer.getCatalog();
    const category = requireRecordById(categories, id);
    const active = getActiveCategories(categories, category.kind);
    const adjacent = active[active.indexOf(category) + offset];
    if (category.archived || adjacent === undefined) {
      return;
    }
    const reordered = [...categories];
    reordered[categories.indexOf(category)] = adjacent;
    reordered[categories.indexOf(adjacent)] = category;
    // Renumbering, unlike a swap, also works on imported ties in sortOrder.
    for (const [sortOrder, record] of reordered.entries()) {
      if (record.sortOrder !== sortOrder) {
        await writer.putCategory({...record, sortOrder});
      }
    }
  });
}

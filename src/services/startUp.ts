import {
  createPresetCategories,
  type PresetCategoryNames,
} from '@ledger/categories';
import type {ServiceDependencies} from './dependencies';
import {applyPendingSettings, loadSettings} from './settings';

/** Migrates the database, finishes an interrupted import and seeds categories. */
export async function initializeStorage(
  dependencies: ServiceDependencies,
  categoryNames: PresetCategoryNames,
): Promise<void> {
  const {repository, createId} = dependencies;
  await repository.open();
  await applyPendingSettings(dependencies);
  const {categories} = await repository.read(reader => reader.getCatalog());
  // Each kind always keeps an active category, so none means a first launch.
  if (categories.length === 0) {
    await repository.write(async writer => {
      for (const category of createPresetCategories(categoryNames, createId)) {
        await writer.putCategory(category);
      }
    });
  }
}

/** Loads what every screen needs. */
export async function loadAppState(dependencies: ServiceDependencies) {
  return {
    settings: await loadSettings(dependencies),
    catalog: await dependencies.repository.read(reader => reader.getCatalog()),
  };
}

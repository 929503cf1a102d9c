import {
  createPresetCategories,
  type PresetCategoryNames,
} from '@ledger/categories';
import type {LedgerSnapshot} from '@ledger/entities';
import {createInitialSettings, type Settings} from '@ledger/settings';
import type {ServiceDependencies} from './dependencies';
import type {BatchCallback} from './progress';
import {applyPendingSettings} from './settings';
import {writeSnapshot} from './snapshot';

export interface ReplacementResult {
  /** False if a step after the commit failed. The data is replaced regardless. */
  isCleanupComplete: boolean;
}

/** Runs every step in order, whatever fails. Resolves to whether none did. */
async function runCleanupSteps(
  steps: readonly (() => Promise<void>)[],
): Promise<boolean> {
  let isComplete = true;
  for (const runStep of steps) {
    try {
      await runStep();
    } catch {
      isComplete = false;
    }
  }
  return isComplete;
}

/**
 * Replaces the ledger and the settings in one transaction. Rejects only if
 * that transaction failed, and then nothing has changed.
 */
export async function replaceAllData(
  dependencies: ServiceDependencies,
  {ledger, settings}: {ledger: LedgerSnapshot; settings: Settings},
  onBatch?: BatchCallback,
): Promise<ReplacementResult> {
  const {repository, notifier, fileAccess} = dependencies;
  await repository.write(async writer => {
    await writeSnapshot(writer, ledger, onBatch);
    await writer.setPendingSettings(JSON.stringify(settings));
  });
  return {
    isCleanupComplete: await runCleanupSteps([
      () => applyPendingSettings(dependencies),
      // Their schedule records are gone, and they may quote the old figures.
      () => notifier.cancelAll(),
      () => fileAccess.deleteTemporaryFiles(),
    ]),
  };
}

/** Returns the app to its first launch. Rejects only if nothing has changed. */
export async function eraseAllData(
  dependencies: ServiceDependencies,
  categoryNames: PresetCategoryNames,
): Promise<ReplacementResult> {
  const {repository, createId, locale} = dependencies;
  const {isCleanupComplete} = await replaceAllData(dependencies, {
    ledger: {
      categories: createPresetCategories(categoryNames, createId),
      goals: [],
      assets: [],
      directions: [],
      movements: [],
    },
    settings: createInitialSettings(locale),
  });
  const isCompacted = await runCleanupSteps([() => repository.compact()]);
  return {isCleanupComplete: isCleanupComplete && isCompacted};
}

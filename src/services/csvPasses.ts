import {createBatchCallback, type ProgressCallback} from './progress';

const ROWS_PER_BATCH = 1000;
/** Reading the entries, settling their values, and building the movements. */
const PASS_COUNT = 3;

export type RunPass = ReturnType<typeof createPassRunner>;

/** Returns a `flatMap` that yields between batches. Each call is one pass of the progress. */
export function createPassRunner(onProgress?: ProgressCallback) {
  let passIndex = 0;
  return async function runPass<Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item) => Result | Result[],
  ): Promise<Result[]> {
    const results: Result[] = [];
    const onBatch = createBatchCallback(items.length * PASS_COUNT, onProgress);
    for (let start = 0; start < items.length; start += ROWS_PER_BATCH) {
      const batch = items.slice(start, start + ROWS_PER_BATCH);
      results.push(...batch.flatMap(mapItem));
      await onBatch(passIndex * items.length + start + batch.length);
    }
    passIndex += 1;
    return results;
  };
}

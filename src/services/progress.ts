/** Receives a whole percentage from 0 to 100. */
export type ProgressCallback = (percent: number) => void;

/** Called after each batch with the number of items done so far. */
export type BatchCallback = (completedCount: number) => void | Promise<void>;

/** Unlike a resolved promise, a timer lets touches and rendering through. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Returns a callback that reports its share of `totalCount`, then yields. */
export function createBatchCallback(
  totalCount: number,
  onProgress?: ProgressCallback,
): BatchCallback {
  return completedCount => {
    onProgress?.(
      totalCount === 0 ? 100 : Math.floor((completedCount * 100) / totalCount),
    );
    return yieldToEventLoop();
  };
}

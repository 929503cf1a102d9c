import type {Movement} from '@ledger/entities';
import type {MovementFilter} from '@ledger/movementFilter';
import {yieldToEventLoop, type BatchCallback} from './progress';
import type {
  LedgerReader,
  LedgerWriter,
  MovementCursor,
  MovementPage,
  PageRequest,
} from './repository';

export const MOVEMENTS_PER_BATCH = 2000;

type BatchListener = (movements: Movement[]) => void;

/** Yields to the event loop between pages. */
async function readAllPages(
  listPage: (request: PageRequest) => Promise<MovementPage>,
  onMovements: BatchListener,
): Promise<void> {
  let cursor: MovementCursor | null = null;
  do {
    const page = await listPage({limit: MOVEMENTS_PER_BATCH, cursor});
    onMovements(page.movements);
    cursor = page.nextCursor;
    if (cursor !== null) {
      await yieldToEventLoop();
    }
  } while (cursor !== null);
}

/** Passes every movement to `onMovements`, in entry order. */
export function readMovementsInBatches(
  reader: LedgerReader,
  onMovements: BatchListener,
): Promise<void> {
  return readAllPages(
    request => reader.listMovementsInEntryOrder(request),
    onMovements,
  );
}

/** Passes every match of `filter` to `onMovements`, newest first. */
export function readMatchesInBatches(
  reader: LedgerReader,
  filter: MovementFilter,
  onMovements: BatchListener,
): Promise<void> {
  return readAllPages(
    request => reader.listMovements(filter, request),
    onMovements,
  );
}

export async function insertMovementsInBatches(
  writer: LedgerWriter,
  movements: readonly Movement[],
  onBatch?: BatchCallback,
): Promise<void> {
  for (let start = 0; start < movements.length; start += MOVEMENTS_PER_BATCH) {
    const batch = movements.slice(start, start + MOVEMENTS_PER_BATCH);
    await writer.insertMovements(batch);
    await onBatch?.(start + batch.length);
  }
}

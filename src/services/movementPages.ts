import type {Movement} from '@ledger/entities';
import type {MovementFilter} from '@ledger/movementFilter';
import {yieldToEventLoop} from './progress';
import type {LedgerReader, MovementCursor} from './repository';

const MOVEMENTS_PER_PAGE = 2000;

/** Visits every match, newest first, and yields to the event loop between pages. */
export async function forEachMovementPage(
  reader: LedgerReader,
  filter: MovementFilter,
  visitPage: (movements: Movement[]) => void,
): Promise<void> {
  let cursor: MovementCursor | null = null;
  do {
    const page = await reader.listMovements(filter, {
      limit: MOVEMENTS_PER_PAGE,
      cursor,
    });
    visitPage(page.movements);
    cursor = page.nextCursor;
    if (cursor !== null) {
      await yieldToEventLoop();
    }
  } while (cursor !== null);
}

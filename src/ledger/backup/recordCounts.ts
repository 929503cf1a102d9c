import type {Catalog} from '../entities';
import type {RecordList} from './format';

/** A null count is unknown. */
export type RecordCounts = Record<RecordList, number | null>;

export function countRecords(
  catalog: Catalog,
  movementCount: number | null,
): RecordCounts {
  return {
    movements: movementCount,
    goals: catalog.goals.length,
    assets: catalog.assets.length,
    directions: catalog.directions.length,
    categories: catalog.categories.length,
  };
}

/** Categories are left out, since even a first launch has them. */
export function isLedgerEmpty({
  movements,
  goals,
  assets,
  directions,
}: RecordCounts): boolean {
  return [movements, goals, assets, directions].every(count => count === 0);
}

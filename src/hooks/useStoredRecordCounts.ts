import {useCatalog} from '@context/catalog';
import {countRecords, type RecordCounts} from '@ledger/backup/recordCounts';
import {loadMovementCount} from '@services/movementLoaders';
import {useLedgerQuery} from './useLedgerQuery';

/** A failed count is null rather than an error: it must not block a restore. */
export function useStoredRecordCounts(): RecordCounts {
  const catalog = useCatalog();
  const {data, hasFailed} = useLedgerQuery(
    ['movementCount'],
    loadMovementCount,
  );
  return countRecords(catalog, hasFailed ? null : (data ?? null));
}

import type {LedgerSnapshot, Movement} from '@ledger/entities';
import type {MovementFilter} from '@ledger/movementFilter';
import type {Repository} from '@services/repository';
import {writeSnapshot} from '@services/snapshot';
import {createMemoryRepository} from '../fakes/memoryRepository';
import {buildLedger, buildZoneRecords} from '../support/builders';
import {openSqliteRepository} from '../support/sqlite';

/** Each contract suite runs against both. */
export const REPOSITORY_FACTORIES: [string, () => Promise<Repository>][] = [
  ['the SQLite repository', openSqliteRepository],
  ['the in-memory fake', async () => createMemoryRepository()],
];

/** Stores `movements` with the default goal, asset and direction. */
export async function storeLedger(
  repository: Repository,
  movements: Movement[],
  records: Partial<LedgerSnapshot> = {},
) {
  const ledger = buildLedger({...buildZoneRecords(), movements, ...records});
  await repository.write(writer => writeSnapshot(writer, ledger));
  return ledger;
}

export async function listIds(
  repository: Repository,
  filter: MovementFilter = {},
) {
  const page = await repository.read(reader =>
    reader.listMovements(filter, {limit: 50}),
  );
  return page.movements.map(({id}) => id);
}

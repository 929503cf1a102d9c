import type {LedgerWriter, Repository} from '@services/repository';
import {createTaskQueue} from '@services/taskQueue';
import {migrateDatabase} from './migrations/migrateDatabase';
import {createAppStateQueries} from './queries/appState';
import {createCatalogQueries} from './queries/catalog';
import {createMovementListQueries} from './queries/movementLists';
import {createMovementSumQueries} from './queries/movementSums';
import {createMovementWriteQueries} from './queries/movementWrites';
import {configureConnection, runTransaction, type SqlDriver} from './sqlDriver';

export function createSqliteRepository(driver: SqlDriver): Repository {
  // There is one connection, so a statement would join any open transaction.
  const enqueueTask = createTaskQueue();
  const queries: LedgerWriter = {
    ...createCatalogQueries(driver),
    ...createMovementListQueries(driver),
    ...createMovementSumQueries(driver),
    ...createMovementWriteQueries(driver),
    ...createAppStateQueries(driver),
  };
  return {
    open: () =>
      enqueueTask(async () => {
        await configureConnection(driver);
        await migrateDatabase(driver);
      }),
    read: callback => enqueueTask(() => callback(queries)),
    write: callback =>
      enqueueTask(() => runTransaction(driver, () => callback(queries))),
    compact: () =>
      enqueueTask(async () => {
        await driver.execute('VACUUM');
      }),
  };
}

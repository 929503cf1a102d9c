import initSqlJs, {type Database} from 'sql.js';
import {createSqliteRepository} from '@db/sqliteRepository';
import type {Repository} from '@services/repository';
import {createSqlJsDriver} from '../../dev/sqlJsDriver';

export async function openDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(bytes);
}

/** Returns the real repository, migrated. `database` defaults to an empty one. */
export async function openSqliteRepository(
  database?: Database,
): Promise<Repository> {
  const driver = createSqlJsDriver(database ?? (await openDatabase()));
  const repository = createSqliteRepository(driver);
  await repository.open();
  return repository;
}

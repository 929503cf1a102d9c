import initSqlJs, {type Database} from 'sql.js';
import {createSqliteRepository} from '@db/sqliteRepository';
import type {Repository} from '@services/repository';
import {createSqlJsDriver} from '../../dev/sqlJsDriver';

export async function openDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(bytes);
}

/** Returns the real repository on an in-memory SQLite database, migrated. */
export async function openSqliteRepository(): Promise<Repository> {
  const repository = createSqliteRepository(
    createSqlJsDriver(await openDatabase()),
  );
  await repository.open();
  return repository;
}

import {open, type DB} from '@op-engineering/op-sqlite';
import type {SqlDriver, SqlValue} from '@db/sqlDriver';

const SQLITE_FILE_NAME = 'fourfold.sqlite';

/**
 * Keeps the default rollback journal. One connection gains no concurrency from
 * WAL, and a WAL file would retain the content of deleted rows.
 */
function openDatabase(): DB {
  const database = open({name: SQLITE_FILE_NAME});
  // Android may offer SQLite no writable directory for the temporary files of
  // VACUUM, large sorts and statement journals.
  database.executeSync('PRAGMA temp_store = MEMORY');
  return database;
}

/** Opens on first use, so a failed open rejects a statement and can be retried. */
export function createOpSqliteDriver(): SqlDriver {
  let database: DB | undefined;
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      database ??= openDatabase();
      const {rows} = await database.execute(sql, [...parameters]);
      return rows as Row[];
    },
  };
}

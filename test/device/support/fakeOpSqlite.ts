import type {Database} from 'sql.js';
import type {SqlValue} from '@db/sqlDriver';
import {createSqlJsDriver} from '../../../dev/sqlJsDriver';
import {openDatabase} from '../../support/sqlite';

let database: Database;

/** op-sqlite's `open`. Both it and sql.js bind a number beyond 32 bits as REAL. */
export const open = jest.fn(() => ({
  execute: async (sql: string, parameters?: SqlValue[]) => ({
    rows: await createSqlJsDriver(database).execute(sql, parameters),
  }),
  executeSync: (sql: string) => database.run(sql),
}));

// Each test starts on an empty database, also through an earlier connection.
beforeEach(async () => {
  database = await openDatabase();
});

import {migrateDatabase} from '@db/migrations/migrateDatabase';
import type {SqlDriver} from '@db/sqlDriver';
import {createSqlJsDriver} from '../../dev/sqlJsDriver';
import {openDatabase} from '../support/sqlite';

let driver: SqlDriver;

beforeEach(async () => {
  driver = createSqlJsDriver(await openDatabase());
});

it('brings an empty database to version 1', async () => {
  await migrateDatabase(driver);
  expect(await driver.execute('PRAGMA user_version')).toEqual([
    {user_version: 1},
  ]);
});

it('keeps the data when it runs again', async () => {
  await migrateDatabase(driver);
  await driver.execute("INSERT INTO pending_settings VALUES (1, '{}')");
  await migrateDatabase(driver);
  expect(await driver.execute('SELECT * FROM pending_settings')).toHaveLength(
    1,
  );
});

it('leaves nothing of a migration that fails part-way', async () => {
  const failingDriver: SqlDriver = {
    execute: (sql, parameters) =>
      sql.includes('CREATE TRIGGER')
        ? Promise.reject(new Error('disk full'))
        : driver.execute(sql, parameters),
  };
  await expect(migrateDatabase(failingDriver)).rejects.toThrow('disk full');
  expect(await driver.execute('SELECT name FROM sqlite_master')).toEqual([]);
});

it('refuses a database from a newer version', async () => {
  await driver.execute('PRAGMA user_version = 99');
  await expect(migrateDatabase(driver)).rejects.toThrow(
    'Schema version 99 is newer',
  );
});

it.each([
  ['an amount of 0', 'adjust_in', 0],
  ['an income without a category', 'income', 1],
  ['an unknown type', 'gift', 1],
])('creates a schema that rejects %s', async (_description, type, amount) => {
  await migrateDatabase(driver);
  const insert = driver.execute(
    `INSERT INTO movements (id, type, amount, occurred_at, local_date, instant, created_at, updated_at)
     VALUES ('id', ?, ?, '', '', 0, '', '')`,
    [type, amount],
  );
  await expect(insert).rejects.toThrow('CHECK constraint failed');
});

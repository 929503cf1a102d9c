import './support/nativeModules';
import {createSqliteRepository} from '@db/sqliteRepository';
import {createOpSqliteDriver} from '@device/opSqliteDriver';
import {writeSnapshot} from '@services/snapshot';
import {buildLedger, buildMovement} from '../support/builders';
import {open} from './support/fakeOpSqlite';

it('does not open the database before the first statement', () => {
  createOpSqliteDriver();

  expect(open).not.toHaveBeenCalled();
});

it('opens one connection for concurrent statements', async () => {
  const driver = createOpSqliteDriver();

  await Promise.all([driver.execute('SELECT 1'), driver.execute('SELECT 2')]);

  expect(open.mock.calls).toEqual([[{name: 'fourfold.sqlite'}]]);
});

it('rejects when the open fails, and opens on the next statement', async () => {
  open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  const driver = createOpSqliteDriver();

  await expect(driver.execute('SELECT 1')).rejects.toThrow('unable to open');
  await expect(driver.execute('SELECT 1 AS one')).resolves.toEqual([{one: 1}]);
});

it('keeps temporary storage in memory', async () => {
  const rows = await createOpSqliteDriver().execute('PRAGMA temp_store');

  expect(rows).toEqual([{temp_store: 2}]);
});

it('stores 999,999,999.99 as an integer although it binds as REAL', async () => {
  const driver = createOpSqliteDriver();
  const repository = createSqliteRepository(driver);
  const movements = [buildMovement('income', 999_999_999_99)];
  await repository.open();

  await repository.write(writer =>
    writeSnapshot(writer, buildLedger({movements})),
  );

  expect(
    await driver.execute(
      'SELECT amount, typeof(amount) AS stored, typeof(?) AS bound FROM movements',
      [999_999_999_99],
    ),
  ).toEqual([{amount: 999_999_999_99, stored: 'integer', bound: 'real'}]);
});

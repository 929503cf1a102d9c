import {readFileSync} from 'node:fs';
import path from 'node:path';
import {MOVEMENT_TYPES} from '@ledger/movementTypes';
import {getZoneTotals} from '@ledger/zoneTotals';
import {importBackup, validateBackupText} from '@services/backupImport';
import {saveMovement} from '@services/movements';
import {loadSettings} from '@services/settings';
import {
  VERSION_1_LEDGER,
  VERSION_1_SETTINGS,
} from '../fixtures/version1/ledger';
import {readStoredData} from '../support/backups';
import {buildTrade} from '../support/builders';
import {openDatabase, openSqliteRepository} from '../support/sqlite';
import {createTestDependencies} from '../support/testDependencies';

function readFixture(name: string): Buffer {
  return readFileSync(path.join(__dirname, '../fixtures/version1', name));
}

async function openVersion1Database() {
  const database = await openDatabase(readFixture('database.sqlite'));
  const repository = await openSqliteRepository(database);
  return createTestDependencies({repository, isFirstLaunch: true});
}

async function importVersion1Backup() {
  const dependencies = await createTestDependencies({
    repository: await openSqliteRepository(),
  });
  await importBackup(
    dependencies,
    await validateBackupText(readFixture('backup.json').toString()),
  );
  return dependencies;
}

it('has a movement of every type in the version 1 files', () => {
  expect(new Set(VERSION_1_LEDGER.movements.map(({type}) => type))).toEqual(
    new Set(MOVEMENT_TYPES),
  );
});

describe.each([
  ['database', openVersion1Database],
  ['backup', importVersion1Backup],
])('a version 1 %s', (_name, openFixture) => {
  it('gives every field of every record', async () => {
    expect((await readStoredData(await openFixture())).ledger).toEqual(
      VERSION_1_LEDGER,
    );
  });

  it('gives the balance and the three zone totals', async () => {
    const stored = await readStoredData(await openFixture());
    const sums = [...stored.sums.values()];

    expect(getZoneTotals(sums, stored.positions.values())).toEqual({
      balance: 1952_50,
      savings: 500_00,
      crypto: 675_00,
      investments: 1060_00,
    });
  });

  it('finds a note by a search without its accent', async () => {
    const {repository} = await openFixture();

    const page = await repository.read(reader =>
      reader.listMovements({searchText: 'cafe'}, {limit: 10}),
    );

    expect(page.movements.map(({id}) => id)).toEqual(['m05']);
  });

  it('accepts a sale of the 0.75 that it holds', async () => {
    const dependencies = await openFixture();

    await saveMovement(dependencies, buildTrade('crypto_sell', '0.75', '1000'));

    expect(
      (await readStoredData(dependencies)).positions.get('btc')?.quantity,
    ).toBe('0');
  });
});

it('restores every setting of a version 1 backup', async () => {
  expect(await loadSettings(await importVersion1Backup())).toEqual(
    VERSION_1_SETTINGS,
  );
});

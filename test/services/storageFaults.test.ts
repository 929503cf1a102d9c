import {createSqliteRepository} from '@db/sqliteRepository';
import en from '@i18n/locales/en/ledger.json';
import {importBackup, validateBackupText} from '@services/backupImport';
import {deleteContainer} from '@services/containers';
import {eraseAllData} from '@services/dataReplacement';
import type {ServiceDependencies} from '@services/dependencies';
import {saveMovement} from '@services/movements';
import {initializeStorage} from '@services/startUp';
import {createSqlJsDriver} from '../../dev/sqlJsDriver';
import {
  buildBackupText,
  buildMixedLedger,
  readStoredData,
} from '../support/backups';
import {buildAsset, buildMovement, buildTrade} from '../support/builders';
import {openDatabase, openSqliteRepository} from '../support/sqlite';
import {createTestDependencies} from '../support/testDependencies';

type Operation = (dependencies: ServiceDependencies) => Promise<unknown>;

const SALE = buildTrade('crypto_sell', '0.2', '1500');
const YEN_LEDGER = {
  assets: [buildAsset()],
  movements: [
    buildMovement('income', 300_000_00),
    buildTrade('crypto_buy', '2', '9000'),
  ],
};

async function importYenBackup(dependencies: ServiceDependencies) {
  const text = await buildBackupText({
    ledger: YEN_LEDGER,
    settings: {currency: 'JPY'},
  });
  await importBackup(dependencies, await validateBackupText(text));
}

/**
 * Runs `operation` on a euro ledger in SQLite, and then restarts the app.
 * `shouldFail` receives the index of each call to the SQL driver or the
 * settings store that `operation` makes.
 */
async function runAndRestart(
  operation: Operation,
  shouldFail: (callIndex: number) => boolean,
) {
  const database = await openDatabase();
  const driver = createSqlJsDriver(database);
  const repository = await openSqliteRepository(database);
  const dependencies = await createTestDependencies({
    repository,
    ledger: buildMixedLedger(),
  });
  const {settingsStore} = dependencies;
  let callCount = 0;
  function callStorage<Result>(call: () => Promise<Result>): Promise<Result> {
    return shouldFail(callCount++)
      ? Promise.reject(new Error('Simulated storage failure'))
      : call();
  }

  const [outcome] = await Promise.allSettled([
    operation({
      ...dependencies,
      repository: createSqliteRepository({
        execute: (sql, parameters) =>
          callStorage(() => driver.execute(sql, parameters)),
      }),
      settingsStore: {
        read: () => callStorage(() => settingsStore.read()),
        write: json => callStorage(() => settingsStore.write(json)),
      },
    }),
  ]);

  // After a crash, SQLite rolls back the transaction that was open, if any.
  await driver.execute('ROLLBACK').catch(() => undefined);
  await initializeStorage(dependencies, en.presetCategories);
  const storedData = {
    ...(await readStoredData(dependencies)),
    settingsJson: await settingsStore.read(),
  };
  database.close();
  return {
    storedData,
    callCount,
    isReportedAsSaved: outcome.status === 'fulfilled',
  };
}

describe.each<[string, Operation]>([
  ['a save', dependencies => saveMovement(dependencies, SALE)],
  [
    'a delete with movements',
    dependencies => deleteContainer(dependencies, {kind: 'goal', id: 'trip'}),
  ],
  ['an import', importYenBackup],
  ['an erase', dependencies => eraseAllData(dependencies, en.presetCategories)],
])('%s', (_name, operation) => {
  it.each<[string, (callIndex: number, failingIndex: number) => boolean]>([
    [
      'one storage call fails',
      (callIndex, failingIndex) => callIndex === failingIndex,
    ],
    [
      'every storage call fails from one on',
      (callIndex, failingIndex) => callIndex >= failingIndex,
    ],
  ])(
    'leaves wholly the old or the new data, as reported, when %s',
    async (_fault, isFailing) => {
      const before = await runAndRestart(
        async () => {},
        () => false,
      );
      const after = await runAndRestart(operation, () => false);
      expect(after.storedData).not.toEqual(before.storedData);

      for (
        let failingIndex = 0;
        failingIndex < after.callCount;
        failingIndex++
      ) {
        const {storedData, isReportedAsSaved} = await runAndRestart(
          operation,
          callIndex => isFailing(callIndex, failingIndex),
        );

        const expected = isReportedAsSaved ? after : before;
        expect({failingIndex, ...storedData}).toEqual({
          failingIndex,
          ...expected.storedData,
        });
      }
    },
  );
});

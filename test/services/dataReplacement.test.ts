import en from '@i18n/locales/en/ledger.json';
import es from '@i18n/locales/es/ledger.json';
import {createInitialSettings} from '@ledger/settings';
import {eraseAllData} from '@services/dataReplacement';
import {
  applyPendingSettings,
  loadSettings,
  updateSettings,
} from '@services/settings';
import {buildMixedLedger, readStoredData} from '../support/backups';
import {
  buildDirection,
  buildGoal,
  buildMovement,
  NOW,
} from '../support/builders';
import {EN_GB} from '../support/locales';
import {openDatabase, openSqliteRepository} from '../support/sqlite';
import {createTestDependencies} from '../support/testDependencies';

const FAILURE = new Error('Simulated failure');

/** Returns a ledger of many database pages in which all text has "secret". */
async function createSecretLedger() {
  const database = await openDatabase();
  const repository = await openSqliteRepository(database);
  const dependencies = await createTestDependencies({
    repository,
    ledger: {
      goals: [buildGoal({name: 'A secret trip'})],
      directions: [buildDirection({notes: 'A secret plan. '.repeat(100)})],
      movements: Array.from({length: 500}, (_, index) =>
        buildMovement('expense', 1_00, {note: `A secret purchase ${index}`}),
      ),
    },
  });
  const containsSecret = () =>
    Buffer.from(database.export()).includes('secret');
  return {dependencies, containsSecret};
}

describe('eraseAllData', () => {
  it('deletes every movement, goal, asset and direction', async () => {
    const dependencies = await createTestDependencies({
      ledger: buildMixedLedger(),
    });

    await eraseAllData(dependencies, en.presetCategories);

    expect(await readStoredData(dependencies)).toMatchObject({
      ledger: {movements: [], goals: [], assets: [], directions: []},
      positions: new Map(),
      sums: new Map(),
    });
  });

  it('seeds the preset categories in the given language', async () => {
    const dependencies = await createTestDependencies();

    await eraseAllData(dependencies, es.presetCategories);

    const {ledger} = await readStoredData(dependencies);
    expect(ledger.categories.map(({name}) => name)).toEqual(
      Object.values(es.presetCategories),
    );
  });

  it('resets the settings store to a first launch', async () => {
    const dependencies = await createTestDependencies({
      settings: {theme: 'dark', reminderEnabled: true},
    });

    await eraseAllData(dependencies, en.presetCategories);

    expect(JSON.parse((await dependencies.settingsStore.read())!)).toEqual(
      createInitialSettings(EN_GB),
    );
  });

  it('cancels the scheduled notifications', async () => {
    const dependencies = await createTestDependencies();
    await dependencies.notifier.schedule({
      id: 'daily',
      title: 'Fourfold',
      body: 'Reminder',
      fireAt: new Date(NOW),
      target: {kind: 'daily'},
    });

    await eraseAllData(dependencies, en.presetCategories);

    expect(dependencies.notifier.pending.size).toBe(0);
  });

  it('deletes the temporary files even if the notifier fails', async () => {
    const dependencies = await createTestDependencies();
    dependencies.fileAccess.hasTemporaryFiles = true;
    jest.spyOn(dependencies.notifier, 'cancelAll').mockRejectedValue(FAILURE);

    await eraseAllData(dependencies, en.presetCategories);

    expect(dependencies.fileAccess.hasTemporaryFiles).toBe(false);
  });

  it('reports a failure after the commit as an incomplete cleanup', async () => {
    const dependencies = await createTestDependencies();
    jest.spyOn(dependencies.repository, 'compact').mockRejectedValue(FAILURE);

    expect(await eraseAllData(dependencies, en.presetCategories)).toEqual({
      isCleanupComplete: false,
    });
  });
});

describe('the database file', () => {
  it('has readable notes before an erase', async () => {
    expect((await createSecretLedger()).containsSecret()).toBe(true);
  });

  it('has no readable notes or names after an erase', async () => {
    const {dependencies, containsSecret} = await createSecretLedger();

    await eraseAllData(dependencies, en.presetCategories);

    expect(containsSecret()).toBe(false);
  });

  it('has no readable notes or names even if compaction fails', async () => {
    const {dependencies, containsSecret} = await createSecretLedger();
    jest.spyOn(dependencies.repository, 'compact').mockRejectedValue(FAILURE);

    await eraseAllData(dependencies, en.presetCategories);

    expect(containsSecret()).toBe(false);
  });
});

describe('settings that could not be copied to the settings store', () => {
  async function eraseWithFailingStore() {
    const dependencies = await createTestDependencies({
      settings: {currency: 'JPY'},
    });
    jest
      .spyOn(dependencies.settingsStore, 'write')
      .mockRejectedValueOnce(FAILURE);
    await eraseAllData(dependencies, en.presetCategories);
    return dependencies;
  }

  it('take effect at once', async () => {
    expect((await loadSettings(await eraseWithFailingStore())).currency).toBe(
      'GBP',
    );
  });

  it('do not overwrite an update that runs while they are copied', async () => {
    const dependencies = await eraseWithFailingStore();

    await Promise.all([
      updateSettings(dependencies, {theme: 'dark'}),
      applyPendingSettings(dependencies),
    ]);

    expect(await loadSettings(dependencies)).toMatchObject({
      currency: 'GBP',
      theme: 'dark',
    });
  });
});

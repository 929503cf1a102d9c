import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {configureConnection} from '@db/sqlDriver';
import {createSqliteRepository} from '@db/sqliteRepository';
import type {ServiceDependencies} from '@services/dependencies';
import {createSqlJsDriver} from '../sqlJsDriver';
import {createMemorySettingsStore} from './memorySettingsStore';

export type Storage = Pick<ServiceDependencies, 'repository' | 'settingsStore'>;

const DATABASE_KEY = 'fourfold.database';
const SETTINGS_KEY = 'fourfold.settings';

async function openDatabase(bytes?: Uint8Array) {
  const {Database} = await initSqlJs({locateFile: () => wasmUrl});
  return new Database(bytes);
}

export async function createTemporaryStorage(): Promise<Storage> {
  return {
    repository: createSqliteRepository(createSqlJsDriver(await openDatabase())),
    settingsStore: createMemorySettingsStore(),
  };
}

/** Copies the database file to IndexedDB whenever it changes. */
export async function createPersistentStorage(): Promise<Storage> {
  const database = await openDatabase(await get(DATABASE_KEY));
  const driver = createSqlJsDriver(database);
  const repository = createSqliteRepository({
    async execute<Row>(...statement: Parameters<typeof driver.execute>) {
      const rows = await driver.execute<Row>(...statement);
      if (['COMMIT', 'VACUUM'].includes(statement[0])) {
        await set(DATABASE_KEY, database.export());
        // export() reopens the connection.
        await configureConnection(driver);
      }
      return rows;
    },
  });
  return {
    repository,
    settingsStore: {
      read: async () => (await get<string>(SETTINGS_KEY)) ?? null,
      write: settingsJson => set(SETTINGS_KEY, settingsJson),
    },
  };
}

import {runTransaction, type SqlDriver} from '../sqlDriver';
import {INITIAL_SCHEMA} from './001_initialSchema';

/** The migration at index n takes the schema from version n to n + 1. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const [row] = await driver.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Schema version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await runTransaction(driver, async () => {
        for (const statement of statements) {
          await driver.execute(statement);
        }
        await driver.execute(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
}

export type SqlValue = string | number | null;

export interface SqlDriver {
  /** Runs one statement. `Row` describes its result columns. */
  execute<Row = never>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>;
}

/** SQLite keeps these for one connection only. */
export async function configureConnection(driver: SqlDriver): Promise<void> {
  await driver.execute('PRAGMA foreign_keys = ON');
  // Overwrites deleted content in the transaction that deletes it.
  await driver.execute('PRAGMA secure_delete = ON');
}

export async function runTransaction<T>(
  driver: SqlDriver,
  callback: () => Promise<T>,
): Promise<T> {
  try {
    await driver.execute('BEGIN IMMEDIATE');
    const result = await callback();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

import {createPlaceholders, type SqlDriver, type SqlValue} from '../sqlDriver';

/** `table`, `keyColumn` and the keys of `row` are identifiers, never user text. */
export async function upsertRow(
  driver: SqlDriver,
  table: string,
  keyColumn: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  const assignments = columns
    .filter(column => column !== keyColumn)
    .map(column => `${column} = excluded.${column}`);
  await driver.execute(
    `INSERT INTO ${table} (${columns.join(', ')})
     VALUES (${createPlaceholders(columns.length)})
     ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}

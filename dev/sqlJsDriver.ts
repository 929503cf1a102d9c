import type {Database} from 'sql.js';
import type {SqlDriver, SqlValue} from '@db/sqlDriver';

/** Runs the app's SQL on sql.js, for the preview, the tests and the benchmark. */
export function createSqlJsDriver(database: Database): SqlDriver {
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        const columns = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const row: Record<string, unknown> = {};
          statement.get().forEach((value, index) => {
            row[columns[index] as string] = value;
          });
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

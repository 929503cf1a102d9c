import type {LedgerSnapshot} from '../entities';
import type {Settings} from '../settings';

export const BACKUP_APP_NAME = 'fourfold';
export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The name of one of the file's record lists. */
export type RecordList = keyof LedgerSnapshot;

/** The content of a file that passed every check. */
export interface Backup {
  exportedAt: string;
  /** Holds only the fields that the file has. */
  settings: Partial<Settings>;
  ledger: LedgerSnapshot;
}

/** In the file, a null field means the same as an absent one. */
export function omitNullFields<Fields extends object>(
  record: Fields,
): Partial<Fields> {
  const fields: Partial<Fields> = {};
  for (const name in record) {
    if (record[name] !== null) {
      fields[name] = record[name];
    }
  }
  return fields;
}

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

import type {LedgerSnapshot} from '../entities';

export const BACKUP_APP_NAME = 'fourfold';
export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The name of one of the file's record lists. */
export type RecordList = keyof LedgerSnapshot;

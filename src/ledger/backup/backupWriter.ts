import type {Catalog, Goal, Movement} from '../entities';
import {getGoalStatus} from '../goals';
import type {Settings} from '../settings';
import {getReferenceTotal, type MovementSum} from '../totals';
import {BACKUP_APP_NAME, BACKUP_SCHEMA_VERSION, omitNullFields} from './format';

const RECORD_SEPARATOR = ',\n';

export interface BackupContent {
  exportedAt: string;
  settings: Settings;
  catalog: Catalog;
  /** All-time sums, from which each goal's status follows. */
  sums: readonly MovementSum[];
  /** The results of `serializeMovements`, in entry order. */
  movementBatches: readonly string[];
}

/** U+FFFD is escaped, because the reader takes a literal one for a decoding error. */
function serializeRecords(records: readonly object[]): string {
  return records
    .map(record => JSON.stringify(omitNullFields(record)))
    .join(RECORD_SEPARATOR)
    .replace(/\ufffd/g, '\\ufffd');
}

function serializeList(name: string, serializedRecords: string): string {
  return `"${name}":[${serializedRecords && `\n${serializedRecords}\n`}]`;
}

function toGoalRecord(goal: Goal, sums: readonly MovementSum[]) {
  const {id, name, target, deadline, color, createdAt} = goal;
  const status = getGoalStatus(goal, getReferenceTotal(sums, id));
  return {id, name, target, deadline, color, status, createdAt};
}

/** Serializing batch by batch keeps the whole ledger out of memory. */
export function serializeMovements(movements: readonly Movement[]): string {
  return serializeRecords(movements);
}

/** Returns the file's text: JSON without indentation, one record on each line. */
export function serializeBackup(content: BackupContent): string {
  const {categories, goals, assets, directions} = content.catalog;
  const goalRecords = goals.map(goal => toGoalRecord(goal, content.sums));
  const members = [
    `"app":"${BACKUP_APP_NAME}"`,
    `"schemaVersion":${BACKUP_SCHEMA_VERSION}`,
    `"exportedAt":"${content.exportedAt}"`,
    `"settings":${serializeRecords([content.settings])}`,
    serializeList('categories', serializeRecords(categories)),
    serializeList('goals', serializeRecords(goalRecords)),
    serializeList('assets', serializeRecords(assets)),
    serializeList('directions', serializeRecords(directions)),
    serializeList('movements', content.movementBatches.join(RECORD_SEPARATOR)),
  ];
  return `{${members.join(RECORD_SEPARATOR)}}\n`;
}

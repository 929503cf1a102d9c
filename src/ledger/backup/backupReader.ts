import type {z} from 'zod';
import type {Catalog, Movement} from '../entities';
import {getViolation} from '../errors';
import {parseRecord} from '../fieldSchemas';
import {createReferenceCheck, movementSchema} from '../movementSchema';
import {assetSchema, categorySchema, directionSchema} from '../recordSchemas';
import {settingsSchema, type Settings} from '../settings';
import {
  BackupError,
  createBackupFieldError,
  locateRecord,
  type RecordLocation,
} from './backupErrors';
import {assertCatalogConsistent} from './backupInvariants';
import {documentSchema, goalRecordSchema} from './backupSchemas';
import {
  BACKUP_APP_NAME,
  BACKUP_SCHEMA_VERSION,
  isJsonObject,
  omitNullFields,
  type Backup,
  type RecordList,
} from './format';

/** A file whose movements are still to be parsed. */
export interface BackupDocument extends Omit<Backup, 'ledger'> {
  catalog: Catalog;
  movementRecords: unknown[];
}

function parseJsonObject(text: string): Record<string, unknown> {
  const json = text.trim();
  if (!json.startsWith('{')) {
    throw new BackupError({code: json === '' ? 'empty' : 'notBackup'});
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError({code: 'invalidJson'});
  }
}

function assertSupportedFormat({
  app,
  schemaVersion,
}: Record<string, unknown>): void {
  if (app !== BACKUP_APP_NAME) {
    throw new BackupError({code: 'notBackup'});
  }
  if (typeof schemaVersion !== 'number') {
    const reason = schemaVersion === undefined ? 'required' : 'invalidValue';
    throw createBackupFieldError(null, 'schemaVersion', reason);
  }
  if (schemaVersion !== BACKUP_SCHEMA_VERSION) {
    throw new BackupError({code: 'unsupportedVersion', version: schemaVersion});
  }
}

/** Restates what `parseRecord` threw for `fields`. Any other error is kept. */
function toBackupError(
  error: unknown,
  fields: Record<string, unknown>,
  record: RecordLocation | null,
): unknown {
  const violation = getViolation(error);
  if (violation?.code !== 'invalidField') {
    return error;
  }
  const {field, reason} = violation;
  const isAbsent = fields[field] === undefined || fields[field] === null;
  return createBackupFieldError(record, field, isAbsent ? 'required' : reason);
}

function parseFileFields<Schema extends z.ZodType>(
  schema: Schema,
  fields: Record<string, unknown>,
): z.output<Schema> {
  try {
    return parseRecord(schema, fields);
  } catch (error) {
    throw toBackupError(error, fields, null);
  }
}

function parseListRecord<Schema extends z.ZodType>(
  schema: Schema,
  list: RecordList,
  index: number,
  input: unknown,
): z.output<Schema> {
  if (!isJsonObject(input)) {
    const record = locateRecord(list, index, input);
    throw new BackupError({code: 'invalidRecord', record});
  }
  try {
    return parseRecord(schema, input);
  } catch (error) {
    throw toBackupError(error, input, locateRecord(list, index, input));
  }
}

function parseSettings(fields: Record<string, unknown>): Partial<Settings> {
  return parseFileFields(settingsSchema.partial(), omitNullFields(fields));
}

/** Throws `BackupError` for the first problem outside the movements. */
export function parseBackupDocument(text: string): BackupDocument {
  const root = parseJsonObject(text);
  assertSupportedFormat(root);
  // The writer escapes U+FFFD, so a literal one stands for undecodable bytes.
  if (text.includes('\ufffd')) {
    throw new BackupError({code: 'invalidEncoding'});
  }
  const document = parseFileFields(documentSchema, root);
  const parseList = <Schema extends z.ZodType>(
    list: RecordList,
    schema: Schema,
  ) =>
    document[list].map((input, index) =>
      parseListRecord(schema, list, index, input),
    );
  const catalog = {
    categories: parseList('categories', categorySchema),
    goals: parseList('goals', goalRecordSchema),
    assets: parseList('assets', assetSchema),
    directions: parseList('directions', directionSchema),
  };
  assertCatalogConsistent(catalog);
  return {
    exportedAt: document.exportedAt,
    settings: parseSettings(document.settings),
    catalog,
    movementRecords: document.movements,
  };
}

/** Returns a parser to call once for each of a file's movement records. */
export function createMovementParser(catalog: Catalog) {
  const assertReferenceExists = createReferenceCheck(catalog);
  const usedIds = new Set<string>();
  return function parseMovement(input: unknown, index: number): Movement {
    const movement = parseListRecord(movementSchema, 'movements', index, input);
    if (usedIds.has(movement.id)) {
      const record = locateRecord('movements', index, input);
      throw createBackupFieldError(record, 'id', 'duplicateValue');
    }
    usedIds.add(movement.id);
    try {
      assertReferenceExists(movement);
    } catch (error) {
      throw toBackupError(
        error,
        {...movement},
        locateRecord('movements', index, input),
      );
    }
    return movement;
  };
}

import {BackupError} from '@ledger/backup/backupErrors';
import {assertMovementsConsistent} from '@ledger/backup/backupInvariants';
import {
  createMovementParser,
  parseBackupDocument,
} from '@ledger/backup/backupReader';
import {MAX_BACKUP_BYTE_COUNT, type Backup} from '@ledger/backup/format';
import type {Movement} from '@ledger/entities';
import {replaceAllData} from './dataReplacement';
import type {ServiceDependencies} from './dependencies';
import {MOVEMENTS_PER_BATCH} from './movementBatches';
import {createBatchCallback, type ProgressCallback} from './progress';
import {loadSettings} from './settings';
import {FileTooLargeError, pickTextFile, type TextFile} from './textFiles';

/** Resolves to null if the person cancels. Rejects with `BackupError` only. */
export async function pickBackupFile(
  dependencies: ServiceDependencies,
): Promise<TextFile | null> {
  try {
    return await pickTextFile(dependencies, MAX_BACKUP_BYTE_COUNT);
  } catch (error) {
    const code = error instanceof FileTooLargeError ? 'tooLarge' : 'unreadable';
    throw new BackupError({code});
  }
}

/** Checks the whole file. Rejects with `BackupError` for its first problem. */
export async function validateBackupText(
  text: string,
  onProgress?: ProgressCallback,
): Promise<Backup> {
  const {catalog, movementRecords, ...header} = parseBackupDocument(text);
  const parseMovement = createMovementParser(catalog);
  const onBatch = createBatchCallback(movementRecords.length, onProgress);
  const movements: Movement[] = [];
  for (
    let start = 0;
    start < movementRecords.length;
    start += MOVEMENTS_PER_BATCH
  ) {
    const batch = movementRecords.slice(start, start + MOVEMENTS_PER_BATCH);
    movements.push(
      ...batch.map((record, offset) => parseMovement(record, start + offset)),
    );
    await onBatch(movements.length);
  }
  const ledger = {...catalog, movements};
  assertMovementsConsistent(ledger);
  return {...header, ledger};
}

/** Replaces all data with `backup`. Rejects only if nothing has changed. */
export async function importBackup(
  dependencies: ServiceDependencies,
  backup: Backup,
  onProgress?: ProgressCallback,
): Promise<void> {
  const {ledger} = backup;
  const settings = {
    ...(await loadSettings(dependencies)),
    ...backup.settings,
    onboarded: true,
    // This file is the latest backup of the data that it brings.
    lastBackupAt: backup.exportedAt,
  };
  await replaceAllData(
    dependencies,
    {ledger, settings},
    createBatchCallback(ledger.movements.length, onProgress),
  );
  if (settings.reminderEnabled || settings.weeklyEnabled) {
    // A new phone has not been asked yet. Settings reports a missing permission.
    await dependencies.notifier.requestPermission().catch(() => undefined);
  }
}

import {utf8fromString} from '@exodus/bytes/utf8.js';
import {serializeBackup, serializeMovements} from '@ledger/backup/backupWriter';
import {MAX_BACKUP_BYTE_COUNT} from '@ledger/backup/format';
import {toIsoDate} from '@ledger/dates';
import type {ServiceDependencies} from './dependencies';
import {readMovementsInBatches} from './movementBatches';
import {
  readSettings,
  updateSettings,
  type SettingsDependencies,
} from './settings';
import {discardTemporaryFiles, FileTooLargeError} from './textFiles';

/** Rejects with `FileTooLargeError` if an import would refuse the result. */
export async function createBackupText(
  dependencies: SettingsDependencies,
  exportedAt: string,
): Promise<string> {
  const content = await dependencies.repository.read(async reader => {
    const movementBatches: string[] = [];
    await readMovementsInBatches(reader, movements => {
      movementBatches.push(serializeMovements(movements));
    });
    return {
      exportedAt,
      settings: await readSettings(dependencies, reader),
      catalog: await reader.getCatalog(),
      sums: await reader.sumMovements({}),
      movementBatches,
    };
  });
  const text = serializeBackup(content);
  const byteCount = utf8fromString(text).length;
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new FileTooLargeError(byteCount, MAX_BACKUP_BYTE_COUNT);
  }
  return text;
}

/** Builds the file, calls `onFileReady`, then opens the share sheet or save dialog. */
export async function exportBackup(
  dependencies: ServiceDependencies,
  onFileReady?: () => void,
): Promise<'saved' | 'cancelled'> {
  const now = dependencies.clock.now();
  const exportedAt = now.toISOString();
  const text = await createBackupText(dependencies, exportedAt);
  onFileReady?.();
  const outcome = await dependencies.fileAccess
    .saveFile({
      name: `fourfold-backup-${toIsoDate(now)}.json`,
      mimeType: 'application/json',
      text,
    })
    .finally(() => discardTemporaryFiles(dependencies));
  if (outcome === 'saved') {
    // The file exists, so failing to record its date is not a failed export.
    await updateSettings(dependencies, {lastBackupAt: exportedAt}).catch(
      () => undefined,
    );
  }
  return outcome;
}

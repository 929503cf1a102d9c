import {differenceInDays} from 'date-fns/differenceInDays';
import type {Settings} from '../settings';

const BACKUP_PROMPT_MIN_MOVEMENTS = 20;
const BACKUP_PROMPT_INTERVAL_DAYS = 30;

/** A backup or a dismissal silences the prompt for one interval. */
export function isBackupPromptDue(
  movementCount: number,
  {lastBackupAt, backupPromptDismissedAt}: Settings,
  now: Date,
): boolean {
  return (
    movementCount >= BACKUP_PROMPT_MIN_MOVEMENTS &&
    [lastBackupAt, backupPromptDismissedAt].every(
      timestamp =>
        timestamp === null ||
        differenceInDays(now, timestamp) >= BACKUP_PROMPT_INTERVAL_DAYS,
    )
  );
}

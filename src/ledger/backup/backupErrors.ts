import {getLocalDate, type IsoDate} from '../dates';
import type {CategoryKind} from '../entities';
import type {ValidationCode} from '../errors';
import {isJsonObject, type RecordList} from './format';

const MAX_LABEL_LENGTH = 40;

export interface RecordLocation {
  list: RecordList;
  index: number;
  /** The record's symbol, name or date as the file has it. */
  label: string | null;
}

/** `duplicateValue`: an earlier record has the same id, name or symbol. */
export type FieldProblemReason = ValidationCode | 'duplicateValue';

export type BackupProblem =
  | {
      code:
        | 'tooLarge'
        | 'unreadable'
        | 'empty'
        | 'notBackup'
        | 'invalidJson'
        | 'invalidEncoding'
        | 'totalTooLarge';
    }
  | {code: 'unsupportedVersion'; version: number}
  | {code: 'noActiveCategory'; kind: CategoryKind}
  /** `record` is null for a field outside the lists, such as a setting. */
  | {
      code: 'invalidField';
      record: RecordLocation | null;
      field: string;
      reason: FieldProblemReason;
    }
  | {
      code: 'invalidRecord' | 'overdrawn' | 'valueTooLarge';
      record: RecordLocation;
    }
  | {code: 'oversold'; record: RecordLocation; date: IsoDate};

/** A file that cannot be imported. Nothing has changed. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup rejected: ${JSON.stringify(problem)}`);
    this.name = 'BackupError';
    this.problem = problem;
  }
}

/** The text may be what is invalid: too long, or with control characters. */
function toDisplayableLabel(text: string): string | null {
  const label = text
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  return label.trim() || null;
}

export function locateRecord(
  list: RecordList,
  index: number,
  record: unknown,
): RecordLocation {
  const {symbol, name, occurredAt} = isJsonObject(record) ? record : {};
  const date = typeof occurredAt === 'string' ? getLocalDate(occurredAt) : null;
  const label = [symbol, name, date].find(value => typeof value === 'string');
  return {list, index, label: toDisplayableLabel(label ?? '')};
}

export function createBackupFieldError(
  record: RecordLocation | null,
  field: string,
  reason: FieldProblemReason,
): BackupError {
  return new BackupError({code: 'invalidField', record, field, reason});
}

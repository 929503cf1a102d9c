import type {TFunction} from 'i18next';
import type {Formatter} from '@i18n/formatter';
import type {
  BackupProblem,
  FieldProblemReason,
  RecordLocation,
} from '@ledger/backup/backupErrors';
import {
  BACKUP_SCHEMA_VERSION,
  MAX_BACKUP_MEGABYTES,
} from '@ledger/backup/format';

/** A form's messages tell the person what to type; these describe a file. */
function getReasonKey(reason: FieldProblemReason) {
  switch (reason) {
    case 'required':
    case 'nameRequired':
      return 'missing';
    case 'categoryRequired':
    case 'goalRequired':
    case 'assetRequired':
    case 'directionRequired':
      return 'unknownReference';
    case 'nameTooLong':
    case 'categoryNameTooLong':
    case 'shortTextTooLong':
    case 'longTextTooLong':
      return 'tooLong';
    case 'zeroNumber':
    case 'negativeNumber':
    case 'amountTooLarge':
    case 'tradeAmountMismatch':
    case 'invalidDate':
    case 'invalidCharacter':
    case 'symbolLength':
    case 'duplicateValue':
      return reason;
    default:
      return 'invalidValue';
  }
}

function describeRecord(
  {list, index, label}: RecordLocation,
  t: TFunction,
): string {
  const record = t(`backup.records.${list}`, {number: index + 1});
  return label === null ? record : `${record} (${label})`;
}

export function describeProblem(
  problem: BackupProblem,
  t: TFunction,
  {formatDate}: Pick<Formatter, 'formatDate'>,
): string {
  switch (problem.code) {
    case 'tooLarge':
      return t('backup.problems.tooLarge', {megabytes: MAX_BACKUP_MEGABYTES});
    case 'unsupportedVersion':
      return problem.version > BACKUP_SCHEMA_VERSION
        ? t('backup.problems.newerVersion', {version: problem.version})
        : t('backup.problems.unknownVersion', {version: problem.version});
    case 'noActiveCategory':
      return t(`backup.problems.noActiveCategory.${problem.kind}`);
    case 'invalidField':
      return t(`backup.fieldProblems.${getReasonKey(problem.reason)}`, {
        record: problem.record
          ? describeRecord(problem.record, t)
          : t('backup.records.file'),
        field: problem.field,
      });
    case 'invalidRecord':
    case 'overdrawn':
    case 'valueTooLarge':
      return t(`backup.problems.${problem.code}`, {
        record: describeRecord(problem.record, t),
      });
    case 'oversold':
      return t('backup.problems.oversold', {
        record: describeRecord(problem.record, t),
        date: formatDate(problem.date),
      });
    default:
      return t(`backup.problems.${problem.code}`);
  }
}

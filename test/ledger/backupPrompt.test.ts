import {isBackupPromptDue} from '@ledger/backup/backupPrompt';
import {createInitialSettings} from '@ledger/settings';
import {NOW} from '../support/builders';
import {EN_GB} from '../support/locales';

describe('the backup prompt', () => {
  it.each([
    ['is due at 20 movements without a backup', 20, {}, true],
    ['is not due at 19 movements', 19, {}, false],
    [
      'is not due 29 days after a backup',
      20,
      {lastBackupAt: '2027-02-13T13:05:00.000Z'},
      false,
    ],
    [
      'is due 30 days after a backup',
      20,
      {lastBackupAt: '2027-02-12T13:05:00.000Z'},
      true,
    ],
    [
      'is not due after a recent dismissal',
      20,
      {backupPromptDismissedAt: '2027-03-01T00:00:00.000Z'},
      false,
    ],
  ])('%s', (_description, movementCount, changes, expected) => {
    const settings = {...createInitialSettings(EN_GB), ...changes};
    expect(isBackupPromptDue(movementCount, settings, new Date(NOW))).toBe(
      expected,
    );
  });
});

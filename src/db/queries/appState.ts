import type {ReminderSchedule} from '@ledger/entities';
import type {LedgerWriter} from '@services/repository';
import type {SqlDriver} from '../sqlDriver';

/** Totals go first, which leaves the delete trigger nothing to update. */
const TABLES_IN_DELETION_ORDER = [
  'movement_totals',
  'movements',
  'positions',
  'categories',
  'goals',
  'assets',
  'directions',
  'reminder_schedules',
  'pending_settings',
];

export function createAppStateQueries(driver: SqlDriver) {
  return {
    listReminderSchedules: () =>
      driver.execute<ReminderSchedule>(
        `SELECT kind, notification_id AS notificationId, next_fire AS nextFire
         FROM reminder_schedules ORDER BY next_fire, notification_id`,
      ),

    async replaceReminderSchedules(schedules) {
      await driver.execute('DELETE FROM reminder_schedules');
      for (const {notificationId, kind, nextFire} of schedules) {
        await driver.execute(
          `INSERT INTO reminder_schedules (notification_id, kind, next_fire)
           VALUES (?, ?, ?)`,
          [notificationId, kind, nextFire],
        );
      }
    },

    async getPendingSettings() {
      const [row] = await driver.execute<{settingsJson: string}>(
        'SELECT settings_json AS settingsJson FROM pending_settings',
      );
      return row?.settingsJson ?? null;
    },

    async setPendingSettings(settingsJson) {
      await driver.execute('DELETE FROM pending_settings');
      if (settingsJson !== null) {
        await driver.execute(
          'INSERT INTO pending_settings (id, settings_json) VALUES (1, ?)',
          [settingsJson],
        );
      }
    },

    async deleteAll() {
      for (const table of TABLES_IN_DELETION_ORDER) {
        await driver.execute(`DELETE FROM ${table}`);
      }
    },
  } satisfies Partial<LedgerWriter>;
}

import type {Notifier, PermissionStatus} from '@services/notifier';

/** Answers the permission prompt with `permission`, and delivers nothing. */
export function createPreviewNotifier(permission: PermissionStatus): Notifier {
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    async openSystemSettings() {
      console.info('A phone would open its notification settings now.');
    },
    async schedule() {},
    async cancel() {},
    async cancelAll() {},
    subscribeToPress: () => () => {},
  };
}

import type {Notifier, PermissionStatus} from '@services/notifier';

/** Answers the permission prompt with `permission`, and delivers nothing. */
export function createPreviewNotifier(permission: PermissionStatus): Notifier {
  const pendingIds = new Set<string>();
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    async openSystemSettings() {
      console.info('A phone would open its notification settings now.');
    },
    async schedule({id}) {
      pendingIds.add(id);
    },
    listPendingIds: async () => [...pendingIds],
    async cancel(ids) {
      ids.forEach(id => pendingIds.delete(id));
    },
    async cancelAll() {
      pendingIds.clear();
    },
    subscribeToPress: () => () => {},
  };
}

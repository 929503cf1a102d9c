import type {SettingsStore} from '@services/dependencies';

export function createMemorySettingsStore(): SettingsStore {
  let storedJson: string | null = null;
  return {
    read: async () => storedJson,
    async write(settingsJson) {
      storedJson = settingsJson;
    },
  };
}

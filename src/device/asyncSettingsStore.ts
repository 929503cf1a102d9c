import AsyncStorage from '@react-native-async-storage/async-storage';
import type {SettingsStore} from '@services/dependencies';

const SETTINGS_KEY = 'settings';

export const asyncSettingsStore: SettingsStore = {
  read: () => AsyncStorage.getItem(SETTINGS_KEY),
  write: settingsJson => AsyncStorage.setItem(SETTINGS_KEY, settingsJson),
};

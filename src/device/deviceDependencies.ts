import {Platform} from 'react-native';
import type {AppDependencies, DatePickerAdapter} from '@context/dependencies';
import {createSqliteRepository} from '@db/sqliteRepository';
import {version} from '../../package.json';
import {AndroidDatePicker} from './AndroidDatePicker';
import {asyncSettingsStore} from './asyncSettingsStore';
import {createId} from './createId';
import {deviceFileAccess} from './deviceFileAccess';
import {deviceSystemSettings} from './deviceSystemSettings';
import {IosDatePicker} from './IosDatePicker';
import {NativePager} from './NativePager';
import {createNotifeeNotifier} from './notifeeNotifier';
import {createOpSqliteDriver} from './opSqliteDriver';

const datePicker: DatePickerAdapter =
  Platform.OS === 'ios'
    ? {presentation: 'inline', Picker: IosDatePicker}
    : {presentation: 'dialog', Picker: AndroidDatePicker};

/** Call once: the result owns the database connection and the press queue. */
export function createDeviceDependencies() {
  return {
    repository: createSqliteRepository(createOpSqliteDriver()),
    settingsStore: asyncSettingsStore,
    notifier: createNotifeeNotifier(),
    fileAccess: deviceFileAccess,
    clock: {now: () => new Date()},
    createId,
    appVersion: version,
    systemSettings: deviceSystemSettings,
    Pager: NativePager,
    datePicker,
  } satisfies Omit<AppDependencies, 'locale'>;
}

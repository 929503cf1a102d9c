// Replaces the native side of each library. Import it before the code under test.
import {NativeModules} from 'react-native';
import './fakeFs';
import './fakeLocalize';
import {fakeNotifeeModule} from './fakeNotifeeModule';
import './fakeOpSqlite';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFs'));
jest.mock('@op-engineering/op-sqlite', () => require('./fakeOpSqlite'));
jest.mock('react-native-localize', () => require('./fakeLocalize'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

export const documentPickerModule = {
  pick: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
};

/** `open` stays pending until `closeDialog` gives its result. */
function createDialogModule() {
  let resolveOpen: (result: object) => void;
  return {
    open: jest.fn(
      (_options: object) => new Promise(resolve => (resolveOpen = resolve)),
    ),
    dismiss: jest.fn(async () => true),
    closeDialog: (result: {action: string; timestamp?: number}) =>
      resolveOpen(result),
  };
}

export const dateDialogModule = createDialogModule();
export const timeDialogModule = createDialogModule();

Object.assign(NativeModules, {
  NotifeeApiModule: fakeNotifeeModule,
  RNDocumentPicker: documentPickerModule,
  RNCDatePicker: dateDialogModule,
  RNCTimePicker: timeDialogModule,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

beforeEach(() => {
  jest.clearAllMocks();
});

import './support/nativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {asyncSettingsStore} from '@device/asyncSettingsStore';

beforeEach(() => AsyncStorage.clear());

it('reads null before the first write', async () => {
  expect(await asyncSettingsStore.read()).toBeNull();
});

it('reads the value that was written last', async () => {
  await asyncSettingsStore.write('{"currency":"EUR"}');
  await asyncSettingsStore.write('{"currency":"MXN"}');

  expect(await asyncSettingsStore.read()).toBe('{"currency":"MXN"}');
});

it('rejects when AsyncStorage cannot write', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('full'));

  await expect(asyncSettingsStore.write('{}')).rejects.toThrow('full');
});

import {randomBytes} from 'node:crypto';
import {NativeModules} from 'react-native';

it('creates a version 4 UUID without a global crypto, as on Hermes', () => {
  Reflect.deleteProperty(globalThis, 'crypto');
  Object.assign(globalThis, {RN$Bridgeless: true});
  NativeModules.RNGetRandomValues = {
    getRandomBase64: (byteCount: number) =>
      randomBytes(byteCount).toString('base64'),
  };
  expect(globalThis.crypto).toBeUndefined();

  const {createId} = require('@device/createId');

  expect(createId()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

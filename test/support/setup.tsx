import '@shopify/flash-list/jestSetup';
import {cleanupAsync, configure} from '@testing-library/react-native/pure';
import {View} from 'react-native';

configure({asyncUtilTimeout: 10_000});

// Unmounts at once. The library's own hook first yields to the event loop, where
// a navigator's pending timer would set state outside act().
afterEach(() => cleanupAsync());

// The preset's measureInWindow never calls back, so a dropdown would not open.
jest
  .mocked(View.prototype.measureInWindow)
  .mockImplementation(callback => callback(0, 0, 390, 44));

// The preset's Modal never reports its dismissal, which iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('../fakes/FakeModal').FakeModal,
}));

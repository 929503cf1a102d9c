import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';
import {View} from 'react-native';

configure({asyncUtilTimeout: 10_000});

// The preset's measureInWindow never calls back, so a dropdown would not open.
jest
  .mocked(View.prototype.measureInWindow)
  .mockImplementation(callback => callback(0, 0, 390, 44));

// The preset's Modal never reports its dismissal, which iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('../fakes/FakeModal').FakeModal,
}));

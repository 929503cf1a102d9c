// Dates in tests are local, so the zone is fixed before any worker starts.
process.env.TZ = 'Europe/Berlin';

/** Packages that are published as ES modules or with JSX. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@notifee',
  '@dr.pogodin',
  'gifted-charts-core',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
};

/** Every test runs as iOS. Those in test/device also run as Android. */
module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      roots: ['<rootDir>/test', '<rootDir>/src'],
      testPathIgnorePatterns: [
        '<rootDir>/test/e2e/',
        '<rootDir>/test/device/android/',
      ],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
      roots: ['<rootDir>/test/device'],
      testPathIgnorePatterns: ['<rootDir>/test/device/ios/'],
    },
  ],
  testTimeout: 60_000,
};

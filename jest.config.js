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

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
  testTimeout: 60_000,
};

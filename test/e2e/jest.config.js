module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/e2e'],
  globalSetup: '<rootDir>/test/e2e/support/startPreview.js',
  globalTeardown: '<rootDir>/test/e2e/support/stopPreview.js',
  maxWorkers: 2,
  testTimeout: 120_000,
};

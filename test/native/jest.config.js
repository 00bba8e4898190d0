/** @type {import('jest').Config} */
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  transform: { '\\.ts$': 'babel-jest' },
  globalSetup: '<rootDir>/test/native/global-setup.js',
  globalTeardown: '<rootDir>/test/native/global-teardown.js',
};

// A zone with daylight saving, so that date tests give the same result on every machine.
process.env.TZ = 'Europe/London';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@bacons',
  '@react-navigation',
  'standard-navigation',
  '@lodev09',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'nativewind',
];

function createProject(platform, testMatch) {
  const { transform, moduleNameMapper, watchPlugins: _watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );

  return {
    ...preset,
    testMatch,
    // `npm run test:native` runs these, after the bundles have been exported.
    testPathIgnorePatterns: ['<rootDir>/test/native/'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/index.ts'],
    // react-native-gifted-charts leaves a timer running after unmount.
    fakeTimers: { enableGlobally: true, advanceTimers: true },
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      '^@(bootstrap|core|features|shared)/(.*)$': '<rootDir>/src/$1/$2',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // Metro bundles the browser build of joi, so the tests run that build too.
      '^joi$': '<rootDir>/node_modules/joi/dist/joi-browser.min.js',
    },
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // With an empty cache, a file's first test also transforms React Native's lazy imports.
  testTimeout: 180_000,
  projects: [
    createProject('ios', ['<rootDir>/{src,test}/**/*.test.{ts,tsx}', '!**/*.android.test.*']),
    createProject('android', [
      '<rootDir>/test/acceptance/**/*.test.{ts,tsx}',
      '<rootDir>/src/**/*.android.test.{ts,tsx}',
    ]),
  ],
};

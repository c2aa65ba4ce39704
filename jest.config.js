// A zone far from the UK exposes any use of the device's time in place of UK time.
process.env.TZ = 'America/New_York';

/** Prefixes of the packages that publish ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@formatjs',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sentry',
  '@shopify/flash-list',
  'immer',
  'kdbush',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

function createProject(platform, extensionPattern) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: [`**/*.test.${extensionPattern}`],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
  };
}

module.exports = {
  // Tests that render (*.test.tsx) run as both platforms; the others run once.
  projects: [createProject('ios', '{ts,tsx}'), createProject('android', 'tsx')],
  // The first test of a file also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  // Each screen test file loads the whole app, so a worker's memory grows until it restarts.
  workerIdleMemoryLimit: '1500MB',
  // A worker that restarts after its last file must also start up within this timeout.
  workerGracefulExitTimeout: 10_000,
};

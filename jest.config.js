// A zone with daylight saving, so that 24-hour date arithmetic fails in tests.
process.env.TZ = 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@sentry',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.{js,jsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first flow test of a file also transforms the whole app.
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
};

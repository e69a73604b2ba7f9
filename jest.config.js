const TRANSFORMED_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@formatjs|adhan|standard-navigation';

function createProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev/device', '<rootDir>/benchmarks'],
    testMatch,
    setupFiles: ['<rootDir>/tests/support/setUpEnvironment.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpTests.js'],
    // axios's browser build needs XMLHttpRequest, which only a phone has.
    moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES})`],
  };
}

// Without this, Expo replaces fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const globalSetup = '<rootDir>/tests/support/createServerTemplate.js';
const globalTeardown = '<rootDir>/tests/support/removeServerTemplate.js';
const acceptanceTests = ['<rootDir>/tests/acceptance/**/*.test.js'];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    createProject('ios', 'ios', ['<rootDir>/src/**/*.test.js']),
    createProject('android', 'android', ['<rootDir>/src/**/*.test.js']),
    { ...createProject('acceptance-android', 'android', acceptanceTests), globalSetup, globalTeardown },
    { ...createProject('acceptance-ios', 'ios', acceptanceTests), globalSetup, globalTeardown },
  ],
};

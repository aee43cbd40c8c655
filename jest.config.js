const CONSOLE_GUARD = '<rootDir>/test/support/failOnConsoleOutput.js';
const PHONE_TEST_DIRECTORIES = ['acceptance', 'adapters', 'components', 'screens'];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PHONE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/**/*.test.js?(x)`),
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.js', CONSOLE_GUARD],
  };
}

export default {
  // The first render of the navigator transforms React Native, which is slow on a cold cache.
  testTimeout: 90_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: PHONE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/`),
      setupFilesAfterEnv: [CONSOLE_GUARD],
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};

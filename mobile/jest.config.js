const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship untranspiled source, besides those that jest-expo already lists. */
const SOURCE_PACKAGES = ['adhan'];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/__tests__/support/setTimezone.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/setQueryScheduler.ts',
    '<rootDir>/__tests__/support/failOnConsoleOutput.ts',
  ],
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', `(?!(${SOURCE_PACKAGES.join('|')}|`),
  ),
  // A Friday afternoon in London.
  fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-08T16:41:00Z') },
  maxWorkers: '100%',
  testTimeout: 120_000,
};

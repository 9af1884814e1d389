// Every run has the same zone and start time. A zone behind UTC exposes a date parsed as UTC.
process.env.TZ = 'America/Los_Angeles';
const START_TIME_MS = Date.parse('2027-04-28T15:00:00-07:00');

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    fakeTimers: {
      enableGlobally: true,
      now: START_TIME_MS,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/dev/testing/hermes-intl.ts'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  };
}

module.exports = {
  maxWorkers: '100%',
  // The first test of a cold run also transforms the React Native modules that load lazily.
  testTimeout: 180_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/**/*.test.tsx']),
  ],
};

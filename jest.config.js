function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/dev/testing/hermes-intl.ts'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/**/*.test.tsx']),
  ],
};

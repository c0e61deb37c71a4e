module.exports = {
  // With a cold cache, the first test of a file also pays for transforming the app.
  testTimeout: 300000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@tests/(.*)$': '<rootDir>/tests/$1',
      '^axios$': require.resolve('axios'),
    },
    setupFiles: ['<rootDir>/tests/mockNativeModules.js'],
  })),
};

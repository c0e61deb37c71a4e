// A zone west of UTC with daylight saving time exposes a calendar date that passes through UTC.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  // With a cold cache, the first test of a file also pays for transforming the app.
  testTimeout: 300000,
  // Jest gives a worker 500 ms to exit, and freeing the heap of the screen tests takes longer.
  // `npm run test:app` runs the two projects in parallel instead.
  maxWorkers: 1,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@tests/(.*)$': '<rootDir>/tests/$1',
      '^axios$': require.resolve('axios'),
    },
    setupFiles: ['<rootDir>/tests/mockNativeModules.js'],
  })),
};

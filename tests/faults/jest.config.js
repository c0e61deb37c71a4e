module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tests/faults'],
  testTimeout: 300000,
  // The tests mostly wait for the app's retry timers, so both files fit on two cores.
  maxWorkers: 2,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/tests/faults/support/mockPlatform.js'],
};

const { availableParallelism } = require('node:os');

// A zone with daylight saving time that equals UTC in winter.
process.env.TZ = 'Europe/London';
// The Node build of axios would send loopback requests to a proxy named in the environment.
process.env.no_proxy = '*';

const sharedConfig = {
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
  // The React Native build of axios needs XMLHttpRequest, which Jest lacks.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  modulePathIgnorePatterns: ['<rootDir>/server/'],
};

const createAcceptanceProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/support/stack/jestEnvironment.ts',
});

module.exports = {
  // The tests mostly wait, so every core is used; the limit bounds the database connections.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,config}/**/*.test.{ts,tsx}'],
    },
    createAcceptanceProject('ios'),
    createAcceptanceProject('android'),
  ],
};

// A zone with daylight saving time that equals UTC in winter.
process.env.TZ = 'Europe/London';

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
  testTimeout: 90_000,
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

const shared = {
  testEnvironment: 'node',
  transform: {
    '\\.(m?js|tsx?)$': [
      '@swc/jest',
      { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
    ],
  },
  // These ship only as ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!(p-timeout|p-limit|yocto-queue|d3-[a-z]+|internmap|adhan)/)',
  ],
  setupFiles: ['<rootDir>/__tests__/support/seed.ts', '<rootDir>/__tests__/support/english.ts'],
};

module.exports = {
  // The emulator settles contended transactions slowly.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      roots: ['libs', 'src', 'functions/src', 'scripts'],
      testMatch: ['**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'emulated',
      testEnvironment: '<rootDir>/__tests__/support/environment.ts',
      roots: ['__tests__'],
      // The build that phones run, which keeps its sign-in in the phone's storage.
      moduleNameMapper: { '^@firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn' },
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/emulated.ts'],
      testMatch: ['**/{rules,functions,sync,simulation}/**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'release',
      roots: ['__tests__'],
      testMatch: ['**/release/*.test.ts'],
    },
  ],
};

// Files ending in .ts test plain TypeScript in Node; files ending in .tsx test the app.
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/(src|plugins)/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/seedProperties.ts'],
    },
  ],
};

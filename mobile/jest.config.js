const UNCOMPILED = 'react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|@iconify-icons';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/test/support/environment.js',
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/support/phone.ts',
    '<rootDir>/test/support/filesAndPush.ts',
  ],
  moduleNameMapper: {
    '\\.html$': '<rootDir>/test/support/bundledAsset.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`, '/node_modules/@react-native/babel-preset/'],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  // The first test of a cold run waits for React Native to be compiled.
  testTimeout: 180_000,
  maxWorkers: 2,
};

const UNCOMPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@hookform',
  'immer',
  'react-error-boundary',
  'react-redux',
  'redux-persist/es',
  'standard-navigation',
];

/** Every test runs twice: with the files, and the `Platform.OS`, of each phone. */
const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/__mocks__'],
  resolver: '<rootDir>/src/test/resolver.js',
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/src/test/startServer.js',
  globalTeardown: '<rootDir>/src/test/stopServer.js',
  maxWorkers: 2,
  testTimeout: 240_000,
  // The app's timers and connections are made to last, and would keep a one-process run alive.
  forceExit: true,
};

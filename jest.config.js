const nodeBabelOptions = require('./dev/nodeBabelOptions');

const REACT_NATIVE_TEST_DIRECTORIES = ['screens', 'native'];
const ES_MODULE_PACKAGES = ['uuid', 'nanoevents', 'tinyqueue', '@noble'];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@bam.tech',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
];

const getIgnorePatterns = transformedPackages => [
  `node_modules/(?!(${transformedPackages.join('|')}))`,
];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testPathIgnorePatterns: REACT_NATIVE_TEST_DIRECTORIES.map(
        directory => `<rootDir>/test/${directory}/`,
      ),
      transform: {'\\.js$': ['babel-jest', nodeBabelOptions]},
      transformIgnorePatterns: getIgnorePatterns(ES_MODULE_PACKAGES),
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: REACT_NATIVE_TEST_DIRECTORIES.map(
        directory => `<rootDir>/test/${directory}/**/*.test.js`,
      ),
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns: getIgnorePatterns([
        ...ES_MODULE_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
    },
  ],
};

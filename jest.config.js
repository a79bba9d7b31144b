const nodeBabelOptions = require('./dev/nodeBabelOptions');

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
  'nitro-core',
  'react-redux',
];

const getIgnorePatterns = transformedPackages => [
  `node_modules/(?!(${transformedPackages.join('|')}))`,
];

const REACT_NATIVE_PROJECT = {
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: getIgnorePatterns([
    ...ES_MODULE_PACKAGES,
    ...REACT_NATIVE_PACKAGES,
  ]),
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testPathIgnorePatterns: [
        '<rootDir>/test/screens/',
        '<rootDir>/test/native/',
      ],
      transform: {'\\.js$': ['babel-jest', nodeBabelOptions]},
      transformIgnorePatterns: getIgnorePatterns(ES_MODULE_PACKAGES),
    },
    {
      ...REACT_NATIVE_PROJECT,
      displayName: 'react-native',
      testMatch: ['<rootDir>/test/screens/**/*.test.js'],
    },
    {
      ...REACT_NATIVE_PROJECT,
      displayName: 'android',
      testMatch: ['<rootDir>/test/native/**/*.test.js'],
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
    },
  ],
};

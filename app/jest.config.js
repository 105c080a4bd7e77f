// Packages that ship JSX or ES modules alone, so Babel must compile them.
const compiledPackages = [
  '@?react-native',
  '@react-navigation',
  '@rneui',
  '@shopify',
  '@notifee',
  '@dr.pogodin',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: process.env.FIELDJOB_CHECK_DATA
    ? []
    : ['\\.data\\.test\\.js$'],
  transformIgnorePatterns: [`node_modules/(?!${compiledPackages.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup/nativeMocks.js',
  ],
  // With a cold cache, the first render also compiles most of React Native.
  testTimeout: 60_000,
};

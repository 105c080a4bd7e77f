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

/** Runs these tests with one platform's own files, as Metro would pick them. */
const platform = (os, testMatch) => ({
  displayName: os,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: os, platforms: [os, 'native'] },
  globals: { PHONE_OS: os },
  resolver: 'react-native-worklets/jest/resolver',
  testMatch,
  testPathIgnorePatterns: process.env.FIELDJOB_CHECK_DATA
    ? []
    : ['\\.data\\.test\\.js$'],
  transform: { '^.+\\.(js|ts|tsx)$': '<rootDir>/test/setup/sharedBabel.js' },
  transformIgnorePatterns: [`node_modules/(?!${compiledPackages.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup/nativeMocks.js',
  ],
});

module.exports = {
  projects: [
    platform('ios', ['<rootDir>/test/**/*.test.js', '!**/*.android.test.js']),
    platform('android', ['<rootDir>/test/wholeApp/*.test.js']),
  ],
  // With a cold cache, the first render also compiles most of React Native.
  testTimeout: 60_000,
};

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  '@hookform',
  'exifreader',
  'i18next',
  'immer',
  'lucide-react-native',
  'p-limit',
  'react-error-boundary',
  'react-i18next',
  'react-redux',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: '<rootDir>/src/testing/jestResolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/jestSetup.js'],
  // With an empty cache, the first test that renders a screen also transforms React Native.
  testTimeout: 600_000,
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

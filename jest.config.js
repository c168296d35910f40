const UNCOMPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'marked',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./__tests__/support/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  testTimeout: 120_000,
};

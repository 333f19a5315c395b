/** Packages that ship ES modules, Flow or TypeScript, by name prefix. */
const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@reduxjs',
  '@sentry',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')}))`,
  ],
  // The first render of a screen loads and transforms its modules.
  testTimeout: 60_000,
};

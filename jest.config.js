const preset = require('jest-expo/jest-preset');

const SOURCE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'sonner-native',
  'standard-navigation',
  'd3-',
  'internmap',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: [
    '<rootDir>/dev/testing/unmountAfterEach.ts',
    '<rootDir>/dev/testing/setup.ts',
  ],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.wav$': Object.values(preset.transform).find((entry) => /asset/i.test(entry)),
  },
  transformIgnorePatterns: [`/node_modules/(?!(${SOURCE_PACKAGES.join('|')}))`],
  testTimeout: 60_000,
};

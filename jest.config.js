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

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/setup.ts',
      '<rootDir>/dev/testing/failOnConsole.ts',
    ],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${SOURCE_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  // Tests that render (.tsx) run on both platforms, and tests of logic (.ts) run once.
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx', '!**/*.android.test.tsx']),
    createProject('android', ['**/*.test.tsx', '!**/*.ios.test.tsx']),
  ],
  // With a cold cache, a file's first test also transforms the modules that load lazily.
  testTimeout: 120_000,
  // A worker's heap grows with each file that renders the app.
  workerIdleMemoryLimit: '1GB',
};

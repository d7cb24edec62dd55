const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const reactNative = require('eslint-plugin-react-native');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const DEV_MODULES = ['@dev/*', '**/dev/*'];
const SCREEN_LAYERS = ['@/screens/*'];
const INTERFACE_LAYERS = [...SCREEN_LAYERS, '@/components/*', '@/hooks/*', '@/stores/*'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...DEV_MODULES, ...patterns] }] },
  };
}

module.exports = defineConfig([
  {
    ignores: [
      'server/',
      '**/dist/',
      '**/.expo/',
      'src/lib/api/generated/',
      'src/lib/db/migrations/',
    ],
  },
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@dev/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],

          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks what these rules check, faster and with the packages' own types.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictImports(['src/**', 'index.ts'], []),
  restrictImports(['src/{components,hooks,stores}/**'], SCREEN_LAYERS),
  restrictImports(['src/lib/**'], INTERFACE_LAYERS),
  restrictImports(['src/domain/**'], [...INTERFACE_LAYERS, '@/lib/*', 'react', 'react-*', 'expo*']),
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next, 'react-native': reactNative },
    rules: {
      'react-native/no-color-literals': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'message',
              'placeholder',
              'hint',
              'accessibilityLabel',
              'aria-label',
            ],
          },
          callees: { include: ['toast\\..*'] },
        },
      ],
    },
  },
  // Playwright names a fixture's callback `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);

import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '**/test/**'];
const DEV_IMPORTS = {
  group: ['**/dev/**', '@daymark/dev', '**/test/**'],
  message: 'Production code must not import dev or test code.',
};
const NATIVE_IMPORTS = {
  group: [
    'expo-background-task',
    'expo-local-authentication',
    'expo-network',
    'expo-notifications',
    'expo-secure-store',
    'expo-task-manager',
    'react-native-webview',
  ],
  message: 'Only mobile/src/services imports this native module.',
};
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  message: 'Import each icon from lucide-react-native/icons/<name>.',
};
const DRIVER_IMPORTS = { regex: '^pg(-copy-streams)?$', message: 'SQL belongs in server/src/repositories.' };

/** Returns a config that forbids `files` to import dev code, the directories in `layers`, and `patterns`. */
function restrictImports(files, layers, patterns = []) {
  const layerPatterns = layers.map((layer) => ({
    regex: `^(\\.\\./)+${layer}/`,
    message: `This layer must not import ${layer}/; see docs/architecture.md.`,
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...layerPatterns, ...patterns] }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not support this on every platform.';
const HERMES_RULES = {
  'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
  'no-restricted-properties': [
    'error',
    ...[
      'toSorted',
      'groupBy',
      'throwIfAborted',
      'RelativeTimeFormat',
      'PluralRules',
      'ListFormat',
      'formatRange',
      'formatToParts',
    ].map((property) => ({ property, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
  ],
};

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/test-results/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['mobile/src/**', 'common/**'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/src/**', 'common/**'],
    languageOptions: { globals: { ...globals['shared-node-browser'], process: 'readonly' } },
  },
  { files: ['dev/**', 'e2e/**', 'benchmarks/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.test.js', 'mobile/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['mobile/**/*.js', 'dev/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      ...reactHooks.configs.flat.recommended.rules,
      'react/prop-types': 'off',
    },
  },
  { files: ['mobile/**/*.js', 'common/**/*.js'], ignores: TEST_FILES, rules: HERMES_RULES },

  restrictImports(['common/**/*.js', 'server/src/*.js', 'mobile/*.js'], []),
  restrictImports(['server/src/{api,cli,workers}/**/*.js'], ['repositories'], [DRIVER_IMPORTS]),
  restrictImports(['server/src/services/**/*.js'], ['api', 'cli', 'workers'], [DRIVER_IMPORTS]),
  restrictImports(['server/src/repositories/**/*.js'], ['api', 'cli', 'workers', 'services']),
  restrictImports(
    ['server/src/{reports,import,scenarios}/**/*.js'],
    ['api', 'cli', 'workers', 'services', 'repositories'],
    [DRIVER_IMPORTS],
  ),
  restrictImports(['server/src/core/**/*.js'], ['api', 'cli', 'workers', 'services', 'repositories']),
  restrictImports(['mobile/src/**/*.js'], [], [NATIVE_IMPORTS, ICON_BARREL_IMPORT]),
  restrictImports(
    ['mobile/src/{components,redux,theme,i18n}/**/*.js'],
    ['screens', 'navigation', 'root'],
    [NATIVE_IMPORTS, ICON_BARREL_IMPORT],
  ),
  restrictImports(['mobile/src/services/**/*.js'], ['screens', 'navigation', 'root', 'redux', 'components']),
];

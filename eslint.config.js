const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEVICE_MODULES = [
  '@react-native-community/datetimepicker',
  '@react-native-firebase/*',
  'expo-background-task',
  'expo-file-system',
  'expo-notifications',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'expo-task-manager',
  'react-native-webview',
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'android/',
      'dev/public/',
      'ios/',
      'server/.venv/',
      'src/api/schema.d.ts',
      'src/editor/generated/',
      'test-results/',
    ],
  },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { args: 'after-used', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/adapters/**', 'src/test/**', '**/*.test?(.android).js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: DEVICE_MODULES, message: 'Use the adapter in src/adapters/registry.' },
            { group: ['**/dev/**'], message: 'Production code does not import dev/.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    // errors.js holds a message that the specification spells with straight apostrophes.
    ignores: ['src/api/errors.js', 'src/test/**', '**/*.test?(.android).js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value=/[a-z]'[a-z]/i], TemplateElement[value.raw=/[a-z]'[a-z]/i]",
          message: 'Use the typographic apostrophe (’) in text that users see.',
        },
      ],
    },
  },
  { files: ['**/*.test?(.android).js', 'src/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: [
      '**/*.config.js',
      '.ci/**',
      'scripts/**',
      'e2e/**',
      'src/test/**',
      '**/*.test?(.android).js',
    ],
    languageOptions: { globals: globals.node },
  },
]);

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const HERMES_MESSAGE = 'Hermes lacks this API.';

/** Forbids the `files` to import from `dev/`, `test/` and the `directories` of `src/`. */
function restrictImports(files, directories) {
  const regex = `^(@/|(\\.\\./)+)(${['dev', 'test', ...directories].join('|')})/(?!schema\\.generated)`;
  const message = 'Imports run one way: app → features → api, game, stores, device, ui.';
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] } };
}

module.exports = defineConfig(
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'expo-env.d.ts', 'src/api/schema.generated.ts'] },
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // tsc and Jest resolve every import; these rules parse all of node_modules to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  { files: ['src/**/*.tsx'], rules: { 'react/jsx-no-literals': 'error' } },
  restrictImports(['src/**'], []),
  restrictImports(['src/features/**'], ['app']),
  restrictImports(['src/api/**'], ['app', 'features', 'ui']),
  restrictImports(['src/{stores,device,i18n}/**'], ['app', 'features', 'api']),
  restrictImports(['src/ui/**'], ['app', 'features', 'api', 'stores']),
  restrictImports(['src/game/**'], ['app', 'features', 'api', 'stores', 'device', 'ui']),
);

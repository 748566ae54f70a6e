import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const ENTRY_LAYERS = ['routes', 'chat', 'jobs', 'http'];

/** Forbids the `files` to import from `dev/`, `test/`, `bench/` and the `directories` of `src/`. */
function restrictImports(files, directories, minDepth = 1) {
  const regex = `^(\\.\\./){${minDepth},}(${['dev', 'test', 'bench', ...directories].join('|')})/`;
  const message = 'Imports run one way: routes, chat, jobs → services → rules, import, db.';
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] } };
}

export default defineConfig(
  { ignores: ['dist'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    files: ['{src,dev,bench,scripts}/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }] },
  },
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  restrictImports(['src/**'], []),
  restrictImports(['src/{services,auth,mail,push}/**'], ENTRY_LAYERS),
  // One level up from here, `chat/` is `services/chat/`.
  restrictImports(['src/services/*/**'], ENTRY_LAYERS, 2),
  restrictImports(['src/db/**'], [...ENTRY_LAYERS, 'services']),
  restrictImports(['src/{rules,import,schemas,errors}/**'], [...ENTRY_LAYERS, 'services', 'db']),
);

import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

// Each directory of apps/ has its own configuration.
export default defineConfig(
  { ignores: ['apps'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
);

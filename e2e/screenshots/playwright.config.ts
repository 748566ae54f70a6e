import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config.ts';

export default defineConfig(baseConfig, {
  testMatch: '*.screens.ts',
  outputDir: '../../test-results',
  timeout: 300_000,
  use: { hasDemo: true, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en-light' },
    { name: 'fr-dark', use: { locale: 'fr-FR', colorScheme: 'dark', viewport: { width: 320, height: 640 } } },
  ],
});

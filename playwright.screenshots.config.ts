import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testMatch: 'screenshots/*.capture.ts',
  timeout: 240_000,
  use: { screenshot: 'off' },
  projects: [
    { name: 'ru', use: { locale: 'ru-RU' } },
    { name: 'en', use: { locale: 'en-US' } },
  ],
});

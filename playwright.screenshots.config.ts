import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const LANGUAGES = [
  { name: 'ru', use: { locale: 'ru-RU' } },
  { name: 'en', use: { locale: 'en-US' } },
];

export default defineConfig({
  ...baseConfig,
  testMatch: 'screenshots/*.capture.ts',
  timeout: 240_000,
  workers: 4,
  use: { ...baseConfig.use, screenshot: 'off' },
  // The tests that create a company run last, so that it and its team stay out of the manager's lists.
  projects: [
    ...LANGUAGES.map((language) => ({ ...language, grepInvert: /@newCompany/ })),
    ...LANGUAGES.map((language) => ({ ...language, grep: /@newCompany/ })),
  ],
});

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, findChromium } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Moscow',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: [
    {
      command: `.venv/bin/python -m dev serve-temporary ${API_PORT}`,
      cwd: 'server',
      url: `${API_URL}/health`,
      timeout: 240_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    { command: `sirv dev/browser/dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`, url: APP_URL },
  ],
});

import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { PREVIEW_PORT } from './e2e/support/ports';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser').toString().trim();

export default defineConfig({
  testDir: './e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'flows', testIgnore: 'screenshots/**' },
    { name: 'light-en', testMatch: 'screenshots/*.spec.ts' },
    {
      name: 'dark-es',
      testMatch: 'screenshots/*.spec.ts',
      use: { colorScheme: 'dark', locale: 'es-US' },
    },
  ],
  webServer: {
    command: `python3 -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dev/dist`,
    port: PREVIEW_PORT,
    stderr: 'ignore',
  },
});

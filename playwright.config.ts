import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = Number(process.env.PREVIEW_PORT ?? 8790);
const BASE_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --dev --quiet`,
    url: BASE_URL,
  },
  projects: [
    { name: 'browser', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.spec.ts' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: 'screens.ts', timeout: 1_800_000 },
  ],
});

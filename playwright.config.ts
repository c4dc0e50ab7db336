import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './testing/chromium';

const port = Number(process.env.PORT ?? 8099);

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: PHONE,
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions,
  },
  webServer: {
    command: `sirv ${process.env.BUILD ?? 'dist/web'} --host localhost --port ${port} --quiet`,
    port,
  },
});

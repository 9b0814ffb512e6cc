import { defineConfig } from '@playwright/test';
import { HEADLESS_SHELL } from './tools/chromium';

const PORT = '8137';
/** Set E2E_URL to test a server that is already running, such as the development server. */
const baseURL = process.env.E2E_URL ?? `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  // It lets the tests fill a database with the app's own storage code.
  tsconfig: 'e2e/tsconfig.json',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    launchOptions: HEADLESS_SHELL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Storing the offline copy takes a while, so only the tests of it allow the worker.
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 360, height: 780 }, hasTouch: true } },
    { name: 'tablet', grepInvert: /@oneSize/, use: { viewport: { width: 1024, height: 768 } } },
  ],
  webServer: process.env.E2E_URL ? undefined : { command: 'npm run serve:web', env: { PORT }, url: baseURL },
});

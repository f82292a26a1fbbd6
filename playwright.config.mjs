import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/launchOptions.mjs';

const DEV_PORT = Number(process.env.TEST_PORT ?? 5830);
const RELEASE_PORT = DEV_PORT + 1;

const DEV_SERVER = { command: `npm run dev -- --port ${DEV_PORT} --strictPort`, port: DEV_PORT };
const RELEASE_SERVER = {
  command: `npm run build && npm run preview -- --port ${RELEASE_PORT} --strictPort`,
  port: RELEASE_PORT,
};

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${DEV_PORT}/dev/`,
    launchOptions: launchOptions(),
    viewport: PHONE,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    actionTimeout: 30_000,
  },
  projects: [
    // These two drive the dev entry, with its stand-ins.
    { name: 'phone', testIgnore: 'release/**' },
    {
      name: 'tablet',
      testMatch: ['acceptance.spec.ts', 'tune.spec.ts'],
      use: { viewport: TABLET },
    },
    {
      name: 'release',
      testMatch: 'release/*.spec.ts',
      use: { baseURL: `http://127.0.0.1:${RELEASE_PORT}/`, serviceWorkers: 'block' },
    },
  ],
  // `TEST_DEV_ONLY=1` spares the production build when no release test is to run.
  webServer: (process.env.TEST_DEV_ONLY ? [DEV_SERVER] : [DEV_SERVER, RELEASE_SERVER]).map(
    (server) => ({ ...server, timeout: 300_000, reuseExistingServer: !process.env.CI }),
  ),
});

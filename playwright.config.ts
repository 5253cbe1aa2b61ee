import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8082;

// PREVIEW_URL names a running preview to test; without it, Playwright starts one.
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: PREVIEW_URL ? undefined : './tests/e2e/support/global-setup.ts',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
      // Hinting rounds glyph widths to whole pixels, which a phone does not do.
      args: ['--font-render-hinting=none', '--disable-lcd-text']
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure'
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      testMatch: '*.scene.ts',
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) }
    }
  ],
  webServer: PREVIEW_URL
    ? undefined
    : { command: `npm run dev -- --port ${PREVIEW_PORT}`, port: PREVIEW_PORT, timeout: 120_000 }
});

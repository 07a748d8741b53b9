const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./scripts/findChromium');

const BUILD_DIRECTORY = 'build/web';
const port = Number(process.env.E2E_PORT ?? 8190);
// Set E2E_BASE_URL to test a server that is already running, such as that of `npm run dev`.
const externalUrl = process.env.E2E_BASE_URL;

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.js',
  // Chromium draws the endoscopic view on the CPU, and one page keeps two cores busy.
  workers: 1,
  timeout: 300000,
  expect: { timeout: 20000 },
  forbidOnly: true,
  // A test that passes only on its second attempt is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: externalUrl ?? `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: externalUrl
    ? undefined
    : {
        command: [
          `npx expo export --platform web --output-dir ${BUILD_DIRECTORY}`,
          `npx tsx test/e2e/support/serveBuild.js ${BUILD_DIRECTORY} ${port}`,
        ].join(' && '),
        url: `http://127.0.0.1:${port}`,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
        timeout: 600000,
      },
});

const { defineConfig } = require('@playwright/test');
const which = require('which');

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu'],
    },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.js' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: 'screens.js', workers: 1 },
    { name: 'screenshots', testMatch: 'screenshots.js' },
  ],
  webServer: { command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
});

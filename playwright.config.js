const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./scripts/chromium');

const port = Number(process.env.PREVIEW_PORT ?? 4318);

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: {width: 375, height: 667},
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    command: `npm run preview -- --port ${port} --strictPort`,
    cwd: __dirname,
    port,
    timeout: 300_000,
  },
});

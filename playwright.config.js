const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./scripts/chromium');

// The record builders run in Node, and must use the same zone as the browser.
process.env.TZ = 'America/Los_Angeles';

const previewPort = Number(process.env.PREVIEW_PORT ?? 4318);
const devPort = previewPort + 1;

const createServerConfig = (script, port) => ({
  // Without --bypass-lock, Vite exits if `npm run dev` is already running on any port.
  command: `npm run ${script} -- --port ${port} --strictPort --bypass-lock`,
  cwd: __dirname,
  port,
  timeout: 300_000,
});

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: {width: 375, height: 667},
    locale: 'en-US',
    timezoneId: process.env.TZ,
    actionTimeout: 20_000,
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'preview', testIgnore: 'devServer.spec.js'},
    {
      name: 'dev',
      testMatch: 'devServer.spec.js',
      use: {baseURL: `http://127.0.0.1:${devPort}`},
    },
  ],
  webServer: [
    createServerConfig('preview', previewPort),
    createServerConfig('dev', devPort),
  ],
});

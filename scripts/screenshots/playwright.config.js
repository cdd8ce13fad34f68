const baseConfig = require('../../playwright.config');

const [previewServer] = baseConfig.webServer;

module.exports = {
  testMatch: 'capture.js',
  outputDir: '../../build/playwright',
  timeout: baseConfig.timeout,
  use: {...baseConfig.use, deviceScaleFactor: 2},
  webServer: previewServer,
};

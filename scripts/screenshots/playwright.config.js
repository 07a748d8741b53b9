const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const endToEndConfig = require('../../playwright.config');

const { webServer } = endToEndConfig;

module.exports = defineConfig({
  ...endToEndConfig,
  testDir: '.',
  testMatch: 'capture.js',
  outputDir: '../../test-results',
  webServer: webServer && { ...webServer, cwd: path.join(__dirname, '../..') },
});

const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const {
  API_PORT,
  BUILD_DIRECTORY,
  PREVIEW_PORT,
  findChromium,
} = require('./e2e/support/environment');

const SERVER_START_TIMEOUT_MS = 300_000;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
const outputOption = `--outDir "${path.join(BUILD_DIRECTORY, 'preview')}"`;

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: path.join(BUILD_DIRECTORY, 'results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
  webServer: [
    {
      name: 'api',
      command: 'node scripts/startE2eApi.js',
      url: `http://127.0.0.1:${API_PORT}/health`,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      name: 'preview',
      command: `npx vite build ${outputOption} && npx vite preview ${outputOption}`,
      url: previewUrl,
      env: { API_PORT, PREVIEW_PORT },
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});

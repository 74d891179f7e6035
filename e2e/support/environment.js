const fs = require('node:fs');
const path = require('node:path');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// The defaults differ from those of `npm run dev`, so that both can run.
const {
  E2E_API_PORT = '8001',
  E2E_PREVIEW_PORT = '5174',
  E2E_DATABASE_NAME = 'tensehop_e2e',
  E2E_BUILD_DIRECTORY = path.join(__dirname, '../../build/e2e'),
} = process.env;

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

module.exports = {
  API_PORT: E2E_API_PORT,
  PREVIEW_PORT: E2E_PREVIEW_PORT,
  DATABASE_NAME: E2E_DATABASE_NAME,
  BUILD_DIRECTORY: path.resolve(E2E_BUILD_DIRECTORY),
  findChromium,
};

// Playwright's API server, with a database and a media directory of its own.
const path = require('node:path');

const {
  API_PORT,
  BUILD_DIRECTORY,
  DATABASE_NAME,
} = require('../e2e/support/environment');
const {
  DATABASE_URL,
  createServerEnvironment,
  prepareServer,
  runPython,
} = require('./support/server');

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname = `/${DATABASE_NAME}`;

const env = createServerEnvironment({
  DATABASE_URL: databaseUrl.href,
  MEDIA_ROOT: path.join(BUILD_DIRECTORY, 'media'),
});
prepareServer(env);
runPython(
  [
    ...['-m', 'gunicorn', 'config.wsgi'],
    ...['--bind', `127.0.0.1:${API_PORT}`],
    ...['--threads', '4', '--log-level', 'warning'],
  ],
  env,
);

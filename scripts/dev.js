const { concurrently } = require('concurrently');

const {
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  createServerEnvironment,
  prepareServer,
} = require('./support/server');

const {
  API_HOST = '127.0.0.1',
  API_PORT = 8000,
  METRO_PORT = 8081,
  PREVIEW_PORT = 5173,
} = process.env;

const serverEnvironment = createServerEnvironment();
prepareServer(serverEnvironment);

console.log(`
  TenseHop is starting. Press Ctrl-C to stop.

  Preview  http://127.0.0.1:${PREVIEW_PORT}   <- open this
  API      http://${API_HOST}:${API_PORT}
  Metro    http://localhost:${METRO_PORT}   (for npm run android and npm run ios)
`);

concurrently(
  [
    {
      name: 'api',
      command: `.venv/bin/python -m gunicorn --config dev/gunicorn_config.py --bind ${API_HOST}:${API_PORT}`,
      cwd: SERVER_DIRECTORY,
      env: serverEnvironment,
    },
    {
      name: 'metro',
      command: `node_modules/.bin/react-native start --port ${METRO_PORT} --no-interactive`,
    },
    { name: 'preview', command: 'node_modules/.bin/vite --clearScreen false' },
  ],
  { cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure'] },
).result.catch(() => {
  process.exitCode = 1;
});

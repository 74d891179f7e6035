const { spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///tensehop';

function exitWithMessage(message) {
  console.error(`\n${message}\n`);
  process.exit(1);
}

const createServerEnvironment = overrides => ({
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
  DATABASE_URL,
  ...overrides,
});

const spawnPython = (args, env, stdio) =>
  spawnSync(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, env, stdio });

/** Runs the server's Python, and exits this process if it fails. */
function runPython(args, env) {
  const { status } = spawnPython(args, env, 'inherit');
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Checks the Python packages and PostgreSQL, and creates the database. */
function checkPrerequisites(env) {
  const packageCheck = ['-c', 'import django, psycopg, rest_framework'];
  if (spawnPython(packageCheck, env).status !== 0) {
    exitWithMessage(
      "The server's packages are not installed. Run: poetry -C server install",
    );
  }
  const { status, stderr } = spawnPython(['-m', 'dev.create_database'], env);
  if (status !== 0) {
    exitWithMessage(
      'PostgreSQL is unreachable or refused the request. Start it, or set ' +
        'DATABASE_URL, for example to ' +
        `postgres://user:password@localhost/tensehop\n\n${stderr}`,
    );
  }
}

/** TENSE_IDS, a comma-separated list, limits the import to those packs. */
function prepareServer(env) {
  const tenseIds = env.TENSE_IDS?.split(',') ?? [];
  checkPrerequisites(env);
  runPython(['manage.py', 'migrate', '--verbosity', '0'], env);
  runPython(['manage.py', 'import_packs', ...tenseIds], env);
}

module.exports = {
  DATABASE_URL,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  checkPrerequisites,
  createServerEnvironment,
  prepareServer,
  runPython,
};

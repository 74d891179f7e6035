// Lints the server's code and content. Needs no database connection.
const { createServerEnvironment, runPython } = require('./support/server');

const env = createServerEnvironment();
runPython(['-m', 'ruff', 'check', '.'], env);
runPython(['-m', 'ruff', 'format', '--check', '.'], env);
runPython(['-m', 'mypy', '.'], env);
runPython(['manage.py', 'validate_content'], env);

// Generates server/openapi.yaml from the views, and src/api/schema.d.ts from that file.
// With --check, it writes to build/ instead and fails if a committed file differs.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {
  ROOT_DIRECTORY,
  createServerEnvironment,
  runPython,
} = require('./support/server');

const OPENAPI_PATH = 'server/openapi.yaml';
const TYPES_PATH = 'src/api/schema.d.ts';

function generateFiles(outputDirectory) {
  const openapiPath = path.join(outputDirectory, OPENAPI_PATH);
  const typesPath = path.join(outputDirectory, TYPES_PATH);
  fs.mkdirSync(path.dirname(openapiPath), { recursive: true });
  runPython(
    [
      'manage.py',
      'spectacular',
      '--validate',
      '--fail-on-warn',
      '--file',
      openapiPath,
    ],
    createServerEnvironment(),
  );
  execFileSync('npx', [
    'openapi-typescript',
    openapiPath,
    '--output',
    typesPath,
  ]);
}

function checkFiles() {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build/api');
  generateFiles(outputDirectory);
  for (const filePath of [OPENAPI_PATH, TYPES_PATH]) {
    const readFile = directory =>
      fs.readFileSync(path.join(directory, filePath), 'utf8');
    if (readFile(ROOT_DIRECTORY) !== readFile(outputDirectory)) {
      console.error(`${filePath} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

if (process.argv.includes('--check')) {
  checkFiles();
} else {
  generateFiles(ROOT_DIRECTORY);
}

// Builds both release bundles into build/bundles/ and compiles them to Hermes
// bytecode. Fails on oversized bytecode, a module from dev/, or a native library
// that does not autolink.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { dependencies } = require('../package.json');

const ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT, 'build/bundles');
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 3_600_000;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};
const HERMESC = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_HOST[process.platform],
);

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

function runReactNative(args) {
  return execFileSync('npx', ['react-native', ...args], {
    cwd: ROOT,
    encoding: 'utf8',
  });
}

/** Uses the options of the Gradle and Xcode builds, which do not minify for Hermes. */
function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runReactNative([
    ...['bundle', '--entry-file', 'index.js', '--platform', platform],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ...['--assets-dest', path.join(OUTPUT_DIRECTORY, `${platform}-assets`)],
  ]);
  execFileSync(HERMESC, [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return {
    bytecodeBytes: fs.statSync(bytecodePath).size,
    modulePaths: sources.map(source => path.relative(ROOT, source)),
  };
}

function checkBundle(platform) {
  const { bytecodeBytes, modulePaths } = buildBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(bytecodeBytes)} of bytecode, ${modulePaths.length} modules`,
  );
  assert.ok(
    bytecodeBytes <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`,
  );
  // Confirms the path format, without which the dev/ filter would match nothing.
  assert.ok(
    modulePaths.includes('App.js'),
    `The ${platform} source map does not list App.js`,
  );
  assert.deepEqual(
    modulePaths.filter(modulePath => modulePath.startsWith('dev/')),
    [],
    `The ${platform} release bundle contains modules from dev/`,
  );
}

function hasNativeCode(packageName) {
  return fs
    .readdirSync(path.join(ROOT, 'node_modules', packageName))
    .some(name => name === 'android' || name.endsWith('.podspec'));
}

function checkAutolinking() {
  const linkedLibraries = JSON.parse(runReactNative(['config'])).dependencies;
  const nativeLibraries = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const name of nativeLibraries) {
    for (const platform of PLATFORMS) {
      assert.ok(
        linkedLibraries[name]?.platforms[platform],
        `${name} does not autolink on ${platform}`,
      );
    }
  }
  console.log(`${nativeLibraries.length} native libraries autolink`);
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
PLATFORMS.forEach(checkBundle);

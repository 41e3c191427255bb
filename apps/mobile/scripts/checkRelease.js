// Builds both release bundles and checks what can be checked without a native SDK.
const assert = require('node:assert/strict');
const { execFileSync, spawnSync } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { findDevSources, findTestLogins, getPackageDirectories } = require('./bundleRules');
const { INLINED_VARIABLE_NAMES } = require('./releaseSettings');

const APP_DIRECTORY = path.resolve(__dirname, '..');
const REPOSITORY_ROOT = path.resolve(APP_DIRECTORY, '../..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/release-check');
const REACT_NATIVE_DIRECTORY = path.dirname(require.resolve('react-native/package.json'));
const CLI_PATH = path.join(REACT_NATIVE_DIRECTORY, 'cli.js');
const PLATFORMS = ['ios', 'android'];
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[os.platform()],
  'hermesc',
);

// Only inlined in the check's bundles; nothing connects to this origin.
const CHECK_SETTINGS = {
  LIASSE_API_ORIGIN: 'https://release-check.liasse.fr',
  LIASSE_TERMS_URL: 'https://release-check.liasse.fr/terms',
  LIASSE_PRIVACY_URL: 'https://release-check.liasse.fr/privacy',
  LIASSE_API_PINS: [randomBytes(32), randomBytes(32)].map((pin) => pin.toString('base64')).join(),
};

/**
 * @param {string[]} args
 * @param {Record<string, string>} settings
 * @returns {import('node:child_process').SpawnSyncReturns<string>}
 */
function spawnNode(args, settings) {
  const env = { ...process.env, ...settings };
  return spawnSync(process.execPath, args, { cwd: APP_DIRECTORY, env, encoding: 'utf8' });
}

/**
 * @param {string[]} args
 * @returns {string} The standard output.
 */
function runNode(args) {
  const { status, stdout, stderr } = spawnNode(args, CHECK_SETTINGS);
  assert.equal(status, 0, `node ${args.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}

/**
 * @param {string} platform
 * @param {string} bundlePath
 * @returns {string[]} The options that Gradle and Xcode pass for a Hermes release.
 */
function getBundleArguments(platform, bundlePath) {
  return [
    ...[CLI_PATH, 'bundle', '--platform', platform, '--entry-file', 'src/main.ts'],
    ...['--dev', 'false', '--minify', 'false', '--max-workers', '2'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ];
}

/** @returns {void} */
function checkSettingsAreRequired() {
  const args = getBundleArguments('android', path.join(OUTPUT_DIRECTORY, 'rejected.js'));
  for (const name of Object.keys(CHECK_SETTINGS)) {
    const { status, stdout, stderr } = spawnNode(args, { ...CHECK_SETTINGS, [name]: '' });
    assert.notEqual(status, 0, `A release bundle was built without ${name}`);
    assert.match(stdout + stderr, new RegExp(`${name} must`));
  }
  console.log('A release bundle without one of its settings fails');
}

/**
 * @param {string} packageDirectory
 * @param {string} platform
 * @returns {boolean}
 */
function hasNativeCode(packageDirectory, platform) {
  const pattern = platform === 'ios' ? /\.podspec$|^ios$/ : /^android$/;
  return fs.readdirSync(packageDirectory).some((name) => pattern.test(name));
}

/**
 * @param {string} platform
 * @param {string[]} sourcePaths
 * @param {{ root: string, platforms: Record<string, object | null> }[]} dependencies
 * @returns {void}
 */
function checkPackages(platform, sourcePaths, dependencies) {
  const packageDirectories = getPackageDirectories(sourcePaths);
  const linkedDirectories = dependencies
    .filter(({ platforms }) => platforms[platform])
    .map(({ root }) => root);
  const unlinkedDirectories = packageDirectories
    .filter((directory) => hasNativeCode(directory, platform))
    .filter((directory) => ![REACT_NATIVE_DIRECTORY, ...linkedDirectories].includes(directory));
  assert.deepEqual(unlinkedDirectories, [], `Native packages are not linked on ${platform}`);

  // A second copy bundles without an error, then breaks every hook on start.
  const reactCopies = packageDirectories.filter((directory) =>
    directory.endsWith(path.join('node_modules', 'react')),
  );
  assert.equal(reactCopies.length, 1, `Expected one copy of React: ${reactCopies.join(', ')}`);
}

/**
 * @param {string} platform
 * @param {Parameters<typeof checkPackages>[2]} dependencies
 * @returns {void}
 */
function checkBundle(platform, dependencies) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runNode(getBundleArguments(platform, bundlePath));

  const bundleText = fs.readFileSync(bundlePath, 'utf8');
  const { sections } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sections.flatMap(({ map }) => map.sources);
  const accountsJson = fs.readFileSync(path.join(REPOSITORY_ROOT, 'dev/accounts.json'), 'utf8');
  assert.ok(sources.includes(path.join(APP_DIRECTORY, 'src/main.ts')), 'Expected absolute sources');
  assert.deepEqual(findDevSources(sources, REPOSITORY_ROOT), [], 'The bundle has files from dev/');
  assert.deepEqual(findTestLogins(bundleText, accountsJson), [], 'The bundle has test logins');
  for (const name of INLINED_VARIABLE_NAMES) {
    assert.ok(bundleText.includes(`"${CHECK_SETTINGS[name]}"`), `${name} was not inlined`);
  }
  checkPackages(platform, sources, dependencies);

  const hermescFlags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(HERMESC_PATH, [...hermescFlags, '-out', bytecodePath, bundlePath]);
  const sizeMegabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sources.length} modules, ${sizeMegabytes} MB of Hermes bytecode`);
}

/**
 * @param {string} platform
 * @param {{ root: string }[]} dependencies
 * @returns {void}
 */
function checkCodegen(platform, dependencies) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  const scriptPath = path.join(REACT_NATIVE_DIRECTORY, 'scripts/generate-codegen-artifacts.js');
  runNode([scriptPath, '-p', APP_DIRECTORY, '-t', platform, '-o', outputDirectory]);

  const generatedPaths = fs.readdirSync(outputDirectory, { recursive: true }).join('\n');
  const libraryNames = dependencies
    .map(({ root }) => require(path.join(root, 'package.json')).codegenConfig)
    .filter((config) => config && !config.includesGeneratedCode)
    .map(({ name }) => name);
  const missingNames = libraryNames.filter((name) => !generatedPaths.includes(name));
  assert.deepEqual(missingNames, [], `Codegen skipped libraries on ${platform}`);
  console.log(`${platform}: codegen ran for ${libraryNames.length} libraries`);
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const dependencies = Object.values(JSON.parse(runNode([CLI_PATH, 'config'])).dependencies);
checkSettingsAreRequired();
for (const platform of PLATFORMS) {
  checkCodegen(platform, dependencies);
  checkBundle(platform, dependencies);
}

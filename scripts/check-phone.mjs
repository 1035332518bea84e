// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import {spawnSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const PLATFORMS = ['android', 'ios'];
const UNSHIPPED_FOLDERS = ['dev', 'test', 'bench'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const {resolve} = createRequire(import.meta.url);
const root = fileURLToPath(new URL('..', import.meta.url));
const output = path.join(root, 'build', 'phone');
const cli = inPackage('react-native', 'cli.js');
const hermesc = inPackage(
  'hermes-compiler',
  `hermesc/${HERMESC_BY_HOST[process.platform]}`,
);

function inPackage(name, file) {
  return path.join(path.dirname(resolve(`${name}/package.json`)), file);
}

function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Quiet unless the command fails. */
function run(command, args) {
  const {status, error, stdout, stderr} = spawnSync(command, args, {
    cwd: root,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    fail(`${error ?? stdout + stderr}\nFailed: ${command} ${args.join(' ')}`);
  }
}

function reactNative(command, options) {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    String(value),
  ]);
  run(process.execPath, [cli, command, ...flags]);
}

function unshippedSources(sourceMap) {
  const {sources} = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return sources
    .map(source => path.relative(root, path.resolve(root, source)))
    .filter(source => UNSHIPPED_FOLDERS.includes(source.split(path.sep)[0]));
}

function check(platform) {
  const folder = path.join(output, platform);
  const bundle = path.join(folder, 'main.jsbundle');
  const sourceMap = `${bundle}.map`;
  const bytecode = path.join(folder, 'main.hbc');
  mkdirSync(folder, {recursive: true});

  reactNative('codegen', {platform, outputPath: path.join(folder, 'codegen')});
  reactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': sourceMap,
  });

  const strays = unshippedSources(sourceMap);
  if (strays.length > 0) {
    fail(`The ${platform} bundle must not hold:\n${strays.join('\n')}`);
  }

  run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}

rmSync(output, {recursive: true, force: true});
PLATFORMS.forEach(check);

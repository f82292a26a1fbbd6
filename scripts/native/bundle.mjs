import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, relative, resolve, sep } from 'node:path';
import { reactNative, ROOT, run } from './run.mjs';

const ENTRY = 'index.js';
const NOT_FOR_RELEASE = /^(dev|test|bench|web)\/|\.test\.[^/]+$/;
const HERMESC = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** The project's own files in a source map, as paths from the project's root. */
function projectFiles(sourceMap) {
  return JSON.parse(readFileSync(sourceMap, 'utf8'))
    .sources.map((source) => relative(ROOT, resolve(ROOT, source)).split(sep))
    .filter((parts) => !parts.includes('node_modules'))
    .map((parts) => parts.join('/'));
}

function compile(bundle) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC[host]) return `bytecode SKIPPED, as hermes-compiler has no build for ${host}`;

  // The compiler must be the version that React Native depends on.
  const require = createRequire(join(ROOT, 'node_modules/react-native/package.json'));
  const compiler = dirname(require.resolve('hermes-compiler/package.json'));
  const output = `${bundle}.hbc`;
  run(join(compiler, 'hermesc', HERMESC[host]), [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    output,
    bundle,
  ]);
  return `${(statSync(output).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

/** Makes the release bundle as Xcode and Gradle do, checks what is in it, and compiles it. */
export function checkBundle(platform, folder) {
  const bundle = join(folder, `${platform}.jsbundle`);
  const sourceMap = `${bundle}.map`;
  reactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${ENTRY}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${join(folder, `${platform}-assets`)}`,
  ]);

  const files = projectFiles(sourceMap);
  if (!files.includes(ENTRY)) {
    throw new Error(`the source map does not list ${ENTRY}, so its paths cannot be checked`);
  }
  const strays = files.filter((file) => NOT_FOR_RELEASE.test(file));
  if (strays.length > 0) {
    throw new Error(`the release bundle must not contain ${strays.join(', ')}`);
  }
  return `the release bundle holds no development file; ${compile(bundle)}`;
}

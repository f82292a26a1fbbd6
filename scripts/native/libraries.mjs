import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { reactNative, ROOT } from './run.mjs';

const NATIVE_FILE = /^(android|ios|apple)$|\.podspec$/;

const readPackage = (folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

/** The dependencies that ship native code, judged by their files and not by the autolinker. */
function nativeLibraries() {
  return Object.keys(readPackage(ROOT).dependencies)
    .filter((name) => name !== 'react-native')
    .map((name) => join(ROOT, 'node_modules', name))
    .filter((folder) => readdirSync(folder).some((file) => NATIVE_FILE.test(file)))
    .map(readPackage);
}

const names = (libraries) => libraries.map(({ name }) => name).join(', ');

export function checkAutolinking(platform) {
  const { project, dependencies } = JSON.parse(reactNative(['config', `--platform=${platform}`]));
  if (!project[platform]) throw new Error('react-native config finds no native project');

  const libraries = nativeLibraries();
  const unlinked = libraries.filter(({ name }) => {
    const link = dependencies[name]?.platforms[platform];
    return !link || !existsSync(link.podspecPath ?? link.sourceDir);
  });
  if (unlinked.length > 0) throw new Error(`autolinking misses ${names(unlinked)}`);
  return `${libraries.length} native libraries autolink`;
}

export function checkCodegen(platform, folder) {
  const output = join(folder, `${platform}-codegen`);
  // Codegen never removes its own temporary files, so they go into the folder too.
  reactNative(['codegen', `--platform=${platform}`, `--outputPath=${output}`], { TMPDIR: folder });

  const written = new Set(readdirSync(output, { recursive: true }).map((path) => parse(path).name));
  const libraries = nativeLibraries().filter(({ codegenConfig }) => codegenConfig);
  const missing = libraries.filter(({ codegenConfig }) => !written.has(codegenConfig.name));
  if (missing.length > 0) throw new Error(`codegen wrote nothing for ${names(missing)}`);
  return `codegen wrote the interfaces of ${libraries.length} libraries`;
}

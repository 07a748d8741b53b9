import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../appSources';
import { runExpo } from './runExpo';

export const MAX_DOWNLOAD_MB = 10;

// React Native ships the Hermes compiler for Linux only as an x86-64 binary.
export const hasBytecodeCompiler = !(
  process.platform === 'linux' && process.arch.startsWith('arm')
);

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'native');

const readOutput = (file) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));

/** Runs `expo export` with `options`, and returns the `{ bundle, assets }` of each platform. */
function exportBundles(platforms, options = []) {
  runExpo(
    [
      ...['export', '--output-dir', OUTPUT_DIRECTORY, ...options],
      ...platforms.flatMap((platform) => ['--platform', platform]),
    ],
    ROOT_DIRECTORY,
  );
  const { fileMetadata } = readOutput('metadata.json');
  return platforms.map((platform) => fileMetadata[platform]);
}

/** Returns the source files in the release bundle of each of `platforms`. */
export function listBundleSources(platforms) {
  const options = ['--source-maps', ...(hasBytecodeCompiler ? [] : ['--no-bytecode'])];
  return exportBundles(platforms, options).map(({ bundle }) =>
    readOutput(`${bundle}.map`).sources.map((source) => source.replace(/^\//, '')),
  );
}

/**
 * Returns the size of Android's bytecode and assets. Without source maps the bytecode keeps its
 * debug information, so a store build is smaller.
 */
export function measureDownloadMb() {
  const [{ bundle, assets }] = exportBundles(['android']);
  const byteCount = [bundle, ...assets.map((asset) => asset.path)]
    .map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size)
    .reduce((sum, size) => sum + size, 0);
  return byteCount / 1e6;
}

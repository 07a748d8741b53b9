import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../appSources';
import { runExpo } from './runExpo';

export const MAX_DOWNLOAD_MB = 10;

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'native');
// React Native ships the Hermes compiler for Linux only as an x86-64 binary.
export const hasBytecodeCompiler = !(
  process.platform === 'linux' && process.arch.startsWith('arm')
);

const readOutput = (file) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));

function describeBundle(platform, { bundle, assets }) {
  const byteCount = [bundle, ...assets.map((asset) => asset.path)]
    .map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size)
    .reduce((sum, size) => sum + size, 0);
  const sources = readOutput(`${bundle}.map`).sources.map((source) => source.replace(/^\//, ''));
  return { platform, sources, downloadMb: byteCount / 1e6 };
}

/** Exports the release bundles. Returns the source files and the size with assets of each. */
export function exportNativeBundles(platforms) {
  runExpo(
    [
      ...['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
      ...platforms.flatMap((platform) => ['--platform', platform]),
      ...(hasBytecodeCompiler ? [] : ['--no-bytecode']),
    ],
    ROOT_DIRECTORY,
  );
  const { fileMetadata } = readOutput('metadata.json');
  return platforms.map((platform) => describeBundle(platform, fileMetadata[platform]));
}

import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../appSources';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'native');
const PLATFORMS = ['ios', 'android'];
const TOOLING_SOURCE_PATTERN = /^(dev|scripts|test)\//;
// React Native ships the Hermes compiler for Linux only as an x86-64 binary.
const hasBytecodeCompiler = !(process.platform === 'linux' && process.arch.startsWith('arm'));

const readOutput = (file) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));

function checkBundle(platform, { bundle, assets }) {
  const sources = readOutput(`${bundle}.map`).sources.map((source) => source.replace(/^\//, ''));
  assert.ok(sources.includes('App.js'), `The ${platform} source map does not list App.js.`);
  assert.deepEqual(
    sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle holds development code.`,
  );

  const byteCount = [bundle, ...assets.map((asset) => asset.path)]
    .map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size)
    .reduce((sum, size) => sum + size, 0);
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);
}

runExpo(
  [
    ...['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasBytecodeCompiler ? [] : ['--no-bytecode']),
  ],
  ROOT_DIRECTORY,
);
const { fileMetadata } = readOutput('metadata.json');
PLATFORMS.forEach((platform) => checkBundle(platform, fileMetadata[platform]));

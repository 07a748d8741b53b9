import assert from 'node:assert/strict';

import {
  hasBytecodeCompiler,
  listBundleSources,
  MAX_DOWNLOAD_MB,
  measureDownloadMb,
} from './nativeExport';

const PLATFORMS = ['ios', 'android'];
const TOOLING_SOURCE_PATTERN = /^(dev|scripts|test)\//;

function checkSources(platform, sources) {
  assert.ok(sources.includes('App.js'), `The ${platform} source map does not list App.js.`);
  assert.deepEqual(
    sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle holds development code.`,
  );
  console.log(`${platform}: ${sources.length} modules`);
}

function checkDownload() {
  const downloadMb = measureDownloadMb();
  assert.ok(
    downloadMb <= MAX_DOWNLOAD_MB,
    `The android bytecode and assets take ${downloadMb} MB, above ${MAX_DOWNLOAD_MB} MB.`,
  );
  console.log(`android: ${downloadMb.toFixed(2)} MB of bytecode and assets`);
}

listBundleSources(PLATFORMS).forEach((sources, index) => checkSources(PLATFORMS[index], sources));
if (hasBytecodeCompiler) checkDownload();
else console.warn('The download size was not checked: this platform has no Hermes compiler.');

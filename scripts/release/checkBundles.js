import assert from 'node:assert/strict';

import { exportNativeBundles, MAX_DOWNLOAD_MB } from './nativeExport';

const PLATFORMS = ['ios', 'android'];
const TOOLING_SOURCE_PATTERN = /^(dev|scripts|test)\//;

for (const { platform, sources, downloadMb } of exportNativeBundles(PLATFORMS)) {
  console.log(`${platform}: ${sources.length} modules, ${downloadMb.toFixed(2)} MB`);
  assert.ok(sources.includes('App.js'), `The ${platform} source map does not list App.js.`);
  assert.deepEqual(
    sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle holds development code.`,
  );
  assert.ok(
    downloadMb <= MAX_DOWNLOAD_MB,
    `The ${platform} bundle and its assets take ${downloadMb} MB, above ${MAX_DOWNLOAD_MB} MB.`,
  );
}

import { execFileSync } from 'node:child_process';

export function readFontMetrics(fontPath) {
  const script = require.resolve('./printFontMetrics.mjs');
  return JSON.parse(execFileSync(process.execPath, [script, fontPath], { encoding: 'utf8' }));
}

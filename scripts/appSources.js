import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from 'esbuild';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const SOURCE_DIRECTORIES = ['components', 'navigation', 'screens', 'simulation', 'store', 'utils'];

function removeComments(source) {
  return transformSync(source, { loader: 'jsx', minifyWhitespace: true, charset: 'utf8' }).code;
}

/** Returns the code, without comments, of every file that can put a string on the screen. */
export function readAppSources() {
  return SOURCE_DIRECTORIES.flatMap((name) => {
    const directory = path.join(ROOT_DIRECTORY, name);
    return readdirSync(directory, { recursive: true })
      .filter((file) => file.endsWith('.js'))
      .map((file) => removeComments(readFileSync(path.join(directory, file), 'utf8')));
  });
}

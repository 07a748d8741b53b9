import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const SOURCE_DIRECTORIES = ['components', 'navigation', 'screens', 'simulation', 'store', 'utils'];

/** Returns the text of every source file that can put a string on the screen. */
export function readAppSources() {
  return SOURCE_DIRECTORIES.flatMap((name) => {
    const directory = path.join(ROOT_DIRECTORY, name);
    return readdirSync(directory, { recursive: true })
      .filter((file) => file.endsWith('.js'))
      .map((file) => readFileSync(path.join(directory, file), 'utf8'));
  });
}

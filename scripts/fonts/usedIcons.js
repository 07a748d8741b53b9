import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { readAppSources } from '../appSources';

const STRING_PATTERN = /(?<=["'`])[a-z-]+(?=["'`])/g;
const TEMPLATE_PREFIX_PATTERN = /(?<=`)[a-z-]+-(?=\$\{)/g;

/**
 * Returns the code point of each Ionicons name that the app may use: those that occur as a string,
 * and those that start like a template such as `arrow-${direction}`.
 */
export function findUsedIconGlyphs() {
  const source = readAppSources().join('\n');
  const strings = new Set(source.match(STRING_PATTERN));
  const prefixes = source.match(TEMPLATE_PREFIX_PATTERN) ?? [];
  const isUsed = (name) => strings.has(name) || prefixes.some((prefix) => name.startsWith(prefix));
  return Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => isUsed(name)));
}

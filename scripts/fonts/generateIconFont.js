import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import { ROOT_DIRECTORY } from '../appSources';
import { findUsedIconGlyphs } from './usedIcons';

const SOURCE_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets', 'generated');

async function generateIconFont() {
  const glyphs = findUsedIconGlyphs();
  const text = String.fromCodePoint(...Object.values(glyphs));
  const font = await subsetFont(await readFile(SOURCE_PATH), text, { targetFormat: 'sfnt' });
  await writeFile(path.join(OUTPUT_DIRECTORY, 'Ionicons.ttf'), font);
  await writeFile(path.join(OUTPUT_DIRECTORY, 'iconGlyphs.json'), JSON.stringify(glyphs, null, 2));
  console.log(`Ionicons.ttf: ${Object.keys(glyphs).length} icons, ${font.length} bytes`);
}

generateIconFont();

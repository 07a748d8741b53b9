import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import { fonts } from '../../constants/theme';
import { ROOT_DIRECTORY } from '../appSources';
import { listDisplayedCharacters } from './displayedCharacters';
import { addSubscriptTwo, setVerticalMetrics, SUBSCRIPT_SOURCE_CHARACTERS } from './fontPatches';

const SOURCE_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/noto-sans-jp'));
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets', 'fonts');
const SOURCE_FILES = {
  [fonts.regular]: '400Regular/NotoSansJP_400Regular.ttf',
  [fonts.bold]: '700Bold/NotoSansJP_700Bold.ttf',
};
const SUBSET_OPTIONS = { targetFormat: 'sfnt', keepFeatures: ['kern'] };

// The source's 1160 and 288 exceed the theme's line heights, and iOS then shifts the text up.
// These total 1.2 em and put the middle of capitals and kanji in the middle of the line.
const VERTICAL_METRICS = { ascent: 970, descent: 230 };

async function generateFonts() {
  const text = listDisplayedCharacters().join('');
  for (const [family, sourceFile] of Object.entries(SOURCE_FILES)) {
    const source = await readFile(path.join(SOURCE_DIRECTORY, sourceFile));
    const subset = await subsetFont(source, text + SUBSCRIPT_SOURCE_CHARACTERS, SUBSET_OPTIONS);
    const patched = addSubscriptTwo(setVerticalMetrics(subset, VERTICAL_METRICS));
    const output = await subsetFont(patched, text, SUBSET_OPTIONS);
    await writeFile(path.join(OUTPUT_DIRECTORY, `${family}.ttf`), output);
    console.log(`${family}.ttf: ${text.length} characters, ${output.length} bytes`);
  }
  await copyFile(
    path.join(SOURCE_DIRECTORY, 'LICENSE_FONT'),
    path.join(OUTPUT_DIRECTORY, 'OFL.txt'),
  );
}

generateFonts();

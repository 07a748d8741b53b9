import path from 'node:path';

import sharp from 'sharp';

import { ROOT_DIRECTORY } from '../appSources';
import { ICON_SVGS } from './artwork';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets', 'icons');
const FAVICON_SIZE = 96;

async function generateIcons() {
  for (const [name, svg] of Object.entries(ICON_SVGS)) {
    const image = sharp(Buffer.from(svg));
    // The App Store rejects an icon with an alpha channel.
    if (name === 'icon') image.removeAlpha();
    if (name === 'favicon') image.resize(FAVICON_SIZE);
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

generateIcons();

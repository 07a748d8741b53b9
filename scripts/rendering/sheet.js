import sharp from 'sharp';

import { scopeColors } from '../../constants/theme';
import { renderFrames } from './browser';

const GAP_PX = 8;
const CAPTION_HEIGHT_PX = 28;
const CAPTION_FONT_PATH =
  require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf');

/** Renders `tiles` ({ caption, frame }) in a captioned grid and writes it to `outputPath`. */
export async function writeSheet(outputPath, tiles, { columnCount, tileSizePx }) {
  // Phones draw two or three pixels a point, so tiles are rendered large and then reduced.
  const images = await renderFrames(
    tiles.map(({ frame }) => frame),
    Math.min(2 * tileSizePx, 1024),
  );
  const cellWidth = tileSizePx + GAP_PX;
  const cellHeight = tileSizePx + CAPTION_HEIGHT_PX;
  const layers = await Promise.all(
    tiles.map(async ({ caption }, index) => {
      const left = GAP_PX + (index % columnCount) * cellWidth;
      const top = GAP_PX + Math.floor(index / columnCount) * cellHeight;
      const text = {
        text: `<span foreground="${scopeColors.text}">${caption}</span>`,
        font: 'Noto Sans JP 14',
        fontfile: CAPTION_FONT_PATH,
        rgba: true,
      };
      return [
        { input: await sharp(images[index]).resize(tileSizePx).toBuffer(), left, top },
        { input: { text }, left, top: top + tileSizePx + 6 },
      ];
    }),
  );
  const width = GAP_PX + columnCount * cellWidth;
  const height = GAP_PX + Math.ceil(tiles.length / columnCount) * cellHeight;
  await sharp({ create: { width, height, channels: 3, background: scopeColors.background } })
    .composite(layers.flat())
    .jpeg({ quality: 88, mozjpeg: true })
    .toFile(outputPath);
}

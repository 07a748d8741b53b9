// Prints the metrics of the font file in argv as JSON. Jest cannot load fontkit, an ES module.
import { openSync } from 'fontkit';

const font = openSync(process.argv[2]);

function measureGlyph(codePoint) {
  const { advanceWidth, bbox } = font.glyphForCodePoint(codePoint);
  return [String.fromCodePoint(codePoint), { advanceWidth, minY: bbox.minY, maxY: bbox.maxY }];
}

const codePoints = font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
console.log(
  JSON.stringify({
    lineHeightEm: (font.ascent - font.descent + font.lineGap) / font.unitsPerEm,
    glyphs: Object.fromEntries(codePoints.map(measureGlyph)),
  }),
);

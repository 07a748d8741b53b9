import path from 'node:path';

import { openSync } from 'fontkit';

import { fonts, typography } from '../../constants/theme';
import { ROOT_DIRECTORY } from '../../scripts/appSources';
import { listDisplayedCharacters } from '../../scripts/fonts/displayedCharacters';

const displayedCharacters = listDisplayedCharacters();

describe.each(Object.values(fonts))('%s', (family) => {
  const font = openSync(path.join(ROOT_DIRECTORY, 'assets', 'fonts', `${family}.ttf`));

  test('covers every displayed character (otherwise run `npm run assets:fonts`)', () => {
    const missingCharacters = displayedCharacters.filter(
      (character) => !font.hasGlyphForCodePoint(character.codePointAt(0)),
    );
    expect(missingCharacters.join('')).toBe('');
  });

  test('draws the 2 of SpO₂ small and below the baseline', () => {
    const [subscript, digit] = font.glyphsForString('₂2');
    expect(subscript.bbox.minY).toBeLessThan(0);
    expect(subscript.bbox.maxY).toBeLessThan(digit.bbox.maxY / 2);
  });

  test('gives every digit the same width', () => {
    const widths = font.layout('0123456789').positions.map(({ xAdvance }) => xAdvance);
    expect(new Set(widths).size).toBe(1);
  });

  test('fits the line height of every text style', () => {
    const naturalLineHeightEm = (font.ascent - font.descent + font.lineGap) / font.unitsPerEm;
    const lineHeightsEm = Object.values(typography).map(
      ({ lineHeight, fontSize }) => lineHeight / fontSize,
    );
    expect(Math.min(...lineHeightsEm)).toBeGreaterThanOrEqual(naturalLineHeightEm);
  });
});

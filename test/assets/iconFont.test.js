import glyphs from '../../assets/generated/iconGlyphs.json';
import { findUsedIconGlyphs } from '../../scripts/fonts/usedIcons';
import { readFontMetrics } from '../support/fontMetrics';

const usedGlyphs = findUsedIconGlyphs();

test('icon names are found in strings and in templates', () => {
  expect(Object.keys(usedGlyphs)).toEqual(expect.arrayContaining(['lock-closed', 'chevron-up']));
});

test('the glyph map has every used icon (otherwise run `npm run assets:fonts`)', () => {
  expect(Object.keys(usedGlyphs).filter((name) => glyphs[name] !== usedGlyphs[name])).toEqual([]);
});

test('the font has every icon of the glyph map', () => {
  const font = readFontMetrics(require.resolve('../../assets/generated/Ionicons.ttf'));
  const isMissing = (name) => !font.glyphs[String.fromCodePoint(glyphs[name])];
  expect(Object.keys(glyphs).filter(isMissing)).toEqual([]);
});

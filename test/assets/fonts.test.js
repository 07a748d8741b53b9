import { fonts, typography } from '../../constants/theme';
import { listDisplayedCharacters } from '../../scripts/fonts/displayedCharacters';
import { readFontMetrics } from '../support/fontMetrics';

const displayedCharacters = listDisplayedCharacters();

describe.each(Object.values(fonts))('%s', (family) => {
  const { glyphs, lineHeightEm } = readFontMetrics(
    require.resolve(`../../assets/fonts/${family}.ttf`),
  );

  test('covers every displayed character (otherwise run `npm run assets:fonts`)', () => {
    expect(displayedCharacters.filter((character) => !glyphs[character]).join('')).toBe('');
  });

  test('draws the 2 of SpO₂ small and below the baseline', () => {
    expect(glyphs['₂'].minY).toBeLessThan(0);
    expect(glyphs['₂'].maxY).toBeLessThan(glyphs['2'].maxY * 0.6);
  });

  test('gives every digit the same width', () => {
    const widths = [...'0123456789'].map((digit) => glyphs[digit].advanceWidth);
    expect(new Set(widths).size).toBe(1);
  });

  test('fits the line height of every text style', () => {
    const styleLineHeightsEm = Object.values(typography).map(
      ({ lineHeight, fontSize }) => lineHeight / fontSize,
    );
    expect(Math.min(...styleLineHeightsEm)).toBeGreaterThanOrEqual(lineHeightEm);
  });
});

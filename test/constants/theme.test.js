import {
  lightColors,
  primaryGradient,
  schemeColors,
  scopeColors,
  tones,
  typography,
} from '../../constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_FONT_SIZE = 11;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const BACKGROUND_TOKENS = ['background', 'surface', 'surfaceMuted', 'panel', 'segmentTrack'];

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map((hexByte) => parseInt(hexByte, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);
}

function computeContrast(colors) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function expectLegible(colorPairs) {
  expect(colorPairs.filter((pair) => computeContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
}

describe.each(Object.entries(schemeColors))('the %s scheme', (_, colors) => {
  test.each(['text', 'textSecondary', 'primaryText'])(
    '%s is legible on every background',
    (token) => {
      expectLegible(BACKGROUND_TOKENS.map((background) => [colors[token], colors[background]]));
    },
  );

  test('button labels are legible', () => {
    expectLegible([
      ...primaryGradient.map((color) => [colors.onPrimary, color]),
      [colors.secondaryButtonText, colors.secondaryButton],
      [colors.primaryText, colors.segmentThumb],
    ]);
  });
});

test.each(Object.entries(tones))('the %s tone is legible in both schemes', (_, tone) => {
  expectLegible([
    [tone.text, tone.tint],
    [tone.text, lightColors.background],
    [tone.onDark, scopeColors.surface],
  ]);
});

test('both schemes define the same tokens', () => {
  expect(Object.keys(scopeColors).sort()).toEqual(Object.keys(lightColors).sort());
});

test('no text style is smaller than 11 pt', () => {
  const fontSizes = Object.values(typography).map(({ fontSize }) => fontSize);
  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(MIN_FONT_SIZE);
});

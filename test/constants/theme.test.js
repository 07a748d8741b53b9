import {
  lightColors,
  primaryGradient,
  schemeColors,
  scopeColors,
  tones,
  typography,
} from '../../constants/theme';
import { computeContrastRatio } from '../support/contrastRatio';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_FONT_SIZE = 11;
const BACKGROUND_TOKENS = ['background', 'surface', 'surfaceMuted', 'panel', 'segmentTrack'];

const parseHexColor = (color) => color.match(/\w\w/g).map((hexByte) => parseInt(hexByte, 16));
const computeContrast = (hexColors) => computeContrastRatio(hexColors.map(parseHexColor));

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

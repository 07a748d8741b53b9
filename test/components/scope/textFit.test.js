import { execFileSync } from 'node:child_process';

import { getNodes } from '../../../airway/tree';
import { countLines, wrapList } from '../../../components/scope/controls/toolText';
import { estimateTextWidth } from '../../../components/scope/textWidth';
import { createI18n, LANGUAGES } from '../../../locales/i18n';

const FONT_SIZE = 13;
const RAIL_FONT_SIZE = 11;
const NARROWEST_RAIL_TEXT_WIDTH = 82;
const FONT_UNITS_PER_EM = 1000;

function readBoldGlyphs() {
  const scriptPath = require.resolve('../../support/printFontMetrics.mjs');
  const output = execFileSync(process.execPath, [scriptPath, 'assets/fonts/NotoSansJP-Bold.ttf']);
  return JSON.parse(output).glyphs;
}

test.each(LANGUAGES)('no text on the view is wider than its estimate in %s', (language) => {
  const { t } = createI18n(language);
  const glyphs = readBoldGlyphs();
  const texts = [
    ...getNodes().map(({ id }) => t(`anatomy.nodes.${id}.short`)),
    ...Object.values(t('scope.labels', { returnObjects: true })),
    ...Object.values(t('scope.aimCue', { returnObjects: true })),
    t('scope.anterior'),
  ];
  const measureText = (text) =>
    [...text].reduce((width, character) => width + glyphs[character].advanceWidth, 0) *
    (FONT_SIZE / FONT_UNITS_PER_EM);

  expect(texts.filter((text) => measureText(text) > estimateTextWidth(text, FONT_SIZE))).toEqual(
    [],
  );
});

test.each(LANGUAGES)('the spray tool leaves two lines for its zones in %s', (language) => {
  const label = createI18n(language).t('procedure.tools.spray');

  expect(countLines(label, RAIL_FONT_SIZE, NARROWEST_RAIL_TEXT_WIDTH)).toBe(1);
});

test.each([
  ['Trachea, R main, L main', ['Trachea,', 'R main, L main']],
  ['右主、右上葉、右中葉、右下葉', ['右主、右上葉、', '右中葉、右下葉']],
  ['1 mg IV', ['1 mg IV']],
])('the caption "%s" wraps between its items in the narrowest rail', (caption, expectedLines) => {
  expect(wrapList(caption, RAIL_FONT_SIZE, NARROWEST_RAIL_TEXT_WIDTH)).toEqual(expectedLines);
});

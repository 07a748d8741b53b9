import { findLayoutViolations } from './layout/layoutRules';
import { measureElements } from './layout/measureElements';
import { DEVICES, emulateDevice } from './support/devices';
import { expect, test } from './support/fixtures';

const DEVICE = DEVICES['390x844'];
const PAGE_HEAD = `<meta name="viewport" content="width=device-width">
  <style>body { margin: 60px 0 0; font: 15px/20px sans-serif }</style>`;
const LONG_TEXT = 'A sentence that needs several lines';
const BUTTON_STYLE = 'width: 44px; height: 44px';

const createText = (style, text = LONG_TEXT) => `<div style="${style}">${text}</div>`;
const createButton = (style) => `<div role="button" style="${BUTTON_STYLE}; ${style}">OK</div>`;

const BROKEN_LAYOUTS = [
  ['text under the notch', createText('margin-top: -30px'), 'leaves the safe area'],
  ['a control on the home indicator', createButton('margin-top: 790px'), 'leaves the safe area'],
  [
    'a scroll view under the home indicator',
    createText('height: 780px; overflow: auto', createText('')),
    'leaves the safe area',
  ],
  [
    'an ellipsis',
    createText('width: 90px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis'),
    'is truncated',
  ],
  [
    'a line clamp',
    createText(`width: 90px; overflow: clip; display: -webkit-box;
      -webkit-box-orient: vertical; -webkit-line-clamp: 2`),
    'is truncated',
  ],
  [
    'a control clipped by its parent',
    createText('height: 30px; overflow: hidden', createButton('')),
    'is truncated',
  ],
  [
    'text taller than its card',
    createText('width: 90px; height: 20px; background: #eee'),
    'leaves its background',
  ],
  ['a word on two lines', createText('width: 40px; overflow-wrap: anywhere'), 'breaks the word'],
  ['overlapping texts', createText('') + createText('margin-top: -10px'), 'overlaps text'],
  ['overlapping controls', createButton('') + createButton('margin-top: -5px'), 'overlaps control'],
  ['a small control', createButton('height: 43px'), 'has a touch target of 43 pt'],
  ['a control without a role', `<div tabindex="0" style="${BUTTON_STYLE}">OK</div>`, 'has no role'],
  ['an unnamed control', `<div role="button" style="${BUTTON_STYLE}"></div>`, 'has no label'],
  ['small text', createText('font-size: 10px'), 'has a font size of 10 pt'],
  ['faint text', createText('color: #888'), 'has a contrast of 3.54'],
];

async function findViolations(page, html) {
  await emulateDevice(page, DEVICE);
  await page.setContent(PAGE_HEAD + html);
  return findLayoutViolations(await measureElements(page), DEVICE);
}

for (const [name, html, expectedViolation] of BROKEN_LAYOUTS) {
  test(`the layout rules reject ${name}`, async ({ page }) => {
    const violations = await findViolations(page, html);
    expect(violations).toContainEqual(expect.stringContaining(expectedViolation));
  });
}

test('the layout rules accept a list that scrolls above a button', async ({ page }) => {
  const list = createText('height: 600px; overflow: auto', createText('').repeat(60));
  expect(await findViolations(page, list + createButton(''))).toEqual([]);
});

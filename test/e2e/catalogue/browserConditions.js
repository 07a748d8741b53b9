// Conditions of the device that the app cannot be asked for. Each is set before the page loads.
import { typography } from '../../../constants/theme';
import { createKey } from '../../../storage/keys';

const LARGE_FONT_SCALE = 1.3;
/** The texts of menu screens that opt out of the system text size. */
const UNSCALED_TEXT_SELECTOR = [
  '[data-testid="title-screen"] [role="heading"]:has(span)',
  '[data-testid="total-score"]',
  '[data-testid="total-score"] + *',
].join();

async function patchBundle(page, searchText, replacement) {
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    if (!source.includes(searchText)) throw new Error(`The bundle lacks ${searchText}`);
    await route.fulfill({ response, body: source.replaceAll(searchText, replacement) });
  });
}

/** Drops WebGL draw calls, which Chromium would run on the CPU, until `resumeDrawing`. */
export function skipDrawing(page) {
  return page.addInitScript(() => {
    window.isDrawingSkipped = true;
    const { prototype } = WebGL2RenderingContext;
    for (const name of ['clear', 'drawArrays', 'drawElements']) {
      const draw = prototype[name];
      prototype[name] = function drawUnlessSkipped(...parameters) {
        if (!window.isDrawingSkipped) draw.apply(this, parameters);
      };
    }
  });
}

export function resumeDrawing(page) {
  return page.evaluate(() => {
    window.isDrawingSkipped = false;
  });
}

/** Makes `Math.random` repeat its sequence, so that every run gets the same quiz questions. */
export function seedRandom(page) {
  return page.addInitScript(() => {
    let value = 1;
    Math.random = () => {
      value = (value * 48271) % 2147483647;
      return value / 2147483647;
    };
  });
}

/** Emulates a system text size of 130%, which react-native-web always reports as 100%. */
export async function enlargeText(page) {
  await patchBundle(page, 'fontScale:1,', `fontScale:${LARGE_FONT_SCALE},`);
  const rules = Object.values(typography).map(
    ({ fontSize, lineHeight }) => `
      [style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]:not(${UNSCALED_TEXT_SELECTOR}) {
        font-size: ${fontSize * LARGE_FONT_SCALE}px !important;
        line-height: ${lineHeight * LARGE_FONT_SCALE}px !important;
      }`,
  );
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, rules.join(''));
}

export function corruptAirwayModel(page) {
  return patchBundle(page, '{id:"PHARYNX",side:', '{id:"MISSING",side:');
}

export function disableWebGl(page) {
  return page.addInitScript(() => {
    WebGL2RenderingContext.prototype.getParameter = () => {
      throw new Error('WebGL is disabled');
    };
  });
}

/** Leaves each read of a record of `kind` pending. AsyncStorage awaits what `getItem` returns. */
export function stallReads(page, kind) {
  return page.addInitScript(
    (keyPrefix) => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function getItemOrStall(key) {
        return key.startsWith(keyPrefix) ? new Promise(() => {}) : getItem.call(this, key);
      };
    },
    createKey(kind, ''),
  );
}

/** Unlike the others, this one is set on a loaded page. */
export function fillStorage(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });
}

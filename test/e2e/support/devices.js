const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const STATUS_BAR_INSETS = { portrait: { top: 24 }, landscape: { top: 24 } };
const NOTCH_INSETS = {
  portrait: { top: 47, bottom: 34 },
  landscape: { left: 47, right: 47, bottom: 21 },
};

const PORTRAIT_SIZES = [
  [320, 568, STATUS_BAR_INSETS],
  [360, 640, STATUS_BAR_INSETS],
  [390, 844, NOTCH_INSETS],
  [430, 932, NOTCH_INSETS],
  [820, 1180, STATUS_BAR_INSETS],
  [1024, 1366, STATUS_BAR_INSETS],
];

function createDeviceEntry(width, height, insets) {
  const name = `${width}x${height}`;
  return [name, { name, width, height, insets: { ...NO_INSETS, ...insets } }];
}

/** The supported sizes in both orientations, keyed by names such as '390x844' and '844x390'. */
export const DEVICES = Object.fromEntries(
  PORTRAIT_SIZES.flatMap(([width, height, insets]) => [
    createDeviceEntry(width, height, insets.portrait),
    createDeviceEntry(height, width, insets.landscape),
  ]),
);

// An override ends with its session, so each page keeps one.
const sessionsByPage = new WeakMap();

/** Gives `page` the size and safe area of `device`. On an open page this acts as a rotation. */
export async function emulateDevice(page, { width, height, insets }) {
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
  await sessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

import { createI18n, LANGUAGES } from '../../../locales/i18n';
import { launchApp } from '../support/app';
import { createCasePlayer } from '../support/casePlayer';
import { DEVICES, emulateDevice } from '../support/devices';
import { enlargeText, seedRandom, skipDrawing } from './browserConditions';
import { MENU_STATES } from './menuStates';
import { PROCEDURE_STATES } from './procedureStates';
import { REVIEW_STATES } from './reviewStates';
import { STUDY_STATES } from './studyStates';

const FRAME_MS = 16;
const MAX_SETTLE_FRAME_COUNT = 30;
/** No supported size has this one's view, so each of them draws on a new surface. */
const OPENING_DEVICE = { ...DEVICES['390x844'], width: 375 };

/**
 * A state has a `name`, and the `testID` of an element that it shows on every size. Optionally:
 * `isMenu` (it must also hold with large text), `settings` and `createEntries()` (the stored
 * records), `prepare(page)` (before launch), `open(user)` (the way there from Title),
 * `act(user)` (the last steps, with the clock stopped) and `expectedErrorPattern`.
 */
const STATES = [...MENU_STATES, ...PROCEDURE_STATES, ...REVIEW_STATES, ...STUDY_STATES];

/** Returns each state in each language, and each menu state again with large text. */
export function listVariants() {
  return STATES.flatMap((state) =>
    LANGUAGES.flatMap((language) =>
      (state.isMenu ? [false, true] : [false]).map((hasLargeText) => ({
        name: [state.name, language, hasLargeText && 'large-text'].filter(Boolean).join('.'),
        state,
        language,
        hasLargeText,
      })),
    ),
  );
}

async function createUser(page, language) {
  const player = await createCasePlayer(page);
  const { t } = createI18n(language);
  const tapFirst = (locator) => locator.filter({ visible: true }).first().tap();
  return {
    ...player,
    page,
    async tap(...testIDs) {
      for (const testID of testIDs) await tapFirst(page.getByTestId(testID));
    },
    waitForLabel: (key) => page.getByLabel(t(key), { exact: true }).waitFor(),
    tapText: (key) => tapFirst(page.getByText(t(key), { exact: true })),
  };
}

function waitForState(page, { testID }) {
  return page.getByTestId(testID).filter({ visible: true }).first().waitFor();
}

/** Launches the app and goes to the state of `variant`. Drawing is skipped and the clock stopped. */
export async function openVariant(page, { state, language, hasLargeText }) {
  await page.clock.install();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await skipDrawing(page);
  await seedRandom(page);
  if (hasLargeText) await enlargeText(page);
  await state.prepare?.(page);
  await launchApp(page, {
    device: OPENING_DEVICE,
    settings: { language, ...state.settings },
    entries: state.createEntries?.(),
  });

  const user = await createUser(page, language);
  await state.open?.(user);
  if (!state.act) await waitForState(page, state);
  await user.stopClock();
  await waitForLayout(page);
  await state.act?.(user);
}

/** Runs in the page. Resolves to its markup after the browser's next layout. */
function readMarkupAfterLayout() {
  return new Promise((resolve) => {
    const observer = new ResizeObserver(() => {
      observer.disconnect();
      resolve(document.body.innerHTML);
    });
    observer.observe(document.body);
  });
}

/** Runs in the page. The web's safe-area provider learns of new insets when a transition ends. */
function waitForTransitions() {
  const transitions = document
    .getAnimations()
    .filter((animation) => animation instanceof CSSTransition);
  return Promise.allSettled(transitions.map(({ finished }) => finished)).then(() => {});
}

/** Runs frames until one leaves the markup unchanged. */
async function waitForLayout(page) {
  let previousMarkup = null;
  for (let frameIndex = 0; frameIndex < MAX_SETTLE_FRAME_COUNT; frameIndex += 1) {
    await page.clock.fastForward(FRAME_MS);
    const markup = await page.evaluate(readMarkupAfterLayout);
    if (markup === previousMarkup) return;
    previousMarkup = markup;
  }
  throw new Error(`The layout still changes after ${MAX_SETTLE_FRAME_COUNT} frames`);
}

export async function showOnDevice(page, { state }, device) {
  await emulateDevice(page, device);
  await page.evaluate(waitForTransitions);
  await waitForLayout(page);
  await waitForState(page, state);
}

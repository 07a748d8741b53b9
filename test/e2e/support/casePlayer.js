import '../../support/setupAirway';
import { getLesion } from '../../../simulation/lesion';
import { stepScope } from '../../../simulation/scope';
import { planBiopsyApproach, planMove } from '../../../simulation/steering';
import { filterKeys, RECORD_KINDS } from '../../../storage/keys';
import { openApp, readStoredEntries } from './app';
import { createTouchscreen } from './touch';

/** Longer than the interval at which readouts are published. */
const SETTLE_MS = 150;
const HOLD_STEP_MS = 100;
const MAX_HOLD_MS = 3000;
const MAX_MOVE_COUNT = 300;
const MIN_CORRECTION_DEG = 1;
/** Smaller corrections are dragged on the view: on the pad or ring they would count as a tap. */
const MIN_KNOB_CORRECTION_DEG = 25;
const CLOCK_PAUSE_LEAD_MS = 1000;
/** The value of `Math.random` from which the app draws the seed, so every run plays one case. */
const SEED_FRACTION = 0.25;

/** Resolves to the autosaved session, or undefined if there is none. */
async function readAutosave(page) {
  const entries = await readStoredEntries(page);
  const [key] = filterKeys(Object.keys(entries), RECORD_KINDS.autosave);
  return key && JSON.parse(entries[key]).data;
}

/** Returns for how long `motion` stays the advice of `createPlan`, stepping a copy of `scope`. */
function predictHoldMs(scope, motion, lesion, createPlan) {
  const copy = structuredClone(scope);
  let holdMs = 0;
  do {
    stepScope(copy, { motion }, HOLD_STEP_MS, lesion.spheres);
    holdMs += HOLD_STEP_MS;
  } while (holdMs < MAX_HOLD_MS && createPlan(copy, lesion).motion === motion);
  return holdMs;
}

/**
 * Plays a case by touch. `page.clock.install()` must precede the page load. While the clock is
 * stopped, time passes only in `runFrame`, so nothing depends on the speed of the renderer.
 */
export async function createCasePlayer(page) {
  const touchscreen = await createTouchscreen(page);
  const runFrame = (durationMs = SETTLE_MS) => page.clock.fastForward(durationMs);

  async function stopClock() {
    const nowMs = await page.evaluate(() => Date.now());
    // Fixed first, because `pauseAt` rejects a time that a busy page has already passed.
    await page.clock.setFixedTime(nowMs);
    await page.clock.pauseAt(nowMs + CLOCK_PAUSE_LEAD_MS);
  }

  async function tapTool(testID) {
    await touchscreen.tapControl(testID);
    await runFrame();
  }

  /** Suction changes neither the pose nor the score, and like every tool it writes the autosave. */
  async function readSession() {
    await tapTool('suction-button');
    return readAutosave(page);
  }

  async function steerBy({ angulationDeg }, { rotationDeltaDeg, angulationDeltaDeg }) {
    const correctionDeg = Math.max(Math.abs(rotationDeltaDeg), Math.abs(angulationDeltaDeg));
    if (correctionDeg < MIN_CORRECTION_DEG) return;
    const viewDrag = { rotationDeltaDeg, angulationDeltaDeg };
    if (Math.abs(rotationDeltaDeg) >= MIN_KNOB_CORRECTION_DEG) {
      await touchscreen.dragRing(rotationDeltaDeg);
      viewDrag.rotationDeltaDeg = 0;
    }
    if (Math.abs(angulationDeltaDeg) >= MIN_KNOB_CORRECTION_DEG) {
      await touchscreen.dragPad(angulationDeg, angulationDeg + angulationDeltaDeg);
      viewDrag.angulationDeltaDeg = 0;
    }
    await touchscreen.dragView(viewDrag);
    await runFrame();
  }

  async function holdMotion(motion, durationMs) {
    const finger = await touchscreen.pressControl(`${motion}-button`);
    await runFrame(durationMs);
    await finger.lift();
    await runFrame();
  }

  async function followPlans(createPlan) {
    for (let moveIndex = 0; moveIndex < MAX_MOVE_COUNT; moveIndex += 1) {
      const { scope, case: caseSpec } = await readSession();
      const lesion = getLesion(caseSpec);
      const plan = createPlan(scope, lesion);
      if (plan.hasArrived) return;
      if (plan.motion) {
        await holdMotion(plan.motion, predictHoldMs(scope, plan.motion, lesion, createPlan));
      } else {
        await steerBy(scope, plan);
      }
    }
    throw new Error(`The scope did not arrive within ${MAX_MOVE_COUNT} moves`);
  }

  return {
    stopClock,
    runFrame,
    tapTool,
    readSession,
    steerBy,
    holdMotion,
    steerToNode: (nodeId) => followPlans((scope, lesion) => planMove(scope, nodeId, lesion)),
    steerToLesion: () => followPlans(planBiopsyApproach),
  };
}

/** Opens the app, begins an unguided Basic case and returns its player, with the clock stopped. */
export async function beginCase(page) {
  await page.clock.install();
  await openApp(page);
  await page.getByTestId('start-case-button').tap();
  await page.getByTestId('guide-toggle').tap();
  await page.evaluate((fraction) => {
    const { random } = Math;
    Math.random = () => {
      Math.random = random;
      return fraction;
    };
  }, SEED_FRACTION);
  await page.getByTestId('begin-button').tap();
  await page.getByTestId('endoscope-view').waitFor();

  const player = await createCasePlayer(page);
  await player.stopClock();
  return player;
}

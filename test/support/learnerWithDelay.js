// A learner who follows the guide with a reaction time and an imprecise thumb.
import { IDLE_INPUT, stepSession } from '../../simulation/session';
import { createRandom, drawBetween } from '../../utils/random';
import { getMotion, TOOLS_BY_CONTROL } from './learner';
import { createInputFromPlan } from './operator';

const DEFAULT_REACTION_TIME_MS = 400;
/** Each drag misses by up to this fraction of its length, plus `AIM_NOISE_DEG`. */
const GAIN_ERROR = 0.3;
const AIM_NOISE_DEG = 5;
const SHORT_TAP_MS = 500;
/** The instructions whose text asks for short taps rather than a hold. */
const SHORT_TAP_KEYS = ['guide.opening.advance', 'guide.lesion.advance'];

const FIELDS_BY_CONTROL = { ring: 'rotationDeltaDeg', pad: 'angulationDeltaDeg' };

function isTapFinished({ heldMotion, heldMs }, { key }) {
  return SHORT_TAP_KEYS.includes(key) && heldMotion === 'advance' && heldMs >= SHORT_TAP_MS;
}

/**
 * Returns a `playFrame` for `followGuide`. The learner keeps a button held for `reactionTimeMs`
 * after the instruction changes, uses only the highlighted control, and never steers while moving.
 * With `ignoresShortTaps` the learner holds Advance even where the text asks for taps.
 */
export function createDelayedLearner(
  seed,
  { reactionTimeMs = DEFAULT_REACTION_TIME_MS, ignoresShortTaps = false } = {},
) {
  const random = createRandom(seed);
  let activeControl = null;
  let staleMs = 0;
  let drag = null;

  function startAction(session, { control, steering }) {
    activeControl = control;
    staleMs = 0;
    TOOLS_BY_CONTROL[control]?.(session);
    const field = FIELDS_BY_CONTROL[control];
    if (!field) return;
    const gain = drawBetween(random, 1 - GAIN_ERROR, 1 + GAIN_ERROR);
    const noiseDeg = drawBetween(random, -AIM_NOISE_DEG, AIM_NOISE_DEG);
    drag = { field, remainingDeg: steering[field] * gain + noiseDeg };
  }

  function continueDrag(frameMs) {
    const input = createInputFromPlan({ ...IDLE_INPUT, [drag.field]: drag.remainingDeg }, frameMs);
    drag.remainingDeg -= input[drag.field];
    if (drag.remainingDeg === 0) drag = null;
    return input;
  }

  return function playFrame(session, instruction, frameMs) {
    if (!ignoresShortTaps && isTapFinished(session.scope, instruction)) activeControl = null;
    const isHoldCurrent = getMotion(instruction) !== null && instruction.control === activeControl;
    staleMs = drag || isHoldCurrent ? 0 : staleMs + frameMs;
    if (staleMs > reactionTimeMs) startAction(session, instruction);
    const heldInput = { ...IDLE_INPUT, motion: getMotion({ control: activeControl }) };
    stepSession(session, drag ? continueDrag(frameMs) : heldInput, frameMs);
  };
}

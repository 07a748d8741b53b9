// A scripted operator. It reads the scope and produces only the inputs that a learner has.
import { stepScope } from '../../simulation/scope';
import { planBiopsyApproach, planMove } from '../../simulation/steering';
import { clamp } from '../../utils/math';

const ROTATION_SPEED_DEG_PER_S = 180;
const ANGULATION_SPEED_DEG_PER_S = 120;
const DEFAULT_FRAME_MS = 50;
const TIMEOUT_MS = 180000;

/** Converts a plan from simulation/steering.js to one frame of input, at a thumb's speed. */
export function createInputFromPlan(plan, deltaMs) {
  const maxRotationDeg = (ROTATION_SPEED_DEG_PER_S * deltaMs) / 1000;
  const maxAngulationDeg = (ANGULATION_SPEED_DEG_PER_S * deltaMs) / 1000;
  return {
    motion: plan.motion,
    rotationDeltaDeg: clamp(plan.rotationDeltaDeg, -maxRotationDeg, maxRotationDeg),
    angulationDeltaDeg: clamp(plan.angulationDeltaDeg, -maxAngulationDeg, maxAngulationDeg),
  };
}

/** Yields one input a frame until `createPlan()` reports arrival. The caller applies each input. */
function* generateInputs(createPlan, goal, frameMs) {
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += frameMs) {
    const plan = createPlan();
    if (plan.hasArrived) return;
    yield createInputFromPlan(plan, frameMs);
  }
  throw new Error(`The operator did not reach ${goal} within ${TIMEOUT_MS} ms`);
}

export function generateInputsToNode(scope, nodeId, { lesion, frameMs = DEFAULT_FRAME_MS } = {}) {
  return generateInputs(() => planMove(scope, nodeId, lesion), nodeId, frameMs);
}

export function generateInputsToLesion(scope, lesion, { frameMs = DEFAULT_FRAME_MS } = {}) {
  const goal = `the lesion of seed ${lesion.seed} in ${lesion.nodeId}`;
  return generateInputs(() => planBiopsyApproach(scope, lesion), goal, frameMs);
}

/** Steps a scope without a patient through `inputs`. Returns `{ contactCount, elapsedMs }`. */
export function applyInputs(scope, inputs, { lesion, frameMs = DEFAULT_FRAME_MS } = {}) {
  const totals = { contactCount: 0, elapsedMs: 0 };
  for (const input of inputs) {
    if (stepScope(scope, input, frameMs, lesion?.spheres).hasContactOnset) totals.contactCount += 1;
    totals.elapsedMs += frameMs;
  }
  return totals;
}

export function driveToNode(scope, nodeId, options) {
  return applyInputs(scope, generateInputsToNode(scope, nodeId, options), options);
}

export function driveToLesion(scope, lesion, options) {
  return applyInputs(scope, generateInputsToLesion(scope, lesion, options), { ...options, lesion });
}

/** Holds 'advance' or 'withdraw' for `durationMs` without steering. */
export function holdMotion(scope, motion, durationMs, options) {
  const frameCount = Math.round(durationMs / (options?.frameMs ?? DEFAULT_FRAME_MS));
  return applyInputs(scope, Array(frameCount).fill({ motion }), options);
}

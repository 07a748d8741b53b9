import { wrapDegrees } from '../../utils/math';

const MIN_ANGULATION_DEG = 25;
const MIN_ROTATION_DEG = 45;
const NEUTRAL_TOLERANCE_DEG = 2;
const MIN_ADVANCE_MM = 12;
const MIN_WITHDRAWAL_MM = 8;

/** Each step is done when `isDone(scope, baseline)`. The last step ends with a tap instead. */
export const TUTORIAL_STEPS = [
  {
    key: 'angulate',
    control: 'pad',
    isDone: (scope) => Math.abs(scope.angulationDeg) >= MIN_ANGULATION_DEG,
  },
  {
    key: 'rotate',
    control: 'ring',
    isDone: (scope, { rotationDeg }) =>
      Math.abs(wrapDegrees(scope.rotationDeg - rotationDeg)) >= MIN_ROTATION_DEG,
  },
  {
    key: 'straighten',
    control: 'pad',
    isDone: (scope) => Math.abs(scope.angulationDeg) <= NEUTRAL_TOLERANCE_DEG,
  },
  {
    key: 'advance',
    control: 'advance',
    isDone: (scope, { minDepthMm }) => scope.depthMm - minDepthMm >= MIN_ADVANCE_MM,
  },
  {
    key: 'withdraw',
    control: 'withdraw',
    isDone: (scope, { maxDepthMm }) => maxDepthMm - scope.depthMm >= MIN_WITHDRAWAL_MM,
  },
  { key: 'done', control: null, isDone: () => false },
];

export const EXERCISE_COUNT = TUTORIAL_STEPS.length - 1;

function createBaseline({ rotationDeg, depthMm }) {
  return { rotationDeg, minDepthMm: depthMm, maxDepthMm: depthMm };
}

/** Tracks a learner through `TUTORIAL_STEPS`. Movement counts from the start of each step. */
export function createTutorialProgress() {
  let stepIndex = 0;
  let baseline = null;

  return {
    /** Returns true if `scope` completes the current step, and then moves to the next. */
    observeScope(scope) {
      baseline ??= createBaseline(scope);
      baseline.minDepthMm = Math.min(baseline.minDepthMm, scope.depthMm);
      baseline.maxDepthMm = Math.max(baseline.maxDepthMm, scope.depthMm);
      if (!TUTORIAL_STEPS[stepIndex].isDone(scope, baseline)) return false;
      stepIndex += 1;
      baseline = createBaseline(scope);
      return true;
    },
  };
}

import { quat, vec3 } from 'gl-matrix';

import { isBronchus } from '../airway/tree';
import { clamp, lerp, smoothstep, wrapDegrees } from '../utils/math';
import { MS_PER_SECOND } from '../utils/units';
import { computeRouteSteering, hasArrivedAt, locateOnRoute } from './navigation';
import { createScopeAt, steerScope } from './scope';
import { advanceTip } from './scopeMotion';
import { createViewpointScope, getBranchPointNodeId } from './viewpoint';

const MAX_STEP_MS = 25;
const SPEED_MM_PER_S = 11;
// The tip slows down between these two steering errors.
const SLOW_ERROR_DEG = 8;
const STOP_ERROR_DEG = 25;
const STEERING_TIME_CONSTANT_MS = 220;
const MAX_ROTATION_DEG_PER_S = 100;
/** The tour starts this far above the carina's viewpoint. */
const LEAD_IN_MM = 8;
/** The last part of the way is interpolated, so that the tour ends exactly at the viewpoint. */
const SETTLE_DISTANCE_MM = 4;
const SETTLE_BASE_MS = 800;
const VIEWPOINT_PAUSE_MS = 700;

/** Creates a demonstration that travels from the carina to the viewpoint of `targetNodeId`. */
export function createTour(targetNodeId, { operatorPosition, shouldEnter = false } = {}) {
  const viewpoint = createViewpointScope(targetNodeId, { operatorPosition });
  const carinaDepthMm = createViewpointScope('CARINA').depthMm;
  const startDepthMm = Math.min(carinaDepthMm, viewpoint.depthMm) - LEAD_IN_MM;
  return {
    scope: createScopeAt('CARINA', startDepthMm, { operatorPosition }),
    isDone: false,
    targetNodeId,
    shouldEnter: shouldEnter && isBronchus(targetNodeId),
    viewpoint,
    phase: 'approach',
    phaseMs: 0,
    settleStart: null,
  };
}

function startPhase(tour, phase) {
  tour.phase = phase;
  tour.phaseMs = 0;
  tour.isDone = phase === 'done';
}

/** Steers along the route to `nodeId` with eased movements, advancing as far as the aim allows. */
function followRoute(scope, nodeId, deltaMs) {
  const steering = computeRouteSteering(scope, locateOnRoute(scope, nodeId), nodeId);
  const fraction = 1 - Math.exp(-deltaMs / STEERING_TIME_CONSTANT_MS);
  const maxRotationDeg = (MAX_ROTATION_DEG_PER_S * deltaMs) / MS_PER_SECOND;
  steerScope(
    scope,
    clamp(steering.rotationDeltaDeg * fraction, -maxRotationDeg, maxRotationDeg),
    steering.angulationDeltaDeg * fraction,
  );
  const speedMmPerS =
    SPEED_MM_PER_S * (1 - smoothstep(SLOW_ERROR_DEG, STOP_ERROR_DEG, steering.errorDeg));
  advanceTip(scope, (speedMmPerS * deltaMs) / MS_PER_SECOND);
}

function stepApproach(tour, deltaMs) {
  followRoute(tour.scope, getBranchPointNodeId(tour.targetNodeId), deltaMs);
  if (tour.scope.depthMm >= tour.viewpoint.depthMm - SETTLE_DISTANCE_MM) {
    tour.settleStart = { ...tour.scope };
    startPhase(tour, 'settle');
  }
}

function stepSettle(tour) {
  const { scope, settleStart: start, viewpoint: end } = tour;
  const turnDeg = wrapDegrees(end.rotationDeg - start.rotationDeg);
  const durationMs = SETTLE_BASE_MS + (Math.abs(turnDeg) / MAX_ROTATION_DEG_PER_S) * MS_PER_SECOND;
  if (tour.phaseMs >= durationMs) {
    Object.assign(scope, end);
    startPhase(tour, tour.shouldEnter ? 'enter' : 'done');
    return;
  }
  const fraction = smoothstep(0, durationMs, tour.phaseMs);
  scope.position = vec3.lerp([], start.position, end.position, fraction);
  scope.shaft = quat.slerp([], start.shaft, end.shaft, fraction);
  scope.rotationDeg = wrapDegrees(start.rotationDeg + turnDeg * fraction);
  scope.angulationDeg = lerp(start.angulationDeg, end.angulationDeg, fraction);
}

function stepEnter(tour, deltaMs) {
  if (tour.phaseMs < VIEWPOINT_PAUSE_MS) return;
  followRoute(tour.scope, tour.targetNodeId, deltaMs);
  if (hasArrivedAt(tour.scope, tour.targetNodeId)) startPhase(tour, 'done');
}

const STEP_FUNCTIONS = { approach: stepApproach, settle: stepSettle, enter: stepEnter };

/** Moves `tour.scope` on by `deltaMs`, and sets `tour.isDone` at the end. */
export function stepTour(tour, deltaMs) {
  const stepCount = Math.ceil(deltaMs / MAX_STEP_MS);
  for (let index = 0; index < stepCount && !tour.isDone; index += 1) {
    tour.phaseMs += deltaMs / stepCount;
    STEP_FUNCTIONS[tour.phase](tour, deltaMs / stepCount);
  }
}

import { vec3 } from 'gl-matrix';

import { toDegrees, toRadians, wrapDegrees } from '../utils/math';
import { getViewDirection, toShaftAxes } from './scopeOrientation';
import { getEntryRoll, getRollInside } from './workingRoll';

/** A target this near the bending plane needs no rotation. */
const SIDEWAYS_TOLERANCE_DEG = 8;

// Costs of a correction, in degrees of rotation. Following either part of the advice never makes it
// dearer relative to its alternative, so it does not flip midway.
const ANGULATION_WEIGHT = 0.5;
/** Well above 1, so that the standard technique wins even when it takes half a turn to reach. */
const OFF_ENTRY_ROLL_WEIGHT = 2.5;
/** Operators roll toward a target and bend up, unless bending down saves this much rotation. */
const DOWNWARD_BEND_COST_DEG = 30;

/** A rotation up to this size always takes the shorter way round. */
const MAX_WINDING_DEG = 90;

/** Returns the way round for `deltaDeg` that does not wind on past half a turn from the working roll. */
function unwindRotation({ nodeId, rotationDeg }, deltaDeg) {
  if (Math.abs(deltaDeg) <= MAX_WINDING_DEG) return deltaDeg;
  const twistDeg = wrapDegrees(rotationDeg - getRollInside(nodeId));
  return wrapDegrees(twistDeg + deltaDeg) - twistDeg;
}

/** Returns the correction that reaches a target by bending up (`bendSign` 1) or down (-1). */
function createCorrection(
  scope,
  { polarRad, azimuthDeg, offEntryRollDeg, toleranceDeg },
  bendSign,
) {
  const shortestRotationDeg = wrapDegrees(bendSign > 0 ? azimuthDeg : azimuthDeg + 180);
  const fullRotationDeg = unwindRotation(scope, shortestRotationDeg);
  const toleranceRatio = Math.sin(toRadians(toleranceDeg)) / Math.sin(polarRad);
  const slackDeg = toleranceRatio >= 1 ? Infinity : toDegrees(Math.asin(toleranceRatio));
  const residualDeg = Math.min(Math.abs(fullRotationDeg), slackDeg) * Math.sign(fullRotationDeg);
  const rotationDeltaDeg = fullRotationDeg - residualDeg;
  const upward = bendSign * Math.sin(polarRad) * Math.cos(toRadians(residualDeg));
  const angulationDeltaDeg =
    toDegrees(Math.atan2(upward, Math.cos(polarRad))) - scope.angulationDeg;
  const cost =
    Math.abs(fullRotationDeg) +
    ANGULATION_WEIGHT * Math.abs(angulationDeltaDeg) +
    OFF_ENTRY_ROLL_WEIGHT * Math.abs(wrapDegrees(offEntryRollDeg + fullRotationDeg)) +
    (bendSign < 0 ? DOWNWARD_BEND_COST_DEG : 0);
  return { rotationDeltaDeg, angulationDeltaDeg, cost };
}

/**
 * Returns the rotation and angulation that point the view at `targetPoint`, to within
 * `toleranceDeg` sideways, and the present angle between the two as `errorDeg`.
 * Of bending up and bending down, it prefers the one nearer the entry roll of `nodeId`.
 */
export function computeSteering(
  scope,
  targetPoint,
  nodeId = scope.nodeId,
  toleranceDeg = SIDEWAYS_TOLERANCE_DEG,
) {
  const direction = vec3.subtract([], targetPoint, scope.position);
  const [right, up, backward] = toShaftAxes(scope, direction);
  const target = {
    polarRad: Math.atan2(Math.hypot(right, up), -backward),
    azimuthDeg: toDegrees(Math.atan2(right, up)),
    offEntryRollDeg: scope.rotationDeg - getEntryRoll(nodeId),
    toleranceDeg,
  };
  const upward = createCorrection(scope, target, 1);
  const downward = createCorrection(scope, target, -1);
  const { rotationDeltaDeg, angulationDeltaDeg } = upward.cost <= downward.cost ? upward : downward;
  return {
    rotationDeltaDeg,
    angulationDeltaDeg,
    errorDeg: toDegrees(vec3.angle(direction, getViewDirection(scope))),
  };
}

import { quat, vec3 } from 'gl-matrix';

import { getRouteOrientation } from '../airway/centerline';
import { toDegrees, toRadians } from '../utils/math';

const FORWARD_AXIS = [0, 0, -1];

/** Returns the shaft orientation rolled by the operator's position and the rotation. */
function getRolledShaft(scope) {
  return quat.rotateZ([], scope.shaft, -toRadians(scope.baseRollDeg + scope.rotationDeg));
}

/** Returns the view orientation: the rolled shaft, bent toward screen-up by the angulation. */
export function getViewOrientation(scope) {
  const orientation = getRolledShaft(scope);
  return quat.rotateX(orientation, orientation, toRadians(scope.angulationDeg));
}

export function getViewDirection(scope) {
  return vec3.transformQuat([], FORWARD_AXIS, getViewOrientation(scope));
}

/** Expresses a world `direction` in the rolled shaft's axes: +x right, +y up, -z forward. */
export function toShaftAxes(scope, direction) {
  const rolledShaft = getRolledShaft(scope);
  return vec3.transformQuat([], direction, quat.conjugate(rolledShaft, rolledShaft));
}

/** Returns the angulation that brings the view nearest to a world `direction` without rotating. */
export function computeAngulationToward(scope, direction) {
  const [, up, backward] = toShaftAxes(scope, direction);
  return toDegrees(Math.atan2(up, -backward));
}

/**
 * Turns the shaft by `fraction` toward the reference frame at `depthMm`. The frame is that of the
 * bronchus that the tip has entered, so the shaft never draws the tip into a branch.
 */
export function turnShaft(scope, depthMm, fraction) {
  const shaft = quat.slerp([], scope.shaft, getRouteOrientation(scope.nodeId, depthMm), fraction);
  scope.shaft = quat.normalize(shaft, shaft);
}

/** Points the view exactly at `point`, keeping the rotation. For poses that are set, not steered. */
export function aimScopeAt(scope, point) {
  const direction = vec3.subtract([], point, scope.position);
  vec3.normalize(direction, direction);
  scope.angulationDeg = computeAngulationToward(scope, direction);
  const sidewaysTurn = quat.rotationTo([], getViewDirection(scope), direction);
  scope.shaft = quat.multiply([], sidewaysTurn, scope.shaft);
}

import { vec3 } from 'gl-matrix';

import { sampleRoute } from '../airway/centerline';
import { computeWallDistance, computeWallNormal } from '../airway/distanceField';
import { locatePoint } from '../airway/location';
import { getNode } from '../airway/tree';
import { clamp } from '../utils/math';
import { isBlockedByWall, registerContact, updateClearance } from './contact';
import { computeAngulationToward, getViewDirection, turnShaft } from './scopeOrientation';

/** The top of the pharynx. The tip cannot go above it. */
export const MIN_DEPTH_MM = 4;
/** The tip stops this far short of the point at which a segmental bronchus divides. */
const SEGMENT_END_MARGIN_MM = 0.5;

const MAX_SUBSTEP_MM = 0.26;
const SHAFT_TURN_LENGTH_MM = 10;
const OFFSET_DECAY_LENGTH_MM = 5;
const WITHDRAW_FRAME_LAG_MM = 8;
const WITHDRAW_CLEARANCE_MM = 1;
/** Largest move away from the wall per millimetre withdrawn. Above 1, so it outruns any approach. */
const WITHDRAW_DEFLECTION_RATIO = 2;

function computeDecayFraction(distanceMm, decayLengthMm) {
  return 1 - Math.exp(-distanceMm / decayLengthMm);
}

function splitDistance(distanceMm) {
  const substepCount = Math.ceil(distanceMm / MAX_SUBSTEP_MM);
  return { substepCount, substepMm: distanceMm / substepCount };
}

function isPastSegmentEnd(scope, location) {
  const node = getNode(location.nodeId);
  return (
    node.level === 'segmental' &&
    location.depthMm >= node.endDepthMm - SEGMENT_END_MARGIN_MM &&
    location.depthMm >= scope.depthMm
  );
}

/** Turns the shaft into the bend, and relaxes the angulation so that the view keeps `direction`. */
function followBend(scope, direction, distanceMm) {
  turnShaft(scope, scope.depthMm, computeDecayFraction(distanceMm, SHAFT_TURN_LENGTH_MM));
  const { angulationDeg } = scope;
  const relaxedDeg = computeAngulationToward(scope, direction);
  // Near ±180° `relaxedDeg` can wrap to the opposite sign, which is not a relaxation.
  if (Math.abs(relaxedDeg - angulationDeg) < 180) {
    scope.angulationDeg = clamp(relaxedDeg, Math.min(angulationDeg, 0), Math.max(angulationDeg, 0));
  }
}

/** Moves the tip along the view direction. Returns what stopped it: 'wall', 'end', 'top' or null. */
function advanceSubstep(scope, distanceMm, spheres) {
  const direction = getViewDirection(scope);
  const position = vec3.scaleAndAdd([], scope.position, direction, distanceMm);
  const location = locatePoint(position, scope.nodeId);
  if (isPastSegmentEnd(scope, location)) return 'end';
  if (location.depthMm < MIN_DEPTH_MM && location.depthMm < scope.depthMm) return 'top';
  const clearanceMm = computeWallDistance(position, location.nodeId, spheres);
  if (isBlockedByWall(scope, clearanceMm)) return 'wall';

  scope.position = position;
  scope.nodeId = location.nodeId;
  scope.routeNodeId = location.routeNodeId;
  scope.depthMm = location.depthMm;
  scope.isAtEnd = false;
  updateClearance(scope, clearanceMm);
  followBend(scope, direction, distanceMm);
  return null;
}

/** Moves the tip back along the centerline, sliding round any wall or lesion in the way. */
function withdrawSubstep(scope, distanceMm, spheres) {
  const depthMm = Math.max(scope.depthMm - distanceMm, MIN_DEPTH_MM);
  const previousCenter = sampleRoute(scope.routeNodeId, scope.depthMm).position;
  const offset = vec3.subtract([], scope.position, previousCenter);
  const position = vec3.scaleAndAdd(
    [],
    sampleRoute(scope.routeNodeId, depthMm).position,
    offset,
    1 - computeDecayFraction(distanceMm, OFFSET_DECAY_LENGTH_MM),
  );
  let clearanceMm = computeWallDistance(position, scope.nodeId, spheres);
  if (clearanceMm < WITHDRAW_CLEARANCE_MM) {
    const deflectionMm = Math.min(
      WITHDRAW_CLEARANCE_MM - clearanceMm,
      WITHDRAW_DEFLECTION_RATIO * vec3.distance(position, scope.position),
    );
    const normal = computeWallNormal(position, scope.nodeId, spheres);
    vec3.scaleAndAdd(position, position, normal, deflectionMm);
    clearanceMm = computeWallDistance(position, scope.nodeId, spheres);
  }

  // The depth and route are carried over, not projected again, so that every substep makes progress.
  scope.position = position;
  scope.depthMm = depthMm;
  const node = getNode(scope.nodeId);
  if (depthMm < node.entranceDepthMm) scope.nodeId = node.parentId;
  const routeNode = getNode(scope.routeNodeId);
  if (depthMm < routeNode.startDepthMm) scope.routeNodeId = routeNode.parentId;
  scope.isAtEnd = false;
  updateClearance(scope, clearanceMm);
  turnShaft(
    scope,
    Math.max(depthMm - WITHDRAW_FRAME_LAG_MM, 0),
    computeDecayFraction(distanceMm, SHAFT_TURN_LENGTH_MM),
  );
}

export function advanceTip(scope, distanceMm, spheres) {
  const { substepCount, substepMm } = splitDistance(distanceMm);
  const outcome = { hasContactOnset: false, hasReachedEnd: false };
  for (let index = 0; index < substepCount; index += 1) {
    const obstacle = advanceSubstep(scope, substepMm, spheres);
    if (obstacle === 'wall') outcome.hasContactOnset = registerContact(scope);
    if (obstacle === 'end') {
      outcome.hasReachedEnd = !scope.isAtEnd;
      scope.isAtEnd = true;
    }
    if (obstacle !== null) break;
  }
  return outcome;
}

export function withdrawTip(scope, distanceMm, spheres) {
  const { substepCount, substepMm } = splitDistance(distanceMm);
  for (let index = 0; index < substepCount; index += 1) {
    withdrawSubstep(scope, substepMm, spheres);
  }
}

import { fromByteArray, toByteArray } from 'base64-js';

import { clamp } from '../utils/math';

/** A multiple of the 50 ms tick. A keyframe is written only if the scope has moved. */
export const KEYFRAME_INTERVAL_MS = 350;
/** Keeps the time delta within 16 bits. */
const MAX_KEYFRAME_GAP_MS = 60000;

// A keyframe is 12 bytes. That is a multiple of 3, so base64 keyframes can be concatenated.
const KEYFRAME_BYTE_COUNT = 12;
const TIME_OFFSET = 0; // uint16: milliseconds since the previous keyframe
const NODE_OFFSET = 2; // uint8: index into `nodeIds`, plus TOUCHING_FLAG
const POSITION_OFFSET = 3; // 3 int8: displacement since the previous keyframe, in position units
const SHAFT_OFFSET = 6; // 4 int8: quaternion
const ROTATION_OFFSET = 10; // int8
const ANGULATION_OFFSET = 11; // int8

const TOUCHING_FLAG = 0x80;
const INT8_MAX = 127;
const POSITION_UNITS_PER_MM = 10;
const DEGREES_PER_UNIT = 1.5;

function getNodeIndex(track, nodeId) {
  if (!track.nodeIds.includes(nodeId)) track.nodeIds.push(nodeId);
  return track.nodeIds.indexOf(nodeId);
}

/** Appends one keyframe, and returns whether its displacement reached the scope's position. */
function appendKeyframe(track, scope, timeMs) {
  const view = new DataView(new ArrayBuffer(KEYFRAME_BYTE_COUNT));
  const touchingFlag = scope.isTouching ? TOUCHING_FLAG : 0;
  view.setUint16(TIME_OFFSET, timeMs - track.lastKeyframeMs);
  view.setUint8(NODE_OFFSET, getNodeIndex(track, scope.nodeId) | touchingFlag);
  let isComplete = true;
  scope.position.forEach((coordinateMm, axis) => {
    const delta = Math.round(coordinateMm * POSITION_UNITS_PER_MM) - track.position[axis];
    const clampedDelta = clamp(delta, -INT8_MAX, INT8_MAX);
    view.setInt8(POSITION_OFFSET + axis, clampedDelta);
    track.position[axis] += clampedDelta;
    if (clampedDelta !== delta) isComplete = false;
  });
  scope.shaft.forEach((component, index) => {
    view.setInt8(SHAFT_OFFSET + index, Math.round(component * INT8_MAX));
  });
  view.setInt8(ROTATION_OFFSET, Math.round(scope.rotationDeg / DEGREES_PER_UNIT));
  view.setInt8(ANGULATION_OFFSET, Math.round(scope.angulationDeg / DEGREES_PER_UNIT));

  track.keyframes += fromByteArray(new Uint8Array(view.buffer));
  track.lastKeyframeMs = timeMs;
  return isComplete;
}

/** Records the pose at `timeMs`. A displacement beyond one byte takes several keyframes. */
export function recordKeyframe(track, scope, timeMs) {
  let isComplete = false;
  while (!isComplete) isComplete = appendKeyframe(track, scope, timeMs);
  track.hasScopeMoved = false;
}

export function createTrack(scope) {
  const track = {
    nodeIds: [],
    keyframes: '',
    lastKeyframeMs: 0,
    position: [0, 0, 0],
    hasScopeMoved: false,
  };
  recordKeyframe(track, scope, 0);
  return track;
}

/** Records a keyframe when one is due. Call it on every tick. */
export function updateTrack(track, scope, timeMs, hasScopeMoved) {
  if (hasScopeMoved) track.hasScopeMoved = true;
  const isDue = track.hasScopeMoved && timeMs % KEYFRAME_INTERVAL_MS === 0;
  if (isDue || timeMs - track.lastKeyframeMs >= MAX_KEYFRAME_GAP_MS) {
    recordKeyframe(track, scope, timeMs);
  }
}

/** Returns [{ tMs, nodeId, isTouching, position, shaft, rotationDeg, angulationDeg }] in order. */
export function decodeKeyframes({ nodeIds, keyframes }) {
  const view = new DataView(toByteArray(keyframes).buffer);
  const decoded = [];
  const units = [0, 0, 0];
  let tMs = 0;
  for (let start = 0; start < view.byteLength; start += KEYFRAME_BYTE_COUNT) {
    const nodeByte = view.getUint8(start + NODE_OFFSET);
    tMs += view.getUint16(start + TIME_OFFSET);
    for (let axis = 0; axis < 3; axis += 1) {
      units[axis] += view.getInt8(start + POSITION_OFFSET + axis);
    }
    decoded.push({
      tMs,
      nodeId: nodeIds[nodeByte & ~TOUCHING_FLAG],
      isTouching: (nodeByte & TOUCHING_FLAG) !== 0,
      position: units.map((coordinate) => coordinate / POSITION_UNITS_PER_MM),
      shaft: [0, 1, 2, 3].map((index) => view.getInt8(start + SHAFT_OFFSET + index) / INT8_MAX),
      rotationDeg: view.getInt8(start + ROTATION_OFFSET) * DEGREES_PER_UNIT,
      angulationDeg: view.getInt8(start + ANGULATION_OFFSET) * DEGREES_PER_UNIT,
    });
  }
  return decoded;
}

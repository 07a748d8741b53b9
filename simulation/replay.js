import { quat, vec3 } from 'gl-matrix';

import { computeWallDistance, computeWallNormal } from '../airway/distanceField';
import { locatePoint } from '../airway/location';
import { clamp, lerp, wrapDegrees } from '../utils/math';
import { applyEffectEvent, computeEffects, createEffectState } from './effects';
import { getLesion } from './lesion';
import { decodeKeyframes, KEYFRAME_INTERVAL_MS } from './poseTrack';
import { buildVitalsTimeline, computeVitals } from './replayVitals';
import { createScope } from './scope';

/** A straight line between keyframes can cut a corner, so the tip is kept this far from the wall. */
const MIN_CLEARANCE_MM = 0.4;

/** Returns the pose track of `session`, to be stored beside its run. */
export function createReplay({ track }) {
  return { nodeIds: track.nodeIds, keyframes: track.keyframes };
}

/** Returns the index of the last of `items` at or before `timeMs`. The first must be at time 0. */
function findIndexAtTime(items, timeMs) {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (items[middle].tMs <= timeMs) low = middle;
    else high = middle - 1;
  }
  return low;
}

function buildEffectTimeline(events) {
  const state = createEffectState();
  const timeline = [{ tMs: 0, state: { ...state } }];
  for (const event of events) {
    applyEffectEvent(state, event);
    timeline.push({ tMs: event.tMs, state: { ...state } });
  }
  return timeline;
}

function interpolatePose(keyframes, timeMs) {
  const index = findIndexAtTime(keyframes, timeMs);
  const from = keyframes[index];
  const to = keyframes[index + 1] ?? from;
  // A longer gap means that the scope was still until one interval before the next keyframe.
  const startMs = Math.max(from.tMs, to.tMs - KEYFRAME_INTERVAL_MS);
  const fraction = timeMs > startMs && to !== from ? (timeMs - startMs) / (to.tMs - startMs) : 0;
  const shaft = quat.slerp([], from.shaft, to.shaft, fraction);
  const rotationDeltaDeg = wrapDegrees(to.rotationDeg - from.rotationDeg);
  return {
    nodeId: from.nodeId,
    isTouching: from.isTouching,
    position: vec3.lerp([], from.position, to.position, fraction),
    shaft: quat.normalize(shaft, shaft),
    rotationDeg: wrapDegrees(from.rotationDeg + rotationDeltaDeg * fraction),
    angulationDeg: lerp(from.angulationDeg, to.angulationDeg, fraction),
  };
}

function keepInLumen({ position, nodeId }, spheres) {
  const shortfallMm = MIN_CLEARANCE_MM - computeWallDistance(position, nodeId, spheres);
  if (shortfallMm <= 0) return position;
  return vec3.scaleAndAdd([], position, computeWallNormal(position, nodeId, spheres), shortfallMm);
}

/** Decodes `replay` once. `getSnapshotAt` then takes any time, in any order. */
export function openReplay(run, replay) {
  const lesion = getLesion(run.case);
  const keyframes = decodeKeyframes(replay);
  const effectTimeline = buildEffectTimeline(run.events);
  const vitalsTimeline = buildVitalsTimeline(run);
  const initialScope = createScope({ operatorPosition: run.operatorPosition });

  function getSnapshotAt(requestedMs) {
    const timeMs = clamp(requestedMs, 0, run.elapsedMs);
    const pose = interpolatePose(keyframes, timeMs);
    const position = keepInLumen(pose, lesion.spheres);
    const { state } = effectTimeline[findIndexAtTime(effectTimeline, timeMs)];
    return {
      scope: { ...initialScope, ...pose, position, ...locatePoint(position, pose.nodeId) },
      timeMs,
      lesion,
      effects: computeEffects(state, timeMs, pose.isTouching),
      vitals: computeVitals(vitalsTimeline[findIndexAtTime(vitalsTimeline, timeMs)], timeMs),
    };
  }

  return { durationMs: run.elapsedMs, getSnapshotAt };
}

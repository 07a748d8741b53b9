import { vec3 } from 'gl-matrix';

import { projectPoint } from '../../simulation/lens';
import { placeAnteriorMarker } from './anteriorMarker';
import { findPlacement, SEARCH_TURNS_RAD, SLIDE_TURNS_RAD } from './labelPlacement';
import { computeEllipseAxes, projectDirection, projectOutline } from './outline';
import { createSightCache } from './sightCache';

/** By generation: an opening is labelled within this many of its radii, where it is lit and large. */
const MAX_DISTANCE_RADII = { 1: 11, 2: 6.5 };
/** A label on screen stays until this multiple of that distance, so that it does not flicker. */
const DISTANCE_HYSTERESIS = 1.1;
/** A ring is drawn while its centre is within this image radius; the image edge is at 1. */
const MAX_RING_OFFSET = 1.5;
/** A label that found no room waits this long before it looks again. */
const RETRY_DELAY_MS = 200;
/** A longer step between frames is a seek or a resume, not motion. */
const MAX_FRAME_MS = 400;

function isWithinRange({ target, hasRing }, { x, y, distanceMm, isInView }, isShown) {
  if (hasRing) return Math.hypot(x, y) <= MAX_RING_OFFSET;
  if (!isInView) return false;
  if (target.kind !== 'opening') return true;
  const maxRadii = MAX_DISTANCE_RADII[target.generation] * (isShown ? DISTANCE_HYSTERESIS : 1);
  return distanceMm <= maxRadii * target.radiusMm;
}

/**
 * Places the labels, rings and anterior marker of one view, frame after frame. It remembers on which
 * side of its opening each label is, relative to the airway, so that labels turn with the image.
 */
export function createLabelTracker() {
  const sightCache = createSightCache();
  let states = new Map();
  let previous = null;

  function classifyFrame(camera, timeMs) {
    const deltaMs = previous ? timeMs - previous.timeMs : 0;
    const isResting = previous && vec3.exactEquals(previous.position, camera.position);
    previous = { timeMs, position: [...camera.position] };
    if (deltaMs <= 0 || deltaMs > MAX_FRAME_MS) return 'exact';
    return isResting ? 'resting' : 'moving';
  }

  /** Returns `{ item, outline, isInView }` for each item that can be seen. */
  function findSightings(items, camera, halfSize) {
    const sightings = [];
    for (const item of items) {
      const { target } = item;
      const projection = projectPoint(camera, target.center);
      const isShown = states.get(target.id)?.turnRad !== undefined;
      if (!isWithinRange(item, projection, isShown)) continue;
      if (!sightCache.isInSight(target, projection.distanceMm)) continue;
      const outline = projectOutline(camera, target, projection, halfSize);
      if (outline) sightings.push({ item, outline, isInView: projection.isInView });
    }
    return sightings;
  }

  /** Returns `{ placement, state }`. The state is `{ turnRad }` on screen, else `{ retryMs }`. */
  function placeLabel({ item: { target, size }, outline }, space, { camera, timeMs }, isExact) {
    const state = states.get(target.id) ?? { retryMs: timeMs };
    const outward = projectDirection(camera, target.outward);
    const outwardRad = Math.atan2(outward.y, outward.x);
    let placement = null;
    if (state.turnRad !== undefined) {
      placement = findPlacement(outline, size, outwardRad + state.turnRad, SLIDE_TURNS_RAD, space);
    } else if (!isExact && timeMs < state.retryMs) {
      return { placement, state };
    }
    if (!placement && (isExact || state.turnRad === undefined)) {
      placement = findPlacement(outline, size, outwardRad, SEARCH_TURNS_RAD, space);
    }
    return placement
      ? { placement, state: { turnRad: placement.angleRad - outwardRad } }
      : { placement, state: { retryMs: timeMs + RETRY_DELAY_MS } };
  }

  /**
   * `frame` is `{ camera, timeMs, lesion }`. `scene` is `{ viewSize, items, anteriorSize,
   * reservedBoxes }`, where each item is `{ target, size, hasRing }` in order of priority, with a
   * null `size` for no label. Returns `{ labels, rings, anterior, isExact }`; `labels` and `rings`
   * are keyed by target id and hold only what is shown.
   */
  function update(frame, { viewSize, items, anteriorSize, reservedBoxes = [] }) {
    const { camera, timeMs, lesion } = frame;
    const halfSize = viewSize / 2;
    const mode = classifyFrame(camera, timeMs);
    const isExact = mode === 'exact';
    sightCache.beginFrame(camera, lesion, mode);

    const sightings = findSightings(items, camera, halfSize);
    const anterior = placeAnteriorMarker(camera, anteriorSize, halfSize);
    const boxes = anterior ? [anterior, ...reservedBoxes] : [...reservedBoxes];
    const labels = {};
    const rings = {};
    const nextStates = new Map();

    for (const sighting of sightings) {
      const { target, size, hasRing } = sighting.item;
      if (hasRing) rings[target.id] = computeEllipseAxes(sighting.outline);
      if (!size || !sighting.isInView) continue;
      // An opening seen through another lies inside it, so its label cannot avoid that one.
      const outlines = sightings
        .filter((other) => other !== sighting && !target.ancestorIds.includes(other.item.target.id))
        .map((other) => other.outline);
      const { placement, state } = placeLabel(
        sighting,
        { halfSize, boxes, outlines },
        frame,
        isExact,
      );
      nextStates.set(target.id, state);
      if (!placement) continue;
      labels[target.id] = placement;
      boxes.push(placement);
    }
    states = nextStates;
    return { labels, rings, anterior, isExact };
  }

  return { update };
}

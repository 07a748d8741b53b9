import { vec3 } from 'gl-matrix';

import { placeAnteriorMarker } from './anteriorMarker';
import { findPlacement, getLeaderBox, SEARCH_TURNS_RAD, SLIDE_TURNS_RAD } from './labelPlacement';
import { computeEllipseAxes, projectDirection } from './outline';
import { createSightCache } from './sightCache';
import { findSighting, shrinkSighting } from './sightings';

/** A label that found no room waits this long before it looks again. */
const RETRY_DELAY_MS = 200;
/** A longer step between frames is a seek or a resume, not motion. */
const MAX_FRAME_MS = 400;
/**
 * In a view below this size an 11 pt name may not fit beside any opening. As a last resort its label
 * then lies on the wall of the funnel, outside outlines of these scales, and still off the lumen.
 */
export const SMALL_VIEW_SIZE_PT = 260;
const SMALL_VIEW_OUTLINE_SCALES = [1, 0.75, 0.5];

/** Tries `turnsRad` from `startRad`. Returns `{ placement, outlineScale }` or null. */
function placeAtScale(sighting, outlineScale, startRad, turnsRad, context) {
  const { ancestorIds } = sighting.item.target;
  // An opening seen through another lies inside it, so its label cannot avoid that one.
  const outlines = context.sightings
    .filter((other) => other !== sighting && !ancestorIds.includes(other.item.target.id))
    .map((other) => shrinkSighting(other, outlineScale, context).outline);
  const space = { halfSize: context.halfSize, boxes: context.boxes, outlines };
  const shrunk = shrinkSighting(sighting, outlineScale, context);
  const placement = findPlacement(shrunk, startRad, turnsRad, space);
  return placement && { placement, outlineScale };
}

function searchAroundRim(sighting, outwardRad, context) {
  const canShrink =
    2 * context.halfSize < SMALL_VIEW_SIZE_PT && sighting.item.target.generation < 2;
  for (const outlineScale of canShrink ? SMALL_VIEW_OUTLINE_SCALES : [1]) {
    const found = placeAtScale(sighting, outlineScale, outwardRad, SEARCH_TURNS_RAD, context);
    if (found) return found;
  }
  return null;
}

/** Returns the next state: `{ placement, outlineScale, turnRad }` on screen, else `{ retryMs }`. */
function updateLabelState(sighting, state, context) {
  const { camera, timeMs, isExact } = context;
  const isShown = Boolean(state?.placement);
  if (!isShown && !isExact && timeMs < state?.retryMs) return state;

  const outward = projectDirection(camera, sighting.item.target.outward);
  const outwardRad = Math.atan2(outward.y, outward.x);
  let found = null;
  if (isShown) {
    const startRad = outwardRad + state.turnRad;
    found = placeAtScale(sighting, state.outlineScale, startRad, SLIDE_TURNS_RAD, context);
  }
  if (!found && (!isShown || isExact)) found = searchAroundRim(sighting, outwardRad, context);
  return found
    ? { ...found, turnRad: found.placement.angleRad - outwardRad }
    : { retryMs: timeMs + RETRY_DELAY_MS };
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

  /**
   * Each of `items` is `{ target, size, hasRing }`, in order of priority, with a null `size` for no
   * label. Returns `{ labels, rings, anterior, isExact }`; `labels` and `rings` are keyed by target
   * id and hold only what is shown. A frame `isExact` when it does not continue the previous one.
   */
  function update(
    { camera, timeMs, lesion },
    { viewSize, items, anteriorSize, reservedBoxes = [] },
  ) {
    const mode = classifyFrame(camera, timeMs);
    const isExact = mode === 'exact';
    const halfSize = viewSize / 2;
    sightCache.beginFrame(camera, lesion, mode);

    const anterior = placeAnteriorMarker(camera, anteriorSize, halfSize);
    const boxes = anterior ? [anterior, ...reservedBoxes] : [...reservedBoxes];
    const context = { camera, timeMs, isExact, halfSize, sightCache, boxes, sightings: [] };
    for (const item of items) {
      const sighting = findSighting(item, Boolean(states.get(item.target.id)?.placement), context);
      if (sighting) context.sightings.push(sighting);
    }

    const labels = {};
    const rings = {};
    const nextStates = new Map();
    for (const sighting of context.sightings) {
      const { target, size, hasRing } = sighting.item;
      if (hasRing) rings[target.id] = computeEllipseAxes(sighting.outline);
      if (!size || !sighting.isInView) continue;
      const state = updateLabelState(sighting, states.get(target.id), context);
      nextStates.set(target.id, state);
      if (!state.placement) continue;
      labels[target.id] = state.placement;
      boxes.push(state.placement, getLeaderBox(state.placement));
    }
    states = nextStates;
    return { labels, rings, anterior, isExact };
  }

  return { update };
}

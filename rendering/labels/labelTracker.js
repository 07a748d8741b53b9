import { quat, vec3 } from 'gl-matrix';

import { placeAnteriorMarker } from './anteriorMarker';
import { findPlacement, getLeaderBox, SEARCH_TURNS_RAD, SLIDE_TURNS_RAD } from './labelPlacement';
import { computeEllipseAxes, projectDirection } from './outline';
import { createSightCache } from './sightCache';
import { findSighting, shrinkSighting } from './sightings';

/** A label that found no room waits this long before it searches again. */
const RETRY_DELAY_MS = 200;
/** While the image moves, a displaced label waits this long, so that it does not hop round the rim. */
const REAPPEARANCE_DELAY_MS = 900;
/** While the image moves, a label appears only where it has this much to spare, so that it stays. */
const APPEARANCE_SLACK_PT = 6;
/** A longer step between frames is a seek or a resume, not motion. */
const MAX_FRAME_MS = 400;
/**
 * In a view below this size an 11 pt name may not fit beside any opening. As a last resort its label
 * then lies on the wall of the funnel, outside outlines of these scales, and still off the lumen.
 */
export const SMALL_VIEW_SIZE_PT = 260;
const SMALL_VIEW_OUTLINE_SCALES = [1, 0.75, 0.5, 0.35];

/** Tries `turnsRad` from `startRad`. Returns `{ placement, outlineScale }` or null. */
function placeAtScale(sighting, { outlineScale, startRad, turnsRad, slack }, context) {
  const { ancestorIds } = sighting.item.target;
  // An opening seen through another lies inside it, so its label cannot avoid that one.
  const outlines = context.sightings
    .filter((other) => other !== sighting && !ancestorIds.includes(other.item.target.id))
    .map((other) => shrinkSighting(other, outlineScale, context).outline);
  const { halfSize, boxes, touchTargets } = context;
  const space = { halfSize, boxes, outlines, slack, touchTargets };
  const shrunk = shrinkSighting(sighting, outlineScale, context);
  const placement = findPlacement(shrunk, startRad, turnsRad, space);
  return placement && { placement, outlineScale };
}

function searchAroundRim(sighting, startRad, context) {
  const slack = context.isMoving ? APPEARANCE_SLACK_PT : 0;
  const canShrink =
    2 * context.halfSize < SMALL_VIEW_SIZE_PT && sighting.item.target.generation < 2;
  for (const outlineScale of canShrink ? SMALL_VIEW_OUTLINE_SCALES : [1]) {
    const found = placeAtScale(
      sighting,
      { outlineScale, startRad, turnsRad: SEARCH_TURNS_RAD, slack },
      context,
    );
    if (found) return found;
  }
  return null;
}

/** Returns `{ placement, outlineScale, turnRad }` if the label shows, else `{ retryMs, reappearMs }`. */
function updateLabelState(sighting, state, context) {
  const { camera, timeMs, isExact, isMoving } = context;
  const isShown = Boolean(state?.placement);
  const isWaiting = timeMs < state?.retryMs || (isMoving && timeMs < state?.reappearMs);
  if (isWaiting && !isExact) return state;

  const outward = projectDirection(camera, sighting.item.target.outward);
  const outwardRad = Math.atan2(outward.y, outward.x);
  let found = null;
  if (isShown) {
    const startRad = outwardRad + state.turnRad;
    const { outlineScale } = state;
    found = placeAtScale(
      sighting,
      { outlineScale, startRad, turnsRad: SLIDE_TURNS_RAD, slack: 0 },
      context,
    );
  }
  if (!found && (!isShown || isExact)) found = searchAroundRim(sighting, outwardRad, context);
  return found
    ? { ...found, turnRad: found.placement.angleRad - outwardRad }
    : {
        retryMs: timeMs + RETRY_DELAY_MS,
        reappearMs: isShown ? timeMs + REAPPEARANCE_DELAY_MS : 0,
      };
}

/**
 * Places the labels, rings and anterior marker of one view, frame after frame. It remembers on which
 * side of its opening each label is, relative to the airway, so that labels turn with the image.
 */
export function createLabelTracker() {
  const sightCache = createSightCache();
  let states = new Map();
  let previous = null;

  function classifyFrame({ position, orientation }, timeMs, viewSize) {
    const deltaMs = previous ? timeMs - previous.timeMs : 0;
    const isExact = deltaMs <= 0 || deltaMs > MAX_FRAME_MS || viewSize !== previous.viewSize;
    const isAdvancing = !isExact && !vec3.exactEquals(previous.position, position);
    const isTurning = !isExact && !quat.exactEquals(previous.orientation, orientation);
    previous = { timeMs, viewSize, position: [...position], orientation: [...orientation] };
    return { isExact, isAdvancing, isMoving: isAdvancing || isTurning };
  }

  /**
   * Each of `items` is `{ target, size, hasRing }`, in order of priority, with a null `size` for no
   * label. Returns `{ labels, rings, anterior, isMoving }`; `labels` and `rings` are keyed by target
   * id and hold only what is shown. A frame that does not continue the previous one in time,
   * such as a jump or a seek, uses no cached result and no delay, and prefers positions that leave
   * each label a touch target of `touchSize`, if given.
   */
  function update(
    { camera, timeMs, lesion },
    { viewSize, items, anteriorSize, reservedBoxes = [], touchSize },
  ) {
    const { isExact, isAdvancing, isMoving } = classifyFrame(camera, timeMs, viewSize);
    const halfSize = viewSize / 2;
    sightCache.beginFrame({ camera, lesion, isExact, isAdvancing });

    const anterior = placeAnteriorMarker(camera, anteriorSize, halfSize);
    const boxes = anterior ? [anterior, ...reservedBoxes] : [...reservedBoxes];
    const context = {
      camera,
      timeMs,
      isExact,
      isMoving,
      halfSize,
      sightCache,
      boxes,
      sightings: [],
    };
    for (const item of items) {
      const sighting = findSighting(item, Boolean(states.get(item.target.id)?.placement), context);
      if (sighting) context.sightings.push(sighting);
    }

    const labels = {};
    const rings = {};
    const touchContext = isExact &&
      touchSize && { ...context, touchTargets: { size: touchSize, labels } };
    const nextStates = new Map();
    for (const sighting of context.sightings) {
      const { target, size, hasRing } = sighting.item;
      if (hasRing) rings[target.id] = computeEllipseAxes(sighting.outline);
      if (!size || !sighting.isInView) continue;
      const previousState = states.get(target.id);
      const touchState = touchContext && updateLabelState(sighting, previousState, touchContext);
      const state = touchState?.placement
        ? touchState
        : updateLabelState(sighting, previousState, context);
      nextStates.set(target.id, state);
      if (!state.placement) continue;
      labels[target.id] = state.placement;
      boxes.push(state.placement, getLeaderBox(state.placement));
    }
    states = nextStates;
    return { labels, rings, anterior, isMoving };
  }

  return { update };
}

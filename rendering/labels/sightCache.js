import { vec3 } from 'gl-matrix';

import { hasLineOfSight } from '../../airway/distanceField';

/** A result is due again once the tip has moved by this fraction of the target's distance. */
const REFRESH_FRACTION = 0.14;
/** Past this fraction a result is recomputed at once, whatever the frame has already cast. */
const EXPIRY_FRACTION = 0.4;

/**
 * Caches line-of-sight results, which cost more than the rest of a frame's labels together. Sight
 * depends only on the tip's position, so rotating and angulating cast no ray. An advancing tip
 * refreshes one target a frame; a resting tip catches up at the same rate.
 */
export function createSightCache() {
  const entries = new Map();
  let frame = null;
  let hasCastThisFrame = false;

  function isDue(entry, distanceMm) {
    if (!entry) return true;
    const movedFraction = vec3.distance(entry.position, frame.camera.position) / distanceMm;
    if (movedFraction === 0) return false;
    if (frame.isExact || movedFraction > EXPIRY_FRACTION) return true;
    return !hasCastThisFrame && (!frame.isAdvancing || movedFraction > REFRESH_FRACTION);
  }

  return {
    /** `nextFrame` is `{ camera, lesion, isExact, isAdvancing }`. An exact frame is never stale. */
    beginFrame(nextFrame) {
      if (nextFrame.lesion !== frame?.lesion) entries.clear();
      frame = nextFrame;
      hasCastThisFrame = false;
    },
    isInSight(target, distanceMm) {
      if (isDue(entries.get(target.id), distanceMm)) {
        const { position, nodeId } = frame.camera;
        const spheres = target.kind === 'lesion' ? undefined : frame.lesion?.spheres;
        const isPointInSight = (point) => hasLineOfSight(position, point, nodeId, spheres);
        // The next openings are named once any sight point is clear, and those beyond only when wholly in view.
        const { sightPoints, generation } = target;
        const isInSight =
          generation === 1 ? sightPoints.some(isPointInSight) : sightPoints.every(isPointInSight);
        entries.set(target.id, { position: [...position], isInSight });
        hasCastThisFrame = true;
      }
      return entries.get(target.id).isInSight;
    },
  };
}

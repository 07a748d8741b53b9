import { vec3 } from 'gl-matrix';

import { FIELD_OF_VIEW_DEG } from '../simulation/lens';
import { toRadians } from '../utils/math';

const CAMERA_FORWARD = [0, 0, -1];
// Covers the view, the cough's jolt and the motion of the wall.
const CONE_HALF_ANGLE = toRadians(FIELD_OF_VIEW_DEG / 2 + 5);
const CONE_COSINE = Math.cos(CONE_HALF_ANGLE);
const CONE_SINE = Math.sin(CONE_HALF_ANGLE);
const MARGIN_MM = 1;

/** Those of `chunks` whose bounding sphere is within the view's cone and the light's reach. */
export function cullChunks(chunks, { position, orientation }) {
  const [forwardX, forwardY, forwardZ] = vec3.transformQuat([0, 0, 0], CAMERA_FORWARD, orientation);
  return chunks.filter(({ center, radiusMm, reachMm }) => {
    const x = center[0] - position[0];
    const y = center[1] - position[1];
    const z = center[2] - position[2];
    const squaredDistance = x * x + y * y + z * z;
    if (squaredDistance > (reachMm + radiusMm) ** 2) return false;
    const aheadMm = x * forwardX + y * forwardY + z * forwardZ;
    const asideMm = Math.sqrt(Math.max(squaredDistance - aheadMm * aheadMm, 0));
    return asideMm * CONE_COSINE - aheadMm * CONE_SINE < radiusMm + MARGIN_MM;
  });
}

import { vec3 } from 'gl-matrix';

import { sampleRoute } from '../airway/centerline';
import { castRay, computeWallDistance, computeWallNormal } from '../airway/distanceField';
import { getNode } from '../airway/tree';
import { toRadians } from '../utils/math';
import { createRandom, drawBetween, drawItem } from '../utils/random';
import { MM_PER_CM } from '../utils/units';
import { createLesionShape, LESION_FORMS } from './lesionShape';

/** The lesion's height relative to the diameter of its bronchus. The rules allow 0.4. */
const PROTRUSION_RANGE = [0.35, 0.39];
/** Keeps the shape's random sequence apart from the sequence that draws the case. */
const SHAPE_SEED_MASK = 0x5bd1e995;
/** The height of the point at which the forceps are aimed. It is inside the body of every form. */
const AIM_HEIGHT_FRACTION = 0.6;
const MAX_WALL_DISTANCE_MM = 20;
const SURFACE_SAMPLE_COUNT = 96;
/** Samples lie just under the surface, so that a ray toward one on the outline still hits. */
const SAMPLE_INSET_MM = 0.02;
const MIN_SAMPLE_CLEARANCE_MM = 0.1;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

const lesionsByCaseSpec = new WeakMap();

/** Finds the point of the wall that `caseSpec` names, with the lumen's diameter there. */
function findWallSite({ lesionNodeId, lesionDepthCm, lesionOffsetDeg }) {
  const node = getNode(lesionNodeId);
  const depthMm = node.entranceDepthMm + lesionDepthCm * MM_PER_CM;
  const { position, tangent, up } = sampleRoute(node.id, depthMm);
  const offsetRad = toRadians(lesionOffsetDeg);
  const outward = vec3.scale([], up, Math.cos(offsetRad));
  vec3.scaleAndAdd(outward, outward, vec3.cross([], tangent, up), Math.sin(offsetRad));
  const nearWallMm = castRay(position, outward, MAX_WALL_DISTANCE_MM, node.id);
  const farWallMm = castRay(position, vec3.negate([], outward), MAX_WALL_DISTANCE_MM, node.id);
  const center = vec3.scaleAndAdd([], position, outward, nearWallMm);
  return {
    center,
    normal: computeWallNormal(center, node.id),
    tangent,
    depthMm,
    diameterMm: Math.min(nearWallMm + farWallMm, node.diameterMm),
  };
}

function placeSpheres(shape, site, heightMm) {
  const across = vec3.normalize([], vec3.cross([], site.normal, site.tangent));
  const along = vec3.cross([], across, site.normal);
  return shape.map(({ center: [x, y, z], radius }) => {
    const center = vec3.scaleAndAdd([], site.center, along, x * heightMm);
    vec3.scaleAndAdd(center, center, across, y * heightMm);
    vec3.scaleAndAdd(center, center, site.normal, z * heightMm);
    return { center, radiusMm: radius * heightMm };
  });
}

/** Returns evenly spread points of the lesion's outer surface that are not inside the wall. */
function sampleSurface(spheres, nodeId) {
  const [body] = spheres;
  const points = Array.from({ length: SURFACE_SAMPLE_COUNT }, (_, index) => {
    const z = 1 - (2 * index + 1) / SURFACE_SAMPLE_COUNT;
    const ringRadius = Math.sqrt(1 - z * z);
    const azimuthRad = index * GOLDEN_ANGLE_RAD;
    const direction = [ringRadius * Math.cos(azimuthRad), ringRadius * Math.sin(azimuthRad), z];
    const exitDistances = spheres.map(
      (sphere) => intersectSphere(body.center, direction, sphere)?.exitMm ?? 0,
    );
    return vec3.scaleAndAdd(
      [],
      body.center,
      direction,
      Math.max(...exitDistances) - SAMPLE_INSET_MM,
    );
  });
  return points.filter((point) => computeWallDistance(point, nodeId) >= MIN_SAMPLE_CLEARANCE_MM);
}

/** Returns the distances at which a ray with unit `direction` enters and leaves `sphere`, or null. */
export function intersectSphere(origin, direction, { center, radiusMm }) {
  const toCenter = vec3.subtract([0, 0, 0], center, origin);
  const alongMm = vec3.dot(toCenter, direction);
  const halfChordSquared = radiusMm ** 2 + alongMm ** 2 - vec3.squaredLength(toCenter);
  if (halfChordSquared < 0) return null;
  const halfChordMm = Math.sqrt(halfChordSquared);
  return { entryMm: alongMm - halfChordMm, exitMm: alongMm + halfChordMm };
}

function createLesion(caseSpec) {
  const random = createRandom(caseSpec.seed ^ SHAPE_SEED_MASK);
  const form = drawItem(random, LESION_FORMS);
  const site = findWallSite(caseSpec);
  const heightMm = site.diameterMm * drawBetween(random, ...PROTRUSION_RANGE);
  const shape = createLesionShape(random, form);
  const spheres = placeSpheres(shape, site, heightMm);
  const baseRadius = Math.max(
    ...shape.map(({ center: [x, y], radius }) => Math.hypot(x, y) + radius),
  );
  return {
    nodeId: caseSpec.lesionNodeId,
    seed: caseSpec.seed,
    form,
    center: site.center,
    normal: site.normal,
    depthMm: site.depthMm,
    heightMm,
    aimPoint: vec3.scaleAndAdd([], site.center, site.normal, AIM_HEIGHT_FRACTION * heightMm),
    radiusMm: baseRadius * heightMm,
    spheres,
    surfacePoints: sampleSurface(spheres, caseSpec.lesionNodeId),
  };
}

/** Returns the lesion of `caseSpec`. The same `caseSpec` object gives the same lesion object. */
export function getLesion(caseSpec) {
  if (!lesionsByCaseSpec.has(caseSpec)) lesionsByCaseSpec.set(caseSpec, createLesion(caseSpec));
  return lesionsByCaseSpec.get(caseSpec);
}

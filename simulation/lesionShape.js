import { vec3 } from 'gl-matrix';

import { drawBetween } from '../utils/random';

// Sizes are relative to the lesion's height. A body is a sphere whose top is at height 1; lobules
// are centred just inside its surface, `lobuleTiltRad` away from the top.
const FORMS = {
  polypoid: {
    bodyRadius: 0.72,
    lobuleCount: 4,
    lobuleRadius: [0.3, 0.42],
    lobuleTiltRad: [0.9, 1.5],
  },
  nodular: {
    bodyRadius: 0.9,
    lobuleCount: 7,
    lobuleRadius: [0.3, 0.46],
    lobuleTiltRad: [0.5, 1.4],
  },
  pale: { bodyRadius: 1.25, lobuleCount: 5, lobuleRadius: [0.4, 0.55], lobuleTiltRad: [0.6, 1.2] },
};
/** How far a lobule stands out of the body, relative to the lobule's radius. */
const LOBULE_PROMINENCE = [0.45, 0.8];
const LOBULE_AZIMUTH_JITTER = 0.3;

export const LESION_FORMS = Object.keys(FORMS);

function createLobule(random, form, body, index) {
  const radius = drawBetween(random, ...form.lobuleRadius);
  const tiltRad = drawBetween(random, ...form.lobuleTiltRad);
  const jitter = drawBetween(random, -LOBULE_AZIMUTH_JITTER, LOBULE_AZIMUTH_JITTER);
  const azimuthRad = (2 * Math.PI * (index + jitter)) / form.lobuleCount;
  const direction = [
    Math.sin(tiltRad) * Math.cos(azimuthRad),
    Math.sin(tiltRad) * Math.sin(azimuthRad),
    Math.cos(tiltRad),
  ];
  const distance = body.radius - radius * (1 - drawBetween(random, ...LOBULE_PROMINENCE));
  return { center: vec3.scaleAndAdd([], body.center, direction, distance), radius };
}

/**
 * Returns the spheres `{ center, radius }` of a lesion, body first, standing on the plane z = 0
 * with its highest point at z = 1.
 */
export function createLesionShape(random, formName) {
  const form = FORMS[formName];
  const body = { center: [0, 0, 1 - form.bodyRadius], radius: form.bodyRadius };
  const lobules = Array.from({ length: form.lobuleCount }, (_, index) =>
    createLobule(random, form, body, index),
  );
  const spheres = [body, ...lobules];
  const height = Math.max(...spheres.map(({ center, radius }) => center[2] + radius));
  return spheres.map(({ center, radius }) => ({
    center: vec3.scale([], center, 1 / height),
    radius: radius / height,
  }));
}

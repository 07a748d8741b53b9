import { vec3 } from 'gl-matrix';

import { drawBetween } from '../utils/random';

// The body is a sphere whose top is at height 1. Each lobule lies `lobuleTiltRad` from the top and
// stands out of the body by `lobuleProminence` of its own radius. Pairs are ranges to draw from.
const FORMS = {
  polypoid: {
    bodyRadius: 0.72,
    lobuleCount: 4,
    lobuleRadius: [0.42, 0.54],
    lobuleProminence: [0.2, 0.4],
    lobuleTiltRad: [0.8, 1.4],
  },
  nodular: {
    bodyRadius: 0.95,
    lobuleCount: 7,
    lobuleRadius: [0.32, 0.48],
    lobuleProminence: [0.45, 0.8],
    lobuleTiltRad: [0.5, 1.4],
  },
  pale: {
    bodyRadius: 1.3,
    lobuleCount: 5,
    lobuleRadius: [0.45, 0.6],
    lobuleProminence: [0.35, 0.65],
    lobuleTiltRad: [0.6, 1.2],
  },
};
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
  const distance = body.radius - radius * (1 - drawBetween(random, ...form.lobuleProminence));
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

// Automatic exposure. Reading pixels back would block the JavaScript thread, so the meter casts
// rays into the distance field instead, one a frame.
import { vec3 } from 'gl-matrix';

import { castRay } from '../airway/distanceField';
import { unprojectPoint } from '../simulation/lens';
import { clamp, lerp } from '../utils/math';

// The meter reads the image centre and a hexagon round it, in image coordinates.
const METER_RADIUS = 0.62;
const METER_STEP_RAD = 1.047;
const METER_POINTS = [
  [0, 0],
  ...[0, 1, 2, 3, 4, 5].map((index) => [
    METER_RADIUS * Math.cos(METER_STEP_RAD * index),
    METER_RADIUS * Math.sin(METER_STEP_RAD * index),
  ]),
];
const MIN_DISTANCE_MM = 0.8;
const MAX_DISTANCE_MM = 30;
const ADAPTATION_MS = 220;
// A frame this far from the previous one, in space or time, is metered afresh.
const CUT_DISTANCE_MM = 3;
const CUT_DURATION_MS = 250;

/** Returns a function from a frame to the wall distance that should appear at mid brightness. */
export function createExposureMeter() {
  const readings = METER_POINTS.map(() => 0);
  const previousPosition = [Infinity, 0, 0];
  let previousTimeMs = 0;
  let nextIndex = 0;
  let exposureDistanceMm = 0;

  function takeReading(index, { camera, lesion }) {
    const direction = unprojectPoint(camera, METER_POINTS[index][0], METER_POINTS[index][1]);
    const distanceMm = castRay(
      camera.position,
      direction,
      MAX_DISTANCE_MM,
      camera.nodeId,
      lesion?.spheres,
    );
    readings[index] = 1 / clamp(distanceMm, MIN_DISTANCE_MM, MAX_DISTANCE_MM);
  }

  return function measureExposure(frame) {
    const elapsedMs = frame.timeMs - previousTimeMs;
    const isCut =
      elapsedMs <= 0 ||
      elapsedMs > CUT_DURATION_MS ||
      vec3.distance(frame.camera.position, previousPosition) > CUT_DISTANCE_MM;
    if (isCut) METER_POINTS.forEach((_, index) => takeReading(index, frame));
    else takeReading(nextIndex, frame);
    nextIndex = (nextIndex + 1) % METER_POINTS.length;
    previousTimeMs = frame.timeMs;
    vec3.copy(previousPosition, frame.camera.position);

    const meteredMm = readings.length / readings.reduce((sum, reading) => sum + reading);
    exposureDistanceMm = lerp(
      exposureDistanceMm,
      meteredMm,
      isCut ? 1 : 1 - Math.exp(-elapsedMs / ADAPTATION_MS),
    );
    return exposureDistanceMm;
  };
}

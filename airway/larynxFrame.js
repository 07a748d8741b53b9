import { vec3 } from 'gl-matrix';

import { getModel } from './model';

/** Converts [right, anterior, caudal] about the glottis to airway coordinates. */
export function toAirwayPoint([rightMm, anteriorMm, caudalMm]) {
  const { origin, right, anterior, caudal } = getModel().larynxFrame;
  const point = vec3.scaleAndAdd([], origin, right, rightMm);
  vec3.scaleAndAdd(point, point, anterior, anteriorMm);
  return vec3.scaleAndAdd(point, point, caudal, caudalMm);
}

/** Converts airway coordinates to [right, anterior, caudal] about the glottis. */
export function toLarynxPoint(point) {
  const { origin, right, anterior, caudal } = getModel().larynxFrame;
  const offset = vec3.subtract([0, 0, 0], point, origin);
  return [vec3.dot(offset, right), vec3.dot(offset, anterior), vec3.dot(offset, caudal)];
}

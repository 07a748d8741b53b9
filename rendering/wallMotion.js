import { toLarynxPoint } from '../airway/larynxFrame';
import { lerp, smoothstep } from '../utils/math';

const BREATH_PERIOD_MS = 4200;
const BREATH_NARROWING = 0.3;
const COUGH_NARROWING = 1.5;
const INSPIRATORY_CORD_CLOSURE = 0.05;
const EXPIRATORY_CORD_CLOSURE = 0.55;
// The cords are fully open, as collision assumes, once the tip is this near the glottis.
const CORDS_OPEN_DISTANCE_MM = 3;
const CORDS_FREE_DISTANCE_MM = 12;

/** How far the lumen is narrowed and the cords are closed, both 0 at full inspiration. */
export function getWallMotion({ camera, timeMs, effects }) {
  const phase = (2 * Math.PI * timeMs) / BREATH_PERIOD_MS;
  // The skew makes inspiration shorter than expiration.
  const expiration = 0.5 - 0.5 * Math.cos(phase + 0.4 * (1 - Math.cos(phase)));
  const cough = effects.cough ?? 0;
  const breathClosure = lerp(INSPIRATORY_CORD_CLOSURE, EXPIRATORY_CORD_CLOSURE, expiration);
  const glottisDistanceMm = Math.abs(toLarynxPoint(camera.position)[2]);
  return {
    narrowing: BREATH_NARROWING * expiration + COUGH_NARROWING * cough,
    cordClosure:
      lerp(breathClosure, 1, cough) *
      smoothstep(CORDS_OPEN_DISTANCE_MM, CORDS_FREE_DISTANCE_MM, glottisDistanceMm),
  };
}

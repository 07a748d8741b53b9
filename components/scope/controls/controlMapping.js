import { MAX_ANGULATION_DEG } from '../../../simulation/scope';
import { clamp, toDegrees, wrapDegrees } from '../../../utils/math';

/** Finger travel from the detent to full angulation at sensitivity 1. */
const PAD_TRAVEL_PT = 120;
/** Finger travel on each side of neutral that leaves the tip straight. */
const PAD_DETENT_PT = 5;
/** The pad's gain at neutral, as a fraction of its mean gain. */
const PAD_NEUTRAL_GAIN = 0.36;
/** Within this distance of the ring's centre the gain falls to zero, as the bearing is unstable. */
const RING_STABLE_RADIUS_PT = 20;
/** Steering per drag across the whole view at sensitivity 1. */
export const VIEW_DRAG_DEG = { rotation: 180, angulation: 110 };
/** A guide's correction below this angle shows no arrow. */
const MIN_HINT_DEG = 6;

/** Maps a knob position in [-1, 1] to an angulation on a quadratic curve, finest at neutral. */
function computeAngulation(position) {
  const gain = PAD_NEUTRAL_GAIN + (1 - PAD_NEUTRAL_GAIN) * Math.abs(position);
  return MAX_ANGULATION_DEG * position * gain;
}

/** Returns the knob position in [-1, 1] for `angulationDeg`. */
export function computePadPosition(angulationDeg) {
  'worklet';
  const curvature = 1 - PAD_NEUTRAL_GAIN;
  const fraction = Math.min(Math.abs(angulationDeg) / MAX_ANGULATION_DEG, 1);
  const root = Math.sqrt(PAD_NEUTRAL_GAIN ** 2 + 4 * curvature * fraction);
  return (Math.sign(angulationDeg) * (root - PAD_NEUTRAL_GAIN)) / (2 * curvature);
}

/** Returns the finger travel from neutral, detent included, that gives `angulationDeg`. */
export function computePadTravel(angulationDeg) {
  const position = computePadPosition(angulationDeg);
  return position * PAD_TRAVEL_PT + Math.sign(position) * PAD_DETENT_PT;
}

/** Returns the angulation at `travelPt` from neutral. It is 0 throughout the detent. */
export function computePadAngulation(travelPt) {
  const travelBeyondDetentPt = travelPt - clamp(travelPt, -PAD_DETENT_PT, PAD_DETENT_PT);
  return computeAngulation(clamp(travelBeyondDetentPt / PAD_TRAVEL_PT, -1, 1));
}

/** Returns the clockwise angle between two touch points, given relative to the ring's centre. */
export function computeRingTurn(from, to) {
  const turnDeg = wrapDegrees(toDegrees(Math.atan2(to.y, to.x) - Math.atan2(from.y, from.x)));
  const radiusPt = Math.min(Math.hypot(from.x, from.y), Math.hypot(to.x, to.y));
  return turnDeg * Math.min(radiusPt / RING_STABLE_RADIUS_PT, 1) ** 2;
}

/** Reduces a guide's `steeringHint` to the sign (-1, 0 or 1) of each correction. */
export function getHintSigns(steeringHint) {
  const getSign = (deltaDeg = 0) => (Math.abs(deltaDeg) < MIN_HINT_DEG ? 0 : Math.sign(deltaDeg));
  return {
    rotationSign: getSign(steeringHint?.rotationDeltaDeg),
    angulationSign: getSign(steeringHint?.angulationDeltaDeg),
  };
}

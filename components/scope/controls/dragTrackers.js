import { wrapDegrees } from '../../../utils/math';
import { computePadAngulation, computePadTravel, computeRingTurn } from './controlMapping';

const NEUTRAL_TOLERANCE_DEG = 0.01;

const getNeutralSign = (angleDeg) =>
  Math.abs(angleDeg) < NEUTRAL_TOLERANCE_DEG ? 0 : Math.sign(angleDeg);

/** Turns finger travel on the pad into angulation deltas. Calls `onDetent` on reaching neutral. */
export function createPadTracker(channel, onDetent) {
  let travelPt = 0;
  return {
    begin() {
      travelPt = 0;
    },
    /** `deltaPt` is positive toward upward angulation. */
    move(deltaPt) {
      // Advancing straightens the tip, so the travel is derived again from the current angle.
      const { angulationDeg } = channel.getCommandedAngles();
      const sign = getNeutralSign(angulationDeg);
      const isInDetent = sign === 0 && computePadAngulation(travelPt) === 0;
      if (!isInDetent) travelPt = computePadTravel(angulationDeg * Math.abs(sign));
      travelPt += deltaPt;

      const nextAngulationDeg = computePadAngulation(travelPt);
      channel.angulate(nextAngulationDeg - angulationDeg);
      if (sign !== 0 && getNeutralSign(nextAngulationDeg) !== sign) onDetent();
    },
  };
}

/** Turns circular finger travel into rotation deltas. Calls `onDetent` on passing neutral. */
export function createRingTracker(channel, onDetent) {
  let previousPoint = null;
  return {
    /** `point` is relative to the ring's centre. */
    begin(point) {
      previousPoint = point;
    },
    move(point, sensitivity) {
      const deltaDeg = computeRingTurn(previousPoint, point) * sensitivity;
      const rotationDeg = wrapDegrees(channel.getCommandedAngles().rotationDeg);
      previousPoint = point;
      channel.rotate(deltaDeg);
      const sign = getNeutralSign(rotationDeg);
      if (sign !== 0 && getNeutralSign(rotationDeg + deltaDeg) !== sign) onDetent();
    },
  };
}

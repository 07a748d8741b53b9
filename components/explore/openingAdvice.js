import { vec3 } from 'gl-matrix';

import { getNode } from '../../airway/tree';
import { computeSteering } from '../../simulation/steeringAim';
import { getHintSigns } from '../scope/controls/controlMapping';

/** A tip that is lined up stays so up to this aiming error, so that the advice does not flicker. */
const MAX_ALIGNED_ERROR_DEG = 18;

const ALIGNED_ADVICE = { rotationDeltaDeg: 0, angulationDeltaDeg: 0, isAligned: true };

/** Returns `{ rotationDeltaDeg, angulationDeltaDeg, isAligned }` towards the opening of `nodeId`. */
export function computeOpeningAdvice(scope, nodeId, wasAligned) {
  const { center, radiusMm } = getNode(nodeId).opening;
  // Within one radius the bearing of the centre is unstable, and any aim leads inside.
  if (vec3.distance(scope.position, center) < radiusMm) return ALIGNED_ADVICE;

  const { errorDeg, ...steering } = computeSteering(scope, center, nodeId);
  const { rotationSign, angulationSign } = getHintSigns(steering);
  const isCentered = rotationSign === 0 && angulationSign === 0;
  if (isCentered || (wasAligned && errorDeg < MAX_ALIGNED_ERROR_DEG)) return ALIGNED_ADVICE;
  return { ...steering, isAligned: false };
}

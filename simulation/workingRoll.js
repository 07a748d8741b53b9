import { getRoute } from '../airway/tree';

/** The rotation used inside each of these bronchi and its descendants. It is 0 above them. */
const WORKING_ROLLS_DEG = { R_MAIN: 90, R_INTERMEDIUS: 45, L_MAIN: -90, L_LOWER: -45 };

/** Returns the rotation at which an operator works inside `nodeId`. */
export function getRollInside(nodeId) {
  const landmark = getRoute(nodeId).findLast(({ id }) => id in WORKING_ROLLS_DEG);
  return landmark ? WORKING_ROLLS_DEG[landmark.id] : 0;
}

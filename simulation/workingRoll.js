import { getRoute } from '../airway/tree';

/** The rotation used inside each of these bronchi and its descendants. It is 0 above them. */
const WORKING_ROLLS_DEG = { R_MAIN: 90, R_INTERMEDIUS: 45, L_MAIN: -90, L_LOWER: -45 };
/** The segments that are entered away from the working roll: B6 bending down, the others up. */
const ENTRY_ROLLS_DEG = {
  R_B2: 150,
  R_B3: -30,
  R_B4: 105,
  R_B5: -15,
  R_B6: 0,
  R_B7: -30,
  L_B1_2: -120,
  L_B3: 30,
  L_B6: 0,
};

/** Returns the rotation at which an operator works inside `nodeId`. */
export function getRollInside(nodeId) {
  const landmark = getRoute(nodeId).findLast(({ id }) => id in WORKING_ROLLS_DEG);
  return landmark ? WORKING_ROLLS_DEG[landmark.id] : 0;
}

/** Returns the rotation at which the standard technique enters `nodeId`. */
export function getEntryRoll(nodeId) {
  return ENTRY_ROLLS_DEG[nodeId] ?? getRollInside(nodeId);
}

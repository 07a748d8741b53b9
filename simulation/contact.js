const CONTACT_DISTANCE_MM = 0.5;
const REARM_DISTANCE_MM = 0.8;

/** Tells whether the wall stops a move that would change the clearance to `nextClearanceMm`. */
export function isBlockedByWall(scope, nextClearanceMm) {
  return nextClearanceMm <= CONTACT_DISTANCE_MM && nextClearanceMm <= scope.clearanceMm;
}

/** Marks the tip as touching. Returns true at the onset of a contact. */
export function registerContact(scope) {
  const hasContactOnset = scope.isContactArmed;
  scope.isTouching = true;
  scope.isContactArmed = false;
  return hasContactOnset;
}

/** Stores the tip's distance from the wall, and ends a contact at `REARM_DISTANCE_MM`. */
export function updateClearance(scope, clearanceMm) {
  scope.clearanceMm = clearanceMm;
  if (clearanceMm >= REARM_DISTANCE_MM) {
    scope.isTouching = false;
    scope.isContactArmed = true;
  }
}

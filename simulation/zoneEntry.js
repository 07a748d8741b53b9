import { vec3 } from 'gl-matrix';

import { getZoneRoot, isOnRoute, ZONES } from '../airway/tree';
import { isAnaesthetised } from './anaesthesia';
import { ANAESTHETISED_ENTRY_RISE, raiseCough, UNANAESTHETISED_ENTRY_RISE } from './cough';
import { recordEvent } from './events';

const REARM_DISTANCE_MM = 10;

function enterZone(session, zone) {
  const isFirst = !session.enteredZones.includes(zone);
  if (isFirst) session.enteredZones.push(zone);
  session.disarmedZones.push(zone);

  const isTreated = isAnaesthetised(session.anaesthesia, zone, session.elapsedMs);
  const rise = raiseCough(
    session,
    isTreated ? ANAESTHETISED_ENTRY_RISE : UNANAESTHETISED_ENTRY_RISE,
  );
  recordEvent(session, 'zoneEntry', { zone, isAnaesthetised: isTreated, isFirst, ...rise });
}

/** Measures along the route from an ancestor of `root`, and in a straight line from elsewhere. */
function measureDistanceOutside(scope, root) {
  return isOnRoute(scope.nodeId, root.id)
    ? root.entranceDepthMm - scope.depthMm
    : vec3.distance(scope.position, root.opening.center);
}

/**
 * Records an entry into each armed zone on the route to the tip. A zone stays disarmed while the
 * tip is in it or beyond it, so withdrawing into a zone is never an entry.
 */
export function updateZoneEntries(session) {
  const { scope, disarmedZones } = session;
  for (const zone of ZONES) {
    const root = getZoneRoot(zone);
    const disarmedIndex = disarmedZones.indexOf(zone);
    if (isOnRoute(root.id, scope.nodeId)) {
      if (disarmedIndex < 0) enterZone(session, zone);
    } else if (disarmedIndex >= 0 && measureDistanceOutside(scope, root) >= REARM_DISTANCE_MM) {
      disarmedZones.splice(disarmedIndex, 1);
    }
  }
}

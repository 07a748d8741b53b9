import { getNode, getZoneRoot, isOnRoute, ZONES } from '../airway/tree';

const SPRAY_RANGE_MM = 20;
export const UPPER_AIRWAY_ZONE = 'upper_airway';

/** Returns the depth that a spray must reach: the zone's branch point, or the trachea's glottis. */
function getSprayTargetDepthMm(zone) {
  const root = getZoneRoot(zone);
  return zone === 'trachea' ? root.entranceDepthMm : root.originDepthMm;
}

function isZoneInRange(scope, zone) {
  const root = getZoneRoot(zone);
  // Past a fork, only the branch that the tip is heading into leads to zones further down.
  const isAhead =
    root.parentId === scope.nodeId ||
    (isOnRoute(scope.nodeId, root.id) && isOnRoute(scope.routeNodeId, root.id));
  return isAhead && getSprayTargetDepthMm(zone) - scope.depthMm <= SPRAY_RANGE_MM;
}

/** Returns the zones that a spray would cover now, in the order of `ZONES`. */
export function getCoveredZones({ scope, isInsertionStarted }) {
  if (!isInsertionStarted) return [UPPER_AIRWAY_ZONE];
  const currentZone = getNode(scope.nodeId).anaesthesiaZone;
  return ZONES.filter((zone) => zone === currentZone || isZoneInRange(scope, zone));
}

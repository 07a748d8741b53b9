import { applySpray, isSprayExcessive, selectTargetZones } from './anaesthesia';
import { filterEvents } from './events';

/** Returns the event of each zone's first entry, in order. */
export function getFirstEntries(events) {
  return filterEvents(events, 'zoneEntry').filter((entry) => entry.isFirst);
}

/** Returns the spray events that were excessive, or whose target zones were never entered. */
export function findWastedSprays(events) {
  const enteredZones = getFirstEntries(events).map((entry) => entry.zone);
  const anaesthesia = {};
  const wastedSprays = [];
  for (const spray of filterEvents(events, 'spray')) {
    const targetZones = selectTargetZones(anaesthesia, spray.zones, spray.tMs);
    const isUnused = !targetZones.some((zone) => enteredZones.includes(zone));
    if (isUnused || isSprayExcessive(anaesthesia, spray.zones, spray.tMs)) wastedSprays.push(spray);
    applySpray(anaesthesia, spray);
  }
  return wastedSprays;
}

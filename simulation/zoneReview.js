import { ZONES } from '../airway/tree';
import { filterEvents } from './events';
import { MAX_SCORES, WASTED_SPRAY_PENALTY } from './scoring';
import { findWastedSprays, getFirstEntries } from './sprayWaste';

export function sumSprayMl(sprays) {
  return sprays.reduce((totalMl, spray) => totalMl + spray.ml, 0);
}

function getZoneStatus(events, entry) {
  if (!entry) return 'notEntered';
  if (entry.isAnaesthetised) return 'before';
  const laterSprays = filterEvents(events.slice(events.indexOf(entry)), 'spray');
  return laterSprays.some((spray) => spray.zones.includes(entry.zone)) ? 'late' : 'none';
}

/** Returns [{ zone, status, ml, wastedSprayCount, pointsLost }] for every zone. */
export function reviewZones(events) {
  const entries = getFirstEntries(events);
  const sprays = filterEvents(events, 'spray');
  const wastedSprays = findWastedSprays(events);
  const pointsPerZone = MAX_SCORES.anaesthesiaScore / Math.max(1, entries.length);
  // The sub-score stops at 0, so waste costs no more than the points that were earned.
  let remainingPoints = pointsPerZone * entries.filter((entry) => entry.isAnaesthetised).length;

  return ZONES.map((zone) => {
    const entry = entries.find((candidate) => candidate.zone === zone);
    const wastedSprayCount = wastedSprays.filter((spray) => spray.zone === zone).length;
    const wastePoints = Math.min(wastedSprayCount * WASTED_SPRAY_PENALTY, remainingPoints);
    remainingPoints -= wastePoints;
    const entryPoints = entry && !entry.isAnaesthetised ? pointsPerZone : 0;
    return {
      zone,
      status: getZoneStatus(events, entry),
      ml: sumSprayMl(sprays.filter((spray) => spray.zones.includes(zone))),
      wastedSprayCount,
      pointsLost: Math.round((entryPoints + wastePoints) * 10) / 10,
    };
  });
}

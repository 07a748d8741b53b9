export const SPRAY_ML = 1;
const ANAESTHESIA_DURATION_MS = 600000;
const MAX_ZONE_ML = 3;

// `anaesthesia` maps each sprayed zone to { ml, lastSprayMs }.

export function isAnaesthetised(anaesthesia, zone, timeMs) {
  return zone in anaesthesia && timeMs - anaesthesia[zone].lastSprayMs < ANAESTHESIA_DURATION_MS;
}

function getZoneMl(anaesthesia, zone) {
  return anaesthesia[zone]?.ml ?? 0;
}

/** Returns the zones that a spray is for: those that need it, or else all that it covers. */
export function selectTargetZones(anaesthesia, coveredZones, timeMs) {
  const untreatedZones = coveredZones.filter((zone) => !isAnaesthetised(anaesthesia, zone, timeMs));
  return untreatedZones.length > 0 ? untreatedZones : coveredZones;
}

/** Returns whether every target of a spray over `coveredZones` already has the maximum volume. */
export function isSprayExcessive(anaesthesia, coveredZones, timeMs) {
  return selectTargetZones(anaesthesia, coveredZones, timeMs).every(
    (zone) => getZoneMl(anaesthesia, zone) >= MAX_ZONE_ML,
  );
}

export function applySpray(anaesthesia, { zones, ml, tMs }) {
  for (const zone of zones) {
    anaesthesia[zone] = { ml: getZoneMl(anaesthesia, zone) + ml, lastSprayMs: tMs };
  }
}

import { countSegments } from '../airway/tree';
import { toWholeSeconds } from '../utils/units';
import { getCoughLevel } from './cough';
import { isDesaturated } from './oxygenSaturation';
import { canGiveDose, roundSedationLevel } from './sedation';
import { getCoveredZones } from './sprayCoverage';
import { canSkipTime } from './tools';

const internedZoneLists = new Map();

/** Returns the same array for equal lists, so that readouts can be compared shallowly. */
function internZoneList(zones) {
  const key = zones.join();
  if (!internedZoneLists.has(key)) internedZoneLists.set(key, zones);
  return internedZoneLists.get(key);
}

/** Returns everything that the Procedure screen displays, rounded as it is displayed. */
export function getReadouts(session) {
  const { nodeId } = session.scope;
  return {
    elapsedSeconds: toWholeSeconds(session.elapsedMs),
    contactCount: session.contactCount,
    cough: getCoughLevel(session.cough),
    sedationGauge: session.sedation.gauge,
    sedationLevel: roundSedationLevel(session.sedationLevel),
    spo2: session.oxygen.spo2,
    state: session.state,
    nodeId,
    isNodeNameKnown: session.labelsOn || session.confirmedNodeIds.includes(nodeId),
    visitedSegmentCount: countSegments(session.visitedNodeIds),
    midazolamMgTotal: session.midazolamMgTotal,
    isInsertionStarted: session.isInsertionStarted,
    sprayZones: internZoneList(getCoveredZones(session)),
    canDose: canGiveDose(session.sedation),
    canBiopsy: session.aim.isInReach,
    biopsyCue: session.aim.cue,
    canWait: canSkipTime(session),
    isAdvanceBlocked: isDesaturated(session.oxygen),
  };
}

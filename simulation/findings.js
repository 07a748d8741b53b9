import { countSegments, getNode, SEGMENT_TOTAL } from '../airway/tree';
import { filterEvents, findEvent } from './events';
import { getUnaffectedSide } from './inspection';
import { BASELINE_SPO2, SAFE_SPO2 } from './oxygenSaturation';
import { getMissedSegmentIds, isFullExam } from './run';
import { WASTED_SPRAY_PENALTY } from './scoring';
import { findWastedSprays } from './sprayWaste';

const FREQUENT_CONTACT_COUNT = 5;
/** With more bronchi unseen than this, the exam was ended early rather than short of a few. */
const MAX_MISSED_SEGMENT_COUNT = 3;
/** An inspection is orderly when this fraction of its moves go to the next segment. */
const ORDERLY_MOVE_FRACTION = 0.7;
const MIN_MOVE_COUNT_TO_JUDGE_ORDER = 5;
const SLOW_EXAM_MS = 600000;

/** `nodeId` is the site with the most contacts, or null when several share the highest count. */
function describeContacts({ events, contactCount }) {
  const counts = new Map();
  for (const { nodeId } of filterEvents(events, 'contact')) {
    counts.set(nodeId, (counts.get(nodeId) ?? 0) + 1);
  }
  const maxCount = Math.max(...counts.values());
  const leadingIds = [...counts.keys()].filter((nodeId) => counts.get(nodeId) === maxCount);
  return { count: contactCount, nodeId: leadingIds.length === 1 ? leadingIds[0] : null };
}

function describeMisses({ events, biopsySuccess }, missReason) {
  const misses = biopsySuccess ? [] : filterEvents(events, 'biopsy');
  return misses[misses.length - 1]?.missReason === missReason && { count: misses.length };
}

// Each detector takes the run and its { zones, inspection }, and returns the finding's params, or
// a falsy value when it does not apply. The order is the priority: safety, completeness, technique.
const DETECTORS = {
  oversedation: ({ minSpO2 }) => minSpO2 < SAFE_SPO2 && { minSpO2 },
  deepSedation: ({ minSpO2 }) => minSpO2 >= SAFE_SPO2 && minSpO2 < BASELINE_SPO2 && { minSpO2 },
  noSedation: (run) => findEvent(run.events, 'insertion') && run.midazolamMgTotal === 0 && {},
  insertedBeforeSedation: (run) =>
    findEvent(run.events, 'insertion')?.isSedated === false && run.midazolamMgTotal > 0 && {},
  severeCough: ({ events, peakCough }) =>
    findEvent(events, 'pushBack') && {
      peakCough,
      expulsionCount: filterEvents(events, 'expulsion').length,
    },
  unsprayedZones: (run, review) => {
    const zones = review.zones
      .filter(({ status }) => status === 'late' || status === 'none')
      .map(({ zone }) => zone);
    return zones.length > 0 && { zones, count: zones.length };
  },
  frequentContacts: (run) => run.contactCount >= FREQUENT_CONTACT_COUNT && describeContacts(run),
  endedEarly: (run) =>
    getMissedSegmentIds(run).length > MAX_MISSED_SEGMENT_COUNT && {
      visitedCount: countSegments(run.visitedNodeIds),
      total: SEGMENT_TOTAL,
    },
  missedSegments: (run) => {
    const nodeIds = getMissedSegmentIds(run);
    const count = nodeIds.length;
    return count > 0 && count <= MAX_MISSED_SEGMENT_COUNT && { nodeIds, count };
  },
  lesionNotFound: (run) =>
    !findEvent(run.events, 'lesionFound') && { nodeId: run.case.lesionNodeId },
  noBiopsy: (run) =>
    findEvent(run.events, 'lesionFound') &&
    !findEvent(run.events, 'biopsy') && { nodeId: run.case.lesionNodeId },
  biopsyTooFar: (run) => describeMisses(run, 'distance'),
  biopsyOffTarget: (run) => describeMisses(run, 'aim'),
  wastedSpray: ({ events }) => {
    const count = findWastedSprays(events).length;
    return count > 0 && { count, points: count * WASTED_SPRAY_PENALTY };
  },
  affectedSideFirst: (run, { inspection: { order } }) => {
    const side = getUnaffectedSide(run.case);
    return order.length > 0 && getNode(order[0].nodeId).side !== side && { side };
  },
  unorderedInspection: (run, { inspection }) => {
    const { order, structuredProgress, structuredProgressMax: maximum } = inspection;
    const moveCount = Math.min(order.length - 1, maximum);
    return (
      moveCount >= MIN_MOVE_COUNT_TO_JUDGE_ORDER &&
      structuredProgress < ORDERLY_MOVE_FRACTION * moveCount && { structuredProgress, maximum }
    );
  },
  fewContacts: (run) =>
    run.contactCount > 0 && run.contactCount < FREQUENT_CONTACT_COUNT && describeContacts(run),
  slowExam: (run) =>
    isFullExam(run) && run.elapsedMs > SLOW_EXAM_MS && { elapsedMs: run.elapsedMs },
};

export const FINDING_IDS = Object.keys(DETECTORS);

/** Returns [{ id, params }] for everything that could improve, most important first. */
export function detectFindings(run, review) {
  return FINDING_IDS.map((id) => ({ id, params: DETECTORS[id](run, review) })).filter(
    ({ params }) => params,
  );
}

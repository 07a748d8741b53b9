import { countSegments, getNode, getSegments, isSegment } from '../airway/tree';
import { filterEvents, findEvent } from './events';

const LUNG_COUNT = 2;

function isNextSegment(previousId, nodeId) {
  const segments = getSegments();
  const previous = getNode(previousId);
  const next = segments[segments.indexOf(previous) + 1];
  return next?.id === nodeId && next.side === previous.side;
}

/** Returns the order of the first visits to the segments, and the measures of an inspection. */
export function measureInspection({ events, elapsedMs, visitedNodeIds }) {
  const insertionMs = findEvent(events, 'insertion')?.tMs ?? 0;
  const visits = filterEvents(events, 'visit').filter((visit) => isSegment(visit.nodeId));
  const order = visits.map(({ nodeId, tMs }, index) => ({
    nodeId,
    tMs,
    durationMs: tMs - (index === 0 ? insertionMs : visits[index - 1].tMs),
  }));
  const segmentCount = countSegments(visitedNodeIds);
  return {
    order,
    structuredProgress: order.filter(
      (visit, index) => index > 0 && isNextSegment(order[index - 1].nodeId, visit.nodeId),
    ).length,
    structuredProgressMax: getSegments().length - LUNG_COUNT,
    meanSegmentMs: segmentCount === 0 ? null : Math.round((elapsedMs - insertionMs) / segmentCount),
  };
}

export function getAffectedSide(caseSpec) {
  return getNode(caseSpec.lesionNodeId).side;
}

export function getUnaffectedSide(caseSpec) {
  return getAffectedSide(caseSpec) === 'R' ? 'L' : 'R';
}

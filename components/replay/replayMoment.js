import { countSegments } from '../../airway/tree';
import { filterEvents } from '../../simulation/events';
import { getTimelineEvents } from '../run/timelineEvents';

/** Returns what the first `eventCount` of `events` amount to. */
export function summarizeEvents(events, eventCount) {
  const pastEvents = events.slice(0, eventCount);
  const visitedNodeIds = filterEvents(pastEvents, 'visit').map(({ nodeId }) => nodeId);
  return {
    visitedNodeIds,
    visitedSegmentCount: countSegments(visitedNodeIds),
    contactCount: filterEvents(pastEvents, 'contact').length,
    latestEvent: getTimelineEvents(pastEvents).pop() ?? null,
  };
}

/** Returns how many of the ordered `events` happened at or before `timeMs`. */
export function countEventsUntil(events, timeMs) {
  const futureIndex = events.findIndex(({ tMs }) => tMs > timeMs);
  return futureIndex === -1 ? events.length : futureIndex;
}

import { getNode, getRoute } from '../airway/tree';
import { recordEvent } from './events';

const VISIT_DEPTH_MM = 3;
const CONFIRMATION_DURATION_MS = 2000;

// Both lists of ids are replaced on change, so that a consumer can compare them by identity.

/** Marks the tip's node as visited, with any ancestor too short to have been marked on the way. */
export function updateVisits(session) {
  const { nodeId, depthMm } = session.scope;
  if (session.visitedNodeIds.includes(nodeId)) return;
  if (depthMm < getNode(nodeId).entranceDepthMm + VISIT_DEPTH_MM) return;
  for (const { id } of getRoute(nodeId)) {
    if (session.visitedNodeIds.includes(id)) continue;
    session.visitedNodeIds = [...session.visitedNodeIds, id];
    recordEvent(session, 'visit', { nodeId: id });
  }
}

/** Adds `durationMs` to the time in the tip's node, and confirms a visited node at the threshold. */
export function updateConfirmation(session, durationMs) {
  const { nodeId } = session.scope;
  if (session.confirmedNodeIds.includes(nodeId)) return;
  const dwellMs = (session.dwellMsByNodeId[nodeId] ?? 0) + durationMs;
  session.dwellMsByNodeId[nodeId] = dwellMs;
  if (dwellMs >= CONFIRMATION_DURATION_MS && session.visitedNodeIds.includes(nodeId)) {
    session.confirmedNodeIds = [...session.confirmedNodeIds, nodeId];
  }
}

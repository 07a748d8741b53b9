import { projectOnRoute } from './centerline';
import { lastLumenQuery, measureLumen } from './lumen';
import { getNode } from './tree';

/**
 * Finds where `point` is, given a node next to it. `routeNodeId` owns the nearest centerline and
 * may be a branch whose entrance is still ahead; `nodeId` is the last node entered.
 */
export function locatePoint(point, nearNodeId) {
  measureLumen(point, getNode(nearNodeId).neighborTubes, false);
  let routeNode = lastLumenQuery.deepestTube.node;
  const depthMm = projectOnRoute(routeNode.id, point);
  while (routeNode.parent && depthMm < routeNode.startDepthMm) routeNode = routeNode.parent;
  let node = routeNode;
  while (node.parent && depthMm < node.entranceDepthMm) node = node.parent;
  return { nodeId: node.id, routeNodeId: routeNode.id, depthMm };
}

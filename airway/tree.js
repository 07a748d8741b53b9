import { DOUBLE_SEGMENT_ID, LOBAR_IDS, SEGMENT_IDS } from './anatomy';
import { getModel } from './model';

export { SIDES, ZONES } from './anatomy';

const LOBE_GROUPS_BY_ZONE = {
  R_upper: 'upper',
  L_upper: 'upper',
  R_middle: 'middle',
  R_lower: 'lower',
  L_lower: 'lower',
};

export function getNode(nodeId) {
  const node = getModel().nodesById.get(nodeId);
  if (!node) throw new Error(`Unknown airway nodeId ${nodeId}`);
  return node;
}

export const hasNode = (nodeId) => getModel().nodesById.has(nodeId);

/** Every node, depth first from the pharynx. */
export const getNodes = () => getModel().nodes;

/** The 18 segmental bronchi in inspection order. */
export const getSegments = () => SEGMENT_IDS.map(getNode);

export const getLobarNodes = () => LOBAR_IDS.map(getNode);

/** The nodes from the pharynx to `nodeId`, both included. */
export const getRoute = (nodeId) => getNode(nodeId).route;

/** Whether `ancestorId` is `nodeId` or lies on the route to it. */
export const isOnRoute = (ancestorId, nodeId) => getRoute(nodeId).includes(getNode(ancestorId));

/** Whether `nodeId` is in one of the lungs, that is, beyond the carina. */
export const isBronchus = (nodeId) => getNode(nodeId).side !== 'C';

export const isSegment = (nodeId) => getNode(nodeId).level === 'segmental';

/** Whether `node` only continues its parent, under the same name. */
export const isContinuation = (node) => node.labelEn === node.parent?.labelEn;

/** Whether `nodeId` is one of the nodes that the distance field evaluates round `centerNodeId`. */
export const isNeighbor = (centerNodeId, nodeId) =>
  getNode(centerNodeId).neighbors.includes(getNode(nodeId));

export function getNodeLabel(nodeId, language) {
  const { labelJa, labelEn } = getNode(nodeId);
  return language === 'ja' ? labelJa : labelEn;
}

/** The number of lung segments that the segmental bronchi among `nodeIds` supply. */
export function countSegments(nodeIds) {
  const bronchusCount = SEGMENT_IDS.filter((id) => nodeIds.includes(id)).length;
  return bronchusCount + (nodeIds.includes(DOUBLE_SEGMENT_ID) ? 1 : 0);
}

export const SEGMENT_TOTAL = countSegments(SEGMENT_IDS);

/** The node through which `zone` is entered. */
export const getZoneRoot = (zone) => getNodes().find((node) => node.anaesthesiaZone === zone);

/** The colour group of a node. The lingula is grouped with the middle lobe, its equivalent. */
export function getLobeGroup(nodeId) {
  if (isOnRoute('L_LINGULA', nodeId)) return 'middle';
  return LOBE_GROUPS_BY_ZONE[getNode(nodeId).anaesthesiaZone] ?? 'central';
}

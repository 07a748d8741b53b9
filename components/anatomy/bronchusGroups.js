import { getLobeGroup, getNodes, isContinuation } from '../../airway/tree';

export const LOBE_GROUPS = ['central', 'upper', 'middle', 'lower'];
export const CENTRAL_NODE_IDS = ['LARYNX', 'TRACHEA', 'CARINA'];

/** Returns the named bronchi of one side and lobe group, proximal first. */
export function getGroupNodes(side, lobeGroup) {
  return getNodes().filter(
    (node) => node.side === side && getLobeGroup(node.id) === lobeGroup && !isContinuation(node),
  );
}

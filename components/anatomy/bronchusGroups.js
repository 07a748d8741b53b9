import { getLobeGroup, getNodes } from '../../airway/tree';

export const SIDES = ['R', 'L'];
export const LOBE_GROUPS = ['central', 'upper', 'middle', 'lower'];
export const CENTRAL_NODE_IDS = ['LARYNX', 'TRACHEA', 'CARINA'];

/** Whether `node` only continues its parent, under the same name. */
export function isContinuation(node) {
  return node.labelEn === node.parent?.labelEn;
}

/** Returns the named bronchi of one side and lobe group, proximal first. */
export function getGroupNodes(side, lobeGroup) {
  return getNodes().filter(
    (node) => node.side === side && getLobeGroup(node.id) === lobeGroup && !isContinuation(node),
  );
}

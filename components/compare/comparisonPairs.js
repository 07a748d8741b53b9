import { getLobeGroup, getSegments } from '../../airway/tree';

/**
 * For each lobe group: the two equivalent bronchi, each shown at the branch point where the opening
 * of `viewNodeId` is seen, and the keys of the differences between them.
 */
export const GROUP_PAIRS = {
  central: {
    R: { nodeId: 'R_MAIN', viewNodeId: 'R_UPPER' },
    L: { nodeId: 'L_MAIN', viewNodeId: 'L_UPPER' },
    differenceKeys: ['mainBronchi', 'intermedius'],
  },
  upper: {
    R: { nodeId: 'R_UPPER', viewNodeId: 'R_B1' },
    L: { nodeId: 'L_UPPER_DIVISION', viewNodeId: 'L_B1_2' },
    differenceKeys: ['upperLobe'],
  },
  middle: {
    R: { nodeId: 'R_MIDDLE', viewNodeId: 'R_B4' },
    L: { nodeId: 'L_LINGULA', viewNodeId: 'L_B4' },
    differenceKeys: ['lingula'],
  },
  lower: {
    R: { nodeId: 'R_BASAL', viewNodeId: 'R_B7' },
    L: { nodeId: 'L_BASAL', viewNodeId: 'L_B8' },
    differenceKeys: ['medialBasal'],
  },
};

/** Right and left segmental bronchi that supply equivalent segments. Right B7 has no equivalent. */
const SEGMENT_PAIRS = [
  ['R_B1', 'L_B1_2'],
  ['R_B2', 'L_B1_2'],
  ...['B3', 'B4', 'B5', 'B6', 'B8', 'B9', 'B10'].map((name) => [`R_${name}`, `L_${name}`]),
];

export function getGroupPair(lobeGroup) {
  return { lobeGroup, ...GROUP_PAIRS[lobeGroup] };
}

/** Returns the pair of a segmental bronchus and its equivalent, or else that of the node's group. */
export function findPair(nodeId) {
  const groupPair = getGroupPair(getLobeGroup(nodeId));
  const segmentIds = SEGMENT_PAIRS.find((nodeIds) => nodeIds.includes(nodeId));
  if (!segmentIds) return groupPair;
  const [R, L] = segmentIds.map((id) => ({ nodeId: id, viewNodeId: id }));
  return { ...groupPair, R, L };
}

/** Counts the segmental bronchi of `side`, in one `lobeGroup` if that is given. */
export function countBronchi(side, lobeGroup) {
  return getSegments().filter(
    (node) => node.side === side && (!lobeGroup || getLobeGroup(node.id) === lobeGroup),
  ).length;
}

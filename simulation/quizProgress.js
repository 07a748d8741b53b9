import { getNodes } from '../airway/tree';

/** Consecutive correct answers after which a bronchus counts as known. */
const KNOWN_STREAK = 2;

/** Trunks that exist only to order the basal segments. Learners are not asked to name them. */
const UNASKED_NODE_IDS = ['R_BASAL_DISTAL', 'R_B9_10', 'L_B9_10'];

/** Returns the ids of the bronchi that a round can ask about. `side` is 'R', 'L' or 'both'. */
export function getQuizNodeIds(side) {
  const sides = side === 'both' ? ['R', 'L'] : [side];
  return getNodes()
    .filter((node) => sides.includes(node.side) && !UNASKED_NODE_IDS.includes(node.id))
    .map((node) => node.id);
}

/** Classifies one node's progress record: 'new', 'missed' (last answer wrong), 'learning' or 'known'. */
export function getMastery(record) {
  if (!record) return 'new';
  if (record.streak === 0) return 'missed';
  return record.streak >= KNOWN_STREAK ? 'known' : 'learning';
}

/** Groups the ids of the quiz nodes of `side` by mastery. */
export function groupByMastery(progress, side) {
  const groups = { known: [], learning: [], missed: [], new: [] };
  for (const nodeId of getQuizNodeIds(side)) groups[getMastery(progress[nodeId])].push(nodeId);
  return groups;
}

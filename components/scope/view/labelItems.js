import {
  getLabelTargets,
  getLesionTarget,
  getOpeningTarget,
} from '../../../rendering/labels/labelTargets';
import { getLabelStyle, measureLabel, wrapName } from './labelMetrics';

function getTextKey({ id, kind }) {
  if (kind === 'opening') return `anatomy.nodes.${id}.short`;
  return `scope.labels.${kind === 'landmark' ? id : kind}`;
}

/**
 * Returns what the label tracker should follow for a tip in `nodeId`, in order of priority:
 * `{ target, text, size, hasRing, isVisited }`, with null `text` and `size` for an unnamed ring.
 */
export function createLabelItems(
  { nodeId, viewSize, labelMode, knownNodeIds, visitedNodeIds, highlightedNodeId, markedLesion },
  t,
) {
  const labelStyle = getLabelStyle(viewSize);
  const targets = getLabelTargets(nodeId);
  const highlighted = highlightedNodeId ? getOpeningTarget(highlightedNodeId) : null;

  const isNamed = ({ id }) =>
    targets.some((target) => target.id === id) &&
    (labelMode === 'all' || (labelMode === 'known' && knownNodeIds.includes(id)));

  function createItem(target, hasName, hasRing) {
    const text = hasName ? wrapName(t(getTextKey(target)), viewSize) : null;
    const isVisited = target.isSegment && visitedNodeIds.includes(target.id);
    const size = text && measureLabel(text, labelStyle, isVisited);
    return { target, text, size, hasRing, isVisited };
  }

  const namedTargets = targets.filter((target) => target.id !== highlighted?.id && isNamed(target));
  return [
    ...(highlighted ? [createItem(highlighted, isNamed(highlighted), true)] : []),
    ...(markedLesion ? [createItem(getLesionTarget(markedLesion), true, true)] : []),
    ...namedTargets.map((target) => createItem(target, true, false)),
  ];
}

import { typography } from '../../../constants/theme';
import {
  getLabelTargets,
  getLesionTarget,
  getOpeningTarget,
} from '../../../rendering/labels/labelTargets';
import { estimateTextWidth } from '../textWidth';

const LABEL_STYLES = [
  { minViewSize: 560, variant: 'label', paddingX: 10, paddingY: 4, iconSize: 16 },
  { minViewSize: 290, variant: 'captionBold', paddingX: 7, paddingY: 3, iconSize: 14 },
  { minViewSize: 0, variant: 'microBold', paddingX: 4, paddingY: 2, iconSize: 12 },
];

/** Returns the type and padding of labels in a view of `viewSize` points. */
export function getLabelStyle(viewSize) {
  return LABEL_STYLES.find(({ minViewSize }) => viewSize >= minViewSize);
}

export function measureLabel(text, { variant, paddingX, paddingY, iconSize }, hasIcon) {
  const { fontSize, lineHeight } = typography[variant];
  return {
    width: estimateTextWidth(text, fontSize, 'bold') + 2 * paddingX + (hasIcon ? iconSize : 0),
    height: lineHeight + 2 * paddingY,
  };
}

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
    const text = hasName ? t(getTextKey(target)) : null;
    const isVisited = target.isSegment && visitedNodeIds.includes(target.id);
    const size = text && measureLabel(text, labelStyle, isVisited);
    return { target, text, size, hasRing, isVisited };
  }

  const namedTargets = targets.filter((target) => target.id !== highlighted?.id && isNamed(target));
  return [
    ...(highlighted ? [createItem(highlighted, isNamed(highlighted), true)] : []),
    ...namedTargets.map((target) => createItem(target, true, false)),
    ...(markedLesion ? [createItem(getLesionTarget(markedLesion), true, true)] : []),
  ];
}

import { MIN_TOUCH_TARGET, spacing, typography } from '../../../constants/theme';
import { clamp } from '../../../utils/math';
import { splitRows } from './rectangles';

const MAX_TOOL_HEIGHT = 88;
/** The icon, the label and the padding. */
const UNCAPTIONED_CONTENT_HEIGHT = 34;
const MIN_GAP = 3;

function getMinHeight({ captionLineCount = 0 }) {
  const captionHeight = captionLineCount * typography.micro.lineHeight;
  return Math.max(UNCAPTIONED_CONTENT_HEIGHT + captionHeight, MIN_TOUCH_TARGET);
}

/**
 * Returns one rectangle per tool, stacked from the bottom of `rail`. Each has room for its
 * `captionLineCount`, so that a changing caption never moves a button or displaces its icon.
 */
export function computeToolFrames(rail, tools) {
  const gapCount = tools.length - 1;
  const minHeights = tools.map(getMinHeight);
  const height = Math.min(rail.height, tools.length * MAX_TOOL_HEIGHT + gapCount * spacing.sm);
  const spareHeight = minHeights.reduce((rest, minHeight) => rest - minHeight, height);
  const gap = clamp(Math.floor(spareHeight / (gapCount + tools.length)), MIN_GAP, spacing.sm);
  const extraHeight = (spareHeight - gapCount * gap) / tools.length;
  return splitRows(
    { ...rail, top: rail.top + rail.height - height, height },
    minHeights.map((minHeight) => minHeight + extraHeight),
    gap,
  );
}

import { MIN_TOUCH_TARGET, spacing } from '../../../constants/theme';
import { splitRows } from './rectangles';

const MAX_TOOL_HEIGHT = 96;
const CAPTIONED_TOOL_WEIGHT = 3;
const MIN_HEIGHT_PER_TOOL_FOR_WIDE_GAP = 58;

/**
 * Returns one rectangle per tool, stacked from the bottom of `rail`. Tools with a `caption` key get
 * more of the spare height, so that a changing caption never moves a button.
 */
export function computeToolFrames(rail, tools) {
  const hasWideGap = rail.height / tools.length >= MIN_HEIGHT_PER_TOOL_FOR_WIDE_GAP;
  const gap = hasWideGap ? spacing.sm : spacing.xs;
  const gapsHeight = gap * (tools.length - 1);
  const height = Math.min(rail.height, tools.length * MAX_TOOL_HEIGHT + gapsHeight);
  const spareHeight = height - gapsHeight - tools.length * MIN_TOUCH_TARGET;

  const weights = tools.map((tool) => ('caption' in tool ? CAPTIONED_TOOL_WEIGHT : 1));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return splitRows(
    { ...rail, top: rail.top + rail.height - height, height },
    weights.map((weight) => MIN_TOUCH_TARGET + (spareHeight * weight) / totalWeight),
    gap,
  );
}

import { spacing } from '../../../constants/theme';
import { classifyWindow } from '../../ui/classifyWindow';
import { layOutLandscapePhone, layOutLandscapeTablet } from './landscapeLayouts';
import { layOutPanel } from './panelLayout';
import { layOutPhone, layOutShortPhone, layOutTablet } from './portraitLayouts';
import { insetRectangle } from './rectangles';

const MARGINS = { compact: spacing.xs, phone: spacing.sm, tablet: spacing.lg };

function chooseLayout(area, { isLandscape, isTablet }, hasTools) {
  if (isLandscape) return (isTablet ? layOutLandscapeTablet : layOutLandscapePhone)(area, hasTools);
  if (isTablet) return layOutTablet(area, hasTools);
  const tall = layOutPhone(area, hasTools);
  const short = layOutShortPhone(area, hasTools);
  return short.view.width > tall.view.width ? short : tall;
}

/**
 * Lays out a scope screen in a window of `width` by `height` points with safe-area `insets`.
 * Returns the flags of `classifyWindow` and the rectangles `header`, `view`, `status`,
 * `map`, `pad`, `ring`, `advance`, `withdraw` and `rail` (null without tools). With `hasPanel`,
 * `panel` is the area that replaces everything but the header and the view.
 */
export function computeScopeLayout({ width, height, insets, hasTools, hasPanel = false }) {
  const traits = classifyWindow(width, height);
  const phoneMargin = traits.isCompact ? MARGINS.compact : MARGINS.phone;
  const margin = traits.isTablet ? MARGINS.tablet : phoneMargin;
  // A notch or home indicator inset already separates the content from the edge.
  const area = insetRectangle(
    { left: 0, top: 0, width, height },
    {
      left: Math.max(insets.left, margin),
      right: Math.max(insets.right, margin),
      top: Math.max(insets.top + margin / 2, margin),
      bottom: Math.max(insets.bottom, margin),
    },
  );
  const layout = chooseLayout(area, traits, hasTools);
  return { ...traits, ...layout, ...(hasPanel && layOutPanel(area, layout, traits)) };
}

import { useWindowDimensions } from 'react-native';

import useScopeLayout from './useScopeLayout';

const STACKED_MAX_WIDTH = 280;
const NARROW_MAX_WIDTH = 140;
const WIDE_LINE_COUNT = 2;
const STACKED_LINE_COUNT = 7;

/** Returns the arrangement and the text props that fit the status slot of `ScopeLayout`. */
export default function useStatusStyle() {
  const { isTablet, isCompact, isLandscape, status } = useScopeLayout();
  const { fontScale } = useWindowDimensions();
  const isStacked = status.width < STACKED_MAX_WIDTH;
  const phoneHeadingVariant = isCompact || isStacked ? 'label' : 'heading';
  const tabletHeadingVariant = isLandscape ? 'heading' : 'title';
  const phoneMessageVariant = status.width < NARROW_MAX_WIDTH ? 'micro' : 'caption';
  return {
    width: status.width,
    isStacked,
    headingVariant: isTablet ? tabletHeadingVariant : phoneHeadingVariant,
    // The slot has a fixed height, so enlarged system text shrinks again when it would overflow.
    // A phone shrinks the font but not a fixed line height, so enlarged text uses the font's own.
    messageProps: {
      variant: isTablet ? 'body' : phoneMessageVariant,
      numberOfLines: isLandscape ? STACKED_LINE_COUNT : WIDE_LINE_COUNT,
      adjustsFontSizeToFit: true,
      style: { flexShrink: 1, ...(fontScale > 1 && { lineHeight: undefined }) },
    },
  };
}

import { useWindowDimensions } from 'react-native';

import { TABLET_BREAKPOINT } from '../../constants/theme';

const COMPACT_BREAKPOINT = 700;

/** Classifies the window. `isTablet` and `isCompact` do not change when the device rotates. */
export default function useLayout() {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_BREAKPOINT;
  return {
    width,
    height,
    isLandscape,
    isTablet,
    isCompact: Math.max(width, height) < COMPACT_BREAKPOINT,
    isWide: isLandscape || isTablet,
    isShort: isLandscape && height < COMPACT_BREAKPOINT,
  };
}

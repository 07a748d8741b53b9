import { TABLET_BREAKPOINT } from '../../constants/theme';

const COMPACT_BREAKPOINT = 700;

/** `isTablet` and `isCompact` do not change when the device rotates. */
export function classifyWindow(width, height) {
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_BREAKPOINT;
  const isCompact = Math.max(width, height) < COMPACT_BREAKPOINT;
  const isShort = isLandscape && height < COMPACT_BREAKPOINT;
  return {
    isLandscape,
    isTablet,
    isCompact,
    isShort,
    isWide: isLandscape || isTablet,
    isDense: isCompact || isShort,
  };
}

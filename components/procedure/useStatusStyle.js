import useScopeLayout from '../scope/useScopeLayout';

const STACKED_MAX_WIDTH = 280;
const NARROW_MAX_WIDTH = 140;

/** Returns the arrangement and text variants that fit the status slot of `ScopeLayout`. */
export default function useStatusStyle() {
  const { isTablet, isCompact, status } = useScopeLayout();
  const isStacked = status.width < STACKED_MAX_WIDTH;
  if (isTablet) return { isStacked, headingVariant: 'title', messageVariant: 'body' };
  return {
    isStacked,
    headingVariant: isCompact || isStacked ? 'label' : 'heading',
    messageVariant: status.width < NARROW_MAX_WIDTH ? 'micro' : 'caption',
  };
}

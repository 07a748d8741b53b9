import { MIN_TOUCH_TARGET } from '../../../constants/theme';
import { computeContrast } from './contrast';

const TOLERANCE_PT = 1;
const SIZE_TOLERANCE_PT = 0.05;
const MIN_FONT_SIZE_PT = 11;
const MIN_CONTRAST = 4.5;
const MAX_LABEL_LENGTH = 50;

const getWidth = ({ left, right }) => right - left;
const getHeight = ({ top, bottom }) => bottom - top;
const findScroller = ({ ancestors }) => ancestors.find(({ isScroller }) => isScroller);

function intersectBoxes(first, second) {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

function computeOverflow(box, bounds) {
  return Math.max(
    bounds.left - box.left,
    bounds.top - box.top,
    box.right - bounds.right,
    box.bottom - bounds.bottom,
  );
}

/** Returns the area that `element` can occupy on screen: in a scroll view, its whole height. */
function getScrollRangeBox(element) {
  const { top, bottom } = (findScroller(element) ?? element).box;
  return { ...element.box, top, bottom };
}

function checkSafeArea(element, { width, height, insets }) {
  const { left, top, right, bottom } = insets;
  const safeArea = { left, top, right: width - right, bottom: height - bottom };
  const overflow = computeOverflow(getScrollRangeBox(element), safeArea);
  return overflow > TOLERANCE_PT && `leaves the safe area by ${Math.round(overflow)} pt`;
}

/** An ellipsis and a line clamp both leave text outside an ancestor that clips. */
function checkTruncation(element) {
  let { box } = element;
  for (const ancestor of element.ancestors) {
    if (ancestor.isScroller) box = getScrollRangeBox(element);
    const overflow = computeOverflow(box, ancestor.box);
    if (overflow <= TOLERANCE_PT) continue;
    if (ancestor.isClipping) return `is truncated by ${Math.round(overflow)} pt`;
    if (ancestor.background) return `leaves its background by ${Math.round(overflow)} pt`;
  }
  return false;
}

function checkWordBreaks({ brokenWords }) {
  return brokenWords.length > 0 && `breaks the word "${brokenWords[0]}"`;
}

function checkFontSize({ fontSize }) {
  return fontSize < MIN_FONT_SIZE_PT - SIZE_TOLERANCE_PT && `has a font size of ${fontSize} pt`;
}

function checkContrast({ color, ancestors, isDisabled }) {
  const backgrounds = ancestors.map(({ background }) => background).filter(Boolean);
  const contrast = computeContrast(color, backgrounds);
  return !isDisabled && contrast < MIN_CONTRAST && `has a contrast of ${contrast.toFixed(2)}`;
}

function checkTouchTarget({ box }) {
  const side = Math.min(getWidth(box), getHeight(box));
  return side < MIN_TOUCH_TARGET - SIZE_TOLERANCE_PT && `has a touch target of ${side} pt`;
}

const checkRole = ({ hasRole }) => !hasRole && 'has no role';
const checkLabel = ({ label }) => !/[\p{L}\p{N}]/u.test(label) && 'has no label';

/** Each rule returns the description of a violation, or false. */
const RULES_BY_KIND = {
  control: [checkSafeArea, checkTruncation, checkTouchTarget, checkRole, checkLabel],
  text: [checkSafeArea, checkTruncation, checkWordBreaks, checkFontSize, checkContrast],
};

/** `earlier` precedes `later` in document order, so only it can be the other's ancestor. */
function areOverlapping(earlier, later) {
  if (earlier.isInToast !== later.isInToast) return false;
  if (later.ancestors.some(({ index }) => index === earlier.index)) return false;
  const isScrolledTogether = findScroller(earlier)?.index === findScroller(later)?.index;
  const getBox = isScrolledTogether ? ({ box }) => box : getScrollRangeBox;
  const overlap = intersectBoxes(getBox(earlier), getBox(later));
  return Math.min(getWidth(overlap), getHeight(overlap)) > TOLERANCE_PT;
}

function describeElement({ kind, label, testID }) {
  const text = JSON.stringify(label.slice(0, MAX_LABEL_LENGTH));
  return testID ? `${kind} ${text} (${testID})` : `${kind} ${text}`;
}

/** Returns a line for each rule that the `elements` of `measureElements` violate on `device`. */
export function findLayoutViolations(elements, device) {
  return elements.flatMap((element, index) => {
    const overlaps = elements
      .slice(index + 1)
      .filter((other) => areOverlapping(element, other))
      .map((other) => `overlaps ${describeElement(other)}`);
    return [...RULES_BY_KIND[element.kind].map((rule) => rule(element, device)), ...overlaps]
      .filter(Boolean)
      .map((violation) => `${describeElement(element)} ${violation}`);
  });
}

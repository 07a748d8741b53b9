import { typography } from '../../../constants/theme';
import { estimateTextWidth } from '../textWidth';

const LABEL_STYLES = [
  { minViewSize: 560, variant: 'label', paddingX: 10, paddingY: 4, iconSize: 16 },
  { minViewSize: 290, variant: 'captionBold', paddingX: 7, paddingY: 3, iconSize: 14 },
  { minViewSize: 0, variant: 'microBold', paddingX: 4, paddingY: 2, iconSize: 12 },
];
/** A name wider than this fraction of the view rarely fits beside its opening on one line. */
const MAX_LINE_FRACTION = 0.31;
/** The anterior marker is secondary, so it is styled as a label in a view this much smaller. */
const ANTERIOR_SCALE = 0.5;
const MIN_VIEW_SIZE_FOR_ARROW = 190;

/** Returns the type and padding of labels in a view of `viewSize` points. */
export function getLabelStyle(viewSize) {
  return LABEL_STYLES.find(({ minViewSize }) => viewSize >= minViewSize);
}

export function measureLabel(text, { variant, paddingX, paddingY, iconSize }, hasIcon) {
  const { fontSize, lineHeight } = typography[variant];
  const lines = text.split('\n');
  const textWidth = Math.max(...lines.map((line) => estimateTextWidth(line, fontSize)));
  return {
    width: textWidth + 2 * paddingX + (hasIcon ? iconSize : 0),
    height: lines.length * lineHeight + 2 * paddingY,
  };
}

/** Returns the text, style and size of the anterior marker, which is a letter in the smallest views. */
export function measureAnteriorMarker(viewSize, t) {
  const hasArrow = viewSize >= MIN_VIEW_SIZE_FOR_ARROW;
  const text = t(hasArrow ? 'scope.anterior' : 'scope.anteriorInitial');
  const labelStyle = getLabelStyle(viewSize * ANTERIOR_SCALE);
  return { text, labelStyle, hasArrow, size: measureLabel(text, labelStyle, hasArrow) };
}

/** Breaks a long `name` at its first space. */
export function wrapName(name, viewSize) {
  const { width } = measureLabel(name, getLabelStyle(viewSize));
  return width > MAX_LINE_FRACTION * viewSize ? name.replace(' ', '\n') : name;
}

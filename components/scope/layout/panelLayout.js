import { spacing } from '../../../constants/theme';
import { FILL, fitSquare, splitColumns, splitRows } from './rectangles';

/** Rearranges `layout` for one panel in place of the controls. The view keeps its size. */
export function layOutPanel(area, { header, view }, { isLandscape, isTablet }) {
  const gap = isTablet ? spacing.lg : spacing.sm;
  if (!isLandscape) {
    const viewRowHeight = view.top + view.height - area.top;
    const [, panel] = splitRows(area, [viewRowHeight, FILL], gap);
    const centeredView = fitSquare({ ...view, left: area.left, width: area.width });
    return { header, view: centeredView, panel };
  }
  const [, body] = splitRows(area, [header.height, FILL], spacing.xs);
  const [, panel] = splitColumns(body, [view.width, FILL], gap);
  return { header: { ...header, width: area.width }, view: { ...view, left: area.left }, panel };
}

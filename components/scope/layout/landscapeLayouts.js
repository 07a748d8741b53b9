import { clamp, lerp } from '../../../utils/math';
import { stackHolds } from './portraitLayouts';
import { FILL, fitSquare, splitColumns, splitRows } from './rectangles';

// All sizes are in points. Phone columns grow from NARROW to WIDE with the available width.
const NARROW = { width: 560, pad: 44, ring: 86, status: 122, rail: 86, gap: 4 };
const WIDE = { width: 830, pad: 68, ring: 132, status: 160, rail: 96, gap: 8 };
const PHONE_HEADER_HEIGHT = 46;
const HOLDS_HEIGHT = { share: 0.4, min: 108, max: 170 };
const TABLET = { header: 64, side: 244, controls: 356, pad: 76, rail: 116, gap: 12 };

function interpolateColumns(width) {
  const fraction = clamp((width - NARROW.width) / (WIDE.width - NARROW.width), 0, 1);
  return Object.fromEntries(
    Object.keys(NARROW).map((key) => [key, Math.round(lerp(NARROW[key], WIDE[key], fraction))]),
  );
}

/** Steering left of the view; status, holds and rail right of it, at the full height. */
export function layOutLandscapePhone(area, hasTools) {
  const columns = interpolateColumns(area.width);
  const { gap } = columns;
  const steeringWidth = columns.pad + columns.ring + 2 * gap;
  const railWidth = hasTools ? columns.rail : 0;
  const viewSize = Math.min(
    area.height - PHONE_HEADER_HEIGHT - gap,
    area.width - steeringWidth - columns.status - gap - (hasTools ? railWidth + gap : 0),
  );
  const [main, side, rail] = splitColumns(area, [steeringWidth + viewSize, FILL, railWidth], gap);
  const [header, body] = splitRows(main, [PHONE_HEADER_HEIGHT, FILL], gap);
  const [pad, ringColumn, viewArea] = splitColumns(body, [columns.pad, columns.ring, FILL], gap);
  const [map, ring] = splitRows(ringColumn, [FILL, columns.ring], gap);
  const holdsHeight = clamp(area.height * HOLDS_HEIGHT.share, HOLDS_HEIGHT.min, HOLDS_HEIGHT.max);
  const [status, holds] = splitRows(side, [FILL, Math.round(holdsHeight)], gap);
  return {
    header,
    view: fitSquare(viewArea),
    status,
    pad,
    ring,
    map,
    rail,
    ...stackHolds(holds, gap),
  };
}

/** The view between two side panels, with the controls in the bottom corners. */
export function layOutLandscapeTablet(area, hasTools) {
  const { gap } = TABLET;
  const [header, body] = splitRows(area, [TABLET.header, FILL], gap);
  const viewSize = Math.min(body.height, body.width - 2 * (TABLET.side + gap));
  const [leftPanel, viewArea, rightPanel] = splitColumns(body, [FILL, viewSize, FILL], gap);
  const [map, steering] = splitRows(leftPanel, [FILL, TABLET.controls], 2 * gap);
  const [pad, ringArea] = splitColumns(steering, [TABLET.pad, FILL], gap);
  const [status, actions] = splitRows(rightPanel, [FILL, TABLET.controls], 2 * gap);
  const [holds, rail] = splitColumns(actions, [FILL, hasTools ? TABLET.rail : 0], gap);
  return {
    header,
    view: fitSquare(viewArea),
    status,
    pad,
    ring: fitSquare(ringArea),
    map,
    rail,
    ...stackHolds(holds, gap),
  };
}

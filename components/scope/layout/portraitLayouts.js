import { clamp } from '../../../utils/math';
import { FILL, fitSquare, insetRectangle, splitColumns, splitRows } from './rectangles';

// All sizes are in points.
const PHONE = { header: 48, status: 68, minControls: 254, pad: 66, rail: 92, gap: 6, inset: 4 };
const SHORT_PHONE = { header: 46, status: 66, minControls: 156, minRail: 256, pad: 56, rail: 86 };
const TABLET = { header: 64, status: 84, minControls: 280, pad: 88, ring: 184, rail: 120, gap: 12 };
const TABLET_HOLDS_WIDTH = 156;
const SHORT_PHONE_GAP = 4;
const MAX_CONTROLS_HEIGHT = 360;
const ADVANCE_SHARE = 0.57;
const RING_ROW_SHARE = 0.48;
const MIN_HOLD_HEIGHT = 50;

/** Stacks Advance above Withdraw. Advance is used more, so it is the larger. */
export function stackHolds(area, gap) {
  const advanceHeight = Math.round((area.height - gap) * ADVANCE_SHARE);
  const [advance, withdraw] = splitRows(area, [advanceHeight, FILL], gap);
  return { advance, withdraw };
}

function splitMapAndRing(area, gap) {
  const ringSize = Math.min(area.height, Math.round(area.width * 0.6));
  const [map, ringArea] = splitColumns(area, [FILL, ringSize], gap);
  return { map, ring: fitSquare(ringArea) };
}

function splitStack(area, { header, status, minControls, gap }) {
  const heightBelowFullView = area.height - header - area.width - status - 3 * gap;
  const controls = clamp(heightBelowFullView, minControls, MAX_CONTROLS_HEIGHT);
  return splitRows(area, [header, FILL, status, controls], gap);
}

/** A full-width view, with the rail beside the controls. */
export function layOutPhone(area, hasTools) {
  const { gap, inset } = PHONE;
  const [header, viewArea, status, controls] = splitStack(area, PHONE);
  const sideInsets = { left: inset, right: inset };
  const [pad, middle, rail] = splitColumns(
    insetRectangle(controls, sideInsets),
    [PHONE.pad, FILL, hasTools ? PHONE.rail : 0],
    gap,
  );
  const ringRowHeight = Math.round(middle.height * RING_ROW_SHARE);
  const [ringRow, holds] = splitRows(middle, [ringRowHeight, FILL], gap);
  return {
    header: insetRectangle(header, sideInsets),
    view: fitSquare(viewArea),
    status: insetRectangle(status, sideInsets),
    pad,
    rail,
    ...splitMapAndRing(ringRow, gap),
    ...stackHolds(holds, gap),
  };
}

/** The rail beside the view, for phones too short for five tools below it. */
export function layOutShortPhone(area, hasTools) {
  const gap = SHORT_PHONE_GAP;
  const railWidth = hasTools ? SHORT_PHONE.rail : 0;
  const maxViewSize = hasTools ? area.width - railWidth - gap : area.width;
  const viewRowHeight = Math.min(
    Math.max(maxViewSize, SHORT_PHONE.minRail),
    area.height - SHORT_PHONE.header - SHORT_PHONE.status - SHORT_PHONE.minControls - 3 * gap,
  );
  const [header, viewRow, status, controls] = splitRows(
    area,
    [SHORT_PHONE.header, viewRowHeight, SHORT_PHONE.status, FILL],
    gap,
  );
  const [viewArea, rail] = splitColumns(viewRow, [FILL, railWidth], gap);
  const [pad, middle] = splitColumns(controls, [SHORT_PHONE.pad, FILL], 2 * gap);
  const holdHeight = clamp(Math.round(middle.height / 3), MIN_HOLD_HEIGHT, 2 * MIN_HOLD_HEIGHT);
  const [ringRow, holds] = splitRows(middle, [FILL, holdHeight], gap);
  const [withdraw, advance] = splitColumns(holds, [FILL, FILL], 2 * gap);
  return {
    header,
    view: fitSquare(viewArea),
    status,
    pad,
    rail,
    advance,
    withdraw,
    ...splitMapAndRing(ringRow, gap),
  };
}

/** Steering at the left edge and the holds at the right, within reach of each thumb. */
export function layOutTablet(area, hasTools) {
  const { gap } = TABLET;
  const [header, viewArea, statusRow, controlsRow] = splitStack(area, TABLET);
  const lowerArea = { ...statusRow, height: statusRow.height + gap + controlsRow.height };
  const [main, rail] = splitColumns(lowerArea, [FILL, hasTools ? TABLET.rail : 0], gap);
  const [status, controls] = splitRows(main, [TABLET.status, FILL], gap);
  const [pad, ringArea, map, holds] = splitColumns(
    controls,
    [TABLET.pad, TABLET.ring, FILL, TABLET_HOLDS_WIDTH],
    gap,
  );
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

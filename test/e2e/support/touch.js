import { computePadTravel, VIEW_DRAG_DEG } from '../../../components/scope/controls/controlMapping';
import { toRadians } from '../../../utils/math';

const DRAG_STEP_COUNT = 4;
const MAX_RING_STEP_DEG = 20;
const RING_TRACK_FRACTION = 0.4;
/** A pan starts at its first move and measures from there, so each drag begins with this one. */
const ACTIVATION_MOVE_PT = 0.5;
/** Longer than the pad's and ring's tap tolerance, so that a short drag is not taken for a tap. */
const TAP_ESCAPE_MS = 280;
const TAP_ESCAPE_PT = 8;

/**
 * Returns fingers for `page`, built on CDP touch events so that several can be down at once.
 * The drags assume the default sensitivity and lever direction.
 */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const activePoints = new Map();
  let nextFingerId = 0;

  const dispatch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  /** Puts a finger down at (`x`, `y`). Returns `{ moveTo(point), lift() }`. */
  async function pressAt({ x, y }) {
    const id = nextFingerId++;
    activePoints.set(id, { id, x, y });
    await dispatch('touchStart', [...activePoints.values()]);
    return {
      async moveTo(point) {
        activePoints.set(id, { id, x: point.x, y: point.y });
        await dispatch('touchMove', [...activePoints.values()]);
      },
      async lift() {
        const point = activePoints.get(id);
        activePoints.delete(id);
        await dispatch('touchEnd', [point]);
      },
    };
  }

  async function locateControl(testID) {
    const { x, y, width, height } = await page
      .getByTestId(testID)
      .filter({ visible: true })
      .boundingBox();
    return { x: x + width / 2, y: y + height / 2, width, height };
  }

  /** Puts a finger down on the control `testID`. Returns it, to be lifted with `lift()`. */
  const pressControl = async (testID) => pressAt(await locateControl(testID));

  async function tapControl(testID) {
    const { x, y } = await locateControl(testID);
    const point = { id: nextFingerId++, x, y };
    // Sent together: waiting for a slow frame between the two would turn the tap into a hold.
    await Promise.all([
      dispatch('touchStart', [...activePoints.values(), point]),
      dispatch('touchEnd', [point]),
    ]);
  }

  async function dragThrough([start, ...points]) {
    const finger = await pressAt({ x: start.x - ACTIVATION_MOVE_PT, y: start.y });
    for (const point of [start, ...points]) await finger.moveTo(point);
    const isShort = points.every(
      ({ x, y }) => Math.hypot(x - start.x, y - start.y) < TAP_ESCAPE_PT,
    );
    if (isShort) await page.waitForTimeout(TAP_ESCAPE_MS);
    await finger.lift();
  }

  /** Drags in a straight line through the centre of `control`. */
  function dragAcross(control, deltaX, deltaY) {
    return dragThrough(
      Array.from({ length: DRAG_STEP_COUNT + 1 }, (_, index) => {
        const fraction = index / DRAG_STEP_COUNT - 0.5;
        return { x: control.x + deltaX * fraction, y: control.y + deltaY * fraction };
      }),
    );
  }

  /** Drags round the ring by `deltaDeg`, clockwise when positive. */
  async function dragRing(deltaDeg) {
    const { x, y, width } = await locateControl('rotation-ring');
    const radius = width * RING_TRACK_FRACTION;
    const stepCount = Math.max(Math.ceil(Math.abs(deltaDeg) / MAX_RING_STEP_DEG), 1);
    await dragThrough(
      Array.from({ length: stepCount + 1 }, (_, index) => {
        const angle = toRadians((deltaDeg * index) / stepCount);
        return { x: x + radius * Math.sin(angle), y: y - radius * Math.cos(angle) };
      }),
    );
  }

  /** Drags the pad by the distance that takes the angulation from `fromDeg` to `toDeg`. */
  async function dragPad(fromDeg, toDeg) {
    const pad = await locateControl('angulation-pad');
    await dragAcross(pad, 0, computePadTravel(fromDeg) - computePadTravel(toDeg));
  }

  async function dragView({ rotationDeltaDeg = 0, angulationDeltaDeg = 0 }) {
    const view = await locateControl('endoscope-view');
    await dragAcross(
      view,
      (rotationDeltaDeg / VIEW_DRAG_DEG.rotation) * view.width,
      (-angulationDeltaDeg / VIEW_DRAG_DEG.angulation) * view.height,
    );
  }

  return { pressAt, pressControl, tapControl, dragRing, dragPad, dragView };
}

/** Returns the angles that the pad and the ring display, in whole degrees. */
export async function readAngles(page) {
  const readDegrees = async (testID) =>
    parseInt(await page.getByTestId(testID).filter({ visible: true }).inputValue(), 10);
  return {
    rotationDeg: await readDegrees('rotation-readout'),
    angulationDeg: await readDegrees('angulation-readout'),
  };
}

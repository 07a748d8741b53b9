import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { computePadTravel, VIEW_DRAG_DEG } from '../../components/scope/controls/controlMapping';
import { toRadians } from '../../utils/math';

// These helpers assume the default sensitivity and lever direction. A gesture only writes input:
// advance the clock for the simulation to apply it. GestureDetector installs new callbacks in a
// microtask, so a gesture that must see the latest render has to follow an `await`.

const HOLD_TEST_IDS = { advance: 'advance-button', withdraw: 'withdraw-button' };
const MAX_RING_STEP_DEG = 45;

/** The gestures of the holds that are down. A remounted button has a new gesture. */
const heldGestures = new WeakSet();

function getControlSize(testID) {
  const element = screen.getByTestId(testID, { includeHiddenElements: true });
  return StyleSheet.flatten(element.props.style).width;
}

function emitStateChange(gesture, oldState, state) {
  const event = { handlerTag: gesture.handlerTag, oldState, state };
  act(() => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
}

/** Drags through `points`, each holding the fields of a pan event. */
function dragThrough(testID, points) {
  const events = points.map((point) => ({ translationX: 0, translationY: 0, ...point }));
  const [start, ...moves] = events;
  act(() =>
    fireGestureHandler(getByGestureTestId(testID), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      ...moves,
      { ...events[events.length - 1], state: State.END },
    ]),
  );
}

/** Taps a tool, a `TapArea`, the pad or the ring. */
export function tapControl(testID) {
  const isAngleControl = ['angulation-pad', 'rotation-ring'].includes(testID);
  act(() => fireGestureHandler(getByGestureTestId(isAngleControl ? `${testID}-tap` : testID)));
}

export function pressHold(testID) {
  const gesture = getByGestureTestId(testID);
  heldGestures.add(gesture);
  emitStateChange(gesture, State.UNDETERMINED, State.BEGAN);
}

export function releaseHold(testID) {
  const gesture = getByGestureTestId(testID);
  heldGestures.delete(gesture);
  // A pan that is lifted without moving ends as FAILED.
  emitStateChange(gesture, State.BEGAN, State.FAILED);
}

/** Drags round the ring by `deltaDeg`, clockwise when positive. */
export function dragRing(deltaDeg) {
  const radius = getControlSize('rotation-ring') / 2;
  const stepCount = Math.max(Math.ceil(Math.abs(deltaDeg) / MAX_RING_STEP_DEG), 1);
  const points = Array.from({ length: stepCount + 1 }, (_, index) => {
    const angle = toRadians((deltaDeg * index) / stepCount);
    return { x: radius * (1 + Math.sin(angle)), y: radius * (1 - Math.cos(angle)) };
  });
  dragThrough('rotation-ring', points);
}

/** Drags the pad through the vertical `translationsPt`, which are positive downward. */
export function dragPadThrough(translationsPt) {
  dragThrough('angulation-pad', [{}, ...translationsPt.map((translationY) => ({ translationY }))]);
}

/** Drags the pad by the distance that takes the angulation from `fromDeg` to `toDeg`. */
export function dragPad(fromDeg, toDeg) {
  dragPadThrough([computePadTravel(fromDeg) - computePadTravel(toDeg)]);
}

export function dragView({ rotationDeltaDeg = 0, angulationDeltaDeg = 0 }) {
  const size = getControlSize('endoscope-view');
  const translationX = (rotationDeltaDeg / VIEW_DRAG_DEG.rotation) * size;
  const translationY = (-angulationDeltaDeg / VIEW_DRAG_DEG.angulation) * size;
  dragThrough('endoscope-view', [{}, { translationX, translationY }]);
}

/** Enters one step of a scripted operator's `input` for `scope` on the ring, pad and holds. */
export function applyInput({ motion, rotationDeltaDeg, angulationDeltaDeg }, scope) {
  if (rotationDeltaDeg) dragRing(rotationDeltaDeg);
  if (angulationDeltaDeg) dragPad(scope.angulationDeg, scope.angulationDeg + angulationDeltaDeg);
  for (const [holdMotion, testID] of Object.entries(HOLD_TEST_IDS)) {
    const isHeld = heldGestures.has(getByGestureTestId(testID));
    if (holdMotion === motion && !isHeld) pressHold(testID);
    if (holdMotion !== motion && isHeld) releaseHold(testID);
  }
}

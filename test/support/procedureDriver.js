// Plays a case in the rendered app. It reads the pose that the view draws and never sets one.
import { screen } from '@testing-library/react-native';

import ScopeLayout from '../../components/scope/ScopeLayout';
import { IDLE_INPUT } from '../../simulation/session';
import { pressByTestId } from './buttons';
import { generateInputsToLesion, generateInputsToNode } from './operator';
import { flushPromises, renderApp } from './renderApp';
import { applyInput, pressHold, releaseHold, tapControl } from './scopeControls';

const FRAME_MS = 100;
const IDLE_FRAME_MS = 1000;
const CONDITION_TIMEOUT_MS = 60000;
/** Longer than the interval at which readouts are published. */
const SETTLE_MS = 200;
const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Taps a gesture button: a tool, Pause or Wait. */
export async function tapTool(testID, tapCount = 1) {
  for (let index = 0; index < tapCount; index += 1) {
    tapControl(testID);
    await flushPromises();
  }
}

/** Launches the app with `appOptions` and begins a case from Title. Returns `renderApp`'s result. */
export async function startCase({ isGuided = false, ...appOptions } = {}) {
  const app = await renderApp(appOptions);
  await pressByTestId('start-case-button');
  if (!isGuided) await pressByTestId('guide-toggle');
  await pressByTestId('begin-button');
  return app;
}

/** Returns the element with `testID`, also when a dialog is in front of it. */
export const getReadout = (testID) => screen.getByTestId(testID, INCLUDE_HIDDEN);

export const readNumber = (testID) => Number(getReadout(testID).props.children);

/** Returns the `{ scope, lesion, effects }` that the foremost endoscopic view is drawing. */
export function getDrawnSnapshot() {
  return screen.UNSAFE_getAllByType(ScopeLayout).at(-1).props.channel.getSnapshot();
}

export const waitIdle = (app, durationMs) => app.advanceTime(durationMs, IDLE_FRAME_MS);

export async function holdFor(app, testID, durationMs) {
  pressHold(testID);
  await app.advanceTime(durationMs);
  releaseHold(testID);
  await app.advanceTime(SETTLE_MS);
}

/** Holds the button `testID` without steering until `isDone()`. */
export async function holdUntil(app, testID, isDone) {
  pressHold(testID);
  for (let elapsedMs = 0; !isDone(); elapsedMs += FRAME_MS) {
    if (elapsedMs > CONDITION_TIMEOUT_MS) {
      throw new Error(`Holding ${testID} did not meet the condition in ${CONDITION_TIMEOUT_MS} ms`);
    }
    await app.advanceTime(FRAME_MS, FRAME_MS);
  }
  if (screen.queryByTestId(testID)) releaseHold(testID);
}

async function enterInputs(app, inputs, { shouldStop, beforeFrame } = {}) {
  const { scope } = getDrawnSnapshot();
  for (const input of inputs) {
    if (shouldStop?.()) break;
    await beforeFrame?.();
    applyInput(input, scope);
    await app.advanceTime(FRAME_MS, FRAME_MS);
  }
  applyInput(IDLE_INPUT, scope);
}

/** Steers into `nodeId`, or until `options.shouldStop()`. `options.beforeFrame()` may use tools. */
export function steerToNode(app, nodeId, options) {
  const { scope, lesion } = getDrawnSnapshot();
  const inputs = generateInputsToNode(scope, nodeId, { lesion, frameMs: FRAME_MS });
  return enterInputs(app, inputs, options);
}

/** Steers until the forceps would hit the lesion. */
export async function steerToLesion(app) {
  const { scope, lesion } = getDrawnSnapshot();
  await enterInputs(app, generateInputsToLesion(scope, lesion, { frameMs: FRAME_MS }));
  await app.advanceTime(SETTLE_MS);
}

/** Returns the names of the zones that the spray tool says it will cover. */
export function readSprayZoneNames() {
  const label = screen.getByTestId('spray-button').props['aria-label'];
  return label.split(': ')[1]?.split(', ') ?? [];
}

/** Bends the tip into the wall, advances until a contact is counted, and backs away again. */
export async function touchWall(app) {
  const { scope } = getDrawnSnapshot();
  const expectedCount = readNumber('contact-count') + 1;
  applyInput({ ...IDLE_INPUT, angulationDeltaDeg: 80 - scope.angulationDeg }, scope);
  await holdUntil(app, 'advance-button', () => readNumber('contact-count') >= expectedCount);
  await holdFor(app, 'withdraw-button', 1000);
}

export async function endExam() {
  await tapTool('end-exam-button');
  await pressByTestId('confirm-end-exam-button');
}

import { createLabelTracker } from '../../../rendering/labels/labelTracker';
import { getCamera } from '../../../simulation/scope';

/** With no snapshot for this long, the simulation has been paused. */
const PAUSE_DETECTION_MS = 250;

/** Tracks the labels of each snapshot and writes their layout to the shared value `sharedLayout`. */
export function createLayoutPublisher(clock, sharedLayout, setShownIds) {
  const tracker = createLabelTracker();
  let movingFrame = null;
  let timerHandle = null;
  let restingLayoutJson = null;
  let shownIdsKey = null;

  /** A moving frame may use stale lines of sight, so one that a pause leaves on screen is redone. */
  function watchForPause() {
    const watchedFrame = movingFrame;
    timerHandle = clock.setTimer(() => {
      timerHandle = null;
      if (movingFrame === watchedFrame) publishLayout(movingFrame.snapshot, movingFrame.scene);
      else if (movingFrame) watchForPause();
    }, PAUSE_DETECTION_MS);
  }

  function publishRestingLayout(layout) {
    // At rest the layout repeats, and setting it again would restyle every label on the UI thread.
    const layoutJson = JSON.stringify(layout);
    if (layoutJson !== restingLayoutJson) sharedLayout.set(layout);
    restingLayoutJson = layoutJson;

    const shownIds = Object.keys(layout.labels);
    if (shownIds.join() !== shownIdsKey) setShownIds(shownIds);
    shownIdsKey = shownIds.join();
  }

  function publishLayout(snapshot, scene) {
    const { scope, timeMs, lesion } = snapshot;
    const layout = tracker.update({ camera: getCamera(scope), timeMs, lesion }, scene);
    movingFrame = layout.isMoving ? { snapshot, scene } : null;
    if (!layout.isMoving) {
      publishRestingLayout(layout);
      return;
    }
    restingLayoutJson = null;
    sharedLayout.set(layout);
    if (timerHandle === null) watchForPause();
  }

  function stopWatching() {
    if (timerHandle !== null) clock.clearTimer(timerHandle);
    timerHandle = null;
  }

  return { publishLayout, stopWatching };
}

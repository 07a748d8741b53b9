// Chooses the side of the scene's render target, and lowers it while frames run late.
const MAX_SIZE_PX = 1024;
const SIZE_FACTORS = [1, 0.84, 0.7, 0.58, 0.48];
const WINDOW_FRAME_COUNT = 45;
const LATE_FRAME_MS = 21;
// A longer gap is a pause or a jump in time, not a slow frame.
const MAX_FRAME_MS = 400;
const LATE_FRACTION_TO_LOWER = 0.3;
const ON_TIME_WINDOWS_TO_RAISE = 8;

export function createResolutionController(viewSizePx) {
  const fullSizePx = Math.min(viewSizePx, MAX_SIZE_PX);
  let level = 0;
  let frameCount = 0;
  let lateFrameCount = 0;
  let onTimeWindowCount = 0;
  let requiredWindowCount = ON_TIME_WINDOWS_TO_RAISE;

  function closeWindow() {
    onTimeWindowCount = lateFrameCount <= 1 ? onTimeWindowCount + 1 : 0;
    if (lateFrameCount > LATE_FRACTION_TO_LOWER * frameCount) {
      level = Math.min(level + 1, SIZE_FACTORS.length - 1);
    } else if (level > 0 && onTimeWindowCount >= requiredWindowCount) {
      level -= 1;
      onTimeWindowCount = 0;
      // Each retry waits twice as long, so that a device at its limit does not oscillate.
      requiredWindowCount *= 2;
    }
    frameCount = 0;
    lateFrameCount = 0;
  }

  return {
    getSize: () => Math.round(fullSizePx * SIZE_FACTORS[level]),
    /** Records the real time between two drawn frames. */
    recordFrame(intervalMs) {
      if (intervalMs > MAX_FRAME_MS) return;
      frameCount += 1;
      if (intervalMs > LATE_FRAME_MS) lateFrameCount += 1;
      if (frameCount === WINDOW_FRAME_COUNT) closeWindow();
    },
  };
}

const DEFAULT_FRAME_MS = 50;

/** A stand-in for `systemClock` whose time moves only in `advance`. */
export function createFakeClock(startEpochMs = Date.UTC(2027, 0, 10, 9)) {
  let monotonicMs = 0;
  let epochOffsetMs = startEpochMs;
  let lastHandle = 0;
  const frameCallbacks = new Map();
  const timers = new Map();

  function runDueCallbacks() {
    for (const [handle, timer] of [...timers]) {
      if (timer.dueMs <= monotonicMs && timers.delete(handle)) timer.callback();
    }
    for (const [handle, callback] of [...frameCallbacks]) {
      if (frameCallbacks.delete(handle)) callback();
    }
  }

  function register(registry, entry) {
    lastHandle += 1;
    registry.set(lastHandle, entry);
    return lastHandle;
  }

  return {
    getMonotonicMs: () => monotonicMs,
    getEpochMs: () => epochOffsetMs + monotonicMs,
    requestFrame: (callback) => register(frameCallbacks, callback),
    cancelFrame: (handle) => frameCallbacks.delete(handle),
    setTimer: (callback, delayMs) => register(timers, { callback, dueMs: monotonicMs + delayMs }),
    clearTimer: (handle) => timers.delete(handle),

    /** Moves time on by `durationMs`, running one frame every `frameMs`. */
    advance(durationMs, frameMs = DEFAULT_FRAME_MS) {
      const endMs = monotonicMs + durationMs;
      while (monotonicMs < endMs) {
        monotonicMs = Math.min(monotonicMs + frameMs, endMs);
        runDueCallbacks();
      }
    },
    /** Changes the system time without moving the monotonic time. */
    shiftEpoch(deltaMs) {
      epochOffsetMs += deltaMs;
    },
    countPendingCallbacks: () => frameCallbacks.size + timers.size,
  };
}

/** The device clock. Durations use the monotonic time, which a change of system time leaves alone. */
export const systemClock = {
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
  requestFrame: (callback) => requestAnimationFrame(callback),
  cancelFrame: (handle) => cancelAnimationFrame(handle),
  setTimer: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimer: (handle) => clearTimeout(handle),
};

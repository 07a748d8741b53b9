import { BLOCKING_CALL_PATTERN, createFakeGl } from './fakeGl';

const VERTEX_COUNT_ARGUMENT_INDICES = { drawElements: 1, drawArrays: 2 };

const createCounts = () => ({
  frameCount: 0,
  drawCallCount: 0,
  triangleCount: 0,
  blockingCallCount: 0,
});

/** Returns a fake context of `sizePx`, and counters of the work that is sent to it. */
export function createGlCounter(sizePx) {
  let counts = createCounts();
  let renderTargetSizePx = null;

  const gl = createFakeGl(sizePx, (name, callArguments) => {
    if (name === 'endFrameEXP') counts.frameCount += 1;
    if (name === 'renderbufferStorage') renderTargetSizePx = callArguments[2];
    if (BLOCKING_CALL_PATTERN.test(name)) counts.blockingCallCount += 1;
    if (!name.startsWith('draw') || name === 'drawBuffers') return;
    counts.drawCallCount += 1;
    counts.triangleCount += callArguments[VERTEX_COUNT_ARGUMENT_INDICES[name]] / 3;
  });

  return {
    gl,
    /** Returns the side of the depth buffer that was allocated last. */
    getRenderTargetSizePx: () => renderTargetSizePx,
    /** Returns the counts since the previous call. */
    takeCounts() {
      const takenCounts = counts;
      counts = createCounts();
      return takenCounts;
    },
  };
}

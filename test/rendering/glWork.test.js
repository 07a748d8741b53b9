import { createEndoscopeRenderer } from '../../rendering/endoscopeRenderer';
import { createCaseSpec } from '../../simulation/caseSpec';
import { getLesion } from '../../simulation/lesion';
import { createFakeGl } from '../support/fakeGl';
import { createGlCounter } from '../support/glCounter';
import { createReachablePoses } from '../support/reachablePoses';

const VIEW_SIZE_PX = 356;
const POSE_COUNT = 400;
const EFFECTS = { blur: 1, bleeding: 1, forceps: { progress: 0.5, distanceMm: 10 } };

/** Draws reachable poses with the forceps out. The first draw finishes loading the programs. */
function countFrameWork() {
  const { gl, takeCounts } = createGlCounter(VIEW_SIZE_PX);
  const renderer = createEndoscopeRenderer(gl, () => 0);
  const lesion = getLesion(createCaseSpec(1, 'basic'));
  const [, ...countsAfterLoading] = createReachablePoses(1, POSE_COUNT).map(
    ({ camera, timeMs }) => {
      renderer.render({ camera, timeMs, lesion, effects: EFFECTS });
      return { ...takeCounts(), nodeId: camera.nodeId };
    },
  );
  return countsAfterLoading;
}

test.each([
  ['triangleCount', 40000],
  ['drawCallCount', 12],
  ['blockingCallCount', 0],
])('no frame has a %s above %d', (field, limit) => {
  expect(countFrameWork().filter((counts) => counts[field] > limit)).toEqual([]);
});

test('the render target of the largest tablet is 1024 pixels across', () => {
  const { gl, getRenderTargetSizePx } = createGlCounter(2048);
  createEndoscopeRenderer(gl);
  expect(getRenderTargetSizePx()).toBe(1024);
});

test.each(['Buffer', 'Framebuffer', 'Renderbuffer', 'Program', 'VertexArray'])(
  'dispose deletes every %s',
  (kind) => {
    const callNames = [];
    const renderer = createEndoscopeRenderer(
      createFakeGl(VIEW_SIZE_PX, (name) => callNames.push(name)),
    );
    renderer.render({ ...createReachablePoses(1, 1)[0], lesion: null, effects: {} });
    renderer.dispose();

    const countCalls = (verb) => callNames.filter((name) => name === verb + kind).length;
    expect(countCalls('create')).toBeGreaterThan(0);
    expect(countCalls('delete')).toBe(countCalls('create'));
  },
);

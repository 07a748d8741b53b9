import { createResolutionController } from '../../rendering/resolution';

function recordFrames(controller, frameCount, intervalMs) {
  for (let index = 0; index < frameCount; index += 1) controller.recordFrame(intervalMs);
  return controller.getSize();
}

test('a large view renders about one megapixel', () => {
  expect(createResolutionController(2048).getSize()).toBe(1024);
});

test('on-time frames keep the full size', () => {
  expect(recordFrames(createResolutionController(900), 600, 16.7)).toBe(900);
});

test('late frames lower the size', () => {
  expect(recordFrames(createResolutionController(900), 60, 33)).toBeLessThan(900);
});

test('the size never falls below about half', () => {
  expect(recordFrames(createResolutionController(900), 6000, 100)).toBeGreaterThan(400);
});

test('the size recovers after frames are on time again', () => {
  const controller = createResolutionController(900);
  recordFrames(controller, 45, 33);
  expect(recordFrames(controller, 600, 16.7)).toBe(900);
});

test('pauses between frames do not count as late', () => {
  expect(recordFrames(createResolutionController(900), 100, 2000)).toBe(900);
});

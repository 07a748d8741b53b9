import * as distanceField from '../../../airway/distanceField';
import { createScopeAt, steerScope, stepScope } from '../../../simulation/scope';
import { createViewpointScope } from '../../../simulation/viewpoint';
import { createLabelView, layOutStill } from '../../support/labelScenes';

const FRAME_MS = 1000 / 60;

function createUpperLobeScope() {
  const { nodeId, depthMm } = createViewpointScope('R_B1');
  return createScopeAt(nodeId, depthMm - 1);
}

afterEach(() => jest.restoreAllMocks());

test('labels stay where they are while the scope rests', () => {
  const layOutFrame = createLabelView();
  const scope = createViewpointScope('R_B1');
  const { labels } = layOutFrame(scope);
  const laterLayouts = Array.from({ length: 30 }, () => layOutFrame(scope));

  expect(Object.keys(labels)).toEqual(['R_B1', 'R_B2', 'R_B3']);
  expect(laterLayouts.at(-1).labels.R_B2.x).toBeCloseTo(labels.R_B2.x, 6);
  expect(laterLayouts.at(-1).labels.R_B2.y).toBeCloseTo(labels.R_B2.y, 6);
});

// Reanimated caches an object that it has sent to the UI thread, and freezes it in development.
test('a later frame leaves an earlier layout unchanged', () => {
  const layOutFrame = createLabelView({ highlightedNodeId: 'R_B1' });
  const scope = createUpperLobeScope();
  const { labels, rings, anterior } = layOutFrame(scope);
  const expectedJson = JSON.stringify({ labels, rings, anterior });
  steerScope(scope, 5, 0);
  layOutFrame(scope);

  expect(JSON.stringify({ labels, rings, anterior })).toBe(expectedJson);
});

test('a label travels in small steps through a full rotation', () => {
  const layOutFrame = createLabelView();
  const scope = createUpperLobeScope();
  const labels = Array.from({ length: 360 }, () => {
    steerScope(scope, 1, 0);
    return layOutFrame(scope).labels.R_B3;
  });
  const steps = labels
    .slice(1)
    .map((label, index) => Math.hypot(label.x - labels[index].x, label.y - labels[index].y));

  expect(Math.max(...steps)).toBeLessThan(12);
});

test('rotating and angulating cast no sight ray', () => {
  const layOutFrame = createLabelView();
  const scope = createViewpointScope('R_B1');
  layOutFrame(scope);
  const sightSpy = jest.spyOn(distanceField, 'hasLineOfSight');
  for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
    steerScope(scope, 1, 0.1);
    layOutFrame(scope);
  }

  expect(sightSpy).not.toHaveBeenCalled();
});

test('moving the tip casts fewer sight rays than there are frames', () => {
  const layOutFrame = createLabelView();
  const scope = createViewpointScope('R_B1');
  layOutFrame(scope);
  const sightSpy = jest.spyOn(distanceField, 'hasLineOfSight');
  const frameCount = 90;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    stepScope(scope, { motion: 'withdraw' }, FRAME_MS);
    layOutFrame(scope);
  }

  expect(sightSpy.mock.calls.length).toBeGreaterThan(0);
  expect(sightSpy.mock.calls.length).toBeLessThan(frameCount);
});

test('the first frame after a jump is the same as a fresh still', () => {
  const layOutFrame = createLabelView();
  layOutFrame(createViewpointScope('L_B8'));
  const scope = createViewpointScope('R_B7');

  expect(layOutFrame(scope, 0).labels).toEqual(layOutStill(scope).labels);
});

// Pixel tests of the app's renderer on a plain canvas.
import { vec3 } from 'gl-matrix';

import { LIGHT_REACH_RADII } from '../../rendering/vertexFormat';
import { sampleWall } from '../../scripts/airway/wallSample';
import { createWholeField } from '../../scripts/airway/wholeField';
import { loadRendererPage } from '../../scripts/rendering/browser';
import {
  createCenterlineFrame,
  createLesionFrame,
  createViewpointFrame,
} from '../../scripts/rendering/poses';
import { isInsideMask, projectPoint, unprojectPoint } from '../../simulation/lens';
import { LESION_FORMS } from '../../simulation/lesionShape';
import { getNode } from '../../airway/tree';
import { createReachablePoses } from '../support/reachablePoses';
import '../support/setupAirway';
import { expect, test } from './support/fixtures';

const SIZE_PX = 96;
const POSE_COUNT = 555;

test.beforeEach(({ page }) => loadRendererPage(page));

/** Draws `frames` and returns the pixels inside the mask of each, with their image coordinates. */
async function readFrames(page, frames) {
  const images = await page.evaluate(
    (job) => {
      const { gl, drawFrame } = window.createView(job.sizePx);
      const bytes = new Uint8Array(4 * job.sizePx ** 2);
      return job.frames.map((frame) => {
        drawFrame(frame);
        gl.readPixels(0, 0, job.sizePx, job.sizePx, gl.RGBA, gl.UNSIGNED_BYTE, bytes);
        return btoa(String.fromCharCode(...bytes));
      });
    },
    { frames, sizePx: SIZE_PX },
  );
  return images.map((image) => {
    const bytes = Buffer.from(image, 'base64');
    return Array.from({ length: SIZE_PX ** 2 }, (_, index) => ({
      x: (2 * (index % SIZE_PX) + 1) / SIZE_PX - 1,
      y: 1 - (2 * Math.floor(index / SIZE_PX) + 1) / SIZE_PX,
      red: bytes[4 * index],
      green: bytes[4 * index + 1],
    })).filter(({ x, y }) => isInsideMask(1.03 * x, 1.03 * y));
  });
}

const computeMean = (values) => values.reduce((sum, value) => sum + value) / values.length;

function computeRedNear(pixels, point) {
  return computeMean(
    pixels.filter(({ x, y }) => Math.hypot(x - point.x, y - point.y) < 0.06).map(({ red }) => red),
  );
}

/** The mean difference between two frames, in 8-bit levels. */
function computeDifference(first, second) {
  return computeMean(
    first.map(
      (pixel, index) =>
        Math.abs(pixel.red - second[index].red) + Math.abs(pixel.green - second[index].green),
    ),
  );
}

/** Whether the wall at an image point is near enough to be lit, and so has to be drawn. */
function isWallLit(field, camera, { x, y }) {
  const direction = unprojectPoint(camera, x, y);
  const point = [...camera.position];
  for (let stepMm = field.measure(point); stepMm > 0.01; stepMm = field.measure(point)) {
    vec3.scaleAndAdd(point, point, direction, stepMm);
  }
  const { radiusMm, brightness } = sampleWall(field, point);
  return (
    brightness > 0.05 && vec3.distance(point, camera.position) < 0.9 * LIGHT_REACH_RADII * radiusMm
  );
}

test('no reachable pose shows a hole, a back face or the outside of the airway', async ({
  page,
}) => {
  const poses = createReachablePoses(2027, POSE_COUNT);
  expect(poses.filter(({ scope }) => scope.isTouching).length).toBeGreaterThan(100);
  expect(poses.filter(({ scope }) => Math.abs(scope.angulationDeg) > 179).length).toBeGreaterThan(
    100,
  );

  // Back faces are culled, so each of these faults shows the background, which is made green.
  await page.evaluate(() => {
    const { clearColor } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.clearColor = function setGreenClearColor() {
      clearColor.call(this, 0, 1, 0, 1);
    };
  });
  const frames = poses.map(({ camera, timeMs }, index) => ({
    camera,
    timeMs,
    effects: { cough: Number(index % 5 === 0) },
    isMotionReduced: true,
  }));
  const images = await readFrames(page, frames);

  const field = createWholeField();
  const faults = images.flatMap((pixels, poseIndex) =>
    pixels
      .filter(
        (pixel) =>
          pixel.green > pixel.red + 150 && isWallLit(field, poses[poseIndex].camera, pixel),
      )
      .slice(0, 1)
      .map((pixel) => ({ poseIndex, nodeId: poses[poseIndex].camera.nodeId, ...pixel })),
  );
  expect(faults).toEqual([]);
});

test('exposure keeps the trachea and a segment equally bright', async ({ page }) => {
  const images = await readFrames(page, [
    createCenterlineFrame('TRACHEA', 60),
    createCenterlineFrame('R_B7', 4),
  ]);
  for (const pixels of images) {
    const meanRed = computeMean(pixels.map(({ red }) => red));
    expect(Math.abs(meanRed - 165)).toBeLessThan(30);
  }
});

test('an opening is dark where the lens projects it', async ({ page }) => {
  const frame = createViewpointFrame('R_B4');
  const [pixels] = await readFrames(page, [frame]);
  const lumenRed = computeRedNear(
    pixels,
    projectPoint(frame.camera, getNode('R_B4').tube.fork.position),
  );
  expect(lumenRed).toBeLessThan(0.5 * computeMean(pixels.map(({ red }) => red)));
});

for (const form of LESION_FORMS) {
  test(`a ${form} lesion changes the image`, async ({ page }) => {
    const frame = createLesionFrame(form, 'standard');
    const images = await readFrames(page, [frame, { camera: frame.camera }]);
    expect(computeDifference(...images)).toBeGreaterThan(4);
  });
}

const EFFECTS = {
  cough: 1,
  contact: 1,
  spray: 1,
  blur: 0.9,
  blood: 1,
  bleeding: 1,
  forceps: { progress: 0.4, distanceMm: 6 },
};

for (const [name, value] of Object.entries(EFFECTS)) {
  test(`the ${name} effect changes the image`, async ({ page }) => {
    const frame = { ...createLesionFrame('nodular', 'basic'), timeMs: 30 };
    const images = await readFrames(page, [frame, { ...frame, effects: { [name]: value } }]);
    expect(computeDifference(...images)).toBeGreaterThan(1);
  });
}

test('a steady frame makes no blocking GL call', async ({ page }) => {
  const biopsyFrame = { ...createLesionFrame('pale', 'basic'), effects: EFFECTS };
  const callNames = await page.evaluate(
    (frames) => {
      const { gl, drawFrame } = window.createView(64);
      drawFrame(frames[0]);
      const names = new Set();
      for (const name in gl) {
        if (typeof gl[name] !== 'function') continue;
        const callOriginal = gl[name].bind(gl);
        gl[name] = (...parameters) => {
          names.add(name);
          return callOriginal(...parameters);
        };
      }
      drawFrame(frames[1]);
      return [...names];
    },
    [createViewpointFrame('LARYNX'), biopsyFrame],
  );
  expect(callNames).toContain('drawElements');
  expect(callNames.filter((name) => /^(get|is|check|read|finish)/.test(name))).toEqual([]);
});

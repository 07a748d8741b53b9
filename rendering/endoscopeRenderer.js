import {
  DataTexture,
  LinearFilter,
  LinearMipmapNearestFilter,
  PerspectiveCamera,
  RepeatWrapping,
  Scene,
  WebGLRenderTarget,
} from 'three';

import { systemClock } from '../utils/clock';
import { toDegrees } from '../utils/math';
import { preloadAirwayAssets } from './airwayAssets';
import { createExposureMeter } from './exposure';
import { createForceps } from './forceps';
import { createGlRenderer } from './glRenderer';
import { createLensPass } from './lensPass';
import { createLesion } from './lesion';
import { createUniforms } from './meshFactory';
import { createResolutionController } from './resolution';
import { SCENE_HALF_EXTENT } from './shaders/lensPass';
import { createUnusedRegionMask } from './unusedRegionMask';
import { createWall } from './wall';

const NEAR_PLANE_MM = 0.1;
const FAR_PLANE_MM = 190;

function createTexture({ size, pixels }, minFilter) {
  return Object.assign(new DataTexture(pixels, size, size), {
    wrapS: RepeatWrapping,
    wrapT: RepeatWrapping,
    magFilter: LinearFilter,
    minFilter,
    generateMipmaps: minFilter === LinearMipmapNearestFilter,
    needsUpdate: true,
  });
}

function disposeMeshes(scene) {
  scene.traverse(({ geometry, material }) => {
    geometry?.dispose();
    material?.dispose();
  });
}

/**
 * The endoscopic view on an expo-gl context. `render(frame)` draws the airway to a bounded render
 * target, then through the lens to the screen. `getNowMs` measures how late frames are.
 */
export function createEndoscopeRenderer(gl, getNowMs = systemClock.getMonotonicMs) {
  const assets = preloadAirwayAssets();
  const renderer = createGlRenderer(gl);
  const resolution = createResolutionController(gl.drawingBufferWidth);
  const measureExposure = createExposureMeter();
  const sceneTarget = new WebGLRenderTarget(resolution.getSize(), resolution.getSize());
  const detailMap = createTexture(assets.detailTexture, LinearMipmapNearestFilter);
  const reliefMap = createTexture(assets.reliefTexture, LinearFilter);
  const uniforms = createUniforms({
    detailMap,
    reliefMap,
    exposureDistanceMm: 1,
    lesionBase: [0, 0, 0, 0],
    bleed: [0, 0, 0, 0],
  });

  const forceps = createForceps(uniforms);
  const lesion = createLesion(uniforms);
  const wall = createWall(assets, uniforms);
  const lensPass = createLensPass(sceneTarget, detailMap, gl.drawingBufferWidth);
  const parts = [forceps, lesion, wall, lensPass];
  const camera = new PerspectiveCamera(
    2 * toDegrees(Math.atan(SCENE_HALF_EXTENT)),
    1,
    NEAR_PLANE_MM,
    FAR_PLANE_MM,
  );
  const scene = new Scene().add(
    createUnusedRegionMask(),
    camera.add(forceps.object),
    lesion.object,
    wall.object,
  );
  let previousFrameMs = -Infinity;

  function drawScene() {
    renderer.setRenderTarget(sceneTarget);
    renderer.render(scene, camera);
  }

  // Compiling a program blocks, so the lesion and forceps are drawn once before they are needed.
  drawScene();

  return {
    render(frame) {
      const nowMs = getNowMs();
      resolution.recordFrame(nowMs - previousFrameMs);
      previousFrameMs = nowMs;
      sceneTarget.setSize(resolution.getSize(), resolution.getSize());
      camera.position.fromArray(frame.camera.position);
      camera.quaternion.fromArray(frame.camera.orientation);
      uniforms.exposureDistanceMm.value = measureExposure(frame);
      for (const part of parts) part.update(frame);
      drawScene();
      renderer.setRenderTarget(null);
      renderer.render(lensPass.scene, camera);
      gl.endFrameEXP();
    },
    dispose() {
      [scene, lensPass.scene].forEach(disposeMeshes);
      [sceneTarget, detailMap, reliefMap, renderer].forEach((resource) => resource.dispose());
    },
  };
}

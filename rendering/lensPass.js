import { BufferAttribute, BufferGeometry, Color, Scene } from 'three';

import { scopeColors } from '../constants/theme';
import { createMaterial, createMesh, createUniforms } from './meshFactory';
import { LENS_FRAGMENT_SHADER, LENS_VERTEX_SHADER } from './shaders/lensPass';

const LENS_EFFECTS = ['blur', 'spray', 'blood', 'contact'];
const COVERING_TRIANGLE = [-1, -1, 0, 3, -1, 0, -1, 3, 0];
const JOLT_AMPLITUDE = 0.07;
const GRAIN_PERIOD_MS = 997;

/** Draws the scene's render target to the screen as the endoscope's camera would show it. */
export function createLensPass(sceneTarget, detailMap, viewSizePx) {
  const uniforms = createUniforms({
    sceneMap: sceneTarget.texture,
    detailMap,
    sceneTexelSize: 0,
    imagePixelSize: 2 / viewSizePx,
    maskColor: new Color(scopeColors.background).convertLinearToSRGB(),
    jolt: [0, 0, 1],
    grainSeed: 0,
    ...Object.fromEntries(LENS_EFFECTS.map((name) => [name, 0])),
  });
  const geometry = new BufferGeometry().setAttribute(
    'position',
    new BufferAttribute(new Float32Array(COVERING_TRIANGLE), 3),
  );
  const material = createMaterial({
    uniforms,
    vertexShader: LENS_VERTEX_SHADER,
    fragmentShader: LENS_FRAGMENT_SHADER,
    depthTest: false,
  });

  return {
    scene: new Scene().add(createMesh(geometry, material)),
    update({ timeMs, effects, isMotionReduced }) {
      const amplitude = isMotionReduced ? 0 : JOLT_AMPLITUDE * (effects.cough ?? 0);
      const jolt = uniforms.jolt.value;
      jolt[0] = amplitude * 0.6 * Math.sin(timeMs * 0.031);
      jolt[1] = amplitude * Math.sin(timeMs * 0.047);
      jolt[2] = 1 - amplitude;
      uniforms.sceneTexelSize.value = 1 / sceneTarget.width;
      uniforms.grainSeed.value = Math.floor(timeMs % GRAIN_PERIOD_MS);
      for (const name of LENS_EFFECTS) uniforms[name].value = effects[name] ?? 0;
    },
  };
}

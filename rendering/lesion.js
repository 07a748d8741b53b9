import { vec3 } from 'gl-matrix';
import { BufferGeometry, SphereGeometry } from 'three';

import { sampleRoute } from '../airway/centerline';
import { getNode } from '../airway/tree';
import { createMaterial, createMesh, createUniforms } from './meshFactory';
import { LESION_FRAGMENT_SHADER, LESION_VERTEX_SHADER, MAX_SPHERE_COUNT } from './shaders/lesion';
import { LIGHT_REACH_RADII } from './vertexFormat';

const BLEED_SPREAD_RADII = 0.6;

const APPEARANCES = {
  polypoid: { lesionColor: [0.9, 0.3, 0.24], mottling: 0.95, lobulation: 0.035 },
  nodular: { lesionColor: [0.95, 0.42, 0.29], mottling: 0.85, lobulation: 0.09 },
  pale: { lesionColor: [1.05, 0.76, 0.52], mottling: 0.7, lobulation: 0.08 },
};

function isWithinLight(camera, { center, nodeId }) {
  return vec3.distance(camera.position, center) < LIGHT_REACH_RADII * getNode(nodeId).radiusMm;
}

let unitSphere = null;

/** Copies one tessellation, which is much faster than computing it for each new view. */
function createSphereGeometry() {
  unitSphere ??= new SphereGeometry(1, 52, 36);
  return new BufferGeometry().copy(unitSphere);
}

/** The mass, and the uniforms through which it reddens and bleeds onto the wall. */
export function createLesion(sharedUniforms) {
  const uniforms = {
    ...sharedUniforms,
    ...createUniforms({
      spheres: new Float32Array(4 * MAX_SPHERE_COUNT),
      lesionNormal: [0, 0, 1],
      lesionAirway: [1, 0, 0, 1],
      ...APPEARANCES.polypoid,
    }),
  };
  const material = createMaterial({
    uniforms,
    vertexShader: LESION_VERTEX_SHADER,
    fragmentShader: LESION_FRAGMENT_SHADER,
    transparent: true,
  });
  const object = createMesh(createSphereGeometry(), material);
  let currentLesion = null;

  function setLesion(lesion) {
    currentLesion = lesion;
    uniforms.lesionBase.value = lesion ? [...lesion.center, lesion.radiusMm] : [0, 0, 0, 0];
    if (!lesion) return;
    uniforms.spheres.value
      .fill(0)
      .set(lesion.spheres.flatMap(({ center, radiusMm }) => [...center, radiusMm]));
    uniforms.lesionNormal.value = lesion.normal;
    const { tangent, radiusMm: lumenRadiusMm } = sampleRoute(lesion.nodeId, lesion.depthMm);
    uniforms.lesionAirway.value = [...tangent, lumenRadiusMm];
    Object.entries(APPEARANCES[lesion.form]).forEach(([name, value]) => {
      uniforms[name].value = value;
    });
  }

  function updateBleed(bleeding) {
    const bleed = uniforms.bleed.value;
    bleed[3] = currentLesion ? bleeding * BLEED_SPREAD_RADII * currentLesion.radiusMm : 0;
    if (bleed[3] === 0) return;
    // The bite is on the side that faces the scope.
    const { center, radiusMm } = currentLesion.spheres[0];
    const { axis } = getNode(currentLesion.nodeId).opening;
    const direction = vec3.normalize([], vec3.subtract([], currentLesion.normal, axis));
    vec3.scaleAndAdd(bleed, center, direction, radiusMm);
  }

  return {
    object,
    update({ camera, lesion, effects }) {
      const litLesion = lesion && isWithinLight(camera, lesion) ? lesion : null;
      if (litLesion !== currentLesion) setLesion(litLesion);
      object.visible = litLesion !== null;
      updateBleed(effects.bleeding ?? 0);
    },
  };
}

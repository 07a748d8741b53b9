import { DoubleSide, Group, LatheGeometry, Vector2, Vector3 } from 'three';

import { lerp, smoothstep, toRadians } from '../utils/math';
import { createMaterial, createMesh } from './meshFactory';
import { FORCEPS_FRAGMENT_SHADER, FORCEPS_VERTEX_SHADER } from './shaders/forceps';

// The working channel's mouth in camera coordinates: beside the lens, at half past four.
const CHANNEL_POSITION = new Vector3(2.3, -2, 0.4);
const INSTRUMENT_AXIS = new Vector3(0, 1, 0);
const JAW_LENGTH_MM = 1.9;
const JAW_OPEN_ANGLE = toRadians(48);
// Outlines as [radius, distance from the hinge] in millimetres.
const SHAFT_OUTLINE = [
  [0.5, -26],
  [0.5, -1.55],
  [0.56, -1.5],
  [0.56, -0.5],
  [0.44, -0.35],
  [0.4, 0.1],
  [0, 0.2],
];
const JAW_OUTLINE = [
  [0.16, 0],
  [0.2, 0.45],
  [0.44, 0.75],
  [0.56, 1.1],
  [0.55, 1.4],
  [0.42, 1.7],
  [0.2, 1.86],
  [0, JAW_LENGTH_MM],
];

function createLathe(outline, sweepAngle) {
  return new LatheGeometry(
    outline.map(([x, y]) => new Vector2(x, y)),
    14,
    0,
    sweepAngle,
  );
}

/** Cup forceps in camera coordinates. They extend open, close at the target and withdraw. */
export function createForceps(sharedUniforms) {
  const material = createMaterial({
    uniforms: sharedUniforms,
    vertexShader: FORCEPS_VERTEX_SHADER,
    fragmentShader: FORCEPS_FRAGMENT_SHADER,
    side: DoubleSide,
  });
  const jawGeometry = createLathe(JAW_OUTLINE, Math.PI);
  const jaws = [createMesh(jawGeometry, material), createMesh(jawGeometry, material)];
  const object = new Group().add(
    createMesh(createLathe(SHAFT_OUTLINE, 2 * Math.PI), material),
    ...jaws,
  );
  const direction = new Vector3();

  return {
    object,
    update({ effects: { forceps } }) {
      object.visible = Boolean(forceps);
      if (!forceps) return;
      const { progress, distanceMm } = forceps;
      const extension = smoothstep(0, 0.45, progress) * smoothstep(1, 0.66, progress);
      const opening = smoothstep(0.12, 0.3, progress) * smoothstep(0.56, 0.47, progress);
      const reachMm = direction.set(0, 0, -distanceMm).sub(CHANNEL_POSITION).length();
      direction.normalize();
      const hingeMm = lerp(-JAW_LENGTH_MM, reachMm - 0.8 * JAW_LENGTH_MM, extension);
      object.position.copy(CHANNEL_POSITION).addScaledVector(direction, hingeMm);
      object.quaternion.setFromUnitVectors(INSTRUMENT_AXIS, direction);
      // The roll turns the jaws across the line of sight, so that both cups show.
      object.rotateY(toRadians(-48));
      jaws.forEach((jaw, index) => jaw.rotation.set(0, index * Math.PI, -opening * JAW_OPEN_ANGLE));
    },
  };
}

// What the mucosa shader needs to know about one point of the wall.
import { vec3 } from 'gl-matrix';

import { GLOTTIS, measureVocalCord } from '../../airway/larynx';
import { toLarynxPoint } from '../../airway/larynxFrame';
import { computeGradient } from '../../airway/lumen';
import { getNode } from '../../airway/tree';
import { measureCapsule } from '../../airway/tubeDistance';
import { clamp, lerp, smoothstep } from '../../utils/math';

const NORMAL_STEP_MM = 0.12;
const CURVATURE_STEP_MM = 0.9;
const OCCLUSION_DISTANCES_MM = [1.5, 3, 5, 8];
const AXES = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
// Capsules whose walls are this much farther from the point contribute 1/e as much.
const CAPSULE_BLEND_MM = 0.45;

/** Averages the centerline data of nearby capsules, so that it has no step between airways. */
function blendCapsules(tubes, position) {
  const measured = tubes.flatMap((tube) =>
    tube.capsules.map((capsule) => ({
      tube,
      capsule,
      distanceMm: measureCapsule(capsule, ...position),
    })),
  );
  const deepest = measured.reduce((first, second) =>
    second.distanceMm > first.distanceMm ? second : first,
  );
  const sum = {
    weight: 0,
    axis: [0, 0, 0],
    depthMm: 0,
    radiusMm: 0,
    membrane: 0,
    right: 0,
    posterior: 0,
    pastEndMm: 0,
  };
  for (const { tube, capsule, distanceMm } of measured) {
    const weight = Math.exp((distanceMm - deepest.distanceMm) / CAPSULE_BLEND_MM);
    if (weight < 1e-4) continue;
    const { start, end } = capsule;
    const chord = [capsule.dx, capsule.dy, capsule.dz];
    const offset = vec3.subtract([], position, start.position);
    const along = vec3.dot(offset, chord) * capsule.inverseSquaredLength;
    const fraction = clamp(along, 0, 1);
    const tangent = vec3.lerp([], start.tangent, end.tangent, fraction);
    const up = vec3.lerp([], start.up, end.up, fraction);
    vec3.scaleAndAdd(offset, offset, chord, -along);
    vec3.normalize(offset, offset);
    const depthMm = lerp(start.depthMm, end.depthMm, along);
    sum.weight += weight;
    vec3.scaleAndAdd(sum.axis, sum.axis, tangent, weight);
    sum.depthMm += weight * depthMm;
    sum.radiusMm += weight * lerp(start.radiusMm, end.radiusMm, fraction);
    sum.membrane += weight * lerp(start.membraneWeight, end.membraneWeight, fraction);
    sum.right += weight * vec3.dot(offset, vec3.cross([], tangent, up));
    sum.posterior -= weight * vec3.dot(offset, up);
    sum.pastEndMm += tube.subsegment ? weight * (depthMm - tube.node.endDepthMm) : 0;
  }
  return {
    tube: deepest.tube,
    axis: vec3.normalize(sum.axis, sum.axis),
    depthMm: sum.depthMm / sum.weight,
    radiusMm: sum.radiusMm / sum.weight,
    membrane: sum.membrane / sum.weight,
    bearing: [sum.right / sum.weight, sum.posterior / sum.weight],
    pastEndMm: sum.pastEndMm / sum.weight,
  };
}

/** The Laplacian of the field in 1/mm: positive on a ridge, negative in a hollow. */
function measureCurvature(measure, position) {
  const samples = AXES.flatMap((axis) =>
    [-1, 1].map((sign) => measure(vec3.scaleAndAdd([], position, axis, sign * CURVATURE_STEP_MM))),
  );
  return (
    (samples.reduce((sum, value) => sum + value) - 6 * measure(position)) / CURVATURE_STEP_MM ** 2
  );
}

/** Ambient occlusion: 1 on an open surface, less in a recess such as a piriform sinus. */
function measureOpenness(measure, position, normal) {
  const ratios = OCCLUSION_DISTANCES_MM.map((distanceMm) =>
    clamp(measure(vec3.scaleAndAdd([], position, normal, distanceMm)) / distanceMm, 0, 1),
  );
  return lerp(
    0.5,
    1,
    smoothstep(0.05, 0.85, ratios.reduce((sum, ratio) => sum + ratio) / ratios.length),
  );
}

/** Cartilages are 4.6 mm apart in the trachea and closer together in the bronchi. */
function countRings(depthMm) {
  const pastCarinaMm = Math.max(0, depthMm - getNode('CARINA').forkDepthMm);
  return depthMm / 4.6 + 0.0006 * pastCarinaMm ** 2 + 0.04 * pastCarinaMm;
}

function sampleLarynx(position) {
  const [right, anterior, caudal] = toLarynxPoint(position);
  const lateral = Math.abs(right);
  const along = clamp((GLOTTIS.apexMm - anterior) / (GLOTTIS.apexMm - GLOTTIS.baseMm), 0, 1);
  const edgeMm = GLOTTIS.halfWidthMm * along;
  const larynx = smoothstep(15, 7, caudal);
  const cord =
    smoothstep(0.45, 0.05, measureVocalCord(lateral, anterior, caudal)) *
    smoothstep(edgeMm + 5.4, edgeMm + 2.8, lateral) *
    smoothstep(-9, -1, anterior) *
    smoothstep(4.5, 1.5, caudal);
  const epiglottis =
    smoothstep(3, 9, anterior) *
    smoothstep(-8, -16, caudal) *
    smoothstep(17, 15, Math.hypot(lateral, anterior));
  const mobility =
    smoothstep(edgeMm + 13, edgeMm + 2, lateral) *
    smoothstep(12, 3, caudal) *
    smoothstep(-22, -9, caudal) *
    smoothstep(-17, -12, anterior);
  const adductionMm = -Math.sign(right) * Math.min(lateral, edgeMm) * mobility;
  return { larynx, cord, epiglottis, adductionMm };
}

export function sampleWall(field, position) {
  const { tube, axis, depthMm, radiusMm, membrane, bearing, pastEndMm } = blendCapsules(
    field.findTubes(position),
    position,
  );
  const normal = computeGradient(field.measure, position, NORMAL_STEP_MM);
  const upper = sampleLarynx(position);
  const tubeCurvature = (1 - upper.larynx) / radiusMm;
  return {
    position,
    normal,
    curvature: measureCurvature(field.measure, position) + tubeCurvature,
    ringCount: countRings(depthMm),
    brightness:
      smoothstep(21, 6, pastEndMm) *
      lerp(1, measureOpenness(field.measure, position, normal), upper.larynx),
    tube,
    axis,
    depthMm,
    radiusMm,
    membrane,
    bearing,
    pastEndMm,
    ...upper,
  };
}

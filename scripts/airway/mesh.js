import { vec3 } from 'gl-matrix';
import { MeshoptEncoder, MeshoptSimplifier } from 'meshoptimizer';

import { computeGradient, lastLumenQuery } from '../../airway/lumen';
import { getNode } from '../../airway/tree';
import {
  ADDUCTION_RANGE_MM,
  CURVATURE_RANGE_PER_MM,
  MESH_CENTER,
  POSITION_RANGE_MM,
  RADIUS_RANGE_MM,
  RING_COUNT_RANGE,
  VERTEX_ATTRIBUTES,
} from '../../rendering/vertexFormat';
import { clamp } from '../../utils/math';
import { describeChunk, findVisibleChunks, splitIntoChunks } from './chunks';
import { encodeArray } from './encodeArray';
import { extractSurface } from './surfaceNets';
import { sampleWall } from './wallSample';
import { createWholeField } from './wholeField';

const CELL_SIZE_MM = 0.34;
const TRIANGLE_COUNT = 92000;
const NORMAL_WEIGHT = 0.8;
const MAX_VERTEX_COUNT = 2 ** 16 - 1;

const PACKERS = {
  packedPosition: ({ position, ringCount }) => [
    ...position.map((value, axis) => (value - MESH_CENTER[axis]) / POSITION_RANGE_MM),
    ringCount / RING_COUNT_RANGE,
  ],
  packedNormal: ({ normal, curvature }) => [...normal, curvature / CURVATURE_RANGE_PER_MM],
  packedAxis: ({ axis, radiusMm }) => [...axis, radiusMm / RADIUS_RANGE_MM],
  packedWall: ({ bearing, membrane, brightness }) => [...bearing, membrane, brightness],
  packedLarynx: ({ larynx, cord, epiglottis, adductionMm }) => [
    larynx,
    cord,
    epiglottis,
    adductionMm / ADDUCTION_RANGE_MM,
  ],
};

const getPosition = (positions, index) => [...positions.subarray(3 * index, 3 * index + 3)];

function encodeAttribute(name, vertices) {
  const ArrayType = VERTEX_ATTRIBUTES[name];
  const maxValue = 2 ** (8 * ArrayType.BYTES_PER_ELEMENT - 1) - 1;
  return encodeArray(
    ArrayType.from(vertices.flatMap(PACKERS[name]), (value) =>
      Math.round(clamp(value, -1, 1) * maxValue),
    ),
  );
}

/** Normals count for less on walls that are seen from afar or dimly, which saves triangles there. */
function getDetailWeight(tube) {
  if (tube.subsegment) return tube === tube.subsegment ? 0.45 : 0.08;
  return tube.node.id === 'TRACHEA' ? 0.3 : 1.3;
}

async function simplifySurface(field, { positions, indices }) {
  const normals = new Float32Array(positions.length);
  for (let index = 0; index < positions.length / 3; index += 1) {
    const position = getPosition(positions, index);
    const normal = computeGradient(field.measure, position, CELL_SIZE_MM / 2);
    normals.set(vec3.scale(normal, normal, getDetailWeight(lastLumenQuery.deepestTube)), 3 * index);
  }
  await MeshoptSimplifier.ready;
  const weights = Array(3).fill(NORMAL_WEIGHT);
  const [simplified] = MeshoptSimplifier.simplifyWithAttributes(
    indices,
    positions,
    3,
    normals,
    3,
    weights,
    null,
    3 * TRIANGLE_COUNT,
    1,
  );
  return simplified;
}

/** Builds the contents of assets/generated/airwayMesh.json from the loaded airway model. */
export async function generateMesh() {
  const field = createWholeField();
  const surface = extractSurface(field.measure, getNode('CARINA').opening.center, CELL_SIZE_MM);
  const simplifiedIndices = await simplifySurface(field, surface);

  // Reordering for the vertex cache also renumbers the vertices that remain.
  await MeshoptEncoder.ready;
  const [newIndices, vertexCount] = MeshoptEncoder.reorderMesh(simplifiedIndices, true, false);
  if (vertexCount > MAX_VERTEX_COUNT) {
    throw new Error(`vertexCount ${vertexCount} does not fit 16-bit indices`);
  }
  const vertices = Array(vertexCount);
  newIndices.forEach((newIndex, oldIndex) => {
    if (newIndex < vertexCount)
      vertices[newIndex] = sampleWall(field, getPosition(surface.positions, oldIndex));
  });
  const chunks = splitIntoChunks(vertices, simplifiedIndices);
  return {
    attributes: Object.fromEntries(
      Object.keys(VERTEX_ATTRIBUTES).map((name) => [name, encodeAttribute(name, vertices)]),
    ),
    indices: encodeArray(Uint16Array.from(chunks.flatMap((chunk) => chunk.indices))),
    chunks: chunks.map((chunk) => describeChunk(vertices, chunk)),
    visibleChunks: findVisibleChunks(field, vertices, chunks),
  };
}

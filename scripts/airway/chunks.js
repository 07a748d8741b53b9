// Splits the mesh into chunks and finds those that can be seen from each node.
import { vec3 } from 'gl-matrix';

import { sampleRoute } from '../../airway/centerline';
import { locatePoint } from '../../airway/location';
import { getNodes } from '../../airway/tree';
import { LIGHT_REACH_RADII } from '../../rendering/vertexFormat';
import { createRandom, shuffleItems } from '../../utils/random';

const CHUNK_LENGTH_MM = 7;
const VIEWPOINT_COUNT = 110;
const TARGET_COUNT = 70;
const WALL_OFFSET_MM = 0.25;
const MIN_RAY_STEP_MM = 0.35;
// Rays may cut this far into the wall, which errs on the side of drawing a chunk.
const RAY_TOLERANCE_MM = 0.25;
const SEED = 5;

const offsetFromWall = ({ position, normal }) =>
  vec3.scaleAndAdd([], position, normal, WALL_OFFSET_MM);

function getSectionKey({ tube, depthMm, larynx, bearing }) {
  if (tube.subsegment) return tube === tube.subsegment ? 'first' : 'second';
  const sliceIndex = Math.floor((depthMm - tube.node.startDepthMm) / CHUNK_LENGTH_MM);
  // A whole slice of the wide pharynx would never leave the view's cone, so it is quartered.
  return larynx === 1 ? [sliceIndex, ...bearing.map((value) => value > 0)].join() : `${sliceIndex}`;
}

/** Groups triangles by airway and depth. Each chunk lists its `indices` and adjacent chunks. */
export function splitIntoChunks(vertices, indices) {
  const chunksByTube = new Map();
  const chunksByVertex = vertices.map(() => new Set());
  for (let offset = 0; offset < indices.length; offset += 3) {
    const vertex = vertices[indices[offset]];
    const { tube, depthMm } = vertex;
    const rootTube = tube.subsegment ?? tube;
    const section = getSectionKey(vertex);
    if (!chunksByTube.has(rootTube)) chunksByTube.set(rootTube, new Map());
    const sections = chunksByTube.get(rootTube);
    if (!sections.has(section))
      sections.set(section, { depthMm, indices: [], adjacent: new Set() });
    for (const vertexIndex of indices.subarray(offset, offset + 3)) {
      sections.get(section).indices.push(vertexIndex);
      chunksByVertex[vertexIndex].add(sections.get(section));
    }
  }
  for (const chunks of chunksByVertex) {
    chunks.forEach((chunk) => chunks.forEach((other) => chunk.adjacent.add(other)));
  }
  return [...chunksByTube.values()].flatMap((sections) => [...sections.values()]);
}

/** The chunk's index count, its bounding sphere, and the distance from which it is still lit. */
export function describeChunk(vertices, { indices }) {
  const members = [...new Set(indices)].map((index) => vertices[index]);
  const sum = members.reduce((total, { position }) => vec3.add(total, total, position), [0, 0, 0]);
  const center = sum.map((coordinate) => Math.round(coordinate / members.length));
  return {
    indexCount: indices.length,
    center,
    radiusMm: Math.ceil(
      Math.max(...members.map(({ position }) => vec3.distance(position, center))),
    ),
    reachMm: Math.ceil(LIGHT_REACH_RADII * Math.max(...members.map(({ radiusMm }) => radiusMm))),
  };
}

function isVertexVisible(measure, vertex, to) {
  const from = offsetFromWall(vertex);
  const lengthMm = vec3.distance(from, to);
  if (lengthMm > LIGHT_REACH_RADII * vertex.radiusMm) return false;
  const point = [0, 0, 0];
  for (let travelledMm = 0; travelledMm < lengthMm;) {
    const clearanceMm =
      measure(vec3.lerp(point, from, to, travelledMm / lengthMm)) + RAY_TOLERANCE_MM;
    if (clearanceMm < 0) return false;
    travelledMm += Math.max(clearanceMm, MIN_RAY_STEP_MM);
  }
  return true;
}

/** For each node id, the indices of the chunks visible from anywhere in it, proximal first. */
export function findVisibleChunks(field, vertices, chunks) {
  const random = createRandom(SEED);
  const nodeIds = vertices.map((vertex) =>
    vertex.pastEndMm > 1 ? null : locatePoint(offsetFromWall(vertex), vertex.tube.node.id).nodeId,
  );
  const targetsByChunk = new Map(
    chunks.map((chunk) => [
      chunk,
      shuffleItems(random, [...new Set(chunk.indices)])
        .slice(0, TARGET_COUNT)
        .map((index) => vertices[index]),
    ]),
  );

  function findForNode(node) {
    const wallPoints = vertices
      .filter((_, index) => nodeIds[index] === node.id)
      .map(offsetFromWall);
    const viewpoints = [
      ...[node.entranceDepthMm, node.forkDepthMm].map(
        (depthMm) => sampleRoute(node.id, depthMm).position,
      ),
      ...shuffleItems(random, wallPoints).slice(0, VIEWPOINT_COUNT),
    ];
    const visible = new Set(
      chunks.filter((chunk) => chunk.indices.some((index) => nodeIds[index] === node.id)),
    );
    const tested = new Set(visible);
    for (const chunk of visible) {
      for (const candidate of [...chunk.adjacent].filter((other) => !tested.has(other))) {
        tested.add(candidate);
        const targets = targetsByChunk.get(candidate);
        if (
          targets.some((vertex) =>
            viewpoints.some((viewpoint) => isVertexVisible(field.measure, vertex, viewpoint)),
          )
        ) {
          visible.add(candidate);
        }
      }
    }
    return [...visible]
      .sort((first, second) => first.depthMm - second.depthMm)
      .map((chunk) => chunks.indexOf(chunk));
  }

  return Object.fromEntries(getNodes().map((node) => [node.id, findForNode(node)]));
}

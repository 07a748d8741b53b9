import { vec3 } from 'gl-matrix';

import { computeGradient } from '../../airway/lumen';
import { clamp } from '../../utils/math';
import { getGridKey } from './wholeField';

const PROJECTION_STEP_COUNT = 4;

const offsetIndex = (index, axis, step) =>
  index.map((value, other) => (other === axis ? value + step : value));

/**
 * Extracts the connected zero surface of `measure` around `insidePoint` with surface nets.
 * Triangles are anticlockwise when seen from the positive side.
 */
export function extractSurface(measure, insidePoint, cellSizeMm) {
  const values = new Map();
  const vertexIndices = new Map();
  const cells = [];
  const positions = [];
  const indices = [];

  function getValue(corner) {
    const key = getGridKey(corner[0], corner[1], corner[2]);
    if (!values.has(key)) values.set(key, measure(vec3.scale([0, 0, 0], corner, cellSizeMm)));
    return values.get(key);
  }

  function getVertexIndex(cell) {
    const key = getGridKey(cell[0], cell[1], cell[2]);
    if (!vertexIndices.has(key)) {
      vertexIndices.set(key, cells.length);
      cells.push(cell);
    }
    return vertexIndices.get(key);
  }

  function placeVertex(cell) {
    const position = cell.map((index) => (index + 0.5) * cellSizeMm);
    for (let step = 0; step < PROJECTION_STEP_COUNT; step += 1) {
      const gradient = computeGradient(measure, position, cellSizeMm / 4);
      vec3.scaleAndAdd(
        position,
        position,
        gradient,
        -clamp(measure(position), -cellSizeMm, cellSizeMm),
      );
    }
    return position;
  }

  /** Adds the quad that crosses the grid edge from `corner` along `axis`, if its sign changes. */
  function addQuad(corner, axis) {
    const isInside = getValue(corner) > 0;
    if (isInside === getValue(offsetIndex(corner, axis, 1)) > 0) return;
    const second = offsetIndex(corner, (axis + 1) % 3, -1);
    const fourth = offsetIndex(corner, (axis + 2) % 3, -1);
    const quad = [corner, second, offsetIndex(second, (axis + 2) % 3, -1), fourth].map(
      getVertexIndex,
    );
    if (isInside) quad.reverse();
    indices.push(quad[0], quad[1], quad[2], quad[0], quad[2], quad[3]);
  }

  let seed = insidePoint.map((coordinate) => Math.round(coordinate / cellSizeMm));
  while (getValue(offsetIndex(seed, 0, 1)) > 0) seed = offsetIndex(seed, 0, 1);
  getVertexIndex(seed);

  // Each quad is added by the cell at its lowest corner. `cells` grows while it is traversed.
  for (const cell of cells) {
    positions.push(...placeVertex(cell));
    for (let axis = 0; axis < 3; axis += 1) {
      addQuad(cell, axis);
      const nextCell = offsetIndex(cell, axis, 1);
      const second = offsetIndex(nextCell, (axis + 1) % 3, 1);
      const face = [
        nextCell,
        second,
        offsetIndex(second, (axis + 2) % 3, 1),
        offsetIndex(nextCell, (axis + 2) % 3, 1),
      ];
      const insideCount = face.filter((corner) => getValue(corner) > 0).length;
      if (insideCount % 4 !== 0) getVertexIndex(nextCell);
    }
  }
  return { positions: Float32Array.from(positions), indices: Uint32Array.from(indices) };
}

import { BufferAttribute, BufferGeometry } from 'three';

import { LENS_SCALE, MASK_DIAGONAL_LIMIT } from '../simulation/lens';
import { lerp } from '../utils/math';
import { createMaterial, createMesh } from './meshFactory';
import { HEADER } from './shaders/glsl';
import { SCENE_HALF_EXTENT } from './shaders/lensPass';

const POINTS_PER_SIDE = 4;
// Leaves room for the taps of the lens pass just outside the octagon.
const MARGIN_FACTOR = 1.05;
const OUTER_FACTOR = 2;
const NEAR_DEPTH = -0.999;

const VERTEX_SHADER = /* glsl */ `${HEADER}
in vec3 position;
void main() { gl_Position = vec4(position, 1.0); }`;

const FRAGMENT_SHADER = /* glsl */ `${HEADER}
out vec4 fragmentColor;
void main() { fragmentColor = vec4(0.3, 0.17, 0.13, 1.0); }`;

/** The outline of the octagon in the clip space of the scene, where its sides curve inwards. */
function createOutline() {
  const cut = MASK_DIAGONAL_LIMIT - 1;
  const corners = [
    [1, cut],
    [cut, 1],
    [-cut, 1],
    [-1, cut],
    [-1, -cut],
    [-cut, -1],
    [cut, -1],
    [1, -cut],
  ];
  return corners.flatMap((start, cornerIndex) => {
    const end = corners[(cornerIndex + 1) % corners.length];
    return Array.from({ length: POINTS_PER_SIDE }, (_, index) => {
      const [x, y] = start.map(
        (value, axis) => LENS_SCALE * lerp(value, end[axis], index / POINTS_PER_SIDE),
      );
      const scale = (2 * MARGIN_FACTOR) / ((1 - x * x - y * y) * SCENE_HALF_EXTENT);
      return [x * scale, y * scale];
    });
  });
}

/** Covers the part of the scene that the lens never shows, so that no mucosa is shaded there. */
export function createUnusedRegionMask() {
  const outline = createOutline();
  const positions = outline.flatMap(([x, y]) => [
    x,
    y,
    NEAR_DEPTH,
    OUTER_FACTOR * x,
    OUTER_FACTOR * y,
    NEAR_DEPTH,
  ]);
  const indices = outline.flatMap((_, index) =>
    [0, 1, 2, 2, 1, 3].map((offset) => (2 * index + offset) % (2 * outline.length)),
  );
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(new Float32Array(positions), 3))
    .setIndex(indices);
  return createMesh(
    geometry,
    createMaterial({ vertexShader: VERTEX_SHADER, fragmentShader: FRAGMENT_SHADER }),
  );
}

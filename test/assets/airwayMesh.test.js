import { getNodes } from '../../airway/tree';
import mesh from '../../assets/generated/airwayMesh.json';
import { preloadAirwayAssets } from '../../rendering/airwayAssets';
import { MESH_CENTER, POSITION_RANGE_MM } from '../../rendering/vertexFormat';
import { computeAirwayFingerprint } from '../../scripts/airway/fingerprint';
import { createWholeField } from '../../scripts/airway/wholeField';

const MAX_INT16 = 2 ** 15 - 1;
const SAMPLE_STRIDE = 17;

const getTriangles = () =>
  preloadAirwayAssets().chunks.flatMap(({ indices }) =>
    Array.from({ length: indices.length / 3 }, (_, index) => [
      ...indices.subarray(3 * index, 3 * index + 3),
    ]),
  );

test('the mesh was generated from the current airway (run `npm run assets` if not)', () => {
  expect(mesh.fingerprint).toBe(computeAirwayFingerprint());
});

test('the mesh is closed and consistently wound, so no back face shows from inside', () => {
  const balances = new Map();
  for (const triangle of getTriangles()) {
    triangle.forEach((from, corner) => {
      const to = triangle[(corner + 1) % 3];
      const edge = Math.min(from, to) * 2 ** 16 + Math.max(from, to);
      balances.set(edge, (balances.get(edge) ?? 0) + Math.sign(to - from));
    });
  }
  expect([...balances.values()].filter((balance) => balance !== 0)).toHaveLength(0);
});

test('triangles stay nearer to the distance field than the contact distance', () => {
  const { array } = preloadAirwayAssets().attributes.find(({ name }) => name === 'packedPosition');
  const getCentroid = (triangle) =>
    MESH_CENTER.map((center, axis) => {
      const sum = triangle.reduce((total, vertex) => total + array[4 * vertex + axis], 0);
      return center + (sum / 3 / MAX_INT16) * POSITION_RANGE_MM;
    });
  const { measure } = createWholeField();
  const errorsMm = getTriangles()
    .filter((_, index) => index % SAMPLE_STRIDE === 0)
    .map((triangle) => Math.abs(measure(getCentroid(triangle))));
  expect(Math.max(...errorsMm)).toBeLessThan(0.25);
});

test('every node has chunks to draw', () => {
  const { chunksByNodeId } = preloadAirwayAssets();
  expect(getNodes().filter(({ id }) => !(chunksByNodeId[id]?.length > 0))).toEqual([]);
});

test('the assets are decoded once', () => {
  expect(preloadAirwayAssets()).toBe(preloadAirwayAssets());
});

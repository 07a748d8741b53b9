import { vec2 } from 'gl-matrix';

import { getNodes, getSegments } from '../../../airway/tree';
import {
  createDiagramGeometry,
  findNearestNodeId,
  MIN_LABELLED_WIDTH,
} from '../../../components/diagram/diagramGeometry';
import en from '../../../locales/en.json';

const createGeometry = (width) =>
  createDiagramGeometry(width, 2 * width, (id) => en.anatomy.nodes[id].short);
const getLabels = ({ branches }) => branches.map((branch) => branch.label).filter(Boolean);

function doLabelsOverlap(first, second, fontSize) {
  const [dx, dy] = vec2.subtract([], first.center, second.center);
  return Math.abs(dx) < (first.width + second.width) / 2 && Math.abs(dy) < fontSize;
}

test('draws the right lung on the left of the picture, as seen from the front', () => {
  const { branchById } = createGeometry(200);
  const drawnSides = getSegments().map(({ id }) => (branchById[id].end[0] < 100 ? 'R' : 'L'));
  expect(drawnSides).toEqual(getSegments().map((node) => node.side));
});

test('draws the right main bronchus shorter and steeper than the left', () => {
  const { R_MAIN: right, L_MAIN: left } = createGeometry(200).branchById;
  expect(vec2.distance(right.start, right.end)).toBeLessThan(vec2.distance(left.start, left.end));
  expect(right.direction[1]).toBeGreaterThan(left.direction[1]);
});

describe.each([MIN_LABELLED_WIDTH, 220, 340, 700])('at a width of %d pt', (width) => {
  test('labels all 18 segmental bronchi in at least 11 pt', () => {
    const geometry = createGeometry(width);
    expect(getLabels(geometry)).toHaveLength(18);
    expect(geometry.fontSize).toBeGreaterThanOrEqual(11);
  });

  test('no two labels overlap', () => {
    const geometry = createGeometry(width);
    const labels = getLabels(geometry);
    const overlapping = labels.filter((label) =>
      labels.some((other) => other !== label && doLabelsOverlap(label, other, geometry.fontSize)),
    );
    expect(overlapping).toEqual([]);
  });
});

test('omits the labels of a mini-map', () => {
  expect(getLabels(createGeometry(70))).toEqual([]);
});

describe('findNearestNodeId', () => {
  test('finds each node at the middle of its branch', () => {
    const geometry = createGeometry(300);
    const nodeIds = getNodes().map((node) => node.id);
    const foundIds = nodeIds.map((id) =>
      findNearestNodeId(geometry, geometry.branchById[id].midpoint),
    );
    expect(foundIds).toEqual(nodeIds);
  });

  test('finds a segment by its label', () => {
    const geometry = createGeometry(300);
    expect(findNearestNodeId(geometry, geometry.branchById.R_B6.label.center)).toBe('R_B6');
  });

  test('finds nothing far from the tree', () => {
    expect(findNearestNodeId(createGeometry(300), [0, 0])).toBeNull();
  });
});

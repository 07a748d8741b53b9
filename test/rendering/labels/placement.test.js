import { getNode, getNodes, getSegments, hasNode } from '../../../airway/tree';
import { SMALL_VIEW_SIZE_PT } from '../../../rendering/labels/labelTracker';
import { isInsideMask } from '../../../simulation/lens';
import { createScope, steerScope, stepScope } from '../../../simulation/scope';
import { createViewpointScope } from '../../../simulation/viewpoint';
import {
  createLabelView,
  isInsidePolygon,
  layOutStill,
  projectIntoLayout,
  sampleBox,
} from '../../support/labelScenes';
import { generateInputsToNode } from '../../support/operator';
import { createReachablePoses } from '../../support/reachablePoses';

const FRAME_MS = 50;
const ROTATIONS_DEG = [0, 45, 90, 135, 180, -120, -60];

const getNamedBronchi = () =>
  getNodes().filter(({ id, side }) => side !== 'C' && id !== 'R_BASAL_DISTAL');

const projectRim = (layout, nodeId) =>
  getNode(nodeId).opening.rim.map((point) => projectIntoLayout(layout, point));

/** Lays out every frame of a whole inspection, then seeded poses at any angle and on the wall. */
function layOutManyPoses(options) {
  const layOutFrame = createLabelView(options);
  const scope = createScope();
  const layouts = [];
  for (const { id } of getSegments()) {
    for (const input of generateInputsToNode(scope, id, { frameMs: FRAME_MS })) {
      stepScope(scope, input, FRAME_MS);
      layouts.push(layOutFrame(scope, FRAME_MS));
    }
  }
  return [
    ...layouts,
    ...createReachablePoses(7, 300).map((pose) => layOutStill(pose.scope, options)),
  ];
}

/** Returns the ids of the labels, over all `layouts`, for which `isViolation` holds. */
function findViolations(layouts, isViolation) {
  return layouts.flatMap((layout) =>
    Object.keys(layout.labels).filter((id) => isViolation(layout.labels[id], id, layout)),
  );
}

describe.each([208, 374])('over many poses in a %i pt view', (viewSize) => {
  let layouts;
  beforeAll(() => {
    layouts = layOutManyPoses({ viewSize });
  });

  test('every bronchus is named at some point', () => {
    const shownIds = new Set(layouts.flatMap(({ labels }) => Object.keys(labels)));

    expect(getNamedBronchi().filter(({ id }) => !shownIds.has(id))).toEqual([]);
  });

  test('no label leaves the octagon', () => {
    const isOutside = ({ x, y }) => !isInsideMask(x / (viewSize / 2), y / (viewSize / 2));

    expect(findViolations(layouts, (label) => sampleBox(label).some(isOutside))).toEqual([]);
  });

  test('no label overlaps another label or the anterior marker', () => {
    const violations = findViolations(layouts, (label, id, { labels, anterior }) =>
      [...Object.values(labels), anterior].some(
        (other) =>
          other &&
          other !== label &&
          Math.abs(label.x - other.x) < (label.width + other.width) / 2 &&
          Math.abs(label.y - other.y) < (label.height + other.height) / 2,
      ),
    );

    expect(violations).toEqual([]);
  });
});

test.each([SMALL_VIEW_SIZE_PT, 374])('no label covers its opening in a %i pt view', (viewSize) => {
  const violations = findViolations(layOutManyPoses({ viewSize }), (label, id, layout) => {
    if (!hasNode(id)) return false;
    const rim = projectRim(layout, id);
    return sampleBox(label).some((point) => isInsidePolygon(point, rim));
  });

  expect(violations).toEqual([]);
});

test.each(ROTATIONS_DEG)(
  'each leader starts inside its own opening after a %i° turn',
  (turnDeg) => {
    const misplacedNodes = getNamedBronchi().filter(({ id }) => {
      const scope = createViewpointScope(id);
      steerScope(scope, turnDeg, -scope.angulationDeg / 2);
      const layout = layOutStill(scope);
      const label = layout.labels[id];
      return (
        !label || !isInsidePolygon({ x: label.anchorX, y: label.anchorY }, projectRim(layout, id))
      );
    });

    expect(misplacedNodes.map(({ id }) => id)).toEqual([]);
  },
);

describe.each(['en', 'ja'])('in %s', (language) => {
  test.each([175, 208, 222, 262, 310, 374, 640])(
    'every bronchus is named at its viewpoint in a %i pt view',
    (viewSize) => {
      const unnamedNodes = getNamedBronchi().filter(
        ({ id }) => !layOutStill(createViewpointScope(id), { viewSize, language }).labels[id],
      );

      expect(unnamedNodes.map(({ id }) => id)).toEqual([]);
    },
  );

  test.each([175, 208, 374])('a jump names all the siblings in a %i pt view', (viewSize) => {
    const bronchi = getNamedBronchi();
    const unnamedIds = bronchi.flatMap(({ id, parentId }) => {
      const options = { viewSize, language, highlightedNodeId: id };
      const { labels } = layOutStill(createViewpointScope(id), options);
      return bronchi
        .filter((sibling) => sibling.parentId === parentId && !labels[sibling.id])
        .map((sibling) => sibling.id);
    });
    expect(unnamedIds).toEqual([]);
  });
});

test('in a small view no label covers the lumen of its opening', () => {
  const coveredNodes = getNamedBronchi().filter(({ id, opening }) => {
    const layout = layOutStill(createViewpointScope(id), { viewSize: 175 });
    const label = layout.labels[id];
    const { x, y } = projectIntoLayout(
      layout,
      opening.center.map((value, axis) => value + opening.axis[axis] * opening.radiusMm),
    );
    return Math.abs(x - label.x) < label.width / 2 && Math.abs(y - label.y) < label.height / 2;
  });

  expect(coveredNodes.map(({ id }) => id)).toEqual([]);
});

test('the ring of the highlighted opening follows its rim', () => {
  const layout = layOutStill(createViewpointScope('R_B2'), { highlightedNodeId: 'R_B2' });
  const { x, y, majorRadius, minorRadius } = layout.rings.R_B2;
  const distances = projectRim(layout, 'R_B2').map((point) => Math.hypot(point.x - x, point.y - y));

  expect(Math.max(...distances) / majorRadius).toBeCloseTo(1, 1);
  expect(Math.min(...distances) / minorRadius).toBeCloseTo(1, 1);
});

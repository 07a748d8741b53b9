import { getNode, getSegments } from '../../airway/tree';
import { assessBiopsy } from '../../simulation/biopsy';
import { createCaseSpec } from '../../simulation/caseSpec';
import { getLesion } from '../../simulation/lesion';
import { createScope } from '../../simulation/scope';
import { createViewpointScope } from '../../simulation/viewpoint';
import { driveToLesion, driveToNode } from '../support/operator';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);
const VISIT_DEPTH_MM = 3;

function expectVisitWithoutContact(scope, nodeId, options) {
  const { contactCount } = driveToNode(scope, nodeId, options);
  const isVisited = scope.depthMm >= getNode(nodeId).entranceDepthMm + VISIT_DEPTH_MM;
  expect({ nodeId: scope.nodeId, isVisited, contactCount }).toEqual({
    nodeId,
    isVisited: true,
    contactCount: 0,
  });
}

test.each([
  ['head', 16],
  ['head', 50],
  ['facing', 50],
])('visits every segment from the %s position with %i ms frames', (operatorPosition, frameMs) => {
  const scope = createScope({ operatorPosition });
  getSegments().forEach(({ id }) => expectVisitWithoutContact(scope, id, { frameMs }));
});

describe.each(['basic', 'standard'])('with the lesions of 200 %s cases', (difficulty) => {
  const lesions = SEEDS.map((seed) => getLesion(createCaseSpec(seed, difficulty)));

  test('hits each from the start pose without contact', () => {
    const failures = lesions.filter((lesion) => {
      const scope = createScope();
      return driveToLesion(scope, lesion).contactCount > 0 || !assessBiopsy(scope, lesion).isHit;
    });
    expect(failures.map(({ seed }) => seed)).toEqual([]);
  });

  test('visits the segments at and beyond each without contact', () => {
    for (const lesion of lesions) {
      const scope = createViewpointScope(lesion.nodeId);
      getSegments()
        .filter(({ route }) => route.includes(getNode(lesion.nodeId)))
        .forEach(({ id }) => expectVisitWithoutContact(scope, id, { lesion }));
    }
  });
});

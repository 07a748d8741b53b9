import { getNode, getRoute } from '../../airway/tree';
import { filterEvents } from '../../simulation/events';
import { getReadouts } from '../../simulation/readouts';
import {
  createSessionIn,
  createTestSession,
  driveToNode,
  holdMotion,
  waitFor,
} from '../support/learner';

test('a node is visited 3 mm past its entrance', () => {
  const session = createTestSession();
  driveToNode(session, 'TRACHEA', () => session.visitedNodeIds.includes('TRACHEA'));
  const distanceMm = session.scope.depthMm - getNode('TRACHEA').entranceDepthMm;
  expect(distanceMm).toBeGreaterThanOrEqual(3);
  expect(distanceMm).toBeLessThan(4);
});

test('every node on the way to a segment is visited, in order', () => {
  const session = createSessionIn('L_B9');
  expect(session.visitedNodeIds).toEqual(getRoute('L_B9').map((node) => node.id));
});

test('left B1+2 counts as two segments', () => {
  const session = createSessionIn('L_B1_2');
  expect(getReadouts(session).visitedSegmentCount).toBe(2);
});

test('with labels off a name is revealed after 2 s in the node', () => {
  const session = createTestSession({ labelsOn: false });
  driveToNode(session, 'TRACHEA');
  expect(getReadouts(session).isNodeNameKnown).toBe(false);
  waitFor(session, 2000);
  expect(getReadouts(session).isNodeNameKnown).toBe(true);
});

test('the end of a segment is recorded once, and is not a contact', () => {
  const session = createSessionIn('R_B5');
  waitFor(session, 20000);
  holdMotion(session, 'advance', 3000);
  expect(filterEvents(session.events, 'segmentEnd')).toMatchObject([{ nodeId: 'R_B5' }]);
  expect(session.contactCount).toBe(0);
});

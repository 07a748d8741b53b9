import { getReadouts } from '../../simulation/readouts';
import {
  createSessionIn,
  driveIntoWall,
  getLastEvent,
  holdMotion,
  waitFor,
} from '../support/learner';

function createSessionAtWall() {
  const session = createSessionIn('CARINA');
  waitFor(session, 20000);
  driveIntoWall(session);
  return session;
}

function pressIntoWall(session, pauseMs) {
  waitFor(session, pauseMs);
  holdMotion(session, 'advance', 100);
}

test('a contact adds 10 to the cough and is recorded as its cause', () => {
  const session = createSessionAtWall();
  expect(getReadouts(session)).toMatchObject({ contactCount: 1, cough: 10 });
  expect(getLastEvent(session, 'contact')).toMatchObject({ nodeId: 'CARINA', coughRise: 10 });
});

test('three contacts more than 1 s apart count as three', () => {
  const session = createSessionAtWall();
  pressIntoWall(session, 1100);
  pressIntoWall(session, 1100);
  expect(session.contactCount).toBe(3);
});

test('a contact within 1 s of the last is not counted', () => {
  const session = createSessionAtWall();
  pressIntoWall(session, 500);
  expect(session.contactCount).toBe(1);
});

test('holding Advance against the wall counts once', () => {
  const session = createSessionAtWall();
  waitFor(session, 1100);
  holdMotion(session, 'advance', 5000);
  expect(session.contactCount).toBe(2);
});

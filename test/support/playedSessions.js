// Ended sessions for the tests of Results and Replay, each played through the real simulation.
import { createReplay } from '../../simulation/replay';
import { createRun } from '../../simulation/run';
import { abandonSession, completeSession } from '../../simulation/session';
import { sprayLidocaine, takeBiopsy } from '../../simulation/tools';
import { encodeRunEntries } from '../../storage/runEntries';
import {
  bendTip,
  createTestSession,
  driveToLesion,
  driveToNode,
  ENDED_AT,
  giveDoses,
  holdMotion,
  playGuidedExam,
  waitFor,
} from './learner';

const WALL_ANGULATION_DEG = 90;
const MISS_ANGULATION_DEG = 40;

/** Bends the tip into the wall, presses Advance `contactCount` times and straightens it again. */
function touchWall(session, contactCount, intervalMs) {
  const expectedCount = session.contactCount + contactCount;
  bendTip(session, WALL_ANGULATION_DEG);
  while (session.contactCount < expectedCount) {
    holdMotion(session, 'advance', 500);
    waitFor(session, intervalMs);
  }
  bendTip(session, -WALL_ANGULATION_DEG);
  holdMotion(session, 'withdraw', 1000);
}

function endSession(session) {
  completeSession(session, ENDED_AT);
  return session;
}

/** A faultless full exam that is not marked as guided. */
export function playFullExam(options) {
  return playGuidedExam({ isGuided: false, ...options });
}

/** An exam that was ended after `durationMs` with no action at all. */
export function playEmptyExam({ durationMs = 0, ...options } = {}) {
  const session = createTestSession(options);
  waitFor(session, durationMs);
  return endSession(session);
}

/**
 * Five doses at once, four sprays of the throat (one wasted), a late spray of the trachea, two
 * contacts there, no other spray, only right B1, and a biopsy that misses before one that hits.
 */
export function playCarelessExam(options) {
  const session = createTestSession(options);
  for (let index = 0; index < 4; index += 1) sprayLidocaine(session);
  giveDoses(session, 5);
  waitFor(session, 180000);
  driveToNode(session, 'TRACHEA');
  sprayLidocaine(session);
  touchWall(session, 2, 1500);
  driveToNode(session, 'R_B1');
  driveToLesion(session);
  bendTip(session, MISS_ANGULATION_DEG);
  takeBiopsy(session);
  waitFor(session, 3000);
  driveToLesion(session);
  takeBiopsy(session);
  waitFor(session, 10000);
  return endSession(session);
}

/** One spray, one dose and one contact in the trachea, then Quit. */
export function playAbandonedExam(options) {
  const session = createTestSession(options);
  sprayLidocaine(session);
  giveDoses(session, 1);
  driveToNode(session, 'TRACHEA');
  touchWall(session, 1, 1500);
  abandonSession(session, ENDED_AT);
  return session;
}

/** About an hour in the trachea, with 300 contacts. */
export function playLongExam(options) {
  const session = createTestSession(options);
  driveToNode(session, 'CARINA');
  touchWall(session, 300, 11000);
  return endSession(session);
}

/** Returns the stored entries of `sessions`, which are listed oldest first. */
export function createSessionEntries(sessions) {
  return Object.fromEntries(
    sessions.flatMap((session, index) =>
      encodeRunEntries(createRun(session), createReplay(session), index + 1),
    ),
  );
}

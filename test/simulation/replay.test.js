import { quat, vec3 } from 'gl-matrix';

import { computeWallDistance } from '../../airway/distanceField';
import { raiseCough } from '../../simulation/cough';
import { applyCoughReflex } from '../../simulation/coughReflex';
import { getEffects } from '../../simulation/effects';
import { getReadouts } from '../../simulation/readouts';
import { createReplay, openReplay } from '../../simulation/replay';
import { createRun } from '../../simulation/run';
import { getCamera } from '../../simulation/scope';
import { completeSession, IDLE_INPUT, stepSession } from '../../simulation/session';
import { toDegrees } from '../../utils/math';
import { copyAsJson } from '../support/copyAsJson';
import {
  createSessionIn,
  createTestSession,
  driveIntoWall,
  ENDED_AT,
  FRAME_MS,
  getLastEvent,
  giveDoses,
  holdMotion,
  playGuidedExam,
  waitFor,
} from '../support/learner';
import { createDelayedLearner } from '../support/learnerWithDelay';

function finishAndOpen(session) {
  completeSession(session, ENDED_AT);
  const stored = copyAsJson({ run: createRun(session), replay: createReplay(session) });
  return openReplay(stored.run, stored.replay);
}

function getPercentile(values, fraction) {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length * fraction)];
}

describe('the replay of a whole exam', () => {
  let frames;

  beforeAll(() => {
    const liveFrames = [];
    const playLearnerFrame = createDelayedLearner(1);
    const session = playGuidedExam({
      operatorPosition: 'facing',
      playFrame(current, instruction, frameMs) {
        const { elapsedMs, events } = current;
        const live = { camera: getCamera(current.scope), effects: getEffects(current) };
        playLearnerFrame(current, instruction, frameMs);
        const hasToolEvent = events.some((event) => event.tMs === elapsedMs);
        if (!hasToolEvent) liveFrames.push({ ...live, elapsedMs });
      },
    });
    const { getSnapshotAt } = finishAndOpen(session);
    frames = liveFrames.map((live) => ({ live, replayed: getSnapshotAt(live.elapsedMs) }));
  });

  test('follows the tip to within 1 mm in 99% of frames', () => {
    const errorsMm = frames.map(({ live, replayed }) =>
      vec3.distance(live.camera.position, replayed.scope.position),
    );
    expect(getPercentile(errorsMm, 0.99)).toBeLessThan(1);
  });

  test('follows the view to within 2 degrees in half of the frames and 15 in 99%', () => {
    const errorsDeg = frames.map(({ live, replayed }) =>
      toDegrees(quat.getAngle(live.camera.orientation, getCamera(replayed.scope).orientation) || 0),
    );
    expect(getPercentile(errorsDeg, 0.5)).toBeLessThan(2);
    expect(getPercentile(errorsDeg, 0.99)).toBeLessThan(15);
  });

  test('stays inside the lumen', () => {
    const clearancesMm = frames.map(({ replayed: { scope, lesion } }) =>
      computeWallDistance(scope.position, scope.nodeId, lesion.spheres),
    );
    expect(getPercentile(clearancesMm, 0)).toBeGreaterThan(0.3);
  });

  test('never jumps', () => {
    const stepsMm = frames
      .slice(1)
      .map(({ replayed }, index) =>
        vec3.distance(replayed.scope.position, frames[index].replayed.scope.position),
      );
    expect(stepsMm.filter((stepMm) => stepMm > 2.5)).toEqual([]);
  });

  test('rebuilds the live effects at every frame', () => {
    const mismatches = frames.filter(
      ({ live, replayed }) => JSON.stringify(live.effects) !== JSON.stringify(replayed.effects),
    );
    expect(mismatches.slice(0, 1)).toEqual([]);
  });
});

test('the replay has the live readouts of an oversedated, coughing patient', () => {
  const session = createTestSession();
  const liveVitals = [];
  giveDoses(session, 5);
  while (session.elapsedMs < 500000) {
    holdMotion(session, session.elapsedMs % 4000 === 0 ? null : 'advance', 1000);
    const { cough, sedationLevel, sedationGauge, spo2 } = getReadouts(session);
    liveVitals.push({ cough, sedation: sedationLevel, sedationGauge, spo2 });
  }
  const { getSnapshotAt } = finishAndOpen(session);
  expect(liveVitals.map((_, index) => getSnapshotAt((index + 1) * 1000).vitals)).toEqual(
    liveVitals,
  );
});

test('ten minutes of constant motion take under 30 KB', () => {
  const session = createTestSession();
  while (session.elapsedMs < 600000) {
    stepSession(session, { ...IDLE_INPUT, rotationDeltaDeg: 1 }, FRAME_MS);
  }
  expect(JSON.stringify(createReplay(session)).length).toBeLessThan(30000);
});

test('the moment of a contact shows the tip on the wall', () => {
  const session = createSessionIn('CARINA');
  driveIntoWall(session);
  const { position } = session.scope;
  holdMotion(session, 'withdraw', 2000);
  const { scope, effects } = finishAndOpen(session).getSnapshotAt(
    getLastEvent(session, 'contact').tMs,
  );
  expect(vec3.distance(scope.position, position)).toBeLessThan(0.2);
  expect(effects.contact).toBe(1);
});

test('a still scope stays still until it moves, however long it waited', () => {
  const session = createTestSession();
  const { position } = session.scope;
  waitFor(session, 200000);
  holdMotion(session, 'advance', 2000);
  const { scope } = finishAndOpen(session).getSnapshotAt(199500);
  expect(vec3.distance(scope.position, position)).toBeLessThan(0.1);
});

test('an expulsion is a cut, not a flight through the wall', () => {
  const session = createSessionIn('L_B10');
  waitFor(session, 20020);
  raiseCough(session, 100);
  applyCoughReflex(session);
  const { tMs } = getLastEvent(session, 'expulsion');
  waitFor(session, 1000);
  const { getSnapshotAt } = finishAndOpen(session);
  expect(getSnapshotAt(tMs - 1).scope.nodeId).toBe('L_B10');
  expect(vec3.distance(getSnapshotAt(tMs).scope.position, session.scope.position)).toBeLessThan(
    0.1,
  );
});

test('a time outside the run is clamped to it', () => {
  const session = createTestSession();
  holdMotion(session, 'advance', 1000);
  const { getSnapshotAt } = finishAndOpen(session);
  expect([getSnapshotAt(-5).timeMs, getSnapshotAt(9000).timeMs]).toEqual([0, 1000]);
});

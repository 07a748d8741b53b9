import { getReadouts } from '../../simulation/readouts';
import {
  abandonSession,
  completeSession,
  hasWithdrawnAfterBiopsy,
  IDLE_INPUT,
  stepSession,
} from '../../simulation/session';
import { giveMidazolam, sprayLidocaine, takeBiopsy } from '../../simulation/tools';
import { copyAsJson } from '../support/copyAsJson';
import {
  createSessionIn,
  createTestSession,
  driveToLesion,
  driveToNode,
  ENDED_AT,
  getLastEvent,
  giveDoses,
  holdMotion,
  TOOLS_BY_CONTROL,
  waitFor,
} from '../support/learner';

describe('frame rate', () => {
  const DOSE_SECONDS = [1, 2, 3, 20, 31];

  /** Returns the patient's state at each second of a script of doses and an insertion. */
  function playScript(framesPerSecond) {
    const session = createTestSession();
    const samples = [];
    for (let second = 0; second < 200; second += 1) {
      if (DOSE_SECONDS.includes(second)) giveMidazolam(session);
      const input = { ...IDLE_INPUT, motion: second >= 40 && second < 44 ? 'advance' : null };
      for (let frame = 0; frame < framesPerSecond; frame += 1) {
        stepSession(session, input, 1000 / framesPerSecond);
      }
      const { elapsedMs, sedationLevel, sedation, oxygen, state } = session;
      samples.push([elapsedMs, sedationLevel, sedation.gauge, oxygen.spo2, state]);
    }
    return { samples, session };
  }

  test.each([1, 20, 120])('%d frames a second give the drug levels and timer of 60', (rate) => {
    expect(playScript(rate).samples).toEqual(playScript(60).samples);
  });

  test('fractional frames add up to an exact time', () => {
    expect(playScript(60).session.elapsedMs).toBe(200000);
  });

  test('a slow frame moves the scope as far as many fast ones', () => {
    expect(playScript(1).session.scope.depthMm).toBeCloseTo(playScript(120).session.scope.depthMm);
  });

  test('an angle delta applies once in a slow frame', () => {
    const session = createTestSession();
    stepSession(session, { ...IDLE_INPUT, rotationDeltaDeg: 10 }, 500);
    expect(session.scope.rotationDeg).toBe(10);
  });
});

describe('states', () => {
  test('an unsedated insertion stays in pre_sedation until the larynx is passed', () => {
    const session = createTestSession();
    holdMotion(session, 'advance', 500);
    expect(getLastEvent(session, 'insertion').isSedated).toBe(false);
    expect(session.state).toBe('pre_sedation');
    driveToNode(session, 'TRACHEA');
    expect(session.state).toBe('inserted');
  });

  test('sedation after insertion does not move the state back', () => {
    const session = createSessionIn('TRACHEA');
    giveDoses(session, 2);
    waitFor(session, 90000);
    expect(session.state).toBe('inserted');
  });

  test('the lesion coming into view is lesion_found', () => {
    const session = createTestSession();
    driveToLesion(session);
    expect(session.state).toBe('lesion_found');
  });

  test('withdrawing past the larynx without a hit does not end the exam', () => {
    const session = createTestSession();
    driveToLesion(session);
    holdMotion(session, 'withdraw', 30000);
    expect(hasWithdrawnAfterBiopsy(session)).toBe(false);
  });

  test('withdrawing past the larynx after a hit ends the exam', () => {
    const session = createTestSession();
    driveToLesion(session);
    takeBiopsy(session);
    expect(hasWithdrawnAfterBiopsy(session)).toBe(false);
    holdMotion(session, 'withdraw', 30000);
    expect(hasWithdrawnAfterBiopsy(session)).toBe(true);
  });

  test('an ended session ignores time, tools and a second ending', () => {
    const session = createTestSession();
    giveMidazolam(session);
    completeSession(session, ENDED_AT);
    const expectedSession = copyAsJson(session);
    holdMotion(session, 'advance', 1000);
    Object.values(TOOLS_BY_CONTROL).forEach((applyTool) => applyTool(session));
    abandonSession(session, '2026-04-02T00:00:00.000Z');
    expect(copyAsJson(session)).toEqual(expectedSession);
  });
});

describe('forceps', () => {
  test('are refused while the lesion is out of reach', () => {
    const session = createTestSession();
    expect(getReadouts(session).canBiopsy).toBe(false);
    expect(takeBiopsy(session)).toBeNull();
  });

  test('hit a near and aligned lesion', () => {
    const session = createTestSession();
    driveToLesion(session);
    expect(takeBiopsy(session)).toMatchObject({ hit: true, missReason: null });
    expect(session).toMatchObject({ state: 'biopsied', biopsySuccess: true });
  });

  test('record a miss for distance', () => {
    const session = createTestSession();
    driveToNode(session, session.case.lesionNodeId, () => session.aim.cue === 'closer');
    expect(takeBiopsy(session)).toMatchObject({ hit: false, missReason: 'distance' });
    expect(session.state).toBe('lesion_found');
  });

  test('record a miss for aim', () => {
    const session = createTestSession();
    driveToLesion(session);
    for (let index = 0; index < 20 && session.aim.cue !== 'aim'; index += 1) {
      stepSession(session, { ...IDLE_INPUT, angulationDeltaDeg: 3 }, 50);
    }
    expect(takeBiopsy(session)).toMatchObject({ hit: false, missReason: 'aim' });
  });
});

test('readouts of an unchanged session are shallowly equal', () => {
  const session = createTestSession();
  sprayLidocaine(session);
  expect(getReadouts(session).sprayZones).toBe(getReadouts(session).sprayZones);
});

import * as fc from 'fast-check';
import * as v from 'valibot';

import { computeWallDistance } from '../../airway/distanceField';
import { getSegments } from '../../airway/tree';
import { getEffects } from '../../simulation/effects';
import { getGuideInstruction } from '../../simulation/guide';
import { getLesion } from '../../simulation/lesion';
import { getReadouts } from '../../simulation/readouts';
import { createReplay, openReplay } from '../../simulation/replay';
import { createRun, isFullExam } from '../../simulation/run';
import { completeSession, stepSession } from '../../simulation/session';
import { SESSION_STATES } from '../../simulation/sessionState';
import { encodeRecord } from '../../storage/records';
import { REPLAY_RECORD_SCHEMA } from '../../storage/schemas/replay';
import { RUN_RECORD_SCHEMA } from '../../storage/schemas/run';
import { AUTOSAVE_RECORD_SCHEMA } from '../../storage/schemas/session';
import { copyAsJson } from '../support/copyAsJson';
import {
  createTestSession,
  driveToNode,
  ENDED_AT,
  followGuide,
  TOOLS_BY_CONTROL,
  waitFor,
} from '../support/learner';

const SEED = 20260401;
const MAX_DRIVE_MS = 30000;
const REPLAY_SAMPLE_MS = 130;

const angleArbitrary = fc.integer({ min: -120, max: 120 });
const actionArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      input: fc.record({
        motion: fc.constantFrom('advance', 'advance', 'withdraw', null),
        rotationDeltaDeg: angleArbitrary,
        angulationDeltaDeg: angleArbitrary,
      }),
      deltaMs: fc.double({ min: 0, max: 3000, noNaN: true }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ control: fc.constantFrom(...Object.keys(TOOLS_BY_CONTROL)) }),
  },
  { weight: 2, arbitrary: fc.record({ segmentIndex: fc.nat({ max: 17 }) }) },
  { weight: 1, arbitrary: fc.record({ idleMs: fc.nat({ max: 120000 }) }) },
);
const actionsArbitrary = fc.array(actionArbitrary, { minLength: 5, maxLength: 30 });
const optionsArbitrary = fc.record({
  seed: fc.nat(),
  difficulty: fc.constantFrom('basic', 'standard'),
  operatorPosition: fc.constantFrom('head', 'facing'),
});

function applyAction(session, { input, deltaMs, control, segmentIndex, idleMs }) {
  if (input) stepSession(session, input, deltaMs);
  else if (control) TOOLS_BY_CONTROL[control](session);
  else if (idleMs !== undefined) waitFor(session, idleMs);
  else {
    const deadlineMs = session.elapsedMs + MAX_DRIVE_MS;
    driveToNode(session, getSegments()[segmentIndex].id, () => session.elapsedMs >= deadlineMs);
  }
}

/** Asserts `check(session, furtherActions)` on sessions after random actions. */
function expectForAllSessions(runCount, check, checkEachAction = () => {}) {
  const property = fc.property(
    optionsArbitrary,
    actionsArbitrary,
    actionsArbitrary,
    (options, actions, furtherActions) => {
      const session = createTestSession(options);
      for (const action of actions) {
        applyAction(session, action);
        checkEachAction(session);
      }
      check(session, furtherActions);
    },
  );
  fc.assert(property, { seed: SEED, numRuns: runCount, endOnFailure: true });
}

function expectAfterEachAction(runCount, check) {
  expectForAllSessions(runCount, () => {}, check);
}

function expectBetween(value, minimum, maximum) {
  expect(value).toBeGreaterThanOrEqual(minimum);
  expect(value).toBeLessThanOrEqual(maximum);
}

function expectInLumen({ position, nodeId }, lesion) {
  expect(computeWallDistance(position, nodeId, lesion.spheres)).toBeGreaterThan(0);
}

test('readouts and effects stay in range', () => {
  expectAfterEachAction(40, (session) => {
    const readouts = getReadouts(session);
    expectBetween(readouts.cough, 0, session.peakCough);
    expectBetween(session.peakCough, 0, 100);
    expectBetween(readouts.sedationLevel, 0, readouts.midazolamMgTotal);
    expectBetween(readouts.sedationGauge, 0, 5);
    expectBetween(readouts.spo2, session.minSpO2, 98);
    expectBetween(session.minSpO2, 80, 98);
    const { forceps, ...strengths } = getEffects(session);
    Object.values(strengths).forEach((strength) => expectBetween(strength, 0, 1));
  });
});

test('the tip stays in the lumen', () => {
  expectAfterEachAction(40, (session) => expectInLumen(session.scope, getLesion(session.case)));
});

test('the state only moves forward', () => {
  expectForAllSessions(20, (session, actions) => {
    for (const action of actions) {
      const previousIndex = SESSION_STATES.indexOf(session.state);
      applyAction(session, action);

      expect(SESSION_STATES.indexOf(session.state)).toBeGreaterThanOrEqual(previousIndex);
    }
  });
});

test('every cough rise has an event', () => {
  expectForAllSessions(20, (session, actions) => {
    for (const action of actions) {
      const previousCough = getReadouts(session).cough;
      const previousEventCount = session.events.length;
      applyAction(session, action);
      const newEvents = session.events.slice(previousEventCount);
      const recordedRise = newEvents.reduce((sum, event) => sum + (event.coughRise ?? 0), 0);

      expect(getReadouts(session).cough - previousCough).toBeLessThanOrEqual(recordedRise);
    }
  });
});

test('a restored snapshot continues identically', () => {
  expectForAllSessions(20, (session, actions) => {
    const restored = copyAsJson(session);
    for (const action of actions) {
      applyAction(session, action);
      applyAction(restored, action);
    }
    expect(JSON.stringify(restored)).toBe(JSON.stringify(session));
    expect(getGuideInstruction(restored).key).toBe(getGuideInstruction(session).key);
  });
});

test('a session holds no value that JSON drops or turns into null', () => {
  expectForAllSessions(20, (session) => {
    const lossyKeys = [];
    JSON.stringify(session, (key, value) => {
      const isLossy = value === undefined || (typeof value === 'number' && !Number.isFinite(value));
      if (isLossy || ArrayBuffer.isView(value)) lossyKeys.push(key);
      return value;
    });
    expect(lossyKeys).toEqual([]);
  });
});

function expectRoundTrip(schema, data) {
  expect(v.parse(schema, encodeRecord(data)).data).toEqual(copyAsJson(data));
}

test('every autosave is read back unchanged', () => {
  expectAfterEachAction(20, (session) => expectRoundTrip(AUTOSAVE_RECORD_SCHEMA, session));
});

test('every run and replay is read back unchanged', () => {
  expectForAllSessions(20, (session) => {
    completeSession(session, ENDED_AT);
    expectRoundTrip(RUN_RECORD_SCHEMA, { sequence: 1, run: createRun(session) });
    expectRoundTrip(REPLAY_RECORD_SCHEMA, createReplay(session));
  });
});

test('the replay stays in the lumen', () => {
  expectForAllSessions(15, (session) => {
    completeSession(session, ENDED_AT);
    const { durationMs, getSnapshotAt } = openReplay(createRun(session), createReplay(session));
    for (let timeMs = 0; timeMs <= durationMs; timeMs += REPLAY_SAMPLE_MS) {
      const { scope, lesion } = getSnapshotAt(timeMs);
      expectInLumen(scope, lesion);
    }
  });
});

test('the guide can always finish a full exam', () => {
  expectForAllSessions(25, (session) => {
    expect(isFullExam(createRun(followGuide(session)))).toBe(true);
  });
});

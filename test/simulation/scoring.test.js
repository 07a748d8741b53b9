import { createRun, isFullExam } from '../../simulation/run';
import { computeResult } from '../../simulation/scoring';
import { abandonSession, completeSession } from '../../simulation/session';
import { sprayLidocaine } from '../../simulation/tools';
import {
  createTestSession,
  driveIntoWall,
  ENDED_AT,
  holdMotion,
  playGuidedExam,
  waitFor,
} from '../support/learner';

const createSpray = (zones, tMs = 0) => ({ type: 'spray', tMs, zone: zones[0], zones, ml: 1 });
const createEntry = (zone, isAnaesthetised, isFirst = true) => ({
  type: 'zoneEntry',
  tMs: 1000,
  zone,
  isAnaesthetised,
  isFirst,
});

function scoreRun(fields) {
  const defaults = { id: 'run', elapsedMs: 0, contactCount: 0, biopsySuccess: false, events: [] };
  return computeResult({ ...defaults, ...fields });
}

test('600 s, 4 contacts, full pre-spraying and a hit score 84', () => {
  const session = playGuidedExam({ shouldStop: ({ key }) => key === 'guide.removeScope' });
  holdMotion(session, 'withdraw', 9000);
  driveIntoWall(session);
  while (session.contactCount < 4) {
    waitFor(session, 2000);
    holdMotion(session, 'advance', 100);
  }
  waitFor(session, 600000 - session.elapsedMs);
  completeSession(session, ENDED_AT);
  expect(createRun(session).result).toEqual({
    sessionId: session.id,
    timeScore: 20,
    contactScore: 24,
    anaesthesiaScore: 30,
    biopsyBonus: 10,
    total: 84,
  });
});

test.each([
  [0, 40],
  [300000, 40],
  [607500, 20],
  [607501, 19],
  [900000, 0],
  [2000000, 0],
])('%d ms score %d for time', (elapsedMs, expectedScore) => {
  expect(scoreRun({ elapsedMs }).timeScore).toBe(expectedScore);
});

test.each([
  [0, 30],
  [1, 29],
  [19, 2],
  [25, 0],
])('%d contacts score %d', (contactCount, expectedScore) => {
  expect(scoreRun({ contactCount }).contactScore).toBe(expectedScore);
});

test('the total is capped at 100', () => {
  const events = [createEntry('trachea', true)];
  expect(scoreRun({ events, biopsySuccess: true }).total).toBe(100);
});

describe('the anaesthesia score', () => {
  const entry = createEntry('trachea', true);
  const createSprays = (count) => Array.from({ length: count }, () => createSpray(['trachea']));

  test.each([
    ['is 0 with no zone entered', createSprays(1), 0],
    ['is the share of zones sprayed first', [entry, createEntry('R_main', false)], 15],
    ['ignores a later entry', [entry, createEntry('trachea', false, false)], 30],
    ['allows 3 ml in a zone', [...createSprays(3), entry], 30],
    ['loses 2 for each spray beyond 3 ml', [...createSprays(5), entry], 26],
    ['loses 2 for a spray whose zones are never entered', [createSpray(['R_main']), entry], 28],
    ['allows a spray with one target entered', [createSpray(['trachea', 'R_main']), entry], 30],
    [
      'loses 2, once, when only an already anaesthetised zone is entered',
      [...createSprays(1), entry, createSpray(['trachea', 'R_main', 'L_main'], 2000)],
      28,
    ],
    [
      'allows a spray for a new zone from one that has 3 ml',
      [...createSprays(3), entry, createSpray(['trachea', 'R_main']), createEntry('R_main', true)],
      30,
    ],
    ['stops at 0', [...createSprays(30), entry], 0],
  ])('%s', (_, events, expectedScore) => {
    expect(scoreRun({ events }).anaesthesiaScore).toBe(expectedScore);
  });
});

test('an abandoned session has no result', () => {
  const session = createTestSession();
  abandonSession(session, ENDED_AT);
  expect(createRun(session).result).toBeNull();
});

test('spraying, advancing 1 cm and ending scores 100 but is not a full exam', () => {
  const session = createTestSession();
  sprayLidocaine(session);
  holdMotion(session, 'advance', 1300);
  completeSession(session, ENDED_AT);
  const run = createRun(session);
  expect([run.result.total, isFullExam(run)]).toEqual([100, false]);
});

import { getSegments } from '../../airway/tree';
import { reviewRun } from '../../simulation/review';
import { createRun } from '../../simulation/run';
import { completeSession } from '../../simulation/session';
import { sprayLidocaine, takeBiopsy } from '../../simulation/tools';
import {
  createSessionIn,
  createTestSession,
  driveIntoWall,
  driveToLesion,
  driveToNode,
  ENDED_AT,
  followGuide,
  giveDoses,
  holdMotion,
  playGuidedExam,
  waitFor,
} from '../support/learner';

// The lesion of the default seed is in the left lung.

function finishAndReview(session) {
  completeSession(session, ENDED_AT);
  return reviewRun(createRun(session));
}

function getParams(session, id) {
  return finishAndReview(session).findings.find((finding) => finding.id === id)?.params;
}

function getZone(session, zone) {
  return finishAndReview(session).zones.find((candidate) => candidate.zone === zone);
}

describe('findings', () => {
  test('are empty for an exam that followed the guide', () => {
    expect(finishAndReview(playGuidedExam()).findings).toEqual([]);
  });

  test('name no sedation', () => {
    expect(getParams(createSessionIn('TRACHEA'), 'noSedation')).toEqual({});
  });

  test('do not name sedation when the scope was never inserted', () => {
    expect(getParams(createTestSession(), 'noSedation')).toBeUndefined();
  });

  test('name an insertion before the onset', () => {
    const session = createTestSession();
    giveDoses(session, 2);
    holdMotion(session, 'advance', 100);
    expect(getParams(session, 'insertedBeforeSedation')).toEqual({});
  });

  test.each([
    ['oversedation', 200000, 85],
    ['deepSedation', 90000, 95],
  ])('name %s with the lowest SpO2', (id, durationMs, minSpO2) => {
    const session = createTestSession();
    giveDoses(session, 5);
    waitFor(session, durationMs);
    expect(getParams(session, id)).toEqual({ minSpO2 });
  });

  test('name an exam ended early', () => {
    expect(getParams(createSessionIn('R_B1'), 'endedEarly')).toEqual({
      visitedCount: 1,
      total: 19,
    });
  });

  test('name the few segments that were missed', () => {
    const session = playGuidedExam({ shouldStop: ({ params }) => params.nodeId === 'L_B9' });
    expect(getParams(session, 'missedSegments')).toEqual({ nodeIds: ['L_B9', 'L_B10'], count: 2 });
  });

  test('name wasted spray with its cost', () => {
    const session = createTestSession();
    for (let index = 0; index < 5; index += 1) sprayLidocaine(session);
    expect(getParams(followGuide(session), 'wastedSpray')).toEqual({ count: 2, points: 4 });
  });

  test('name the zones that were entered unsprayed', () => {
    expect(getParams(createSessionIn('TRACHEA'), 'unsprayedZones')).toEqual({
      zones: ['upper_airway', 'trachea'],
      count: 2,
    });
  });

  test('name where the wall was touched', () => {
    const session = createSessionIn('CARINA');
    driveIntoWall(session);
    expect(getParams(session, 'fewContacts')).toEqual({ count: 1, nodeId: 'CARINA' });
  });

  test('name no site when the contacts are spread evenly', () => {
    const session = createSessionIn('CARINA');
    driveIntoWall(session);
    driveToNode(session, 'L_MAIN');
    driveIntoWall(session);
    expect(getParams(session, 'fewContacts')).toEqual({ count: 2, nodeId: null });
  });

  test('name a lesion that was seen but not sampled', () => {
    const session = createTestSession();
    driveToLesion(session);
    expect(getParams(session, 'noBiopsy')).toEqual({ nodeId: session.case.lesionNodeId });
  });

  test('name a biopsy from too far', () => {
    const session = createTestSession();
    driveToNode(session, session.case.lesionNodeId, () => session.aim.cue === 'closer');
    takeBiopsy(session);
    expect(getParams(session, 'biopsyTooFar')).toEqual({ count: 1 });
  });

  test('name the side to start with when the affected lung came first', () => {
    expect(getParams(createSessionIn('L_B6'), 'affectedSideFirst')).toEqual({ side: 'R' });
  });

  test('name an inspection out of order', () => {
    const session = createTestSession();
    for (const name of ['B10', 'B9', 'B8', 'B7', 'B6', 'B4', 'B5'])
      driveToNode(session, `R_${name}`);
    expect(getParams(session, 'unorderedInspection')).toEqual({
      structuredProgress: 1,
      maximum: 16,
    });
  });
});

test('the advice is three findings, safety first', () => {
  const session = createSessionIn('TRACHEA');
  giveDoses(session, 5);
  waitFor(session, 200000);
  expect(finishAndReview(session).advice.map((finding) => finding.id)).toEqual([
    'oversedation',
    'insertedBeforeSedation',
    'unsprayedZones',
  ]);
});

describe('zones', () => {
  function createMixedSession() {
    const session = createTestSession();
    for (let index = 0; index < 4; index += 1) sprayLidocaine(session);
    driveToNode(session, 'TRACHEA');
    sprayLidocaine(session);
    driveToNode(session, 'L_MAIN');
    return session;
  }

  test.each([
    ['upper_airway', { status: 'before', ml: 4, wastedSprayCount: 1, pointsLost: 2 }],
    ['trachea', { status: 'late', ml: 1, pointsLost: 10 }],
    ['L_main', { status: 'none', ml: 0, pointsLost: 10 }],
    ['R_main', { status: 'notEntered', ml: 0, pointsLost: 0 }],
  ])('%s is reported as %j', (zone, expected) => {
    expect(getZone(createMixedSession(), zone)).toMatchObject(expected);
  });

  test('waste never costs more than the whole sub-score', () => {
    const session = createTestSession();
    for (let index = 0; index < 30; index += 1) sprayLidocaine(session);
    holdMotion(session, 'advance', 100);
    expect(getZone(session, 'upper_airway').pointsLost).toBe(30);
  });
});

describe('inspection', () => {
  test('a guided exam is in numerical order, with full structured progress', () => {
    const { inspection } = finishAndReview(playGuidedExam());
    expect(inspection.order.map((visit) => visit.nodeId)).toEqual(
      getSegments().map((segment) => segment.id),
    );
    expect(inspection.structuredProgress).toBe(inspection.structuredProgressMax);
  });

  test('the mean time is the time since insertion over the segments inspected', () => {
    const session = createTestSession();
    waitFor(session, 10000);
    driveToNode(session, 'L_B1_2');
    waitFor(session, 70050 - session.elapsedMs);
    expect(finishAndReview(session).inspection.meanSegmentMs).toBe(30000);
  });

  test('there is no mean time without a segment', () => {
    expect(finishAndReview(createTestSession()).inspection.meanSegmentMs).toBeNull();
  });
});

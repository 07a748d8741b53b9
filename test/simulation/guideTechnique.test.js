import { getGuideInstruction } from '../../simulation/guide';
import { wrapDegrees } from '../../utils/math';
import { obeyInstruction, playGuidedExam } from '../support/learner';
import { createDelayedLearner } from '../support/learnerWithDelay';

const UP = 1;
const DOWN = -1;
const ROLL_TOLERANCE_DEG = 45;
const LEARNER_SEEDS = [1, 2, 3, 4];

const BEND_SIGNS = {
  R_MAIN: UP,
  R_UPPER: UP,
  R_B1: UP,
  R_B2: UP,
  R_B3: UP,
  R_INTERMEDIUS: DOWN,
  R_MIDDLE: UP,
  R_B4: UP,
  R_LOWER: DOWN,
  R_B6: DOWN,
  R_B7: UP,
  R_B8: UP,
  R_B9: UP,
  R_B10: DOWN,
  L_MAIN: UP,
  L_UPPER: UP,
  L_UPPER_DIVISION: UP,
  L_B1_2: UP,
  L_LINGULA: DOWN,
  L_B4: UP,
  L_LOWER: DOWN,
  L_B6: DOWN,
  L_B8: UP,
  L_B10: DOWN,
};
const ROLLS_DEG = { R_MAIN: 90, R_UPPER: 90, R_INTERMEDIUS: 45, L_MAIN: -90, R_B6: 0, L_B6: 0 };

/** Plays a guided exam. Returns the scope's angles at its first entry into each node. */
function recordEntryAngles(seed, playFrame) {
  const anglesByNodeId = {};
  playGuidedExam({
    seed,
    playFrame(session, instruction, frameMs) {
      playFrame(session, instruction, frameMs);
      const { nodeId, rotationDeg, angulationDeg } = session.scope;
      anglesByNodeId[nodeId] ??= { rotationDeg, angulationDeg };
    },
  });
  return anglesByNodeId;
}

describe.each([
  ['an exact learner', () => obeyInstruction],
  ['a learner with a reaction time', createDelayedLearner],
])('the guide leads %s', (description, createLearner) => {
  let exams;
  beforeAll(() => {
    exams = LEARNER_SEEDS.map((seed) => recordEntryAngles(seed, createLearner(seed)));
  });

  test.each(Object.entries(BEND_SIGNS))('into %s with a bend of sign %i', (nodeId, bendSign) => {
    expect(exams.map((angles) => Math.sign(angles[nodeId].angulationDeg))).toEqual(
      exams.map(() => bendSign),
    );
  });

  test.each(Object.entries(ROLLS_DEG))('into %s at a roll of about %i', (nodeId, rollDeg) => {
    const errorsDeg = exams.map((angles) => wrapDegrees(angles[nodeId].rotationDeg - rollDeg));
    expect(Math.max(...errorsDeg.map(Math.abs))).toBeLessThan(ROLL_TOLERANCE_DEG);
  });
});

test('from right B2, the guide turns back anticlockwise to B3 instead of winding on', () => {
  const session = playGuidedExam({
    shouldStop: ({ params, control }) => params.nodeId === 'R_B3' && control === 'ring',
  });
  expect(getGuideInstruction(session).key).toMatch(/\.anticlockwise/);
});

import { createRun, isFullExam } from '../../simulation/run';
import { findWastedSprays, getFirstEntries } from '../../simulation/sprayWaste';
import { createTestSession, playGuidedExam } from '../support/learner';
import { followGuideWithDetours } from '../support/learnerDetours';
import { createDelayedLearner } from '../support/learnerWithDelay';

const SAFE_FULL_EXAM = { isFullExam: true, sprayedZoneCount: 9, isSpo2Safe: true };

function summarizeExam(session) {
  const { events, minSpO2, contactCount } = session;
  return {
    isFullExam: isFullExam(createRun(session)),
    sprayedZoneCount: getFirstEntries(events).filter((entry) => entry.isAnaesthetised).length,
    isSpo2Safe: minSpO2 >= 90,
    wastedSprayCount: findWastedSprays(events).length,
    contactCount,
  };
}

/** Asserts that the session of each seed matches `expected`. A failure names its seed. */
function expectForSeeds(seedCount, playSeed, expected) {
  for (let seed = 1; seed <= seedCount; seed += 1) {
    expect({ seed, ...summarizeExam(playSeed(seed)) }).toMatchObject({ seed, ...expected });
  }
}

describe.each(['basic', 'standard'])('in a %s case', (difficulty) => {
  test('a learner who only obeys the guide finishes safely, with no waste or contact', () => {
    expectForSeeds(50, (seed) => playGuidedExam({ seed, difficulty }), {
      ...SAFE_FULL_EXAM,
      wastedSprayCount: 0,
      contactCount: 0,
    });
  });

  test('a learner who makes random detours finishes safely', () => {
    const playSeed = (seed) =>
      followGuideWithDetours(
        createTestSession({ seed, difficulty }),
        seed + difficulty.length * 1000,
      );
    expectForSeeds(50, playSeed, SAFE_FULL_EXAM);
  });

  test('a learner with a reaction time and aim noise finishes safely, with no waste', () => {
    const playSeed = (seed) =>
      playGuidedExam({ seed, difficulty, playFrame: createDelayedLearner(seed) });
    expectForSeeds(5, playSeed, { ...SAFE_FULL_EXAM, wastedSprayCount: 0 });
  });
});

test.each([
  ['taps as told', { reactionTimeMs: 900 }],
  ['holds Advance instead of tapping', { reactionTimeMs: 600, ignoresShortTaps: true }],
])('a slow learner who %s finishes safely', (description, learnerOptions) => {
  const playSeed = (seed) =>
    playGuidedExam({ seed, playFrame: createDelayedLearner(seed, learnerOptions) });
  expectForSeeds(4, playSeed, SAFE_FULL_EXAM);
});

test('a learner who faces the patient finishes safely', () => {
  expectForSeeds(3, (seed) => playGuidedExam({ seed, operatorPosition: 'facing' }), SAFE_FULL_EXAM);
});

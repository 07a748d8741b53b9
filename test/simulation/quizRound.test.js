import { isOnRoute } from '../../airway/tree';
import { getQuizNodeIds } from '../../simulation/quizProgress';
import { createQuizQuestions, drawChoices, getLocatedAnswer } from '../../simulation/quizRound';
import { createRandom } from '../../utils/random';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

function drawNodeIds(options) {
  const questions = createQuizQuestions({ seed: 1, side: 'both', progress: {}, ...options });
  return questions.map((question) => question.nodeId);
}

function countRoundsAsking(nodeId, progress) {
  return SEEDS.filter((seed) => drawNodeIds({ seed, progress }).includes(nodeId)).length;
}

describe('createQuizQuestions', () => {
  test.each(['R', 'L', 'both'])('asks ten different bronchi for side %s', (side) => {
    expect(new Set(drawNodeIds({ side })).size).toBe(10);
  });

  test('asks only about the chosen lung', () => {
    expect(getQuizNodeIds('L')).toEqual(expect.arrayContaining(drawNodeIds({ side: 'L' })));
  });

  test('draws a different round for a different seed', () => {
    expect(drawNodeIds({ seed: 1 })).not.toEqual(drawNodeIds({ seed: 2 }));
  });

  test('asks a missed bronchus at least twice as often as a new one', () => {
    const progress = { R_B6: { correctCount: 0, missCount: 1, streak: 0 } };
    expect(countRoundsAsking('R_B6', progress)).toBeGreaterThan(2 * countRoundsAsking('R_B6', {}));
  });

  test('asks a known bronchus less than half as often as a new one', () => {
    const progress = { R_B6: { correctCount: 2, missCount: 0, streak: 2 } };
    expect(countRoundsAsking('R_B6', progress)).toBeLessThan(countRoundsAsking('R_B6', {}) / 2);
  });
});

describe('drawChoices', () => {
  test('offers the answer among four different choices for every bronchus', () => {
    for (const nodeId of getQuizNodeIds('both')) {
      const choices = new Set(drawChoices(createRandom(1), nodeId));
      expect([choices.size, choices.has(nodeId)]).toEqual([4, true]);
    }
  });

  test('never offers a bronchus that the approach passed through', () => {
    for (const nodeId of getQuizNodeIds('both')) {
      const choices = drawChoices(createRandom(1), nodeId);
      expect(choices.filter((choiceId) => isOnRoute(choiceId, nodeId))).toEqual([nodeId]);
    }
  });

  test.each([
    ['R_B1', ['R_B2', 'R_B3']],
    ['R_B9', ['R_B7', 'R_B8', 'R_B10']],
    ['R_MIDDLE', ['R_LOWER', 'R_UPPER']],
    ['L_B4', ['L_B5', 'L_B3', 'L_B1_2']],
    ['R_MAIN', ['L_MAIN']],
  ])('offers the neighbours of %s', (nodeId, expectedNeighborIds) => {
    expect(drawChoices(createRandom(1), nodeId)).toEqual(
      expect.arrayContaining(expectedNeighborIds),
    );
  });

  test('puts the answer in any position', () => {
    const indexes = SEEDS.map((seed) => drawChoices(createRandom(seed), 'R_B6').indexOf('R_B6'));
    expect(new Set(indexes).size).toBe(4);
  });
});

describe('getLocatedAnswer', () => {
  test.each([
    ['the bronchus that the tip is in', 'R_B2', 'R_B2', 'R_B1', 'R_B2'],
    ['the target when the tip is in its mouth', 'R_UPPER', 'R_B1', 'R_B1', 'R_B1'],
    ['the target while the tip approaches its child', 'R_UPPER', 'R_B1', 'R_UPPER', 'R_UPPER'],
    ['the basal trunk past B7', 'R_BASAL_DISTAL', 'R_BASAL_DISTAL', 'R_BASAL', 'R_BASAL'],
  ])('returns %s', (_, nodeId, routeNodeId, targetNodeId, expectedNodeId) => {
    expect(getLocatedAnswer({ nodeId, routeNodeId }, targetNodeId)).toBe(expectedNodeId);
  });
});

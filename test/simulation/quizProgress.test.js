import { getSegments } from '../../airway/tree';
import { getMastery, getQuizNodeIds, groupByMastery } from '../../simulation/quizProgress';

describe('getQuizNodeIds', () => {
  test('includes every segmental bronchus', () => {
    const segmentIds = getSegments().map((node) => node.id);
    expect(getQuizNodeIds('both')).toEqual(expect.arrayContaining(segmentIds));
  });

  test.each(['R', 'L'])('keeps to side %s', (side) => {
    expect(getQuizNodeIds(side).filter((nodeId) => !nodeId.startsWith(side))).toEqual([]);
  });
});

describe('getMastery', () => {
  test.each([
    ['new', undefined],
    ['missed', { correctCount: 5, missCount: 1, streak: 0 }],
    ['learning', { correctCount: 1, missCount: 0, streak: 1 }],
    ['known', { correctCount: 2, missCount: 3, streak: 2 }],
  ])('is %s for %j', (expectedMastery, record) => {
    expect(getMastery(record)).toBe(expectedMastery);
  });
});

test('groupByMastery ignores the other lung', () => {
  const record = { correctCount: 2, missCount: 0, streak: 2 };
  expect(groupByMastery({ R_B1: record, L_B3: record }, 'R').known).toEqual(['R_B1']);
});

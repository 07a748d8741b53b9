import { getNode, getRoute, isOnRoute, isSegment } from '../airway/tree';
import { createRandom, shuffleItems } from '../utils/random';
import { getMastery, getQuizNodeIds } from './quizProgress';

export const QUESTION_COUNT = 10;
const CHOICE_COUNT = 4;

const WEIGHT_BY_MASTERY = { missed: 12, new: 3, learning: 2, known: 0.5 };
/** Added to the tree distance, in edges, of a choice that is not of the answer's kind. */
const OTHER_KIND_PENALTY = 3;

/** Weighted sampling without replacement (Efraimidis-Spirakis). */
function drawQuestionNodeIds(random, side, progress) {
  return getQuizNodeIds(side)
    .map((nodeId) => ({
      nodeId,
      key: random() ** (1 / WEIGHT_BY_MASTERY[getMastery(progress[nodeId])]),
    }))
    .sort((first, second) => second.key - first.key)
    .slice(0, QUESTION_COUNT)
    .map(({ nodeId }) => nodeId);
}

function computeTreeDistance(firstNodeId, secondNodeId) {
  const firstRoute = getRoute(firstNodeId);
  const sharedCount = firstRoute.filter((node) => isOnRoute(node.id, secondNodeId)).length;
  return firstRoute.length + getRoute(secondNodeId).length - 2 * sharedCount;
}

/** Lower is more plausible: openings in the same view first, then nearby ones of the same kind. */
function computeChoiceRank(answerNodeId, nodeId) {
  if (getNode(nodeId).parentId === getNode(answerNodeId).parentId) return 0;
  const penalty = isSegment(nodeId) === isSegment(answerNodeId) ? 0 : OTHER_KIND_PENALTY;
  return computeTreeDistance(answerNodeId, nodeId) + penalty;
}

/** Returns `answerNodeId` and its most plausible neighbours, shuffled. */
export function drawChoices(random, answerNodeId) {
  const distractorIds = shuffleItems(random, getQuizNodeIds('both'))
    .filter((nodeId) => !isOnRoute(nodeId, answerNodeId))
    .map((nodeId) => ({ nodeId, rank: computeChoiceRank(answerNodeId, nodeId) }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, CHOICE_COUNT - 1)
    .map(({ nodeId }) => nodeId);
  return shuffleItems(random, [answerNodeId, ...distractorIds]);
}

/** Returns a round of distinct questions, in which missed bronchi are the most likely. */
export function createQuizQuestions({ seed, side, progress }) {
  const random = createRandom(seed);
  const nodeIds = shuffleItems(random, drawQuestionNodeIds(random, side, progress));
  return nodeIds.map((nodeId) => ({ nodeId, choiceNodeIds: drawChoices(random, nodeId) }));
}

/**
 * Returns the node that the tip's position gives as the answer to "Find it". A tip that has not yet
 * crossed the entrance of `targetNodeId`, but is already on its centerline, counts as inside.
 */
export function getLocatedAnswer(scope, targetNodeId) {
  const nodeId = scope.routeNodeId === targetNodeId ? targetNodeId : scope.nodeId;
  return nodeId === 'R_BASAL_DISTAL' ? 'R_BASAL' : nodeId;
}

export function countCorrectAnswers(answers) {
  return answers.filter((answer) => answer.isCorrect).length;
}

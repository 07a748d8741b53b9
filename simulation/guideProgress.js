import { getLobeGroup, getNode, getSegments } from '../airway/tree';
import { isLensBlurred } from './effects';
import { getUnaffectedSide } from './inspection';
import { isPastLarynx } from './sessionState';

export const GUIDE_STEPS = {
  throat: 1,
  sedation: 2,
  cords: 3,
  carina: 4,
  unaffectedUpperLobe: 5,
  unaffectedRemainder: 6,
  affectedUpperLobe: 7,
  affectedRemainder: 8,
  biopsy: 9,
  suction: 10,
  removal: 11,
};
export const GUIDE_STEP_COUNT = Object.keys(GUIDE_STEPS).length;

/** Returns the first unvisited segment in numerical order, unaffected lung first, or undefined. */
export function findNextSegment({ case: caseSpec, visitedNodeIds }) {
  const unvisited = getSegments().filter((segment) => !visitedNodeIds.includes(segment.id));
  const firstSide = getUnaffectedSide(caseSpec);
  return unvisited.find((segment) => segment.side === firstSide) ?? unvisited[0];
}

/** Returns whether the scope has yet to go beyond the carina. */
export function isBeforeBronchi({ visitedNodeIds }) {
  return !getNode('CARINA').children.some((child) => visitedNodeIds.includes(child.id));
}

function getInspectionStep(session, segment) {
  if (!isPastLarynx(session.scope)) return GUIDE_STEPS.cords;
  if (isBeforeBronchi(session)) return GUIDE_STEPS.carina;
  const isUpperLobe = getLobeGroup(segment.id) === 'upper';
  if (segment.side === getUnaffectedSide(session.case)) {
    return isUpperLobe ? GUIDE_STEPS.unaffectedUpperLobe : GUIDE_STEPS.unaffectedRemainder;
  }
  return isUpperLobe ? GUIDE_STEPS.affectedUpperLobe : GUIDE_STEPS.affectedRemainder;
}

/** Returns the step that the scope's work has reached, given the next segment to inspect. */
export function getCurrentStep(session, nextSegment) {
  if (nextSegment) return getInspectionStep(session, nextSegment);
  if (!session.biopsySuccess) return GUIDE_STEPS.biopsy;
  return isLensBlurred(session.effectState) ? GUIDE_STEPS.suction : GUIDE_STEPS.removal;
}

import { assessBiopsy } from './biopsy';
import { recordEvent } from './events';
import { getLesion } from './lesion';
import { hasReachedState, promoteState } from './sessionState';

/** Assesses the lesion from the current pose, caches what the readouts need and returns the rest. */
export function updateLesionSighting(session) {
  const assessment = assessBiopsy(session.scope, getLesion(session.case));
  session.aim = { isInReach: assessment.isInReach, cue: assessment.cue };
  if (assessment.isVisible && !hasReachedState(session, 'lesion_found')) {
    promoteState(session, 'lesion_found');
    recordEvent(session, 'lesionFound');
  }
  return assessment;
}

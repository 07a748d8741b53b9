import { getNode } from '../airway/tree';

export const RUNNING_STATES = ['pre_sedation', 'sedated', 'inserted', 'lesion_found', 'biopsied'];
export const FINAL_STATES = ['completed', 'abandoned'];
/** In order of progress. */
export const SESSION_STATES = [...RUNNING_STATES, ...FINAL_STATES];

export function hasReachedState(session, state) {
  return SESSION_STATES.indexOf(session.state) >= SESSION_STATES.indexOf(state);
}

export function isSessionOver(session) {
  return hasReachedState(session, 'completed');
}

/** Moves the session to `state` unless it is already there or further on. */
export function promoteState(session, state) {
  if (!hasReachedState(session, state)) session.state = state;
}

export function isPastLarynx(scope) {
  return getNode(scope.nodeId).level !== 'upper';
}

export function hasWithdrawnAfterBiopsy(session) {
  return session.state === 'biopsied' && !isPastLarynx(session.scope);
}

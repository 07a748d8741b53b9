import { getEffects } from '../simulation/effects';
import { getGuideInstruction } from '../simulation/guide';
import { getLesion } from '../simulation/lesion';
import { getReadouts } from '../simulation/readouts';

/** The shortest time between two updates of the displayed state, unless an event occurs. */
export const PUBLISH_INTERVAL_MS = 125;

/** Returns what the endoscopic view and the knobs draw. Published on every frame. */
export function createSnapshot(session) {
  return {
    scope: session.scope,
    timeMs: session.elapsedMs,
    lesion: getLesion(session.case),
    effects: getEffects(session),
  };
}

/** Returns what React components display. Published a few times a second. */
export function getDisplayedState(session) {
  return {
    readouts: getReadouts(session),
    instruction: session.isGuided ? getGuideInstruction(session) : null,
    visitedNodeIds: session.visitedNodeIds,
    confirmedNodeIds: session.confirmedNodeIds,
  };
}

import { CONTACT_RISE, raiseCough } from './cough';
import { recordEvent } from './events';
import { recordKeyframe } from './poseTrack';

const MIN_CONTACT_INTERVAL_MS = 1000;

/** Counts the onset of a wall contact, unless the last count is less than a second old. */
export function countContact(session) {
  const { elapsedMs, lastContactMs, scope } = session;
  if (lastContactMs !== null && elapsedMs - lastContactMs < MIN_CONTACT_INTERVAL_MS) return;
  session.lastContactMs = elapsedMs;
  session.contactCount += 1;
  recordEvent(session, 'contact', { nodeId: scope.nodeId, ...raiseCough(session, CONTACT_RISE) });
  recordKeyframe(session.track, scope, elapsedMs);
}

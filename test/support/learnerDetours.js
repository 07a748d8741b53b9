// Seeded departures from the guide, each made with a user's own controls.
import { getSegments } from '../../airway/tree';
import { isAnaesthetised } from '../../simulation/anaesthesia';
import { IDLE_INPUT, stepSession } from '../../simulation/session';
import { isPastLarynx } from '../../simulation/sessionState';
import { getCoveredZones } from '../../simulation/sprayCoverage';
import { giveMidazolam, takeBiopsy } from '../../simulation/tools';
import { createRandom, drawBetween, drawItem } from '../../utils/random';
import { copyAsJson } from './copyAsJson';
import { driveToNode, followGuide, FRAME_MS, waitFor } from './learner';

const DETOUR_COUNT = 6;
const MAX_GUIDED_INTERVAL_MS = 50000;
const MAX_HOLD_MS = 5000;
const MAX_IDLE_MS = 400000;
/** Four doses cannot take the level above 4. */
const MAX_SAFE_TOTAL_MG = 4;

/** A detour stops here: an unsprayed first entry would be its own fault, not the guide's. */
function isUnsprayedZoneAhead(session) {
  return getCoveredZones(session).some(
    (zone) =>
      !session.enteredZones.includes(zone) &&
      !isAnaesthetised(session.anaesthesia, zone, session.elapsedMs + MAX_HOLD_MS),
  );
}

function holdUntil(session, motion, durationMs, shouldStop) {
  for (let heldMs = 0; heldMs < durationMs && !shouldStop(); heldMs += FRAME_MS) {
    stepSession(session, { ...IDLE_INPUT, motion }, FRAME_MS);
  }
}

const DETOURS = [
  function enterRandomSegment(session, random) {
    const { id } = drawItem(random, getSegments());
    if (!isUnsprayedZoneAhead(session))
      driveToNode(session, id, () => isUnsprayedZoneAhead(session));
  },
  function advanceIntoWall(session, random) {
    const rotationDeltaDeg = drawBetween(random, -180, 180);
    const angulationDeltaDeg = drawBetween(random, -150, 150);
    stepSession(session, { motion: null, rotationDeltaDeg, angulationDeltaDeg }, FRAME_MS);
    holdUntil(session, 'advance', random() * MAX_HOLD_MS, () => isUnsprayedZoneAhead(session));
  },
  function withdrawTooFar(session, random) {
    holdUntil(session, 'withdraw', random() * MAX_HOLD_MS, () => !isPastLarynx(session.scope));
  },
  function stayIdle(session, random) {
    waitFor(session, random() * MAX_IDLE_MS);
  },
  function giveExtraDose(session) {
    if (session.midazolamMgTotal < MAX_SAFE_TOTAL_MG) giveMidazolam(session);
  },
  takeBiopsy,
];

/** Follows the guide with a detour, then a save and resume, at random times. Returns the session. */
export function followGuideWithDetours(initialSession, seed) {
  const random = createRandom(seed);
  let session = initialSession;
  for (let index = 0; index < DETOUR_COUNT; index += 1) {
    const detourMs = session.elapsedMs + random() * MAX_GUIDED_INTERVAL_MS;
    const current = session;
    followGuide(current, { shouldStop: () => current.elapsedMs >= detourMs });
    if (current.endedAt) return current;
    drawItem(random, DETOURS)(current, random);
    session = copyAsJson(current);
  }
  return followGuide(session);
}

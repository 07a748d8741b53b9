import { getZoneRoot, isOnRoute } from '../airway/tree';
import { isAnaesthetised, isSprayExcessive } from './anaesthesia';
import { areForcepsExtended, isLensBlurred } from './effects';
import { findEvent } from './events';
import { describeBiopsyApproach, describeMoveToSegment } from './guideNavigation';
import { findNextSegment, getCurrentStep, GUIDE_STEP_COUNT, GUIDE_STEPS } from './guideProgress';
import { isDesaturated, OVERSEDATION_LEVEL } from './oxygenSaturation';
import { canGiveDose, computeUpcomingPeakLevel, SEDATED_LEVEL } from './sedation';
import { isPastLarynx } from './sessionState';
import { getCoveredZones, UPPER_AIRWAY_ZONE } from './sprayCoverage';
import { canSkipTime } from './tools';

/** Anaesthesia with less time left than this could expire before the tip enters the zone. */
const EXPIRY_MARGIN_MS = 20000;
/** The learner is asked to hold still for this long after a severe cough. */
const COUGH_SETTLE_MS = 2000;
const LESION_NOTICE_MS = 3500;

// Each rule takes the session and the id of the node being approached (undefined when all work is
// done). It returns the fields of an instruction, or null to leave the decision to the next rule.

function adviseOnOversedation(session) {
  const control = canSkipTime(session) ? 'wait' : null;
  if (isDesaturated(session.oxygen)) return { key: 'oversedated', control };
  return session.sedationLevel > OVERSEDATION_LEVEL ? { key: 'spo2Falling', control } : null;
}

function adviseOnCough({ effectState: { shakeEndMs }, elapsedMs }) {
  return shakeEndMs > 0 && elapsedMs < shakeEndMs + COUGH_SETTLE_MS ? { key: 'cough' } : null;
}

function adviseOnForceps({ effectState, elapsedMs }) {
  return areForcepsExtended(effectState, elapsedMs) ? { key: 'sampling' } : null;
}

function selectSprayKey(anaesthesia, zone) {
  if (zone in anaesthesia) return 'spray.again';
  if (zone === UPPER_AIRWAY_ZONE) return 'spray.throat';
  if (zone === 'trachea') return 'spray.cords';
  return getZoneRoot(zone).level === 'main' ? 'spray.carina' : 'spray.zone';
}

function adviseOnSpray(session, targetNodeId) {
  if (!targetNodeId) return null;
  const { anaesthesia, elapsedMs } = session;
  const coveredZones = getCoveredZones(session);
  const zone = coveredZones.find(
    (candidate) =>
      !session.disarmedZones.includes(candidate) &&
      isOnRoute(getZoneRoot(candidate).id, targetNodeId) &&
      !isAnaesthetised(anaesthesia, candidate, elapsedMs + EXPIRY_MARGIN_MS),
  );
  if (!zone) return null;
  // A first entry earns more than an excessive spray costs. A later entry earns nothing.
  const isReentry = session.enteredZones.includes(zone);
  if (isReentry && isSprayExcessive(anaesthesia, coveredZones, elapsedMs)) return null;
  return {
    key: selectSprayKey(anaesthesia, zone),
    params: { zone },
    control: 'spray',
    ...(zone === UPPER_AIRWAY_ZONE && { stepNumber: GUIDE_STEPS.throat }),
  };
}

function adviseOnSedation(session, targetNodeId) {
  const { sedation, elapsedMs } = session;
  const stepNumber = GUIDE_STEPS.sedation;
  const needsDose =
    targetNodeId &&
    !sedation.hasReachedTarget &&
    computeUpcomingPeakLevel(sedation, elapsedMs) < SEDATED_LEVEL;
  if (needsDose && canGiveDose(sedation)) {
    const key = session.midazolamMgTotal === 0 ? 'sedate.start' : 'sedate.again';
    return { key, control: 'midazolam', stepNumber };
  }
  return canSkipTime(session) ? { key: 'sedate.wait', control: 'wait', stepNumber } : null;
}

function adviseOnSuction({ effectState }) {
  if (!isLensBlurred(effectState)) return null;
  const key = effectState.lensBloodMs === null ? 'suction.spray' : 'suction.blood';
  return { key, control: 'suction' };
}

function adviseOnLesion(session) {
  if (session.state !== 'lesion_found') return null;
  const sinceFoundMs = session.elapsedMs - findEvent(session.events, 'lesionFound').tMs;
  return sinceFoundMs < LESION_NOTICE_MS && findNextSegment(session) ? { key: 'lesionSeen' } : null;
}

/** In order of priority. Moving the scope comes after all of them. */
const RULES = [
  adviseOnOversedation,
  adviseOnCough,
  adviseOnForceps,
  adviseOnSpray,
  adviseOnSedation,
  adviseOnSuction,
  adviseOnLesion,
];

function selectAdvice(session, nextSegment) {
  const lesionNodeId = session.biopsySuccess ? undefined : session.case.lesionNodeId;
  for (const applyRule of RULES) {
    const advice = applyRule(session, nextSegment?.id ?? lesionNodeId);
    if (advice) return advice;
  }
  if (nextSegment) return describeMoveToSegment(session, nextSegment.id);
  if (lesionNodeId) return describeBiopsyApproach(session);
  return isPastLarynx(session.scope)
    ? { key: 'removeScope', control: 'withdraw' }
    : { key: 'scopeRemoved' };
}

/** Returns the one thing to do next. It is a pure function of `session`. */
export function getGuideInstruction(session) {
  const nextSegment = findNextSegment(session);
  const advice = selectAdvice(session, nextSegment);
  return {
    stepNumber: getCurrentStep(session, nextSegment),
    stepCount: GUIDE_STEP_COUNT,
    params: {},
    control: null,
    openingNodeId: null,
    steering: null,
    isLesionMarked: session.state === 'lesion_found',
    ...advice,
    key: `guide.${advice.key}`,
  };
}

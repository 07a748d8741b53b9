import { countSegments, isSegment, SEGMENT_TOTAL } from '../airway/tree';
import { FORCEPS_BITE_MS } from '../simulation/effects';
import { addNotice, removeExpiredNotices } from './procedureNotices';

const MISS_KEYS = { distance: 'biopsyTooFar', aim: 'biopsyOffAim' };

/** Each returns a notice's `key` and `params`, a `haptic` and a `dueAtMs`, all optional. */
const EVENT_FEEDBACK = {
  spray: ({ zones }) => ({ key: 'sprayed', params: { zones }, haptic: 'playSelection' }),
  dose: (event, { midazolamMgTotal }) => ({
    key: 'dosed',
    params: { totalMg: midazolamMgTotal },
    haptic: 'playSelection',
  }),
  suction: () => ({ key: 'suctioned', haptic: 'playSelection' }),
  biopsy: ({ tMs, hit, missReason, distanceCm, angleDeg }) => ({
    key: hit ? 'biopsyHit' : MISS_KEYS[missReason],
    // Rounded up, so that a miss never reads as a value within the limit.
    params: {
      distanceCm: (Math.ceil(distanceCm * 10) / 10).toFixed(1),
      angleDeg: Math.ceil(angleDeg),
    },
    haptic: hit ? 'playSuccess' : 'playWarning',
    dueAtMs: tMs + FORCEPS_BITE_MS,
  }),
  contact: ({ coughRise }) => ({ key: 'contact', params: { coughRise }, haptic: 'playContact' }),
  zoneEntry: ({ zone, isAnaesthetised, coughRise }) => ({
    key: isAnaesthetised ? 'entryAnaesthetised' : 'entryUnanaesthetised',
    params: { zone, coughRise },
  }),
  insertion: ({ isSedated }) =>
    isSedated ? {} : { key: 'unsedatedInsertion', haptic: 'playWarning' },
  sedated: () => ({ key: 'sedated' }),
  oversedation: () => ({ haptic: 'playWarning' }),
  spo2Recovered: () => ({ key: 'spo2Recovered' }),
  pushBack: () => ({ key: 'pushBack', haptic: 'playWarning' }),
  expulsion: () => ({ key: 'expulsion', haptic: 'playWarning' }),
  visit({ nodeId }, { visitedNodeIds }) {
    if (!isSegment(nodeId)) return {};
    const params = { visited: countSegments(visitedNodeIds), total: SEGMENT_TOTAL };
    return { key: 'segmentVisited', params, haptic: 'playSelection' };
  },
  segmentEnd: () => ({ key: 'segmentEnd', haptic: 'playSelection' }),
};

/** Turns the events of one session into notices and haptics, on the session's clock. */
export function createFeedbackQueue(haptics) {
  let pendingFeedback = [];
  let notices = [];

  return {
    addFeedback(feedback) {
      pendingFeedback.push(feedback);
    },

    addEvent(event, session) {
      const createFeedback = EVENT_FEEDBACK[event.type];
      if (createFeedback) pendingFeedback.push(createFeedback(event, session));
    },

    /** Delivers the feedback that is due at `nowMs` and returns the notices to show. */
    updateNotices(nowMs) {
      const isDelayed = ({ dueAtMs = nowMs }) => dueAtMs > nowMs;
      notices = removeExpiredNotices(notices, nowMs);
      for (const feedback of pendingFeedback.filter((entry) => !isDelayed(entry))) {
        if (feedback.key) notices = addNotice(notices, feedback, nowMs);
        if (feedback.haptic) haptics[feedback.haptic]();
      }
      pendingFeedback = pendingFeedback.filter(isDelayed);
      return notices;
    },
  };
}

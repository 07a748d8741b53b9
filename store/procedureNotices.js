const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 4000;

/** A new notice replaces the one of its topic. Of the other topics, the earliest here survives. */
const TOPICS_BY_PRIORITY = ['safety', 'cough', 'general'];

const DEFAULT_STYLE = { topic: 'general', tone: 'neutral', durationMs: SHORT_DURATION_MS };
const SAFETY_STYLE = { topic: 'safety', tone: 'warning', durationMs: LONG_DURATION_MS };
const BIOPSY_STYLE = { tone: 'warning', durationMs: LONG_DURATION_MS, hasDetail: true };
const REFUSAL_STYLE = { icon: 'lock-closed', durationMs: LONG_DURATION_MS };

/** Keyed by the notice's translation key in `procedure.notices`. */
const NOTICE_STYLES = {
  sprayed: { tone: 'info', icon: 'water' },
  dosed: { tone: 'violet', icon: 'moon', durationMs: LONG_DURATION_MS, hasDetail: true },
  waited: { icon: 'time' },
  sedated: { tone: 'violet', icon: 'moon' },
  suctioned: { tone: 'success', icon: 'eye' },
  contact: { topic: 'cough', tone: 'danger', icon: 'alert-circle' },
  entryAnaesthetised: { topic: 'cough', icon: 'checkmark-circle' },
  entryUnanaesthetised: { ...SAFETY_STYLE, topic: 'cough', icon: 'alert-circle' },
  unsedatedInsertion: { ...SAFETY_STYLE, icon: 'warning', hasDetail: true },
  pushBack: { ...SAFETY_STYLE, icon: 'warning' },
  expulsion: { ...SAFETY_STYLE, tone: 'danger', icon: 'warning' },
  spo2Recovered: { ...SAFETY_STYLE, tone: 'success', icon: 'pulse' },
  segmentVisited: { tone: 'success', icon: 'checkmark-circle' },
  scopeRemoved: { tone: 'success', icon: 'flag' },
  segmentEnd: { icon: 'return-up-back' },
  biopsyHit: { ...BIOPSY_STYLE, tone: 'success', icon: 'checkmark-circle' },
  biopsyTooFar: { ...BIOPSY_STYLE, icon: 'close-circle' },
  biopsyOffAim: { ...BIOPSY_STYLE, icon: 'close-circle' },
  doseLocked: REFUSAL_STYLE,
  forcepsUnavailable: REFUSAL_STYLE,
  advanceBlocked: REFUSAL_STYLE,
};

/** Returns the notices to show: the most important earlier one, then the new one. */
export function addNotice(notices, { key, params }, nowMs) {
  const { durationMs, ...style } = { ...DEFAULT_STYLE, ...NOTICE_STYLES[key] };
  const notice = { ...style, key, params, expiresAtMs: nowMs + durationMs };
  const [earlierNotice] = TOPICS_BY_PRIORITY.filter((topic) => topic !== notice.topic).flatMap(
    (topic) => notices.filter((other) => other.topic === topic),
  );
  return earlierNotice ? [earlierNotice, notice] : [notice];
}

/** Returns `notices` itself when none has expired, so that subscribers do not re-render. */
export function removeExpiredNotices(notices, nowMs) {
  const remaining = notices.filter(({ expiresAtMs }) => expiresAtMs > nowMs);
  return remaining.length === notices.length ? notices : remaining;
}

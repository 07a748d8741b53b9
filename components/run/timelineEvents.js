/** The event types that the timeline can be filtered by and that time axes mark, with their tone. */
export const MARKED_EVENT_TONES = {
  spray: 'info',
  dose: 'violet',
  contact: 'danger',
  biopsy: 'success',
};

const createDescriber = (key, icon, tone) => (event, t) => ({
  icon,
  tone,
  title: t(`results.events.${key}`),
});

/** Each returns `{ icon | toolIcon, tone, title, detail? }` for an event of its type. */
const DESCRIBERS = {
  spray: ({ ml, zones }, t, names) => ({
    toolIcon: 'spray',
    tone: MARKED_EVENT_TONES.spray,
    title: t('results.events.spray', { ml }),
    detail: zones.map(names.getZoneName).join(t('common.listSeparator')),
  }),
  dose: ({ mg }, t) => ({
    toolIcon: 'midazolam',
    tone: MARKED_EVENT_TONES.dose,
    title: t('results.events.dose', { mg }),
  }),
  contact: ({ nodeId }, t, names) => ({
    icon: 'flash',
    tone: MARKED_EVENT_TONES.contact,
    title: t('results.events.contact'),
    detail: names.getLabel(nodeId),
  }),
  biopsy: ({ hit, missReason, nodeId, distanceCm, angleDeg }, t, names) => ({
    toolIcon: 'forceps',
    tone: hit ? MARKED_EVENT_TONES.biopsy : 'warning',
    title: t(hit ? 'results.events.biopsyHit' : `results.events.biopsyMiss.${missReason}`),
    detail: t('results.events.biopsyDetail', {
      node: names.getLabel(nodeId),
      distanceCm: distanceCm.toFixed(1),
      angleDeg: Math.round(angleDeg),
    }),
  }),
  insertion: ({ isSedated }, t) => ({
    icon: 'enter-outline',
    tone: isSedated ? 'primary' : 'warning',
    title: t(isSedated ? 'results.events.insertion' : 'results.events.insertionUnsedated'),
  }),
  zoneEntry: ({ zone }, t, names) => ({
    icon: 'warning',
    tone: 'warning',
    title: t('results.events.zoneEntry'),
    detail: names.getZoneName(zone),
  }),
  sedated: createDescriber('sedated', 'moon', 'violet'),
  lesionFound: createDescriber('lesionFound', 'eye', 'primary'),
  oversedation: createDescriber('oversedation', 'pulse', 'danger'),
  spo2Recovered: createDescriber('spo2Recovered', 'pulse', 'success'),
  pushBack: createDescriber('pushBack', 'arrow-undo', 'warning'),
  expulsion: createDescriber('expulsion', 'arrow-undo', 'danger'),
};

/** Returns the `events` that the timeline lists. An anaesthetised zone entry is not listed. */
export function getTimelineEvents(events) {
  return events.filter((event) => event.type in DESCRIBERS && !event.isAnaesthetised);
}

/** Describes one of `getTimelineEvents`. `names` is the value of `useAnatomyNames`. */
export function describeEvent(event, t, names) {
  return DESCRIBERS[event.type](event, t, names);
}

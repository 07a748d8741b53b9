import * as v from 'valibot';

import { BOOLEAN, DURATION_MS, NODE_ID, NUMBER, ZONE } from './fields';

const COUGH_FIELDS = { coughRise: NUMBER, shakeMs: NUMBER };

const FIELDS_BY_TYPE = {
  spray: { zone: ZONE, zones: v.array(ZONE), ml: NUMBER, beforeEntry: BOOLEAN },
  dose: { mg: NUMBER },
  contact: { nodeId: NODE_ID, ...COUGH_FIELDS },
  biopsy: { nodeId: NODE_ID, distanceCm: NUMBER, angleDeg: NUMBER, hit: BOOLEAN },
  zoneEntry: { zone: ZONE, isAnaesthetised: BOOLEAN, isFirst: BOOLEAN, ...COUGH_FIELDS },
  visit: { nodeId: NODE_ID },
  segmentEnd: { nodeId: NODE_ID },
  insertion: { isSedated: BOOLEAN },
  suction: {},
  lesionFound: {},
  sedated: {},
  oversedation: {},
  spo2Recovered: {},
  pushBack: {},
  expulsion: {},
};

export const EVENT = v.variant(
  'type',
  Object.entries(FIELDS_BY_TYPE).map(([type, fields]) =>
    v.looseObject({ type: v.literal(type), tMs: DURATION_MS, ...fields }),
  ),
);

import * as v from 'valibot';

import { RUNNING_STATES } from '../../simulation/sessionState';
import { createRecordSchema } from '../records';
import { BOOLEAN, NODE_ID, NUMBER, ZONE } from './fields';
import { TRACK_FIELDS } from './replay';
import { SHARED_FIELDS } from './run';

const VECTOR = v.pipe(v.array(NUMBER), v.length(3));
const QUATERNION = v.pipe(v.array(NUMBER), v.length(4));

// Loose objects keep the fields that are not listed, so a restored session continues identically.
const SCOPE = v.looseObject({
  position: VECTOR,
  shaft: QUATERNION,
  rotationDeg: NUMBER,
  angulationDeg: NUMBER,
  baseRollDeg: NUMBER,
  nodeId: NODE_ID,
  routeNodeId: NODE_ID,
  depthMm: NUMBER,
});

const SESSION = v.looseObject({
  ...SHARED_FIELDS,
  state: v.picklist(RUNNING_STATES),
  scope: SCOPE,
  confirmedNodeIds: v.array(NODE_ID),
  clockRemainderMs: NUMBER,
  isInsertionStarted: BOOLEAN,
  lastContactMs: v.nullable(NUMBER),
  enteredZones: v.array(ZONE),
  disarmedZones: v.array(ZONE),
  dwellMsByNodeId: v.record(NODE_ID, NUMBER),
  anaesthesia: v.record(ZONE, v.looseObject({ ml: NUMBER, lastSprayMs: NUMBER })),
  sedation: v.looseObject({ doseTimesMs: v.array(NUMBER), gauge: NUMBER }),
  oxygen: v.looseObject({ spo2: NUMBER, trendMs: NUMBER }),
  cough: v.looseObject({ millipoints: NUMBER }),
  aim: v.looseObject({ isInReach: BOOLEAN }),
  effectState: v.record(v.string(), v.nullable(NUMBER)),
  track: v.looseObject({ ...TRACK_FIELDS, lastKeyframeMs: NUMBER, position: VECTOR }),
});

export const AUTOSAVE_RECORD_SCHEMA = createRecordSchema(SESSION);

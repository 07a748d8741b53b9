import * as v from 'valibot';

import { FINAL_STATES } from '../../simulation/sessionState';
import { createRecordSchema } from '../records';
import { EVENT } from './events';
import { BOOLEAN, COUNT, DIFFICULTY, DURATION_MS, NODE_ID, NUMBER, TIMESTAMP } from './fields';
import { OPERATOR_POSITIONS } from './settings';

const SAMPLES = v.array(NUMBER);

/** The fields that a run shares with the session that it came from. */
export const SHARED_FIELDS = {
  id: v.string(),
  createdAt: TIMESTAMP,
  case: v.looseObject({
    seed: NUMBER,
    difficulty: DIFFICULTY,
    lesionNodeId: NODE_ID,
    lesionDepthCm: NUMBER,
    lesionOffsetDeg: NUMBER,
  }),
  elapsedMs: DURATION_MS,
  contactCount: COUNT,
  peakCough: NUMBER,
  sedationLevel: NUMBER,
  midazolamMgTotal: NUMBER,
  minSpO2: NUMBER,
  visitedNodeIds: v.array(NODE_ID),
  biopsySuccess: BOOLEAN,
  labelsOn: BOOLEAN,
  isGuided: BOOLEAN,
  operatorPosition: v.picklist(OPERATOR_POSITIONS),
  events: v.array(EVENT),
  vitals: v.object({ intervalMs: NUMBER, cough: SAMPLES, sedationTenths: SAMPLES, spo2: SAMPLES }),
};

const RESULT = v.object({
  sessionId: v.string(),
  timeScore: NUMBER,
  contactScore: NUMBER,
  anaesthesiaScore: NUMBER,
  biopsyBonus: NUMBER,
  total: NUMBER,
});

const RUN_FIELDS = { ...SHARED_FIELDS, endedAt: TIMESTAMP };

const RUN = v.variant('state', [
  v.looseObject({ ...RUN_FIELDS, state: v.literal('completed'), result: RESULT }),
  v.looseObject({ ...RUN_FIELDS, state: v.literal('abandoned'), result: v.null() }),
]);

const SUMMARY = v.object({
  id: v.string(),
  createdAt: TIMESTAMP,
  difficulty: DIFFICULTY,
  seed: NUMBER,
  state: v.picklist(FINAL_STATES),
  total: v.nullable(NUMBER),
  elapsedMs: NUMBER,
  contactCount: NUMBER,
  isFullExam: BOOLEAN,
  isGuided: BOOLEAN,
});

export const RUN_RECORD_SCHEMA = createRecordSchema(v.object({ sequence: NUMBER, run: RUN }));

export const SUMMARY_RECORD_SCHEMA = createRecordSchema(
  v.object({ sequence: NUMBER, summary: SUMMARY }),
);

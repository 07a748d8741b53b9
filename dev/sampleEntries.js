import { createKey, RECORD_KINDS } from '../storage/keys';
import { encodeRecord } from '../storage/records';
import { encodeRunEntries } from '../storage/runEntries';
import { MS_PER_MINUTE } from '../utils/units';
import sampleRuns from './sampleRuns.json';

const SETTINGS = { disclaimerAccepted: true, tutorialSeen: true };

const QUIZ_PROGRESS = {
  R_B1: { correctCount: 4, missCount: 0, streak: 4 },
  R_B2: { correctCount: 3, missCount: 1, streak: 3 },
  R_B3: { correctCount: 3, missCount: 0, streak: 3 },
  R_B6: { correctCount: 2, missCount: 1, streak: 1 },
  R_B9: { correctCount: 1, missCount: 3, streak: 0 },
  L_B1_2: { correctCount: 3, missCount: 1, streak: 3 },
  L_B5: { correctCount: 0, missCount: 2, streak: 0 },
};

function encodeSampleRun({ ageMinutes, run, replay }, nowMs) {
  const createdAtMs = nowMs - ageMinutes * MS_PER_MINUTE;
  const createdAt = new Date(createdAtMs).toISOString();
  const endedAt = new Date(createdAtMs + run.elapsedMs).toISOString();
  return encodeRunEntries({ ...run, createdAt, endedAt }, replay, createdAtMs);
}

/** Returns the `[key, text]` pairs of a learner who has practised in the days before `nowMs`. */
export function createSampleEntries(nowMs) {
  return [
    [createKey(RECORD_KINDS.settings, 1), encodeRecord(SETTINGS)],
    [createKey(RECORD_KINDS.quiz, 1), encodeRecord(QUIZ_PROGRESS)],
    ...sampleRuns.flatMap((sampleRun) => encodeSampleRun(sampleRun, nowMs)),
  ];
}

import { getSegments } from '../airway/tree';
import { computeResult } from './scoring';

const RUN_FIELDS = [
  'id',
  'createdAt',
  'endedAt',
  'case',
  'state',
  'elapsedMs',
  'contactCount',
  'peakCough',
  'sedationLevel',
  'midazolamMgTotal',
  'minSpO2',
  'visitedNodeIds',
  'biopsySuccess',
  'labelsOn',
  'isGuided',
  'operatorPosition',
  'events',
  'vitals',
];

/** Returns the record of an ended session. Only a completed session has a result. */
export function createRun(session) {
  return {
    ...Object.fromEntries(RUN_FIELDS.map((field) => [field, session[field]])),
    result: session.state === 'completed' ? computeResult(session) : null,
  };
}

export function getMissedSegmentIds({ visitedNodeIds }) {
  return getSegments()
    .map((segment) => segment.id)
    .filter((id) => !visitedNodeIds.includes(id));
}

/** A full exam is a completed run with every segment visited and a biopsy hit. */
export function isFullExam(run) {
  return run.state === 'completed' && run.biopsySuccess && getMissedSegmentIds(run).length === 0;
}

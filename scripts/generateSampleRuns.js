// Writes dev/sampleRuns.json by playing exams in the simulation, which takes too long to do at launch.
import { writeFileSync } from 'node:fs';

import { loadAirway } from '../airway/model';
import { getSegments } from '../airway/tree';
import airwayRecords from '../assets/airway.json';
import { createReplay } from '../simulation/replay';
import { createRun, getMissedSegmentIds } from '../simulation/run';
import { abandonSession, completeSession, IDLE_INPUT, stepSession } from '../simulation/session';
import { giveMidazolam } from '../simulation/tools';
import {
  createTestSession,
  ENDED_AT,
  followGuide,
  holdMotion,
  obeyInstruction,
  waitFor,
} from '../test/support/learner';
import { createRandom, drawBetween } from '../utils/random';

const OUTPUT_PATH = 'dev/sampleRuns.json';
const DAY_MINUTES = 1440;
const WRONG_ANGULATION_DEG = 70;
const WRONG_ADVANCE_MS = 900;

// Oldest first. After each new segment the learner pauses for about `pauseSeconds`, and steers into
// the wall with `errorProbability`. `segmentLimit` ends the exam early.
const PROFILES = [
  { daysAgo: 12.1, seed: 11, isGuided: true, pauseSeconds: 24, errorProbability: 0.8 },
  { daysAgo: 11.2, seed: 11, pauseSeconds: 22, errorProbability: 0.9, segmentLimit: 12 },
  { daysAgo: 9.05, seed: 12, pauseSeconds: 20, errorProbability: 0.7, extraDoseCount: 3 },
  { daysAgo: 7.1, seed: 13, pauseSeconds: 9, errorProbability: 1, segmentLimit: 3, isQuit: true },
  { daysAgo: 7.09, seed: 13, pauseSeconds: 18, errorProbability: 0.6 },
  { daysAgo: 4.2, seed: 21, difficulty: 'standard', pauseSeconds: 19, errorProbability: 0.6 },
  {
    daysAgo: 2.9,
    seed: 22,
    difficulty: 'standard',
    pauseSeconds: 15,
    errorProbability: 0.5,
    segmentLimit: 14,
  },
  { daysAgo: 1, seed: 23, difficulty: 'standard', pauseSeconds: 12, errorProbability: 0.35 },
  { daysAgo: 0.03, seed: 23, difficulty: 'standard', pauseSeconds: 9, errorProbability: 0.2 },
];

function steerIntoWall(session) {
  stepSession(session, { ...IDLE_INPUT, angulationDeltaDeg: WRONG_ANGULATION_DEG }, 0);
  holdMotion(session, 'advance', WRONG_ADVANCE_MS);
}

function playProfile(profile, index) {
  const { seed, difficulty = 'basic', isGuided = false, segmentLimit = Infinity } = profile;
  const random = createRandom(index);
  const session = createTestSession({ id: `sample-${index + 1}`, seed, difficulty, isGuided });
  const countVisitedBronchi = () => getSegments().length - getMissedSegmentIds(session).length;
  let segmentCount = 0;

  function playFrame(_, instruction, frameMs) {
    obeyInstruction(session, instruction, frameMs);
    if (countVisitedBronchi() === segmentCount) return;
    segmentCount = countVisitedBronchi();
    if (segmentCount <= (profile.extraDoseCount ?? 0)) giveMidazolam(session);
    waitFor(session, profile.pauseSeconds * 1000 * drawBetween(random, 0.5, 1.5));
    if (random() < profile.errorProbability) steerIntoWall(session);
  }

  followGuide(session, { playFrame, shouldStop: () => segmentCount >= segmentLimit });
  (profile.isQuit ? abandonSession : completeSession)(session, ENDED_AT);
  return {
    ageMinutes: Math.round(profile.daysAgo * DAY_MINUTES),
    run: createRun(session),
    replay: createReplay(session),
  };
}

loadAirway(airwayRecords);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(PROFILES.map(playProfile))}\n`);

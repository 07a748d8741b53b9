import { RECORD_KINDS } from '../../../storage/keys';
import { createTestSession } from '../../support/learner';
import {
  createSessionEntries,
  playAbandonedExam,
  playCarelessExam,
} from '../../support/playedSessions';
import { stallReads } from './browserConditions';
import { corruptRecords, createAutosaveEntries, createPracticeEntries } from './records';

const LONG_PRESS_MS = 1000;

const createCarelessEntries = () => createSessionEntries([playCarelessExam()]);
const openHistory = (user) => user.tap('history-tile');
const openResults = (user) => user.tap('history-tile', 'history-row');
const openReplay = (user) => user.tap('history-tile', 'history-row', 'replay-button');

const HISTORY_STATES = [
  { name: 'history', testID: 'history-list', createEntries: createPracticeEntries },
  { name: 'history-one-run', testID: 'history-list', createEntries: createCarelessEntries },
  { name: 'history-empty', testID: 'history-screen' },
  {
    name: 'history-loading',
    isMenu: false,
    testID: 'history-screen',
    createEntries: createPracticeEntries,
    prepare: (page) => stallReads(page, RECORD_KINDS.summary),
  },
  {
    name: 'history-delete',
    testID: 'confirm-delete',
    createEntries: createPracticeEntries,
    async open(user) {
      await openHistory(user);
      await user.page.getByTestId('history-row').first().click({ delay: LONG_PRESS_MS });
    },
  },
].map((state) => ({ open: openHistory, isMenu: true, ...state }));

const RESULTS_STATES = [
  { name: 'results', testID: 'attempt-comparison' },
  { name: 'results-careless', testID: 'vitals-chart', createEntries: createCarelessEntries },
  {
    name: 'results-abandoned',
    testID: 'abandoned-time',
    createEntries: () => createSessionEntries([playAbandonedExam()]),
  },
  {
    name: 'results-just-ended',
    testID: 'new-case-button',
    createEntries: () => createAutosaveEntries(createTestSession()),
    open: (user) => user.tap('accept-resume-button', 'resume-button'),
    async act(user) {
      await user.tapTool('end-exam-button');
      await user.tap('confirm-end-exam-button');
    },
  },
  {
    name: 'results-loading',
    isMenu: false,
    testID: 'results-screen',
    prepare: (page) => stallReads(page, RECORD_KINDS.run),
  },
  {
    name: 'results-unreadable',
    testID: 'results-screen',
    createEntries: () => corruptRecords(createPracticeEntries(), RECORD_KINDS.run),
  },
].map((state) => ({
  createEntries: createPracticeEntries,
  open: openResults,
  isMenu: true,
  ...state,
}));

const REPLAY_STATES = [
  {
    name: 'replay',
    testID: 'replay-screen',
    createEntries: createCarelessEntries,
    async open(user) {
      await openReplay(user);
      await user.tap('replay-play-button', 'replay-scrubber');
    },
  },
  {
    name: 'replay-event',
    testID: 'latest-event',
    createEntries: createCarelessEntries,
    async open(user) {
      await openResults(user);
      await user.page.getByTestId('timeline-row').last().tap();
      await user.waitForLabel('results.replay.play');
    },
  },
  {
    name: 'replay-loading',
    testID: 'back-button',
    prepare: (page) => stallReads(page, RECORD_KINDS.replay),
  },
  {
    name: 'replay-unavailable',
    testID: 'back-button',
    createEntries: () => corruptRecords(createPracticeEntries(), RECORD_KINDS.replay),
  },
].map((state) => ({ createEntries: createPracticeEntries, open: openReplay, ...state }));

export const REVIEW_STATES = [...HISTORY_STATES, ...RESULTS_STATES, ...REPLAY_STATES];

import { createReplay } from '../../simulation/replay';
import { createRun } from '../../simulation/run';
import { encodeRecord } from '../../storage/records';
import { copyAsJson } from '../support/copyAsJson';
import { launchStores, waitForStorage } from '../support/launchStores';
import { createTestSession, followGuide, playGuidedExam } from '../support/learner';
import { createMemoryKeyValueStore, createSettingsEntries } from '../support/memoryKeyValueStore';
import { playEmptyExam } from '../support/playedSessions';
import { createRunEntries } from '../support/storedRuns';

/** Returns a store whose summaries load only after `finishLoading()`. */
function createSlowStore(entries) {
  const keyValueStore = createMemoryKeyValueStore(entries);
  const { multiGet } = keyValueStore;
  let finishLoading;
  const loading = new Promise((resolve) => (finishLoading = resolve));
  keyValueStore.multiGet = (keys) => loading.then(() => multiGet(keys));
  return { keyValueStore, finishLoading };
}

test('a whole exam and its replay are read back unchanged', async () => {
  const session = playGuidedExam();
  const app = await launchStores();
  app.getHistory().finishSession(session);
  const history = (await app.relaunch()).getHistory();
  expect(await history.loadRun(session.id)).toEqual(copyAsJson(createRun(session)));
  expect(await history.loadReplay(session.id)).toEqual(createReplay(session));
});

test('an autosave from late in an exam is read back unchanged', async () => {
  const session = createTestSession({ isGuided: true });
  followGuide(session, { shouldStop: () => session.biopsySuccess });
  const app = await launchStores();
  app.getHistory().saveAutosave(session);
  expect((await app.relaunch()).getHistory().resumableSession).toEqual(copyAsJson(session));
});

test('finishing a session twice stores one run', async () => {
  const app = await launchStores();
  const session = playEmptyExam({ id: 'only' });
  app.getHistory().finishSession(session);
  app.getHistory().finishSession(session);
  expect(app.getRunIds()).toEqual(['only']);
});

test('runs keep the order of play when the system clock is set back', async () => {
  const firstApp = await launchStores();
  const finishRun = (app, id, createdAt) =>
    app.getHistory().finishSession(playEmptyExam({ id, createdAt }));
  finishRun(firstApp, 'first', '2030-01-01T00:00:00.000Z');
  finishRun(firstApp, 'second', '2020-01-01T00:00:00.000Z');
  const secondApp = await firstApp.relaunch();
  finishRun(secondApp, 'third', '2010-01-01T00:00:00.000Z');
  expect((await secondApp.relaunch()).getRunIds()).toEqual(['third', 'second', 'first']);
});

test('the list of 250 runs is read from the summaries alone', async () => {
  const keyValueStore = createMemoryKeyValueStore(createRunEntries(Array(250).fill({})));
  const getItem = jest.spyOn(keyValueStore, 'getItem');
  const runIds = (await launchStores({}, { keyValueStore })).getRunIds();
  expect([runIds.length, runIds[0], runIds.at(-1)]).toEqual([250, 'run-250', 'run-1']);
  expect(getItem).not.toHaveBeenCalled();
});

describe('while the list is still loading', () => {
  test('launch does not wait for it', async () => {
    const { keyValueStore } = createSlowStore(createRunEntries([{}]));
    expect((await launchStores({}, { keyValueStore })).getHistory().isLoaded).toBe(false);
  });

  test('a run that finishes goes on top', async () => {
    const { keyValueStore, finishLoading } = createSlowStore(createRunEntries([{}]));
    const app = await launchStores({}, { keyValueStore });
    const createdAt = '2001-01-01T00:00:00.000Z';
    app.getHistory().finishSession(playEmptyExam({ id: 'new', createdAt }));
    finishLoading();
    expect((await app.relaunch()).getRunIds()).toEqual(['new', 'run-1']);
    expect(app.getRunIds()).toEqual(['new', 'run-1']);
  });

  test('deleting everything leaves it empty', async () => {
    const { keyValueStore, finishLoading } = createSlowStore(createRunEntries([{}]));
    const app = await launchStores({}, { keyValueStore });
    app.getHistory().deleteAllData();
    finishLoading();
    await waitForStorage();
    expect(app.getRunIds()).toEqual([]);
    expect(keyValueStore.getEntries()).toEqual({});
  });
});

test('deleting everything removes all records but the settings, unreadable ones too', async () => {
  const settingsEntries = createSettingsEntries({ language: 'ja' });
  const app = await launchStores({
    ...settingsEntries,
    ...createRunEntries([{}, {}]),
    'autosave:running': encodeRecord(createTestSession({ id: 'running' })),
    'quiz:1': encodeRecord({ R_B1: { correctCount: 1, missCount: 0, streak: 1 } }),
    'run:damaged': '{',
  });
  await app.getHistory().deleteAllData();
  expect(app.keyValueStore.getEntries()).toEqual(settingsEntries);
  expect(app.getHistory()).toMatchObject({ summaries: [], resumableSession: null });
  expect(app.getQuiz().progress).toEqual({});
  expect(app.getStatus().unreadableKeys).toEqual([]);
});

import { encodeRecord } from '../../storage/records';
import { launchStores, waitForStorage } from '../support/launchStores';
import { createTestSession } from '../support/learner';
import { createMemoryKeyValueStore, createSettingsEntries } from '../support/memoryKeyValueStore';
import { createRunEntries } from '../support/storedRuns';

const truncate = (text) => text.slice(0, text.length / 2);
const raiseVersion = (text) => text.replace('"schemaVersion":1', '"schemaVersion":2');
const replaceData = () => encodeRecord('text');
const breakType = (text) => text.replace(/"(contactCount|streak)":\d+/, '"$1":"many"');
const breakNodeId = (text) => text.replace(/"(R_B1|PHARYNX)"/, '"L_B7"');

const ENVELOPE_FAULTS = [
  ['truncated JSON', truncate],
  ['a newer version', raiseVersion],
  ['a payload of the wrong type', replaceData],
];
const FAULTS = [
  ...ENVELOPE_FAULTS,
  ['a field of the wrong type', breakType],
  ['an unknown node id', breakNodeId],
];

describe.each(FAULTS)('with %s', (_, corrupt) => {
  function createEntries(corruptedKeys) {
    const entries = createRunEntries([{}, {}, {}]);
    for (const key of corruptedKeys) entries[key] = corrupt(entries[key]);
    return entries;
  }

  test('a run is skipped from when it is opened, counted and left in place', async () => {
    const entries = createEntries(['run:run-2']);
    const app = await launchStores(entries);
    expect(await app.getHistory().loadRun('run-2')).toBeNull();

    for (const launch of [app, await app.relaunch()]) {
      expect(launch.getRunIds()).toEqual(['run-3', 'run-1']);
      expect(launch.getStatus().unreadableKeys).toEqual(['run:run-2']);
      expect(launch.keyValueStore.getEntries()['run:run-2']).toBe(entries['run:run-2']);
    }
  });

  test('an autosave is not offered, and a new case does not overwrite it', async () => {
    const entries = { 'autosave:old': corrupt(encodeRecord(createTestSession({ id: 'old' }))) };
    const app = await launchStores(entries);
    await app.getHistory().saveAutosave(createTestSession({ id: 'new' }));
    expect(app.getHistory().resumableSession).toBeNull();
    expect(app.getStatus().unreadableKeys).toEqual(['autosave:old']);
    expect(app.keyValueStore.getEntries()).toMatchObject(entries);
  });

  test('quiz progress starts afresh under another key', async () => {
    const progress = { R_B1: { correctCount: 2, missCount: 0, streak: 2 } };
    const entries = { 'quiz:1': corrupt(encodeRecord(progress)) };
    const app = await launchStores(entries);
    app.getQuiz().recordAnswer('R_B6', true);
    const relaunchedApp = await app.relaunch();
    expect(Object.keys(relaunchedApp.getQuiz().progress)).toEqual(['R_B6']);
    expect(relaunchedApp.keyValueStore.getEntries()).toMatchObject(entries);
  });
});

describe.each(ENVELOPE_FAULTS)('with %s', (_, corrupt) => {
  test('settings start afresh under another key', async () => {
    const entries = { 'settings:1': corrupt(encodeRecord({ haptics: false })) };
    const app = await launchStores(entries);
    app.getSettings().updateSettings({ language: 'ja' });
    const relaunchedApp = await app.relaunch();
    expect(relaunchedApp.getSettings()).toMatchObject({ language: 'ja', haptics: true });
    expect(relaunchedApp.getStatus().unreadableKeys).toEqual(['settings:1']);
    expect(relaunchedApp.keyValueStore.getEntries()).toMatchObject(entries);
  });

  test('a run and its summary are skipped at launch and counted once', async () => {
    const entries = createRunEntries([{}, {}]);
    for (const key of ['run:run-1', 'summary:run-1']) entries[key] = corrupt(entries[key]);
    const app = await launchStores(entries);
    expect(app.getRunIds()).toEqual(['run-2']);
    expect(app.getStatus().unreadableKeys).toEqual(['run:run-1']);
    expect(app.keyValueStore.getEntries()).toEqual(entries);
  });

  test('a summary is rebuilt in memory from its run', async () => {
    const entries = createRunEntries([{ total: 61 }, { total: 62 }]);
    entries['summary:run-1'] = corrupt(entries['summary:run-1']);
    const app = await launchStores(entries);
    expect(app.getHistory().summaries.map((summary) => summary.total)).toEqual([62, 61]);
    expect(app.keyValueStore.getEntries()).toEqual(entries);
  });

  test('a replay is counted, and its run still opens', async () => {
    const entries = createRunEntries([{}]);
    entries['replay:run-1'] = corrupt(entries['replay:run-1']);
    const app = await launchStores(entries);
    const history = app.getHistory();
    expect(await history.loadReplay('run-1')).toBeNull();
    expect(app.getStatus().unreadableKeys).toEqual(['replay:run-1']);
    expect(await history.loadRun('run-1')).toMatchObject({ id: 'run-1' });
  });
});

test('one invalid settings field does not reset the others', async () => {
  const app = await launchStores(createSettingsEntries({ language: 'ja', sensitivity: 9 }));
  expect(app.getSettings()).toMatchObject({ language: 'ja', sensitivity: 1 });
});

test.each(['getAllKeys', 'getItem'])('a failing %s overwrites nothing', async (method) => {
  const entries = createSettingsEntries({ haptics: false });
  const keyValueStore = createMemoryKeyValueStore(entries);
  jest.spyOn(keyValueStore, method).mockRejectedValue(new Error('disk I/O error'));
  const app = await launchStores({}, { keyValueStore });
  app.getSettings().updateSettings({ disclaimerAccepted: true });
  await waitForStorage();
  expect(app.getStatus().unreadableKeys).toHaveLength(1);
  expect(keyValueStore.getEntries()).toMatchObject(entries);
});

test('a failing multiGet falls back to the runs themselves', async () => {
  const keyValueStore = createMemoryKeyValueStore(createRunEntries([{}, {}]));
  jest.spyOn(keyValueStore, 'multiGet').mockRejectedValue(new Error('row too big'));
  expect((await launchStores({}, { keyValueStore })).getRunIds()).toEqual(['run-2', 'run-1']);
});

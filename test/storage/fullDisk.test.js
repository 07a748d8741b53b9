import { RETRY_DELAY_MS } from '../../storage/writeQueue';
import { launchStores, waitForStorage } from '../support/launchStores';
import { createTestSession } from '../support/learner';
import { playEmptyExam } from '../support/playedSessions';
import { createRunEntries } from '../support/storedRuns';

async function finishRun(app, id) {
  await app.getHistory().finishSession(playEmptyExam({ id }));
}

async function launchOnFullDisk(entries) {
  const app = await launchStores(entries);
  app.keyValueStore.setFull(true);
  return app;
}

async function freeDisk(app) {
  app.keyValueStore.setFull(false);
  app.clock.advance(RETRY_DELAY_MS);
  await waitForStorage();
}

test('runs that cannot be written stay readable with their replays', async () => {
  const app = await launchOnFullDisk();
  await finishRun(app, 'first');
  await finishRun(app, 'second');
  expect(app.getStatus().hasFailedWrite).toBe(true);
  expect(await app.getHistory().loadRun('first')).toMatchObject({ id: 'first' });
  expect(await app.getHistory().loadReplay('first')).not.toBeNull();
});

test('everything is written, in order, once there is space', async () => {
  const app = await launchOnFullDisk();
  await finishRun(app, 'first');
  app.getSettings().updateSettings({ language: 'ja' });
  app.getQuiz().recordAnswer('R_B6', true);
  app.keyValueStore.setFull(false);
  await finishRun(app, 'second');
  await freeDisk(app);

  const relaunchedApp = await app.relaunch();
  expect(app.getStatus().hasFailedWrite).toBe(false);
  expect(relaunchedApp.getRunIds()).toEqual(['second', 'first']);
  expect(relaunchedApp.getSettings().language).toBe('ja');
  expect(relaunchedApp.getQuiz().progress.R_B6.correctCount).toBe(1);
});

test('the autosave stays until its run is written', async () => {
  const app = await launchStores();
  await app.getHistory().saveAutosave(createTestSession({ id: 'running' }));
  app.keyValueStore.setFull(true);
  await finishRun(app, 'running');
  expect((await app.relaunch()).getHistory().resumableSession.id).toBe('running');
});

test('an old run can be deleted while another waits to be written', async () => {
  const app = await launchOnFullDisk(createRunEntries([{}]));
  await finishRun(app, 'unsaved');
  await app.getHistory().deleteRun('run-1');
  expect(app.keyValueStore.getEntries()).toEqual({});
});

test.each([
  ['deleteRun', (history) => history.deleteRun('unsaved')],
  ['deleteAllData', (history) => history.deleteAllData()],
])('a retry does not write a run that %s removed', async (_, deleteRun) => {
  const app = await launchOnFullDisk();
  await finishRun(app, 'unsaved');
  await deleteRun(app.getHistory());
  await freeDisk(app);
  expect(app.keyValueStore.getEntries()).toEqual({});
  expect(app.getStatus().hasFailedWrite).toBe(false);
});

test('a retried "Delete all history" spares a run finished since', async () => {
  const app = await launchStores(createRunEntries([{}]));
  jest.spyOn(app.keyValueStore, 'multiRemove').mockRejectedValueOnce(new Error('disk I/O error'));
  await app.getHistory().deleteAllData();
  await finishRun(app, 'later');
  await freeDisk(app);
  expect((await app.relaunch()).getRunIds()).toEqual(['later']);
});

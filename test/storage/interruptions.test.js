import { copyAsJson } from '../support/copyAsJson';
import { launchStores, waitForStorage } from '../support/launchStores';
import { createRunEntries } from '../support/storedRuns';

const CASE_OPTIONS = { difficulty: 'basic', labelsOn: true, isGuided: false };

async function launchWithRunningCase(entries) {
  const app = await launchStores(entries);
  app.getProcedure().beginCase(CASE_OPTIONS);
  app.getProcedure().stepCase(6000);
  await waitForStorage();
  return { app, sessionId: app.getProcedure().sessionId };
}

/** Runs `action`, and launches a new app on the store as it was before and after each write. */
async function launchAfterEachWrite(app, action) {
  const snapshots = app.keyValueStore.recordSnapshots();
  action();
  await waitForStorage();
  expect(snapshots.length).toBeGreaterThan(4);
  return Promise.all(snapshots.map((entries) => launchStores(entries)));
}

function listSessionIds(app) {
  const resumableId = app.getHistory().resumableSession?.id;
  return resumableId ? [resumableId, ...app.getRunIds()] : app.getRunIds();
}

async function expectListedRunsToOpen(app) {
  for (const id of app.getRunIds()) {
    expect(await app.getHistory().loadRun(id)).toMatchObject({ id });
    expect(await app.getHistory().loadReplay(id)).not.toBeNull();
  }
  expect(app.getStatus().unreadableKeys).toEqual([]);
}

async function expectExactlyOneCopy(launches, sessionId) {
  for (const launch of launches) {
    expect(listSessionIds(launch).filter((id) => id === sessionId)).toHaveLength(1);
    await expectListedRunsToOpen(launch);
  }
  expect(launches.at(-1).getRunIds()).toEqual([sessionId]);
}

describe('killing the app after each storage operation', () => {
  test('of finishing leaves the run either resumable or in history', async () => {
    const { app, sessionId } = await launchWithRunningCase();
    const launches = await launchAfterEachWrite(app, app.getProcedure().endExam);
    await expectExactlyOneCopy(launches, sessionId);
  });

  test('of restarting keeps one copy of the old session', async () => {
    const { app, sessionId } = await launchWithRunningCase();
    app.getProcedure().pauseCase();
    const launches = await launchAfterEachWrite(app, app.getProcedure().restartCase);
    await expectExactlyOneCopy(launches, sessionId);
    expect(launches.at(-1).getHistory().resumableSession.id).toBe(app.getProcedure().sessionId);
  });

  test('of declining a resume keeps one copy of the session', async () => {
    const { app: killedApp, sessionId } = await launchWithRunningCase();
    const app = await killedApp.relaunch();
    const launches = await launchAfterEachWrite(app, () =>
      app.getProcedure().declineResume(app.getHistory().resumableSession),
    );
    await expectExactlyOneCopy(launches, sessionId);
  });

  test('of deleting leaves that run whole or gone, and the others intact', async () => {
    const app = await launchStores(createRunEntries([{}, {}, {}]));
    const launches = await launchAfterEachWrite(app, () => app.getHistory().deleteRun('run-2'));
    for (const launch of launches) {
      expect(launch.getRunIds().filter((id) => id !== 'run-2')).toEqual(['run-3', 'run-1']);
      await expectListedRunsToOpen(launch);
    }
    expect(launches.at(-1).getRunIds()).toEqual(['run-3', 'run-1']);
  });

  test('of deleting everything leaves no record without its run', async () => {
    const app = await launchStores(createRunEntries([{}, {}]));
    const launches = await launchAfterEachWrite(app, app.getHistory().deleteAllData);
    for (const launch of launches) {
      const storedKeys = Object.keys(launch.keyValueStore.getEntries());
      expect(storedKeys).toHaveLength(3 * launch.getRunIds().length);
      await expectListedRunsToOpen(launch);
    }
    expect(launches.at(-1).getRunIds()).toEqual([]);
  });

  test('of finishing cannot bring the run back once it is deleted', async () => {
    const { app, sessionId } = await launchWithRunningCase();
    const launches = await launchAfterEachWrite(app, app.getProcedure().endExam);
    for (const launch of launches.filter(({ getRunIds }) => getRunIds().length > 0)) {
      launch.getHistory().deleteRun(sessionId);
      expect((await launch.relaunch()).keyValueStore.getEntries()).toEqual({});
    }
  });
});

test('a late autosave does not bring back a finished run', async () => {
  const { app, sessionId } = await launchWithRunningCase();
  const staleSnapshot = copyAsJson(app.getProcedure().session);
  app.getProcedure().endExam();
  app.getHistory().saveAutosave(staleSnapshot);
  const relaunchedApp = await app.relaunch();
  expect(relaunchedApp.getRunIds()).toEqual([sessionId]);
  expect(relaunchedApp.getHistory().resumableSession).toBeNull();
});

test('a second unfinished case does not overwrite the first', async () => {
  const first = await launchWithRunningCase();
  const secondApp = await first.app.relaunch();
  secondApp.clock.advance(1000);
  secondApp.getProcedure().beginCase(CASE_OPTIONS);
  const thirdApp = await secondApp.relaunch();
  thirdApp.getProcedure().declineResume(thirdApp.getHistory().resumableSession);
  expect((await thirdApp.relaunch()).getHistory().resumableSession.id).toBe(first.sessionId);
});

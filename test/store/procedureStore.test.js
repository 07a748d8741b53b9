import { getNode } from '../../airway/tree';
import { FORCEPS_BITE_MS, FORCEPS_DURATION_MS } from '../../simulation/effects';
import { createStores, loadStores } from '../../store/createStores';
import { createFakeAppState } from '../support/fakeAppState';
import { createFakeClock } from '../support/fakeClock';
import { createFakeHaptics } from '../support/fakeHaptics';
import { createTestSession, driveToLesion, driveToNode } from '../support/learner';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';

const CASE_OPTIONS = { difficulty: 'basic', labelsOn: true, isGuided: false };
const FRAME_MS = 20;

const flushWrites = () => new Promise((resolve) => setImmediate(resolve));

async function launchStores(entries) {
  const dependencies = {
    clock: createFakeClock(),
    keyValueStore: createMemoryKeyValueStore(entries),
    haptics: createFakeHaptics(),
    appState: createFakeAppState(),
    deviceLanguage: 'en',
    createSeed: () => 7,
  };
  const stores = createStores(dependencies);
  await loadStores(stores);
  const getState = stores.procedure.getState;

  return {
    ...dependencies,
    ...stores,
    getState,
    getSummaries: () => stores.history.getState().summaries,
    getNoticeKeys: () => getState().notices.map((notice) => notice.key),
    runFrames(durationMs) {
      for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_MS) getState().stepCase(FRAME_MS);
    },
    /** Resolves to the session that a launch from the stored data would offer for resume. */
    async loadResumableSession() {
      await flushWrites();
      const { history } = await launchStores(dependencies.keyValueStore.getEntries());
      return history.getState().resumableSession;
    },
  };
}

async function beginCase(options) {
  const app = await launchStores();
  app.getState().beginCase({ ...CASE_OPTIONS, ...options });
  return app;
}

async function resumeAtLesion() {
  const app = await launchStores();
  const session = createTestSession();
  driveToLesion(session);
  app.getState().resumeCase(session);
  app.getState().continueCase();
  return app;
}

describe('beginning a case', () => {
  test('takes the operator position from the settings', async () => {
    const app = await launchStores();
    app.settings.getState().updateSettings({ operatorPosition: 'facing' });
    app.getState().beginCase(CASE_OPTIONS);
    expect(app.getState().session.operatorPosition).toBe('facing');
  });

  test('does nothing while a case is open', async () => {
    const app = await beginCase();
    const { sessionId } = app.getState();
    app.getState().beginCase(CASE_OPTIONS);
    expect(app.getState().sessionId).toBe(sessionId);
  });

  test('a retry copies the stored CaseSpec and options', async () => {
    const app = await launchStores();
    const options = { labelsOn: false, isGuided: true };
    const caseSpec = { ...createTestSession().case, lesionOffsetDeg: 12 };
    app.getState().retryCase({ id: 'earlier', case: caseSpec, ...options });
    expect(app.getState().session).toMatchObject({ case: caseSpec, elapsedMs: 0, ...options });
    expect(app.getState().sessionId).not.toBe('earlier');
  });

  test('a retry takes the operator position from the settings, not from the run', async () => {
    const app = await launchStores();
    app.settings.getState().updateSettings({ operatorPosition: 'facing' });
    app.getState().retryCase(createTestSession({ operatorPosition: 'head' }));
    expect(app.getState().session.operatorPosition).toBe('facing');
  });
});

describe('the timer', () => {
  test('stops while paused', async () => {
    const app = await beginCase();
    app.runFrames(1000);
    app.getState().pauseCase();
    app.runFrames(3000);
    expect(app.getState().session.elapsedMs).toBe(1000);
  });

  test('pausing releases a held control', async () => {
    const app = await beginCase();
    app.getState().channel.hold('advance');
    app.getState().pauseCase();
    app.getState().continueCase();
    app.runFrames(1000);
    expect(app.getState().readouts.isInsertionStarted).toBe(false);
  });

  test.each(['inactive', 'background'])('pauses when the app becomes %s', async (status) => {
    const app = await beginCase();
    app.appState.changeState(status);
    expect(app.getState().isPaused).toBe(true);
  });
});

describe('the autosave', () => {
  test('is written every 5 s', async () => {
    const app = await beginCase();
    app.runFrames(4900);
    expect((await app.loadResumableSession()).elapsedMs).toBe(0);
    app.runFrames(100);
    expect((await app.loadResumableSession()).elapsedMs).toBe(5000);
  });

  test('is written after an event', async () => {
    const app = await beginCase();
    app.getState().applyTool('midazolam');
    expect((await app.loadResumableSession()).midazolamMgTotal).toBe(1);
  });

  test('is written on backgrounding', async () => {
    const app = await beginCase();
    app.runFrames(1240);
    app.appState.changeState('background');
    expect((await app.loadResumableSession()).elapsedMs).toBe(1240);
  });

  test('is removed when the case ends', async () => {
    const app = await beginCase();
    app.getState().endExam();
    expect(await app.loadResumableSession()).toBeNull();
  });
});

describe('ending a case', () => {
  test.each([
    ['endExam', 'completed'],
    ['quitCase', 'abandoned'],
  ])('%s, called twice, stores one %s run', async (actionName, state) => {
    const app = await beginCase();
    app.getState()[actionName]();
    app.getState()[actionName]();
    expect(app.getSummaries()).toMatchObject([{ state }]);
  });

  test('a restart, called twice, abandons one run and begins the same case', async () => {
    const app = await beginCase();
    const { session: firstSession } = app.getState();
    app.getState().pauseCase();
    app.getState().restartCase();
    app.getState().restartCase();
    expect(app.getSummaries()).toMatchObject([{ id: firstSession.id, state: 'abandoned' }]);
    expect(app.getState().session).toMatchObject({
      case: firstSession.case,
      state: 'pre_sedation',
    });
  });

  test('removes the app state listener', async () => {
    const app = await launchStores();
    const listenerCount = app.appState.countListeners();
    app.getState().beginCase(CASE_OPTIONS);
    app.getState().pauseCase();
    app.getState().restartCase();
    app.getState().endExam();
    expect(app.appState.countListeners()).toBe(listenerCount);
  });

  test('withdrawing past the larynx after a hit completes the exam', async () => {
    const app = await resumeAtLesion();
    app.getState().applyTool('forceps');
    app.getState().channel.hold('withdraw');
    app.runFrames(30000);
    expect(app.getSummaries()).toMatchObject([{ state: 'completed' }]);
  });

  test('withdrawing past the larynx without a hit leaves the case open', async () => {
    const app = await resumeAtLesion();
    app.getState().channel.hold('withdraw');
    app.runFrames(30000);
    expect(app.getState().readouts.nodeId).toBe('PHARYNX');
    expect(app.getState().sessionId).not.toBeNull();
  });
});

describe('feedback', () => {
  test('readouts are published at most 8 times a second between events', async () => {
    const app = await beginCase();
    const listener = jest.fn();
    app.procedure.subscribe(listener);
    app.runFrames(10000);
    expect(listener.mock.calls.length).toBeGreaterThan(60);
    expect(listener.mock.calls.length).toBeLessThanOrEqual(80);
  });

  test('the result of a biopsy shows when the forceps bite', async () => {
    const app = await resumeAtLesion();
    app.getState().applyTool('forceps');
    app.runFrames(FORCEPS_BITE_MS - 100);
    expect(app.getNoticeKeys()).toEqual([]);
    app.runFrames(300);
    expect(app.getNoticeKeys()).toEqual(['biopsyHit']);
  });

  test('the forceps cannot be used again until they are back', async () => {
    const app = await resumeAtLesion();
    const countBiopsies = () =>
      app.getState().session.events.filter((event) => event.type === 'biopsy').length;
    app.getState().applyTool('forceps');
    app.getState().applyTool('forceps');
    expect(countBiopsies()).toBe(1);
    app.runFrames(FORCEPS_DURATION_MS);
    app.getState().applyTool('forceps');
    expect(countBiopsies()).toBe(2);
  });

  test('a miss from too far says that distance failed', async () => {
    const app = await resumeAtLesion();
    app.getState().channel.hold('withdraw');
    while (app.getState().readouts.biopsyCue !== 'closer') app.runFrames(FRAME_MS);
    app.getState().channel.release();
    app.getState().applyTool('forceps');
    app.runFrames(FORCEPS_DURATION_MS);
    expect(app.getNoticeKeys()).toEqual(['biopsyTooFar']);
  });

  test('a visited segment is counted in a notice that does not name it', async () => {
    const app = await launchStores();
    const session = createTestSession({ labelsOn: false });
    const almostVisitedDepthMm = getNode('R_B1').entranceDepthMm + 2;
    driveToNode(session, 'R_B1', () => session.scope.depthMm > almostVisitedDepthMm);
    app.getState().resumeCase(session);
    app.getState().continueCase();
    app.getState().channel.hold('advance');
    app.runFrames(300);
    expect(app.getState().notices.at(-1).params).toEqual({ visited: 1, total: 19 });
  });

  test('a resumed case does not repeat the notices of earlier events', async () => {
    const app = await resumeAtLesion();
    app.runFrames(200);
    expect(app.getNoticeKeys()).toEqual([]);
  });

  test('no haptic plays while the setting is off', async () => {
    const app = await beginCase();
    app.settings.getState().updateSettings({ haptics: false });
    app.getState().applyTool('spray');
    expect(app.haptics.playSelection).not.toHaveBeenCalled();
  });
});

import { getNode } from '../../airway/tree';
import { FORCEPS_BITE_MS, FORCEPS_DURATION_MS } from '../../simulation/effects';
import { launchStores } from '../support/launchStores';
import { createTestSession, driveToLesion, driveToNode } from '../support/learner';

const CASE_OPTIONS = { difficulty: 'basic', labelsOn: true, isGuided: false };
const FRAME_MS = 20;

async function launchProcedure() {
  const app = await launchStores({}, { seed: 7 });
  const { getProcedure } = app;
  return {
    ...app,
    getNoticeKeys: () => getProcedure().notices.map((notice) => notice.key),
    runFrames(durationMs) {
      for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_MS)
        getProcedure().stepCase(FRAME_MS);
    },
    loadResumableSession: async () => (await app.relaunch()).getHistory().resumableSession,
  };
}

async function beginCase(options) {
  const app = await launchProcedure();
  app.getProcedure().beginCase({ ...CASE_OPTIONS, ...options });
  return app;
}

async function resumeAtLesion() {
  const app = await launchProcedure();
  const session = createTestSession();
  driveToLesion(session);
  app.getProcedure().resumeCase(session);
  app.getProcedure().continueCase();
  return app;
}

describe('beginning a case', () => {
  test('takes the operator position from the settings', async () => {
    const app = await launchProcedure();
    app.getSettings().updateSettings({ operatorPosition: 'facing' });
    app.getProcedure().beginCase(CASE_OPTIONS);
    expect(app.getProcedure().session.operatorPosition).toBe('facing');
  });

  test('does nothing while a case is open', async () => {
    const app = await beginCase();
    const { sessionId } = app.getProcedure();
    app.getProcedure().beginCase(CASE_OPTIONS);
    expect(app.getProcedure().sessionId).toBe(sessionId);
  });

  test('a retry copies the stored CaseSpec and options', async () => {
    const app = await launchProcedure();
    const options = { labelsOn: false, isGuided: true };
    const caseSpec = { ...createTestSession().case, lesionOffsetDeg: 12 };
    app.getProcedure().retryCase({ id: 'earlier', case: caseSpec, ...options });
    expect(app.getProcedure().session).toMatchObject({ case: caseSpec, elapsedMs: 0, ...options });
    expect(app.getProcedure().sessionId).not.toBe('earlier');
  });

  test('a retry takes the operator position from the settings, not from the run', async () => {
    const app = await launchProcedure();
    app.getSettings().updateSettings({ operatorPosition: 'facing' });
    app.getProcedure().retryCase(createTestSession({ operatorPosition: 'head' }));
    expect(app.getProcedure().session.operatorPosition).toBe('facing');
  });
});

describe('the timer', () => {
  test('stops while paused', async () => {
    const app = await beginCase();
    app.runFrames(1000);
    app.getProcedure().pauseCase();
    app.runFrames(3000);
    expect(app.getProcedure().session.elapsedMs).toBe(1000);
  });

  test('pausing releases a held control', async () => {
    const app = await beginCase();
    app.getProcedure().channel.hold('advance');
    app.getProcedure().pauseCase();
    app.getProcedure().continueCase();
    app.runFrames(1000);
    expect(app.getProcedure().readouts.isInsertionStarted).toBe(false);
  });

  test.each(['inactive', 'background'])('pauses when the app becomes %s', async (status) => {
    const app = await beginCase();
    app.appState.changeState(status);
    expect(app.getProcedure().isPaused).toBe(true);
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
    app.getProcedure().applyTool('midazolam');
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
    app.getProcedure().endExam();
    expect(await app.loadResumableSession()).toBeNull();
  });
});

describe('ending a case', () => {
  test.each([
    ['endExam', 'completed'],
    ['quitCase', 'abandoned'],
  ])('%s, called twice, stores one %s run', async (actionName, state) => {
    const app = await beginCase();
    app.getProcedure()[actionName]();
    app.getProcedure()[actionName]();
    expect(app.getHistory().summaries).toMatchObject([{ state }]);
  });

  test('a restart, called twice, abandons one run and begins the same case', async () => {
    const app = await beginCase();
    const { session: firstSession } = app.getProcedure();
    app.getProcedure().pauseCase();
    app.getProcedure().restartCase();
    app.getProcedure().restartCase();
    expect(app.getHistory().summaries).toMatchObject([{ id: firstSession.id, state: 'abandoned' }]);
    expect(app.getProcedure().session).toMatchObject({
      case: firstSession.case,
      state: 'pre_sedation',
    });
  });

  test('removes the app state listener', async () => {
    const app = await launchProcedure();
    const listenerCount = app.appState.countListeners();
    app.getProcedure().beginCase(CASE_OPTIONS);
    app.getProcedure().pauseCase();
    app.getProcedure().restartCase();
    app.getProcedure().endExam();
    expect(app.appState.countListeners()).toBe(listenerCount);
  });

  test('withdrawing past the larynx after a hit completes the exam', async () => {
    const app = await resumeAtLesion();
    app.getProcedure().applyTool('forceps');
    app.getProcedure().channel.hold('withdraw');
    app.runFrames(30000);
    expect(app.getHistory().summaries).toMatchObject([{ state: 'completed' }]);
  });

  test('withdrawing past the larynx without a hit leaves the case open', async () => {
    const app = await resumeAtLesion();
    app.getProcedure().channel.hold('withdraw');
    app.runFrames(30000);
    expect(app.getProcedure().readouts.nodeId).toBe('PHARYNX');
    expect(app.getProcedure().sessionId).not.toBeNull();
  });
});

describe('feedback', () => {
  test('readouts are published at most 8 times a second between events', async () => {
    const app = await beginCase();
    const listener = jest.fn();
    app.stores.procedure.subscribe(listener);
    app.runFrames(10000);
    expect(listener.mock.calls.length).toBeGreaterThan(60);
    expect(listener.mock.calls.length).toBeLessThanOrEqual(80);
  });

  test('the result of a biopsy shows when the forceps bite', async () => {
    const app = await resumeAtLesion();
    app.getProcedure().applyTool('forceps');
    app.runFrames(FORCEPS_BITE_MS - 100);
    expect(app.getNoticeKeys()).toEqual([]);
    app.runFrames(300);
    expect(app.getNoticeKeys()).toEqual(['biopsyHit']);
  });

  test('the forceps cannot be used again until they are back', async () => {
    const app = await resumeAtLesion();
    const countBiopsies = () =>
      app.getProcedure().session.events.filter((event) => event.type === 'biopsy').length;
    app.getProcedure().applyTool('forceps');
    app.getProcedure().applyTool('forceps');
    expect(countBiopsies()).toBe(1);
    app.runFrames(FORCEPS_DURATION_MS);
    app.getProcedure().applyTool('forceps');
    expect(countBiopsies()).toBe(2);
  });

  test('a miss from too far says that distance failed', async () => {
    const app = await resumeAtLesion();
    app.getProcedure().channel.hold('withdraw');
    while (app.getProcedure().readouts.biopsyCue !== 'closer') app.runFrames(FRAME_MS);
    app.getProcedure().channel.release();
    app.getProcedure().applyTool('forceps');
    app.runFrames(FORCEPS_DURATION_MS);
    expect(app.getNoticeKeys()).toEqual(['biopsyTooFar']);
  });

  test('a visited segment is counted in a notice that does not name it', async () => {
    const app = await launchProcedure();
    const session = createTestSession({ labelsOn: false });
    const almostVisitedDepthMm = getNode('R_B1').entranceDepthMm + 2;
    driveToNode(session, 'R_B1', () => session.scope.depthMm > almostVisitedDepthMm);
    app.getProcedure().resumeCase(session);
    app.getProcedure().continueCase();
    app.getProcedure().channel.hold('advance');
    app.runFrames(300);
    expect(app.getProcedure().notices.at(-1).params).toEqual({ visited: 1, total: 19 });
  });

  test('a resumed case does not repeat the notices of earlier events', async () => {
    const app = await resumeAtLesion();
    app.runFrames(200);
    expect(app.getNoticeKeys()).toEqual([]);
  });

  test('no haptic plays while the setting is off', async () => {
    const app = await beginCase();
    app.getSettings().updateSettings({ haptics: false });
    app.getProcedure().applyTool('spray');
    expect(app.haptics.playSelection).not.toHaveBeenCalled();
  });
});

import { createStore } from 'zustand/vanilla';

import { createReplay } from '../simulation/replay';
import { createRun } from '../simulation/run';
import { isSessionOver } from '../simulation/session';
import { summarizeRun } from '../storage/runSummary';

/** Actions change the state at once. Those that write resolve after the first attempt. */
export function createHistoryStore({ storage, quiz, storageStatus }) {
  const finishedIds = new Set();
  let cachedRun = null;

  return createStore((set, get) => {
    function removeSummary(id) {
      if (cachedRun?.id === id) cachedRun = null;
      set({ summaries: get().summaries.filter((summary) => summary.id !== id) });
    }

    return {
      isLoaded: false,
      summaries: [],
      resumableSession: null,

      async loadResumableSession(keys) {
        set({ resumableSession: await storage.sessions.loadResumableSession(keys) });
      },

      async loadSummaries(keys) {
        const storedSummaries = await storage.sessions.loadSummaries(keys);
        // `deleteAllData` sets `isLoaded`, and its empty history must stand.
        if (get().isLoaded) return;
        set({ isLoaded: true, summaries: [...get().summaries, ...storedSummaries] });
      },

      offerResume: (session) => set({ resumableSession: session }),

      clearResumable: () => set({ resumableSession: null }),

      async saveAutosave(session) {
        if (isSessionOver(session) || finishedIds.has(session.id)) return;
        await storage.sessions.saveAutosave(session);
      },

      /** Moves a completed or abandoned `session` into history. A second call does nothing. */
      async finishSession(session) {
        if (finishedIds.has(session.id)) return;
        finishedIds.add(session.id);
        const run = createRun(session);
        const write = storage.sessions.saveRun(run, createReplay(session));
        cachedRun = run;
        set({ summaries: [summarizeRun(run), ...get().summaries] });
        await write;
      },

      /** Returns the run if it is the one finished or loaded last, else undefined. */
      getCachedRun: (id) => (cachedRun?.id === id ? cachedRun : undefined),

      /** Resolves to the run, or to null if it is missing or unreadable. */
      async loadRun(id) {
        const run = get().getCachedRun(id) ?? (await storage.sessions.loadRun(id));
        const isListed = get().summaries.some((summary) => summary.id === id);
        if (isListed && run) cachedRun = run;
        if (isListed && !run) {
          removeSummary(id);
          storage.sessions.markRunUnreadable(id);
        }
        return run;
      },

      loadReplay: (id) => storage.sessions.loadReplay(id),

      deleteRun(id) {
        removeSummary(id);
        return storage.sessions.deleteRun(id);
      },

      async deleteAllData() {
        cachedRun = null;
        set({ isLoaded: true, summaries: [], resumableSession: null });
        await Promise.all([storage.sessions.clear(), quiz.getState().clearProgress()]);
        storageStatus.getState().clearUnreadableHistory();
      },
    };
  });
}

import { createStore } from 'zustand/vanilla';

const INITIAL_NODE_PROGRESS = { correctCount: 0, missCount: 0, streak: 0 };

function applyAnswer({ correctCount, missCount, streak }, isCorrect) {
  return isCorrect
    ? { correctCount: correctCount + 1, missCount, streak: streak + 1 }
    : { correctCount, missCount: missCount + 1, streak: 0 };
}

export function createQuizStore({ storage }) {
  return createStore((set, get) => ({
    progress: {},

    async loadProgress(keys) {
      set({ progress: (await storage.quiz.load(keys)) ?? {} });
    },

    recordAnswer(nodeId, isCorrect) {
      const { progress } = get();
      const nodeProgress = applyAnswer(progress[nodeId] ?? INITIAL_NODE_PROGRESS, isCorrect);
      set({ progress: { ...progress, [nodeId]: nodeProgress } });
      storage.quiz.save(get().progress);
    },

    clearProgress() {
      set({ progress: {} });
      return storage.quiz.clear();
    },
  }));
}

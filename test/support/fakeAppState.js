/** A stand-in for React Native's `AppState` whose state changes only in `changeState`. */
export function createFakeAppState() {
  const listeners = new Set();
  const appState = {
    currentState: 'active',
    addEventListener(type, listener) {
      const entry = { type, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    changeState(nextState) {
      appState.currentState = nextState;
      for (const { type, listener } of [...listeners]) {
        if (type === 'change') listener(nextState);
      }
    },
    countListeners: () => listeners.size,
  };
  return appState;
}

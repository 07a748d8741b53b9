import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import { guardHaptics } from './guardHaptics';

const StoreContext = createContext(null);

export default function StoreProvider({ stores, children }) {
  return <StoreContext value={stores}>{children}</StoreContext>;
}

export function useStores() {
  return useContext(StoreContext);
}

export function useSettings(selector) {
  return useStore(useStores().settings, selector);
}

export function useHistory(selector) {
  return useStore(useStores().history, selector);
}

export function useQuiz(selector) {
  return useStore(useStores().quiz, selector);
}

export function useProcedure(selector) {
  return useStore(useStores().procedure, selector);
}

export function useStorageStatus(selector) {
  return useStore(useStores().storageStatus, selector);
}

/** Returns a stable copy of the haptics dependency that does nothing while the setting is off. */
export function useHaptics() {
  const { dependencies, settings } = useStores();
  return useMemo(() => guardHaptics(dependencies.haptics, settings), [dependencies, settings]);
}

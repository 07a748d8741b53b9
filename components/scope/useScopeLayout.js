import { createContext, useContext } from 'react';

export const ScopeLayoutContext = createContext(null);

/** Inside a `ScopeLayout` slot: returns the result of `computeScopeLayout`. */
export function useScopeLayout() {
  return useContext(ScopeLayoutContext);
}

export default useScopeLayout;

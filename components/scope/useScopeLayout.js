import { useContext } from 'react';

import { ScopeLayoutContext } from './layout/ScopeLayoutContext';

/** Inside a `ScopeLayout` slot: returns the result of `computeScopeLayout`. */
export default function useScopeLayout() {
  return useContext(ScopeLayoutContext);
}

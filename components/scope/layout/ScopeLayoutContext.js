import { createContext } from 'react';

export const ScopeLayoutContext = createContext(null);

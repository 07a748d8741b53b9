import { createContext, useContext } from 'react';

import { schemeColors, tones } from '../../constants/theme';

const DARK_TINT_ALPHA_HEX = '29';

const ColorSchemeContext = createContext('light');

/** Sets the colours of its children. `scheme` is 'light' or 'scope'. */
export default function ColorScheme({ scheme, children }) {
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useScheme() {
  return useContext(ColorSchemeContext);
}

export function useColors() {
  return schemeColors[useScheme()];
}

/** Returns the `solid`, `icon`, `text` and `tint` colours of `tone` in the current scheme. */
export function useTone(tone = 'primary') {
  const { solid, icon, text, tint, onDark } = tones[tone];
  return useScheme() === 'scope'
    ? { solid, icon: onDark, text: onDark, tint: `${solid}${DARK_TINT_ALPHA_HEX}` }
    : { solid, icon, text, tint };
}

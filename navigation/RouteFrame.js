import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import ColorScheme from '../components/ui/ColorScheme';
import OverlayHost from '../components/ui/OverlayHost';
import { getRouteScheme } from './routeOptions';

/** Gives a screen its colour scheme, its status bar and a layer for dialogs and sheets. */
export default function RouteFrame({ routeName, children }) {
  const isFocused = useIsFocused();
  const scheme = getRouteScheme(routeName);
  return (
    <ColorScheme scheme={scheme}>
      {isFocused && <StatusBar animated style={scheme === 'scope' ? 'light' : 'dark'} />}
      <OverlayHost isFocused={isFocused}>{children}</OverlayHost>
    </ColorScheme>
  );
}

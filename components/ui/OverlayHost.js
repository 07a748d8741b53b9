import { createContext, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { durationsMs } from '../../constants/theme';

const EXITING = FadeOut.duration(durationsMs.short);

/** Holds `setOverlay(id, overlay)`, where `overlay` is `{ element, onDismiss }` or null. */
export const OverlayContext = createContext(null);

/**
 * Draws the dialogs and sheets of its children above them. It replaces React Native's `Modal`,
 * which iOS cannot present while another one is being dismissed.
 */
export default function OverlayHost({ isFocused = true, children }) {
  const [overlaysById, setOverlaysById] = useState(() => new Map());
  const setOverlay = useCallback((id, overlay) => {
    setOverlaysById((previous) => {
      const next = new Map(previous);
      if (overlay) next.set(id, overlay);
      else next.delete(id);
      return next;
    });
  }, []);

  const entries = [...overlaysById];
  const [topId, topOverlay] = entries.at(-1) ?? [];
  const hasOverlay = entries.length > 0;

  const handleBackPress = useEffectEvent(() => {
    topOverlay.onDismiss?.();
    // An overlay that cannot be dismissed leaves the press to the navigator.
    return Boolean(topOverlay.onDismiss);
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !hasOverlay || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [hasOverlay, isFocused]);

  return (
    <OverlayContext value={setOverlay}>
      {/* Not collapsable, so that toggling aria-hidden never re-parents a GL view. */}
      <View collapsable={false} aria-hidden={hasOverlay} style={styles.content}>
        {children}
      </View>
      {entries.map(([id, { element }]) => (
        <Animated.View
          key={id}
          exiting={EXITING}
          collapsable={false}
          aria-hidden={id !== topId}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </Animated.View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationsMs, schemeColors } from '../../constants/theme';
import ColorScheme, { useScheme } from './ColorScheme';
import { OverlayContext } from './OverlayHost';

const SCRIM_ENTERING = FadeIn.duration(durationsMs.short);

/** While mounted, shows `children` on a scrim in the nearest `OverlayHost`. Announces `title`. */
export default function Overlay({ title, onDismiss, style, children }) {
  const id = useId();
  const setOverlay = useContext(OverlayContext);
  const scheme = useScheme();

  useLayoutEffect(() => {
    const element = (
      <ColorScheme scheme={scheme}>
        <Animated.View
          entering={SCRIM_ENTERING}
          style={[StyleSheet.absoluteFill, { backgroundColor: schemeColors[scheme].scrim }]}
        >
          <Pressable
            accessible={false}
            focusable={false}
            testID="overlay-scrim"
            onPress={() => onDismiss?.()}
            style={styles.scrim}
          />
        </Animated.View>
        <View onAccessibilityEscape={onDismiss} style={[styles.frame, style]}>
          {children}
        </View>
      </ColorScheme>
    );
    setOverlay(id, { element, onDismiss });
  }, [children, id, onDismiss, scheme, setOverlay, style]);
  useLayoutEffect(() => () => setOverlay(id, null), [id, setOverlay]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return null;
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});

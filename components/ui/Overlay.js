import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';

import { durationsMs, schemeColors } from '../../constants/theme';
import ColorScheme, { useScheme } from './ColorScheme';
import { OverlayContext } from './OverlayHost';

const SCRIM_ENTERING = FadeIn.duration(durationsMs.short);
const PANEL_ENTERING = FadeInDown.duration(durationsMs.medium);

/** While mounted, shows `children` in a panel on a scrim, in the nearest `OverlayHost`. */
export default function Overlay({ title, testID, onDismiss, frameStyle, panelStyle, children }) {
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
            tabIndex={-1}
            testID="overlay-scrim"
            onPress={() => onDismiss?.()}
            style={styles.scrim}
          />
        </Animated.View>
        {/* A view that is collapsed away would not receive VoiceOver's escape gesture. */}
        <View
          collapsable={false}
          onAccessibilityEscape={onDismiss}
          style={[styles.frame, frameStyle]}
        >
          <Animated.View
            role="dialog"
            aria-label={title}
            testID={testID}
            entering={PANEL_ENTERING}
            style={panelStyle}
          >
            {children}
          </Animated.View>
        </View>
      </ColorScheme>
    );
    setOverlay(id, { element, onDismiss });
  }, [children, frameStyle, id, onDismiss, panelStyle, scheme, setOverlay, testID, title]);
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

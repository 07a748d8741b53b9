import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { findNearestNodeId } from './diagramGeometry';

/** Resolves a tap to the nearest branch. `onPressedChange` receives the node under the finger. */
export default function DiagramTapArea({ geometry, onNodePress, onPressedChange, children }) {
  // `onPressOut` may precede `onPress`, so the node outlives the pressed state.
  const nodeIdRef = useRef(null);

  function handlePressIn({ nativeEvent: { locationX, locationY } }) {
    nodeIdRef.current = findNearestNodeId(geometry, [locationX, locationY]);
    onPressedChange(nodeIdRef.current);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID="diagram-tap-area"
      onPressIn={handlePressIn}
      onPressOut={() => onPressedChange(null)}
      onPress={() => nodeIdRef.current && onNodePress(nodeIdRef.current)}
      style={styles.area}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the view that was touched, so no child may be a touch target.
  area: { pointerEvents: 'box-only' },
});

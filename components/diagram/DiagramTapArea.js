import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findNearestNodeId } from './diagramGeometry';

const MAX_TAP_DRIFT_PT = 12;

/** Resolves a tap to the nearest branch. `onPressedChange` receives the node under the finger. */
export default function DiagramTapArea({ geometry, onNodePress, onPressedChange, children }) {
  const findNodeId = ({ x, y }) => findNearestNodeId(geometry, [x, y]);
  const tap = Gesture.Tap()
    .withTestId('diagram-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DRIFT_PT)
    .onBegin((event) => onPressedChange(findNodeId(event)))
    .onEnd((event, isSuccessful) => {
      const nodeId = findNodeId(event);
      if (isSuccessful && nodeId) onNodePress(nodeId);
    })
    .onFinalize(() => onPressedChange(null));

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

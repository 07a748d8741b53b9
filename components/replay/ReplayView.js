import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import EndoscopeView from '../scope/EndoscopeView';
import useMeasuredSize from '../ui/useMeasuredSize';

/** The endoscopic view, as the largest square that fits its box. */
export default function ReplayView({ store }) {
  const [size, handleLayout] = useMeasuredSize();
  const channel = useStore(store, (state) => state.channel);
  const visitedNodeIds = useStore(store, (state) => state.visitedNodeIds);
  return (
    <View testID="replay-view-box" style={styles.box} onLayout={handleLayout}>
      {size && (
        <View style={styles.center}>
          <EndoscopeView
            channel={channel}
            size={Math.min(size.width, size.height)}
            labelMode="all"
            visitedNodeIds={visitedNodeIds}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});

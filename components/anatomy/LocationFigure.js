import { StyleSheet, View } from 'react-native';

import AirwayDiagram from '../diagram/AirwayDiagram';
import useScopeLayout from '../scope/useScopeLayout';

/** Points of the panel's height that its text and buttons need. */
const TEXT_HEIGHT = 360;
const MIN_FIGURE_HEIGHT = 240;
const PANEL_WIDTH_SHARE = 0.85;

/** Where `nodeId` lies in the tree. Only a panel with room to spare shows it. */
export default function LocationFigure({ nodeId }) {
  const { panel } = useScopeLayout();
  const height = panel.height - TEXT_HEIGHT;
  if (height < MIN_FIGURE_HEIGHT) return null;
  return (
    <View style={styles.figure}>
      <AirwayDiagram
        width={panel.width * PANEL_WIDTH_SHARE}
        height={height}
        highlightedNodeIds={[nodeId]}
        currentNodeId={nodeId}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});

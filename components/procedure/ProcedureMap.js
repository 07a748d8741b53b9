import { StyleSheet, View } from 'react-native';

import { useProcedure } from '../../store/StoreProvider';
import MiniMap from '../scope/MiniMap';
import WaitButton from './WaitButton';

function LiveMiniMap() {
  const labelsOn = useProcedure((state) => state.session.labelsOn);
  const nodeId = useProcedure((state) => state.readouts.nodeId);
  const visitedNodeIds = useProcedure((state) => state.visitedNodeIds);
  const confirmedNodeIds = useProcedure((state) => state.confirmedNodeIds);
  return (
    <MiniMap
      colorBy="visited"
      visitedNodeIds={visitedNodeIds}
      currentNodeId={nodeId}
      labelMode={labelsOn ? 'all' : 'known'}
      knownNodeIds={confirmedNodeIds}
    />
  );
}

/** The mini-map. Wait takes its slot when offered, which is only while the scope cannot go on. */
export default function ProcedureMap() {
  const canWait = useProcedure((state) => state.readouts.canWait);
  return <View style={styles.slot}>{canWait ? <WaitButton /> : <LiveMiniMap />}</View>;
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

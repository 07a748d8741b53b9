import { useStore } from 'zustand';

import AirwayDiagram from '../diagram/AirwayDiagram';

export default function ReplayMap({ store, lesionNodeId, width }) {
  const nodeId = useStore(store, (state) => state.nodeId);
  const visitedNodeIds = useStore(store, (state) => state.visitedNodeIds);
  return (
    <AirwayDiagram
      width={width}
      colorBy="visited"
      visitedNodeIds={visitedNodeIds}
      currentNodeId={nodeId}
      lesionNodeId={lesionNodeId}
    />
  );
}

import { useStore } from 'zustand';

import AirwayDiagram, { DIAGRAM_ASPECT_RATIO } from '../diagram/AirwayDiagram';

export default function ReplayMap({ store, lesionNodeId, height }) {
  const nodeId = useStore(store, (state) => state.nodeId);
  const visitedNodeIds = useStore(store, (state) => state.visitedNodeIds);
  return (
    <AirwayDiagram
      width={height * DIAGRAM_ASPECT_RATIO}
      colorBy="visited"
      visitedNodeIds={visitedNodeIds}
      currentNodeId={nodeId}
      lesionNodeId={lesionNodeId}
    />
  );
}

import AirwayDiagram from '../diagram/AirwayDiagram';
import useScopeLayout from '../scope/useScopeLayout';

export default function TutorialMap({ nodeId }) {
  const { map } = useScopeLayout();
  return (
    <AirwayDiagram width={map.width} height={map.height} colorBy="visited" currentNodeId={nodeId} />
  );
}

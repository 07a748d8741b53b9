import AirwayDiagram from '../diagram/AirwayDiagram';
import useScopeLayout from './useScopeLayout';

/** An `AirwayDiagram` that fills the map slot of a `ScopeLayout`. */
export default function MiniMap(diagramProps) {
  const { map } = useScopeLayout();
  return <AirwayDiagram width={map.width} height={map.height} {...diagramProps} />;
}

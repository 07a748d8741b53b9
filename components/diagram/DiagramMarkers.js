import { Circle, G, Path } from 'react-native-svg';

import { tones } from '../../constants/theme';
import { useColors } from '../ui/ColorScheme';

const MARKER_RADIUS_UNITS = 3.2;
const MIN_MARKER_RADIUS_PT = 3;
const MARKER_STROKE_PT = 1.5;
const LESION_RADIUS_RATIO = 1.7;
const POSITION_HALO_RATIO = 2.2;
const POSITION_HALO_OPACITY = 0.3;

function createDiamond([x, y], radius) {
  return `M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}Z`;
}

/** Contacts (red dots), the lesion (a violet diamond) and the tip's position (a ring). */
export default function DiagramMarkers({ geometry, contactNodeIds, lesionNodeId, currentNodeId }) {
  const colors = useColors();
  const { branchById, scale } = geometry;
  const radius = Math.max(MARKER_RADIUS_UNITS * scale, MIN_MARKER_RADIUS_PT);
  const lesionBranch = branchById[lesionNodeId];
  const position = branchById[currentNodeId]?.midpoint;

  return (
    <G stroke={colors.surface} strokeWidth={MARKER_STROKE_PT} strokeLinejoin="round">
      {lesionBranch && (
        <Path
          testID="diagram-lesion"
          d={createDiamond(lesionBranch.midpoint, radius * LESION_RADIUS_RATIO)}
          fill={tones.violet.solid}
        />
      )}
      {[...new Set(contactNodeIds)].map((nodeId) => {
        const [x, y] = branchById[nodeId][nodeId === lesionNodeId ? 'start' : 'midpoint'];
        return (
          <Circle
            key={nodeId}
            testID="diagram-contact"
            cx={x}
            cy={y}
            r={radius}
            fill={tones.danger.solid}
          />
        );
      })}
      {position && (
        <G testID={`diagram-position-${currentNodeId}`}>
          <Circle
            cx={position[0]}
            cy={position[1]}
            r={radius * POSITION_HALO_RATIO}
            fill={colors.accent}
            fillOpacity={POSITION_HALO_OPACITY}
            stroke="none"
          />
          <Circle
            cx={position[0]}
            cy={position[1]}
            r={radius}
            fill={colors.onPrimary}
            stroke={colors.accent}
          />
        </G>
      )}
    </G>
  );
}

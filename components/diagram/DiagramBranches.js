import { G, Path } from 'react-native-svg';

import { useColors } from '../ui/ColorScheme';
import { LUNG_PATHS } from './diagramLayout';

const LUNG_OPACITY = 0.08;
const HALO_WIDTH_UNITS = 6;
const HALO_OPACITY = 0.28;
const HOLLOW_OUTLINE_WIDTH_PT = 1.6;
const HOLLOW_OUTLINE_OPACITY = 0.6;

const joinOutlines = (branches) => branches.map((branch) => branch.outline).join('');

/** The lungs and the tree. A branch for which `getColor` returns null is drawn hollow. */
export default function DiagramBranches({ geometry, getColor, highlightedNodeIds }) {
  const colors = useColors();
  const { branches, origin, scale } = geometry;
  // One path a colour leaves no seams. Proximal colours are drawn last, to cover the joints.
  const fillColors = [...new Set(branches.map(({ nodeId }) => getColor(nodeId)))]
    .filter(Boolean)
    .reverse();
  const hollowOutline = joinOutlines(branches.filter(({ nodeId }) => !getColor(nodeId)));
  const haloOutline = joinOutlines(
    branches.filter(({ nodeId }) => highlightedNodeIds.includes(nodeId)),
  );

  return (
    <G strokeLinejoin="round">
      <Path
        d={LUNG_PATHS.join('')}
        transform={`translate(${origin[0]} ${origin[1]}) scale(${scale})`}
        fill={colors.accent}
        fillOpacity={LUNG_OPACITY}
      />
      {haloOutline !== '' && (
        <Path
          d={haloOutline}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={HALO_OPACITY}
          strokeWidth={HALO_WIDTH_UNITS * scale}
        />
      )}
      {hollowOutline !== '' && (
        <>
          <Path
            d={hollowOutline}
            fill="none"
            stroke={colors.textSecondary}
            strokeOpacity={HOLLOW_OUTLINE_OPACITY}
            strokeWidth={HOLLOW_OUTLINE_WIDTH_PT * Math.min(scale, 1)}
          />
          <Path d={hollowOutline} fill={colors.border} />
        </>
      )}
      {fillColors.map((color) => (
        <Path
          key={color}
          d={joinOutlines(branches.filter(({ nodeId }) => getColor(nodeId) === color))}
          fill={color}
        />
      ))}
    </G>
  );
}

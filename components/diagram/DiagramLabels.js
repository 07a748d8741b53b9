import { G, Text } from 'react-native-svg';

import { fonts } from '../../constants/theme';
import { useColors } from '../ui/ColorScheme';
import { DIAGRAM_WIDTH } from './diagramLayout';

/** Distance from the centre of a capital letter to its baseline. */
const BASELINE_OFFSET_EM = 0.37;
const SIDE_MARK_INSET_UNITS = 16;

/** The R and L marks and the segment numbers for which `isLabelShown` holds. */
export default function DiagramLabels({ geometry, isLabelShown, highlightedNodeIds }) {
  const colors = useColors();
  const { branches, origin, scale, fontSize } = geometry;
  const sideMarks = [
    { text: 'R', x: origin[0] + SIDE_MARK_INSET_UNITS * scale },
    { text: 'L', x: origin[0] + (DIAGRAM_WIDTH - SIDE_MARK_INSET_UNITS) * scale },
  ];
  const sideMarkY = origin[1] + SIDE_MARK_INSET_UNITS * scale + fontSize * BASELINE_OFFSET_EM;

  return (
    <G fontFamily={fonts.bold} fontSize={fontSize} textAnchor="middle">
      {sideMarks.map(({ text, x }) => (
        <Text key={text} x={x} y={sideMarkY} fill={colors.textSecondary}>
          {text}
        </Text>
      ))}
      {branches
        .filter(({ nodeId, label }) => label && isLabelShown(nodeId))
        .map(({ nodeId, label }) => (
          <Text
            key={nodeId}
            testID={`diagram-label-${nodeId}`}
            x={label.center[0]}
            y={label.center[1] + fontSize * BASELINE_OFFSET_EM}
            fill={highlightedNodeIds.includes(nodeId) ? colors.primaryText : colors.text}
          >
            {label.text}
          </Text>
        ))}
    </G>
  );
}

import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { getLobeGroup } from '../../airway/tree';
import { lobeColors, tones } from '../../constants/theme';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import DiagramBranches from './DiagramBranches';
import { createDiagramGeometry } from './diagramGeometry';
import DiagramLabels from './DiagramLabels';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH } from './diagramLayout';
import DiagramMarkers from './DiagramMarkers';
import DiagramTapArea from './DiagramTapArea';

/** Width divided by height of the drawing, which is centred in a box of any other shape. */
export const DIAGRAM_ASPECT_RATIO = DIAGRAM_WIDTH / DIAGRAM_HEIGHT;

/**
 * The frontal airway diagram. `colorByNodeId` overrides `colorBy` for single branches. Segment
 * labels are omitted when the drawing is narrower than `MIN_LABELLED_WIDTH`.
 */
function AirwayDiagram({
  width,
  height = width / DIAGRAM_ASPECT_RATIO,
  colorBy = 'lobe',
  colorByNodeId = {},
  visitedNodeIds = [],
  currentNodeId,
  highlightedNodeIds = [],
  contactNodeIds = [],
  lesionNodeId,
  labelMode = 'all',
  knownNodeIds = [],
  onNodePress,
  accessibilityLabel,
}) {
  const { t } = useTranslation();
  const { getShortLabel } = useAnatomyNames();
  const [pressedNodeId, setPressedNodeId] = useState(null);
  const geometry = useMemo(
    () => createDiagramGeometry(width, height, getShortLabel),
    [width, height, getShortLabel],
  );
  const emphasisedNodeIds = [...highlightedNodeIds, pressedNodeId];

  function getColor(nodeId) {
    if (colorByNodeId[nodeId]) return colorByNodeId[nodeId];
    if (colorBy === 'lobe') return lobeColors[getLobeGroup(nodeId)];
    return visitedNodeIds.includes(nodeId) ? tones.success.solid : null;
  }

  function isLabelShown(nodeId) {
    return labelMode === 'all' || (labelMode === 'known' && knownNodeIds.includes(nodeId));
  }

  const drawing = (
    <View
      testID="airway-diagram"
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel ?? t('anatomy.diagram')}
      style={{ width, height }}
    >
      <Svg width={width} height={height}>
        <DiagramBranches
          geometry={geometry}
          getColor={getColor}
          highlightedNodeIds={emphasisedNodeIds}
        />
        <DiagramMarkers
          geometry={geometry}
          contactNodeIds={contactNodeIds}
          lesionNodeId={lesionNodeId}
          currentNodeId={currentNodeId}
        />
        <DiagramLabels
          geometry={geometry}
          isLabelShown={isLabelShown}
          highlightedNodeIds={emphasisedNodeIds}
        />
      </Svg>
    </View>
  );

  if (!onNodePress) return drawing;
  return (
    <DiagramTapArea
      geometry={geometry}
      onNodePress={onNodePress}
      onPressedChange={setPressedNodeId}
    >
      {drawing}
    </DiagramTapArea>
  );
}

export default memo(AirwayDiagram);

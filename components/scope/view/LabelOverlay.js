import { memo, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_TARGET } from '../../../constants/theme';
import { getAimCaptionBox } from './AimCue';
import AnteriorMarker from './AnteriorMarker';
import CornerMask from './CornerMask';
import { createLabelItems } from './labelItems';
import { getLabelStyle, measureAnteriorMarker } from './labelMetrics';
import OpeningLabel from './OpeningLabel';
import TargetRing from './TargetRing';
import useLabelLayout from './useLabelLayout';

const NO_NODE_IDS = [];
const PRESSABLE_KINDS = ['opening', 'glottis'];

/**
 * Everything that follows the image. It re-renders when the tip enters another node. Labels keep
 * clear of a caption of `captionSize` at the middle of the bottom edge.
 */
function LabelOverlay({
  channel,
  viewSize,
  labelMode = 'all',
  knownNodeIds = NO_NODE_IDS,
  visitedNodeIds = NO_NODE_IDS,
  highlightedNodeId,
  isLesionMarked,
  hasAimCue,
  captionSize,
  onOpeningPress,
}) {
  const { t } = useTranslation();
  const nodeId = useSyncExternalStore(channel.subscribe, () => channel.getSnapshot()?.scope.nodeId);
  const markedLesion = useSyncExternalStore(channel.subscribe, () =>
    isLesionMarked ? channel.getSnapshot()?.lesion : null,
  );

  const touchSize = onOpeningPress && MIN_TOUCH_TARGET;
  const scene = useMemo(() => {
    const options = { labelMode, knownNodeIds, visitedNodeIds, highlightedNodeId, markedLesion };
    return {
      viewSize,
      touchSize,
      items: nodeId ? createLabelItems({ nodeId, viewSize, ...options }, t) : [],
      anteriorSize: measureAnteriorMarker(viewSize, t).size,
      reservedBoxes: [
        hasAimCue && getAimCaptionBox(viewSize, t),
        captionSize && { ...captionSize, x: 0, y: (viewSize - captionSize.height) / 2 },
      ].filter(Boolean),
    };
  }, [
    captionSize,
    hasAimCue,
    highlightedNodeId,
    knownNodeIds,
    labelMode,
    markedLesion,
    nodeId,
    t,
    touchSize,
    viewSize,
    visitedNodeIds,
  ]);
  const { layout, shownIds } = useLabelLayout(channel, scene);
  const ringItems = scene.items.filter((item) => item.hasRing);
  const namedItems = scene.items.filter((item) => item.text);

  return (
    <>
      {ringItems.map(({ target }) => (
        <TargetRing key={target.id} target={target} layout={layout} viewSize={viewSize} />
      ))}
      {ringItems.length > 0 && <CornerMask viewSize={viewSize} />}
      <AnteriorMarker layout={layout} viewSize={viewSize} />
      {namedItems.map(({ target, text, size, hasRing, isVisited }) => (
        <OpeningLabel
          key={target.id}
          id={target.id}
          kind={target.kind}
          text={text}
          width={size.width}
          height={size.height}
          hasRing={hasRing}
          isVisited={isVisited}
          layout={layout}
          viewSize={viewSize}
          labelStyle={getLabelStyle(viewSize)}
          isShown={shownIds.includes(target.id)}
          onPress={PRESSABLE_KINDS.includes(target.kind) ? onOpeningPress : undefined}
        />
      ))}
    </>
  );
}

export default memo(LabelOverlay);

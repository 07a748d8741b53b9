import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { getNode, isBronchus, isOnRoute } from '../../airway/tree';
import { getLesion } from '../../simulation/lesion';
import { createScopeAt } from '../../simulation/scope';
import { createTour } from '../../simulation/tour';
import { createLesionViewScope, createViewpointScope } from '../../simulation/viewpoint';
import { useSettings } from '../../store/StoreProvider';
import useFreeScope from '../scope/useFreeScope';

const START_NODE_ID = 'CARINA';
const TRACHEA_VIEW_DEPTH_MM = 35;

/** The trachea is known by its wall, not by its opening, so it is shown from inside. */
function createJumpScope(nodeId, options) {
  if (nodeId !== 'TRACHEA') return createViewpointScope(nodeId, options);
  return createScopeAt(nodeId, getNode(nodeId).entranceDepthMm + TRACHEA_VIEW_DEPTH_MM, options);
}

/** Whether a tip in `tipNodeId` is between the viewpoint of `target` and its entrance. */
function isApproaching(tipNodeId, { nodeId, viewpointNodeId }) {
  return isOnRoute(viewpointNodeId, tipNodeId) && isOnRoute(tipNodeId, getNode(nodeId).parentId);
}

/**
 * The state of Free exploration. The route parameter `caseSpec` opens it at that case's lesion;
 * otherwise `nodeId` requests a jump. `viewNodeId` replaces the jump's viewpoint with that of another
 * node. In the result, `aheadNodeId` is the target for as long as the tip is heading for it.
 */
export default function useExploration({ params = {}, isPaused }) {
  const { caseSpec, viewNodeId } = params;
  const requestedNodeId = caseSpec ? undefined : params.nodeId;
  const navigation = useNavigation();
  const operatorPosition = useSettings((settings) => settings.operatorPosition);
  const [lesion] = useState(() => (caseSpec ? getLesion(caseSpec) : null));
  const [target, setTarget] = useState(null);
  const [cardNodeId, setCardNodeId] = useState(requestedNodeId ?? lesion?.nodeId ?? null);
  const { channel, nodeId, isAtEnd, isTouring, setScope, playTour, stopTour } = useFreeScope({
    lesion,
    isPaused,
    createInitialScope: () =>
      lesion
        ? createLesionViewScope(lesion, { operatorPosition })
        : createJumpScope(requestedNodeId ?? START_NODE_ID, { operatorPosition }),
  });

  const moveToViewpoint = useCallback(
    (targetNodeId, viewpointOwnerId = targetNodeId) => {
      const viewpoint = createJumpScope(viewpointOwnerId, { operatorPosition });
      setScope(viewpoint);
      setTarget(
        isBronchus(targetNodeId)
          ? { nodeId: targetNodeId, viewpointNodeId: viewpoint.nodeId }
          : null,
      );
    },
    [operatorPosition, setScope],
  );

  const jumpTo = useCallback(
    (targetNodeId) => {
      moveToViewpoint(targetNodeId);
      setCardNodeId(targetNodeId);
    },
    [moveToViewpoint],
  );

  useFocusEffect(
    useCallback(() => {
      if (!requestedNodeId) return;
      moveToViewpoint(requestedNodeId, viewNodeId);
      setCardNodeId(requestedNodeId);
      // Cleared, so that coming back to this screen does not repeat the jump.
      navigation.setParams({ nodeId: undefined });
    }, [moveToViewpoint, navigation, requestedNodeId, viewNodeId]),
  );

  function showRoute(targetNodeId) {
    // The opening of a main bronchus is seen from the start, so its tour continues into it.
    const shouldEnter = getNode(targetNodeId).level === 'main';
    const tour = createTour(targetNodeId, { operatorPosition, shouldEnter });
    playTour(tour);
    setTarget({ nodeId: targetNodeId, viewpointNodeId: tour.viewpoint.nodeId });
    setCardNodeId(null);
  }

  const isTargetAhead = target && (isTouring || isApproaching(nodeId, target));
  const aheadNodeId = isTargetAhead ? target.nodeId : null;
  const headingNodeId = aheadNodeId ?? nodeId;

  return {
    channel,
    lesion,
    tipNodeId: nodeId,
    aheadNodeId,
    headingNodeId,
    cardNodeId,
    isAtEnd,
    isTouring,
    jumpTo,
    showRoute,
    stopTour,
    returnToCarina: () => moveToViewpoint(START_NODE_ID),
    openCard: () => setCardNodeId(headingNodeId),
    closeCard: () => setCardNodeId(null),
  };
}

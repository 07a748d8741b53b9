import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BronchusStatus from '../components/anatomy/BronchusStatus';
import useAnatomyNames from '../components/anatomy/useAnatomyNames';
import BronchusCard from '../components/explore/BronchusCard';
import { createExplorationTools } from '../components/explore/createExplorationTools';
import { describeNextCorrection } from '../components/explore/describeSteering';
import ExplorationHeader from '../components/explore/ExplorationHeader';
import JumpSheet from '../components/explore/JumpSheet';
import MapSheet from '../components/explore/MapSheet';
import useExploration from '../components/explore/useExploration';
import useLiveSteeringHint from '../components/explore/useLiveSteeringHint';
import EndoscopeView from '../components/scope/EndoscopeView';
import MiniMap from '../components/scope/MiniMap';
import ScopeLayout from '../components/scope/ScopeLayout';
import Touchable from '../components/ui/Touchable';
import { ROUTES } from '../constants/routes';

export default function ExplorationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { getLabel, getLandmark } = useAnatomyNames();
  const [openSheet, setOpenSheet] = useState(null);
  const exploration = useExploration({ params: route.params, isPaused: openSheet !== null });
  const { channel, lesion, tipNodeId, aheadNodeId, headingNodeId, cardNodeId, isTouring, jumpTo } =
    exploration;
  const steeringHint = useLiveSteeringHint(channel, isTouring || cardNodeId ? null : aheadNodeId);

  const openJumpSheet = () => setOpenSheet('jump');
  const closeSheet = () => setOpenSheet(null);
  const mapProps = {
    currentNodeId: tipNodeId,
    highlightedNodeIds: [aheadNodeId],
    lesionNodeId: lesion?.nodeId,
  };

  function jumpFromSheet(nodeId) {
    closeSheet();
    jumpTo(nodeId);
  }

  function getStatusMessage() {
    if (isTouring) return t('explore.passing', { node: getLabel(tipNodeId) });
    if (exploration.isAtEnd) return t('procedure.notices.segmentEnd');
    return steeringHint ? describeNextCorrection(t, steeringHint) : getLandmark(headingNodeId);
  }

  return (
    <>
      <ScopeLayout
        testID="exploration-screen"
        channel={channel}
        isDisabled={openSheet !== null}
        steeringHint={steeringHint}
        tools={createExplorationTools(t, exploration, openJumpSheet)}
        header={
          <ExplorationHeader
            onBack={() => navigation.goBack()}
            onCompare={() => navigation.navigate(ROUTES.compare)}
            onJump={openJumpSheet}
          />
        }
        renderView={(size) => (
          <EndoscopeView
            isSteerable
            channel={channel}
            size={size}
            labelMode="all"
            highlightedNodeId={aheadNodeId}
            isLesionMarked={lesion !== null}
            onOpeningPress={jumpTo}
          />
        )}
        status={<BronchusStatus nodeId={headingNodeId} message={getStatusMessage()} />}
        map={
          <Touchable
            aria-label={t('explore.map.enlarge')}
            testID="mini-map"
            onPress={() => setOpenSheet('map')}
          >
            <MiniMap {...mapProps} />
          </Touchable>
        }
        panel={
          cardNodeId && (
            <BronchusCard
              key={cardNodeId}
              nodeId={cardNodeId}
              hasLesion={cardNodeId === lesion?.nodeId}
              onShowMe={() => exploration.showRoute(cardNodeId)}
              onSteer={exploration.closeCard}
            />
          )
        }
      />
      {openSheet === 'jump' && (
        <JumpSheet
          selectedNodeId={cardNodeId ?? headingNodeId}
          onSelect={jumpFromSheet}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'map' && (
        <MapSheet {...mapProps} onNodePress={jumpFromSheet} onDismiss={closeSheet} />
      )}
    </>
  );
}

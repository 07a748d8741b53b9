import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';

import { useProcedure } from '../../store/StoreProvider';
import EndoscopeView from '../scope/EndoscopeView';
import NoticeStack from './NoticeStack';
import useSteeringHint from './useSteeringHint';

function ProcedureView({ size }) {
  const channel = useProcedure((state) => state.channel);
  const labelsOn = useProcedure((state) => state.session.labelsOn);
  const visitedNodeIds = useProcedure((state) => state.visitedNodeIds);
  const confirmedNodeIds = useProcedure((state) => state.confirmedNodeIds);
  const openingNodeId = useProcedure((state) => state.instruction?.openingNodeId);
  const isLesionMarked = useProcedure((state) => state.instruction?.isLesionMarked);
  const biopsyCue = useProcedure(({ readouts }) =>
    readouts.state === 'biopsied' ? null : readouts.biopsyCue,
  );
  const steeringHint = useSteeringHint();
  const [captionSize, setCaptionSize] = useState(null);
  const handleCaptionLayout = useCallback(({ nativeEvent: { layout } }) => {
    setCaptionSize(layout.height > 0 ? { width: layout.width, height: layout.height } : null);
  }, []);

  return (
    <View>
      <EndoscopeView
        channel={channel}
        size={size}
        isSteerable
        labelMode={labelsOn ? 'all' : 'known'}
        knownNodeIds={confirmedNodeIds}
        visitedNodeIds={visitedNodeIds}
        highlightedNodeId={openingNodeId}
        isLesionMarked={isLesionMarked}
        aimCue={biopsyCue}
        steeringHint={steeringHint}
        captionSize={captionSize}
      />
      <NoticeStack viewSize={size} onLayout={handleCaptionLayout} />
    </View>
  );
}

export default memo(ProcedureView);

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { scopeColors, spacing } from '../../constants/theme';
import useFrameLoop from '../scope/useFrameLoop';
import KeepAwake from '../ui/KeepAwake';
import useLayout from '../ui/useLayout';
import ReplayHeader from './ReplayHeader';
import ReplayPanel from './ReplayPanel';
import { createReplayStore } from './replayStore';
import ReplayView from './ReplayView';

const SIDE_COLUMN_WIDTHS = { compact: 296, regular: 352 };

/** Holds the frame loop, so that playing and pausing do not render the whole screen. */
function ReplayLoop({ store }) {
  const isPlaying = useStore(store, (state) => state.isPlaying);
  useFrameLoop(store.getState().step, isPlaying);
  return isPlaying ? <KeepAwake /> : null;
}

/** The whole Replay screen of a loaded run. Takes the options of `createReplayStore`. */
export default function ReplayPlayer({ run, replay, momentMs, onBack }) {
  const insets = useSafeAreaInsets();
  const { isLandscape, isTablet, isCompact } = useLayout();
  const [store] = useState(() => createReplayStore({ run, replay, momentMs }));
  const horizontalMargin = isTablet ? spacing.xl : spacing.md;
  const verticalMargin = isTablet ? spacing.xl : spacing.sm;
  const frame = {
    flexDirection: isLandscape ? 'row' : 'column',
    gap: isLandscape ? horizontalMargin : verticalMargin,
    paddingTop: insets.top + verticalMargin,
    paddingBottom: insets.bottom + verticalMargin,
    paddingLeft: insets.left + horizontalMargin,
    paddingRight: insets.right + horizontalMargin,
  };
  const header = <ReplayHeader store={store} run={run} onBack={onBack} />;
  const sideColumn = { width: SIDE_COLUMN_WIDTHS[isCompact ? 'compact' : 'regular'] };

  return (
    <View testID="replay-screen" style={[styles.screen, frame]}>
      <ReplayLoop store={store} />
      {!isLandscape && header}
      <ReplayView store={store} />
      <View style={isLandscape && sideColumn}>
        {isLandscape && header}
        <ReplayPanel store={store} run={run} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: scopeColors.background },
});

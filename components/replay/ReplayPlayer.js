import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MIN_TOUCH_TARGET, scopeColors, spacing } from '../../constants/theme';
import useRunSubtitle from '../results/useRunSubtitle';
import useFrameLoop from '../scope/useFrameLoop';
import IconButton from '../ui/IconButton';
import ScreenHeader from '../ui/ScreenHeader';
import useLayout from '../ui/useLayout';
import ReplayMap from './ReplayMap';
import ReplayReadouts from './ReplayReadouts';
import ReplayStatus from './ReplayStatus';
import { createReplayStore } from './replayStore';
import ReplayView from './ReplayView';
import Scrubber from './Scrubber';
import TransportControls from './TransportControls';

const MAP_HEIGHTS = { phone: 92, tablet: 190 };
const BUTTON_HEIGHTS = { regular: 52, short: MIN_TOUCH_TARGET };
const PANEL_WIDTHS = { compact: 268, phone: 340, tablet: 360 };

/** Runs the frame loop in a component of its own, so that playing and pausing render no screen. */
function ReplayLoop({ store }) {
  const isPlaying = useStore(store, (state) => state.isPlaying);
  useFrameLoop(store.getState().step, isPlaying);
  return null;
}

/** Replays `run`. The tree is the same in both orientations except for the place of the view. */
export default function ReplayPlayer({ run, replay, momentMs, onBack }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLandscape, isTablet, isCompact, isShort } = useLayout();
  const subtitle = useRunSubtitle(run);
  const [store] = useState(() => createReplayStore({ run, replay, momentMs }));
  const isDense = isCompact || isShort;
  const margin = isTablet ? spacing.xl : spacing.md;
  const verticalMargin = isTablet ? spacing.xl : spacing.sm;
  const frame = {
    paddingTop: insets.top + verticalMargin,
    paddingBottom: insets.bottom + verticalMargin,
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
    gap: isDense ? spacing.xs : spacing.md,
  };
  const deviceClass = isTablet ? 'tablet' : 'phone';

  const header = isDense ? (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        testID="back-button"
        onPress={() => onBack()}
      />
      <ReplayReadouts store={store} style={styles.fill} />
    </View>
  ) : (
    <>
      <ScreenHeader title={t('results.replay.title')} subtitle={subtitle} onBack={onBack} />
      <ReplayReadouts store={store} />
    </>
  );
  const map = !isCompact && (
    <ReplayMap
      store={store}
      lesionNodeId={run.case.lesionNodeId}
      height={MAP_HEIGHTS[deviceClass]}
    />
  );
  const panel = (
    <>
      <View style={styles.row}>
        <ReplayStatus store={store} style={styles.fill} />
        {map}
      </View>
      <View style={{ gap: frame.gap }}>
        <Scrubber store={store} run={run} />
        <TransportControls
          store={store}
          height={isDense ? BUTTON_HEIGHTS.short : BUTTON_HEIGHTS.regular}
        />
      </View>
    </>
  );

  return (
    <View testID="replay-screen" style={[styles.screen, isLandscape && styles.columns, frame]}>
      <ReplayLoop store={store} />
      {!isLandscape && header}
      <ReplayView store={store} style={styles.fill} />
      {isLandscape ? (
        <View style={[styles.panel, { width: PANEL_WIDTHS[isCompact ? 'compact' : deviceClass] }]}>
          <View style={{ gap: frame.gap }}>{header}</View>
          {panel}
        </View>
      ) : (
        panel
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: scopeColors.background },
  columns: { flexDirection: 'row' },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  panel: { justifyContent: 'space-between', marginLeft: spacing.sm },
});

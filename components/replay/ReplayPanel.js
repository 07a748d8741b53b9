import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import useLayout from '../ui/useLayout';
import ReplayMap from './ReplayMap';
import ReplayStatus from './ReplayStatus';
import Scrubber from './Scrubber';
import TransportControls from './TransportControls';

const MAP_WIDTHS = {
  phone: { portrait: 80, landscape: 104 },
  tablet: { portrait: 190, landscape: 280 },
};
const BUTTON_HEIGHT = 52;

/** The map, status and playback controls. The smallest phones have no room for the map. */
export default function ReplayPanel({ store, run }) {
  const { isLandscape, isTablet, isCompact, isDense } = useLayout();
  const stackStyle = { gap: isDense ? spacing.xs : spacing.md };
  const mapWidths = isTablet ? MAP_WIDTHS.tablet : MAP_WIDTHS.phone;
  const map = !isCompact && (
    <ReplayMap
      store={store}
      lesionNodeId={run.case.lesionNodeId}
      width={isLandscape ? mapWidths.landscape : mapWidths.portrait}
    />
  );
  const status = <ReplayStatus store={store} />;
  const controls = (
    <View style={stackStyle}>
      <Scrubber store={store} run={run} hasLegend={!isCompact} />
      <TransportControls store={store} height={isDense ? MIN_TOUCH_TARGET : BUTTON_HEIGHT} />
    </View>
  );

  if (isLandscape) {
    return (
      <View style={[styles.fill, stackStyle]}>
        <View style={[styles.fill, styles.center]}>{map}</View>
        {status}
        {controls}
      </View>
    );
  }
  if (isTablet) {
    return (
      <View style={[styles.row, styles.tabletRow]}>
        <View style={[styles.fill, stackStyle]}>
          {status}
          {controls}
        </View>
        {map}
      </View>
    );
  }
  return (
    <View style={stackStyle}>
      <View style={styles.row}>
        <View style={styles.fill}>{status}</View>
        {map}
      </View>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tabletRow: { gap: spacing.xxl },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '../../constants/theme';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import SegmentCountPill from '../readouts/SegmentCountPill';
import EventSummary from '../run/EventSummary';
import AppText from '../ui/AppText';
import useLayout from '../ui/useLayout';

const EVENT_ROW_HEIGHT = 48;

/** Where the tip is and what happened last. Its height is constant, so the view never resizes. */
export default function ReplayStatus({ store }) {
  const { t } = useTranslation();
  const { getLabel } = useAnatomyNames();
  const { isTablet } = useLayout();
  const nodeId = useStore(store, (state) => state.nodeId);
  const visitedCount = useStore(store, (state) => state.visitedSegmentCount);
  const latestEvent = useStore(store, (state) => state.latestEvent);

  return (
    <View>
      <View style={styles.row}>
        <AppText
          variant={isTablet ? 'figure' : 'label'}
          numberOfLines={1}
          testID="current-node"
          style={styles.location}
        >
          {getLabel(nodeId)}
        </AppText>
        <SegmentCountPill visitedCount={visitedCount} />
      </View>
      <View accessible testID="latest-event" style={[styles.row, styles.event]}>
        {latestEvent ? (
          <EventSummary event={latestEvent} isClamped />
        ) : (
          <AppText variant="caption" isSecondary>
            {t('results.replay.noEvent')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  location: { flexShrink: 1 },
  event: { height: EVENT_ROW_HEIGHT },
});

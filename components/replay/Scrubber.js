import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { MIN_TOUCH_TARGET } from '../../constants/theme';
import { formatDuration, formatSeconds } from '../../utils/format';
import { toWholeSeconds } from '../../utils/units';
import EventLegend from '../run/EventLegend';
import { getTimeAtX } from '../run/timeAxis';
import { declareStandardActions } from '../ui/accessibilityProps';
import AppText from '../ui/AppText';
import useMeasuredSize from '../ui/useMeasuredSize';
import ScrubberTrack from './ScrubberTrack';

const ACCESSIBILITY_STEPS_MS = { increment: 5000, decrement: -5000 };
const ACCESSIBILITY_ACTIONS = declareStandardActions(...Object.keys(ACCESSIBILITY_STEPS_MS));

function createScrubGesture(store, width) {
  const { durationMs, beginScrub, seek, endScrub } = store.getState();
  return Gesture.Pan()
    .withTestId('replay-scrubber')
    .runOnJS(true)
    .enabled(width !== undefined)
    .minDistance(0)
    .onBegin(({ x }) => beginScrub(getTimeAtX(x, durationMs, width)))
    .onUpdate(({ x }) => seek(getTimeAtX(x, durationMs, width)))
    .onFinalize(() => endScrub());
}

export default function Scrubber({ store, run, hasLegend }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const width = size?.width;
  const { channel, durationMs, skip } = store.getState();
  const elapsedSeconds = useStore(store, (state) => state.elapsedSeconds);
  const gesture = useMemo(() => createScrubGesture(store, width), [store, width]);
  const position = formatSeconds(elapsedSeconds);
  const duration = formatDuration(durationMs);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={t('results.replay.position')}
        aria-valuemin={0}
        aria-valuemax={toWholeSeconds(durationMs)}
        aria-valuenow={elapsedSeconds}
        aria-valuetext={t('results.replay.positionValue', { position, duration })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          skip(ACCESSIBILITY_STEPS_MS[nativeEvent.actionName] ?? 0)
        }
        testID="replay-scrubber"
        style={styles.scrubber}
        onLayout={handleLayout}
      >
        {size && <ScrubberTrack run={run} channel={channel} width={width} />}
        <View style={styles.times}>
          <AppText variant="microBold" allowFontScaling={false}>
            {position}
          </AppText>
          {hasLegend && <EventLegend />}
          <AppText variant="micro" isSecondary allowFontScaling={false}>
            {duration}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { minHeight: MIN_TOUCH_TARGET + 6, justifyContent: 'flex-end' },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});

import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { radii, scopeColors } from '../../constants/theme';
import EventMarks, { MARKS_HEIGHT } from '../run/EventMarks';
import { getTimeX } from '../run/timeAxis';
import useSnapshotListener from '../scope/useSnapshotListener';

const TRACK_HEIGHT = 6;
const THUMB_SIZE = 18;

/** The event marks, the bar and the thumb, which follows `channel` without rendering. */
function ScrubberTrack({ run, channel, width }) {
  const thumbX = useSharedValue(getTimeX(channel.getSnapshot().timeMs, run.elapsedMs, width));
  const moveThumb = useCallback(
    ({ timeMs }) => thumbX.set(getTimeX(timeMs, run.elapsedMs, width)),
    [thumbX, run.elapsedMs, width],
  );
  useSnapshotListener(channel, moveThumb);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbX.get() }] }));

  return (
    <View style={styles.container}>
      <EventMarks run={run} width={width} />
      <View style={styles.track}>
        <Animated.View style={[styles.fill, { left: -width, width }, positionStyle]} />
      </View>
      <Animated.View style={[styles.thumb, positionStyle]} />
    </View>
  );
}

export default memo(ScrubberTrack);

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  track: {
    height: TRACK_HEIGHT,
    marginVertical: (THUMB_SIZE - TRACK_HEIGHT) / 2,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: scopeColors.border,
  },
  fill: { position: 'absolute', height: TRACK_HEIGHT, backgroundColor: scopeColors.accent },
  thumb: {
    position: 'absolute',
    top: MARKS_HEIGHT,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: scopeColors.text,
  },
});

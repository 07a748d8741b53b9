import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, scopeColors, shadows } from '../../../constants/theme';
import { useHaptics, useSettings } from '../../../store/StoreProvider';
import AppText from '../../ui/AppText';
import AngleReadout from './AngleReadout';
import { createRingTracker } from './dragTrackers';
import Highlight, { HIGHLIGHT_COLOR } from './Highlight';
import RingDial from './RingDial';
import useAngleControl from './useAngleControl';

const TEST_ID = 'rotation-ring';
const ACCESSIBILITY_STEP_DEG = 15;
const TRACK_WIDTH_FRACTION = 0.19;
const TOUCHED_KNOB_SCALE = 1.15;
const MIN_SIZE_FOR_LARGE_TEXT = 112;

/** A circular drag rotates the scope and a tap centres it. `hintSign` 1 asks for clockwise. */
function RotationRing({ channel, frame, hintSign, isHighlighted, isDisabled }) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const sensitivity = useSettings((settings) => settings.sensitivity);
  const tracker = useMemo(
    () => createRingTracker(channel, haptics.playSelection),
    [channel, haptics],
  );
  const size = frame.width;
  const trackWidth = Math.round(size * TRACK_WIDTH_FRACTION);
  const toCenteredPoint = ({ x, y }) => ({ x: x - size / 2, y: y - size / 2 });

  const { angleDeg, isTouched, gesture, viewProps } = useAngleControl({
    channel,
    angleKey: 'rotationDeg',
    applyDelta: channel.rotate,
    stepDeg: ACCESSIBILITY_STEP_DEG,
    onDragBegin: (event) => tracker.begin(toCenteredPoint(event)),
    onDragChange: (event) => tracker.move(toCenteredPoint(event), sensitivity),
    describeAngle: (degrees) =>
      degrees === 0
        ? t('scope.neutral')
        : t(degrees > 0 ? 'scope.ring.clockwiseValue' : 'scope.ring.anticlockwiseValue', {
            degrees: Math.abs(degrees),
          }),
    neutralLabel: t('scope.returnToNeutral'),
    isDisabled,
    testID: TEST_ID,
  });

  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${angleDeg.get()}deg` },
      { translateY: -(size - trackWidth) / 2 },
      { scale: isTouched.get() ? TOUCHED_KNOB_SCALE : 1 },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View {...viewProps} aria-label={t('scope.ring.label')} style={[styles.ring, frame]}>
        <RingDial size={size} trackWidth={trackWidth} angleDeg={angleDeg} hintSign={hintSign} />
        <View style={{ width: size - 2 * trackWidth }}>
          <AngleReadout
            angleDeg={angleDeg}
            variant={size < MIN_SIZE_FOR_LARGE_TEXT ? 'label' : 'figure'}
            color={scopeColors.text}
            testID="rotation-readout"
          />
          <AppText
            variant="micro"
            align="center"
            color={hintSign === 0 ? scopeColors.textSecondary : HIGHLIGHT_COLOR}
            allowFontScaling={false}
          >
            {t('scope.ring.caption')}
          </AppText>
        </View>
        {isHighlighted && <Highlight borderRadius={radii.pill} controlTestID={TEST_ID} />}
        <Animated.View
          style={[styles.knob, { width: trackWidth, height: trackWidth }, knobStyle]}
        />
      </View>
    </GestureDetector>
  );
}

export default memo(RotationRing);

const styles = StyleSheet.create({
  ring: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  knob: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: scopeColors.text,
    boxShadow: shadows.control,
  },
});

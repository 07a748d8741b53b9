import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { radii, scopeColors, shadows } from '../../../constants/theme';
import { useHaptics, useSettings } from '../../../store/StoreProvider';
import AngleReadout from './AngleReadout';
import { computePadPosition } from './controlMapping';
import { createPadTracker } from './dragTrackers';
import Highlight from './Highlight';
import PadEndLabel from './PadEndLabel';
import useAngleControl from './useAngleControl';

const TEST_ID = 'angulation-pad';
const ACCESSIBILITY_STEP_DEG = 10;
const KNOB_INSET = 4;
const KNOB_HEIGHT = 36;
const TOUCHED_KNOB_SCALE = 1.08;
const FILL_OPACITY = 0.38;
const TICK_ANGLES_DEG = [-60, -30, 30, 60];
const MIN_WIDTH_FOR_LARGE_TEXT = 60;

/** A vertical drag bends the tip and a tap straightens it. `hintSign` 1 asks for up, -1 for down. */
function AngulationPad({ channel, frame, hintSign, isHighlighted, isDisabled }) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const sensitivity = useSettings((settings) => settings.sensitivity);
  // The direction on screen (y grows downward) that bends the tip up.
  const upSign = useSettings((settings) => (settings.leverDirection === 'lever' ? 1 : -1));
  const tracker = useMemo(
    () => createPadTracker(channel, haptics.playSelection),
    [channel, haptics],
  );

  const { angleDeg, isTouched, gesture, viewProps } = useAngleControl({
    channel,
    angleKey: 'angulationDeg',
    applyDelta: channel.angulate,
    stepDeg: ACCESSIBILITY_STEP_DEG,
    onDragBegin: tracker.begin,
    onDragChange: ({ changeY }) => tracker.move(changeY * upSign * sensitivity),
    describeAngle: (degrees) =>
      degrees === 0
        ? t('scope.neutral')
        : t(degrees > 0 ? 'scope.pad.upValue' : 'scope.pad.downValue', {
            degrees: Math.abs(degrees),
          }),
    neutralLabel: t('scope.returnToNeutral'),
    isDisabled,
    testID: TEST_ID,
  });

  const travel = upSign * ((frame.height - KNOB_HEIGHT) / 2 - KNOB_INSET);
  const knobOffset = useDerivedValue(() => computePadPosition(angleDeg.get()) * travel);
  const endLabelProps = { knobOffset, maxKnobOffset: Math.abs(travel) };
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: knobOffset.get() },
      { scale: isTouched.get() ? TOUCHED_KNOB_SCALE : 1 },
    ],
  }));
  const fillStyle = useAnimatedStyle(() => {
    const offset = knobOffset.get();
    return { transform: [{ translateY: offset / 2 }, { scaleY: Math.abs(offset) / KNOB_HEIGHT }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...viewProps} aria-label={t('scope.pad.label')} style={[styles.track, frame]}>
        <Animated.View style={[styles.fill, fillStyle]} />
        {TICK_ANGLES_DEG.map((tickDeg) => (
          <View
            key={tickDeg}
            style={[
              styles.tick,
              { transform: [{ translateY: computePadPosition(tickDeg) * travel }] },
            ]}
          />
        ))}
        <View style={styles.neutralLine} />
        <PadEndLabel
          text={t('scope.pad.up')}
          isTop={upSign < 0}
          isHinted={hintSign > 0}
          {...endLabelProps}
        />
        <PadEndLabel
          text={t('scope.pad.down')}
          isTop={upSign > 0}
          isHinted={hintSign < 0}
          {...endLabelProps}
        />
        {isHighlighted && <Highlight borderRadius={radii.md} controlTestID={TEST_ID} />}
        <Animated.View style={[styles.knob, knobStyle]}>
          <AngleReadout
            angleDeg={angleDeg}
            variant={frame.width < MIN_WIDTH_FOR_LARGE_TEXT ? 'captionBold' : 'label'}
            color={scopeColors.background}
            testID="angulation-readout"
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export default memo(AngulationPad);

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: scopeColors.surface,
  },
  fill: {
    position: 'absolute',
    left: KNOB_INSET,
    right: KNOB_INSET,
    height: KNOB_HEIGHT,
    opacity: FILL_OPACITY,
    backgroundColor: scopeColors.accent,
  },
  tick: { position: 'absolute', width: 12, height: 1.5, backgroundColor: scopeColors.borderStrong },
  neutralLine: {
    position: 'absolute',
    left: KNOB_INSET,
    right: KNOB_INSET,
    height: 2,
    borderRadius: 1,
    backgroundColor: scopeColors.textSecondary,
  },
  knob: {
    position: 'absolute',
    left: KNOB_INSET,
    right: KNOB_INSET,
    height: KNOB_HEIGHT,
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: scopeColors.text,
    boxShadow: shadows.control,
  },
});

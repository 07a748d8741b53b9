import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, scopeColors, spacing } from '../../../constants/theme';
import { createActivationProps } from '../../ui/accessibilityProps';
import AppText from '../../ui/AppText';
import Icon from '../../ui/Icon';
import Highlight from './Highlight';
import useHold from './useHold';

const APPEARANCES = {
  advance: { icon: 'arrow-up', backgroundColor: scopeColors.primary },
  withdraw: { icon: 'arrow-down', backgroundColor: scopeColors.secondaryButton },
};
const HELD_SCALE = 0.97;
const HELD_GLOW_OPACITY = 0.18;
const MIN_ASPECT_FOR_STACKING = 1.1;
const MIN_WIDTH_FOR_LARGE_TEXT = 132;

/**
 * Moves the scope while it is held. `motion` is 'advance' or 'withdraw'. While `isBlocked`, a press
 * calls `onRefused` instead; while `isDisabled`, it does nothing.
 */
function HoldButton({
  channel,
  motion,
  frame,
  isHighlighted,
  isBlocked = false,
  onRefused,
  isDisabled,
}) {
  const { t } = useTranslation();
  const testID = `${motion}-button`;
  const isEnabled = !isDisabled && !isBlocked;
  const { isHeld, beginHold, beginTimedHold, endHold } = useHold(channel, motion, isEnabled);

  function handlePress(begin) {
    if (isEnabled) begin();
    else if (!isDisabled) onRefused?.();
  }

  // Pan begins at touch-down and tolerates drift, where LongPress waits 500 ms and cancels.
  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .onBegin(() => handlePress(beginHold))
    .onFinalize(() => endHold());

  const heldStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isHeld.get() ? HELD_SCALE : 1 }],
  }));
  const glowStyle = useAnimatedStyle(() => ({ opacity: isHeld.get() ? HELD_GLOW_OPACITY : 0 }));

  const { icon, backgroundColor } = APPEARANCES[motion];
  const color = isBlocked ? scopeColors.textSecondary : scopeColors.onPrimary;
  const isTall = frame.height > frame.width * MIN_ASPECT_FOR_STACKING;
  const isNarrow = !isTall && frame.width < MIN_WIDTH_FOR_LARGE_TEXT;
  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        role="button"
        aria-label={t(`scope.${motion}`)}
        aria-disabled={!isEnabled}
        accessibilityHint={t('scope.holdHint')}
        {...createActivationProps(() => handlePress(beginTimedHold))}
        testID={testID}
        style={[
          styles.button,
          frame,
          isTall && styles.stacked,
          isBlocked ? styles.blocked : { backgroundColor },
          heldStyle,
        ]}
      >
        <Animated.View style={[styles.glow, glowStyle]} />
        <Icon name={isBlocked ? 'lock-closed' : icon} size={isNarrow ? 18 : 22} color={color} />
        <AppText variant={isNarrow ? 'label' : 'heading'} color={color} allowFontScaling={false}>
          {t(`scope.${motion}`)}
        </AppText>
        {isHighlighted && <Highlight borderRadius={radii.md} controlTestID={testID} />}
      </Animated.View>
    </GestureDetector>
  );
}

export default memo(HoldButton);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
  },
  stacked: { flexDirection: 'column' },
  blocked: { backgroundColor: scopeColors.surfaceMuted },
  glow: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.md,
    backgroundColor: scopeColors.onPrimary,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import {
  durationsMs,
  MIN_TOUCH_TARGET,
  scopeColors,
  shadows,
  tones,
} from '../../../constants/theme';
import Icon from '../../ui/Icon';
import TapArea from '../TapArea';
import LabelChip from './LabelChip';
import { centerInView, HIDDEN_OFFSET_PT } from './overlayStyles';

/** Long enough to reach any label from its anchor, and short enough to end beneath it. */
const LEADER_LENGTH_PT = 24;
const DOT_SIZE_PT = 6;

/** One label and its leader, positioned every frame from the shared `layout`. */
export default function OpeningLabel({ item, layout, viewSize, labelStyle, isShown, onPress }) {
  const { t } = useTranslation();
  const { target, text, size, hasRing, isVisited } = item;
  const { id } = target;

  const isPlaced = useDerivedValue(() => id in layout.get().labels);
  const opacity = useDerivedValue(() =>
    isPlaced.get() ? withTiming(1, { duration: durationsMs.short }) : 0,
  );
  const chipStyle = useAnimatedStyle(() => {
    const { x, y } = layout.get().labels[id] ?? { x: HIDDEN_OFFSET_PT, y: 0 };
    return { opacity: opacity.get(), transform: [{ translateX: x }, { translateY: y }] };
  });
  const leaderStyle = useAnimatedStyle(() => {
    const { anchorX, anchorY, leaderRad } = layout.get().labels[id] ?? {
      anchorX: HIDDEN_OFFSET_PT,
      anchorY: 0,
      leaderRad: 0,
    };
    return {
      opacity: opacity.get(),
      transform: [{ translateX: anchorX }, { translateY: anchorY }, { rotate: `${leaderRad}rad` }],
    };
  });

  const chip = (
    <LabelChip
      text={text}
      size={size}
      labelStyle={labelStyle}
      color={target.kind === 'lesion' ? tones.violet.onDark : scopeColors.text}
      style={hasRing && target.kind !== 'lesion' && styles.highlighted}
      trailingIcon={
        isVisited && (
          <Icon
            name="checkmark-sharp"
            size={labelStyle.iconSize}
            color={hasRing ? scopeColors.onPrimary : tones.success.onDark}
          />
        )
      }
    />
  );
  const contentProps = {
    'aria-label': isVisited ? t('scope.visitedOpening', { name: text }) : text,
    testID: `opening-label-${id}`,
    style: styles.content,
  };
  const touchFrame = centerInView(
    viewSize,
    Math.max(size.width, MIN_TOUCH_TARGET),
    MIN_TOUCH_TARGET,
  );

  return (
    <>
      <Animated.View
        style={[centerInView(viewSize, DOT_SIZE_PT, DOT_SIZE_PT), styles.dot, leaderStyle]}
      >
        <View style={styles.leader} />
      </Animated.View>
      <Animated.View
        aria-hidden={!isShown}
        style={[touchFrame, !onPress && styles.untouchable, chipStyle]}
      >
        {onPress ? (
          <TapArea {...contentProps} onPress={() => onPress(id)}>
            {chip}
          </TapArea>
        ) : (
          <View accessible {...contentProps}>
            {chip}
          </View>
        )}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  untouchable: { pointerEvents: 'none' },
  highlighted: { borderColor: scopeColors.onPrimary, backgroundColor: scopeColors.primary },
  dot: {
    justifyContent: 'center',
    borderRadius: DOT_SIZE_PT / 2,
    backgroundColor: scopeColors.text,
    boxShadow: shadows.control,
    pointerEvents: 'none',
  },
  leader: {
    marginLeft: DOT_SIZE_PT / 2,
    width: LEADER_LENGTH_PT,
    height: 1.5,
    backgroundColor: scopeColors.text,
  },
});

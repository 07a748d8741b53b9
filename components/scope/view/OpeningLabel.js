import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { durationsMs, MIN_TOUCH_TARGET, scopeColors, tones } from '../../../constants/theme';
import Icon from '../../ui/Icon';
import TapArea from '../TapArea';
import LabelChip from './LabelChip';
import LabelLeader from './LabelLeader';
import { centerInView, HIDDEN_OFFSET_PT } from './overlayStyles';

/** One label and its leader, positioned every frame from the shared `layout`. */
function OpeningLabel({
  id,
  kind,
  text,
  width,
  height,
  hasRing,
  isVisited,
  layout,
  viewSize,
  labelStyle,
  isShown,
  onPress,
}) {
  const { t } = useTranslation();

  const isPlaced = useDerivedValue(() => id in layout.get().labels);
  const opacity = useDerivedValue(() =>
    isPlaced.get() ? withTiming(1, { duration: durationsMs.medium }) : 0,
  );
  const chipStyle = useAnimatedStyle(() => {
    const { x, y } = layout.get().labels[id] ?? { x: HIDDEN_OFFSET_PT, y: 0 };
    return { opacity: opacity.get(), transform: [{ translateX: x }, { translateY: y }] };
  });

  const chip = (
    <LabelChip
      text={text}
      size={{ width, height }}
      labelStyle={labelStyle}
      color={kind === 'lesion' ? tones.violet.onDark : scopeColors.text}
      style={hasRing && kind !== 'lesion' && styles.highlighted}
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
  const touchFrame = centerInView(viewSize, Math.max(width, MIN_TOUCH_TARGET), MIN_TOUCH_TARGET);

  return (
    <>
      <LabelLeader targetId={id} layout={layout} opacity={opacity} viewSize={viewSize} />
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

export default memo(OpeningLabel);

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  untouchable: { pointerEvents: 'none' },
  highlighted: { borderColor: scopeColors.onPrimary, backgroundColor: scopeColors.primary },
});

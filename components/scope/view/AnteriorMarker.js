import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, scopeColors } from '../../../constants/theme';
import Icon from '../../ui/Icon';
import LabelChip from './LabelChip';
import { measureAnteriorMarker } from './labelMetrics';
import { centerInView, HIDDEN_OFFSET_PT } from './overlayStyles';

/** Travels along the edge of the view on the patient's anterior side, pointing outward. */
function AnteriorMarker({ layout, viewSize }) {
  const { t } = useTranslation();
  const { text, size, labelStyle, hasArrow } = measureAnteriorMarker(viewSize, t);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = layout.get().anterior ?? { x: HIDDEN_OFFSET_PT, y: 0 };
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${layout.get().anterior?.angleRad ?? 0}rad` }],
  }));

  return (
    <Animated.View
      aria-hidden
      testID="anterior-marker"
      style={[centerInView(viewSize, size.width, size.height), styles.marker, positionStyle]}
    >
      <LabelChip
        text={text}
        size={size}
        labelStyle={labelStyle}
        style={styles.chip}
        leadingIcon={
          hasArrow && (
            <Animated.View style={arrowStyle}>
              <Icon name="arrow-forward" size={labelStyle.iconSize} />
            </Animated.View>
          )
        }
      />
    </Animated.View>
  );
}

export default memo(AnteriorMarker);

const styles = StyleSheet.create({
  marker: { pointerEvents: 'none' },
  chip: { borderWidth: 0, borderRadius: radii.pill, backgroundColor: scopeColors.scrim },
});

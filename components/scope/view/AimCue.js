import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { radii, scopeColors, tones } from '../../../constants/theme';
import { HIT_ANGLE_DEG } from '../../../simulation/biopsy';
import { LENS_SCALE } from '../../../simulation/lens';
import { toRadians } from '../../../utils/math';
import Icon from '../../ui/Icon';
import useAnnouncement from '../../ui/useAnnouncement';
import LabelChip from './LabelChip';
import { getLabelStyle, measureLabel } from './labelMetrics';
import { centerInView, overlayStyles } from './overlayStyles';

const APPEARANCES = {
  closer: { icon: 'arrow-up', color: scopeColors.text },
  aim: { icon: 'locate', color: tones.warning.onDark },
  ready: { icon: 'checkmark-circle', color: tones.success.onDark },
};
/** The reticle encloses exactly the directions that count as a hit, as a fraction of the view. */
const RETICLE_RADIUS_FRACTION = Math.tan(toRadians(HIT_ANGLE_DEG / 2)) / LENS_SCALE / 2;
const TICK_LENGTH_PT = 6;
/** The caption sits below the track of the anterior marker, by this many of its own heights. */
const CAPTION_TOP_HEIGHTS = 1.9;

/** Returns the box of the caption, in the label tracker's coordinates. It fits every cue. */
export function getAimCaptionBox(viewSize, t) {
  const sizes = Object.keys(APPEARANCES).map((cue) =>
    measureLabel(t(`scope.aimCue.${cue}`), getLabelStyle(viewSize), true),
  );
  const { height } = sizes[0];
  const width = Math.max(...sizes.map((size) => size.width));
  return { x: 0, y: CAPTION_TOP_HEIGHTS * height - viewSize / 2, width, height };
}

/** The forceps' reticle, and what a biopsy still needs: `cue` is 'closer', 'aim' or 'ready'. */
export default function AimCue({ cue, viewSize }) {
  const { t } = useTranslation();
  const caption = t(`scope.aimCue.${cue}`);
  useAnnouncement(caption);
  const { icon, color } = APPEARANCES[cue];
  const labelStyle = getLabelStyle(viewSize);
  const { y, width, height } = getAimCaptionBox(viewSize, t);
  const radius = RETICLE_RADIUS_FRACTION * viewSize;
  const reach = radius + TICK_LENGTH_PT;
  const inner = radius - TICK_LENGTH_PT;
  const size = 2 * (reach + 2);
  const ticks = `M${inner},0H${reach}M${-inner},0H${-reach}M0,${inner}V${reach}M0,${-inner}V${-reach}`;
  const shapes = (
    <>
      <Circle r={radius} />
      <Path d={ticks} />
    </>
  );

  return (
    <View style={overlayStyles.layer}>
      <View style={centerInView(viewSize, size, size)}>
        <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
          <G fill="none" strokeLinecap="round">
            <G stroke={scopeColors.background} strokeOpacity={0.45} strokeWidth={4}>
              {shapes}
            </G>
            <G stroke={color} strokeWidth={2}>
              {shapes}
            </G>
          </G>
        </Svg>
      </View>
      <View
        accessible
        testID="aim-cue"
        style={[centerInView(viewSize, width, height), { transform: [{ translateY: y }] }]}
      >
        <LabelChip
          text={caption}
          size={{ width, height }}
          labelStyle={labelStyle}
          color={color}
          style={[styles.caption, { borderColor: color }]}
          leadingIcon={<Icon name={icon} size={labelStyle.iconSize} color={color} />}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 3, borderRadius: radii.pill },
});

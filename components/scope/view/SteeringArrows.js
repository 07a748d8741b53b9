import { StyleSheet, View } from 'react-native';

import { MASK_CORNER_CUT } from '../../../simulation/lens';
import Icon from '../../ui/Icon';
import { getHintSigns } from '../controls/controlMapping';
import { HIGHLIGHT_COLOR } from '../controls/Highlight';
import { overlayStyles } from './overlayStyles';

/** Of the leg of a cut corner: the largest round icon that stays clear of the image. */
const ICON_FRACTION = 0.56;

/**
 * Shows the guide's corrections in the top corners of the octagon, where they cover no mucosa:
 * angulation on the pad's side and rotation on the other.
 */
export default function SteeringArrows({ steeringHint, viewSize }) {
  const { rotationSign, angulationSign } = getHintSigns(steeringHint);
  const iconProps = {
    size: Math.round(ICON_FRACTION * MASK_CORNER_CUT * viewSize),
    color: HIGHLIGHT_COLOR,
  };
  return (
    <View style={overlayStyles.layer}>
      {angulationSign !== 0 && (
        <View testID={angulationSign > 0 ? 'steer-up' : 'steer-down'} style={styles.left}>
          <Icon name={`arrow-${angulationSign > 0 ? 'up' : 'down'}-circle`} {...iconProps} />
        </View>
      )}
      {rotationSign !== 0 && (
        <View
          testID={rotationSign > 0 ? 'steer-clockwise' : 'steer-anticlockwise'}
          style={[styles.right, { transform: [{ scaleX: rotationSign }] }]}
        >
          <Icon name="refresh-circle" {...iconProps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  left: { position: 'absolute', left: 0, top: 0 },
  right: { position: 'absolute', right: 0, top: 0 },
});

import { memo } from 'react';
import { View } from 'react-native';

import { scopeColors } from '../../../constants/theme';
import { MASK_CORNER_CUT } from '../../../simulation/lens';
import { overlayStyles } from './overlayStyles';

const CORNERS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
];

/** Covers the four cut corners of the octagon, so that a ring is clipped like the image. */
function CornerMask({ viewSize }) {
  const side = Math.SQRT2 * MASK_CORNER_CUT * viewSize;
  return (
    <View style={overlayStyles.layer}>
      {CORNERS.map(([column, row]) => (
        <View
          key={`${column}${row}`}
          style={{
            position: 'absolute',
            left: column * viewSize - side / 2,
            top: row * viewSize - side / 2,
            width: side,
            height: side,
            backgroundColor: scopeColors.background,
            transform: [{ rotate: '45deg' }],
          }}
        />
      ))}
    </View>
  );
}

export default memo(CornerMask);

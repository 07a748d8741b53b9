import { useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Image, Polygon } from 'react-native-svg';

import { MASK_CORNER_CUT } from '../../simulation/lens';

const NEAR = MASK_CORNER_CUT * 100;
const FAR = 100 - NEAR;

/** The endoscope's mask as SVG polygon points in a 100 by 100 box. */
export const OCTAGON_POINTS = `${NEAR},0 ${FAR},0 100,${NEAR} 100,${FAR} ${FAR},100 ${NEAR},100 0,${FAR} 0,${NEAR}`;

/** A decorative square picture in the endoscope's octagon. */
export default function OctagonImage({ source, size, style }) {
  const clipId = useId();
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <ClipPath id={clipId}>
            <Polygon points={OCTAGON_POINTS} />
          </ClipPath>
        </Defs>
        <Image href={source} width={100} height={100} clipPath={`url(#${clipId})`} />
      </Svg>
    </View>
  );
}

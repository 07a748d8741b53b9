import { Circle, Polygon } from 'react-native-svg';

import { lightColors, tones } from '../../constants/theme';

const STROKE_WIDTH = 2;
const DIAMOND_SCALE = 1.25;

/** A chart point: hollow for an incomplete exam, and a diamond for a guided run. */
export default function RunMarker({ x, y, radius, isFullExam, isGuided, testID }) {
  const color = isGuided ? tones.violet.solid : lightColors.primary;
  const shapeProps = {
    fill: isFullExam ? color : lightColors.surface,
    stroke: color,
    strokeWidth: STROKE_WIDTH,
    testID,
  };
  if (!isGuided) return <Circle cx={x} cy={y} r={radius} {...shapeProps} />;

  const extent = radius * DIAMOND_SCALE;
  const points = `${x},${y - extent} ${x + extent},${y} ${x},${y + extent} ${x - extent},${y}`;
  return <Polygon points={points} strokeLinejoin="round" {...shapeProps} />;
}

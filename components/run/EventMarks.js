import Svg, { Path } from 'react-native-svg';

import { tones } from '../../constants/theme';
import { filterEvents } from '../../simulation/events';
import { useScheme } from '../ui/ColorScheme';
import { getTimeX, MARK_RADIUS } from './timeAxis';
import { MARKED_EVENT_TONES } from './timelineEvents';

// Each type has its own outline, so that colour is not the only signal. Paths start at the centre.
const OUTLINES = {
  spray: 'm-3 0a3 3 0 1 0 6 0a3 3 0 1 0-6 0z',
  dose: 'm-3-3h6v6h-6z',
  contact: 'm0-3.5l3.5 7h-7z',
  biopsy: 'm0-4l4 4l-4 4l-4-4z',
};
const LANE_INDEXES = { spray: 0, dose: 1, contact: 1, biopsy: 0 };
const LANE_HEIGHT = 2 * MARK_RADIUS + 1;
export const MARKS_HEIGHT = 2 * LANE_HEIGHT;

function MarkPath({ type, points }) {
  const { solid, onDark } = tones[MARKED_EVENT_TONES[type]];
  const path = points.map(([x, y]) => `M${x} ${y}${OUTLINES[type]}`).join('');
  const fill = useScheme() === 'scope' ? onDark : solid;
  return <Path testID={`marks-${type}`} d={path} fill={fill} />;
}

/** The mark of one event `type`, for a legend. */
export function EventSymbol({ type }) {
  return (
    <Svg width={2 * MARK_RADIUS} height={2 * MARK_RADIUS}>
      <MarkPath type={type} points={[[MARK_RADIUS, MARK_RADIUS]]} />
    </Svg>
  );
}

/** The events of `run` along a time axis: one path a type, however many events there are. */
export default function EventMarks({ run, width }) {
  return (
    <Svg width={width} height={MARKS_HEIGHT}>
      {Object.keys(MARKED_EVENT_TONES).map((type) => {
        const y = (LANE_INDEXES[type] + 0.5) * LANE_HEIGHT;
        const xValues = filterEvents(run.events, type).map(({ tMs }) =>
          Math.round(getTimeX(tMs, run.elapsedMs, width)),
        );
        const points = [...new Set(xValues)].map((x) => [x, y]);
        return points.length > 0 && <MarkPath key={type} type={type} points={points} />;
      })}
    </Svg>
  );
}

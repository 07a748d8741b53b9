import Svg, { Circle, G, Path } from 'react-native-svg';

const VIEW_BOX = '0 0 24 24';
const STROKE_WIDTH = 1.7;
const FILL_OPACITY = 0.35;
const MIST_DROPLETS = [
  [16.4, 5],
  [19, 3.2],
  [19, 6.8],
  [21.8, 1.6],
  [21.8, 5],
  [21.8, 8.4],
];

const DRAWINGS = {
  spray: (
    <>
      <Path d="M6.2 7V3.2h3.6V7M9.8 5h3.4M5.4 10V7h5.2v3" />
      <Path d="M5.4 10h5.2l2.4 3v7.5a1.5 1.5 0 0 1-1.5 1.5h-7A1.5 1.5 0 0 1 3 20.5V13z" />
      <Path d="M3 15.5h10V21H3z" fill="currentColor" fillOpacity={FILL_OPACITY} stroke="none" />
      {MIST_DROPLETS.map(([x, y]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={0.95} fill="currentColor" stroke="none" />
      ))}
    </>
  ),
  midazolam: (
    <G transform="rotate(45 12 12)">
      <Path d="M8.8 10h6.4v7H8.8z" fill="currentColor" fillOpacity={FILL_OPACITY} stroke="none" />
      <Path d="M9 -0.5h6M12 -0.5V4M6.8 4h10.4M8.8 4v13l2 2h2.4l2-2V4M12 19v7" />
      <Path d="M8.8 7.2h2.4M8.8 10.2h2.4M8.8 13.2h2.4" strokeWidth={1.2} />
    </G>
  ),
  forceps: (
    <>
      <Path
        d="M12.5 11.5 21 4.5C16.5 0.5 10 5 12.5 11.5zM12.5 12.5l8.5 7c-4.5 4-11-0.5-8.5-7z"
        fill="currentColor"
        fillOpacity={FILL_OPACITY}
      />
      <Path d="M11 9.8H1M11 14.2H1M8 9.8v4.4M5 9.8v4.4M2 9.8v4.4" strokeWidth={1.4} />
      <Path d="M13 12h5" strokeWidth={1.2} />
      <Circle cx={12} cy={12} r={2} fill="currentColor" stroke="none" />
    </>
  ),
  suction: (
    <>
      <Path d="M11 9h11M12 9v11a2 2 0 0 0 2 2h5a2 2 0 0 0 2-2V9" />
      <Path d="M12 16h9v5h-9z" fill="currentColor" fillOpacity={FILL_OPACITY} stroke="none" />
      <Path d="M16.5 12.5V7a5 5 0 0 0-5-5H10a5 5 0 0 0-5 5v4.5" />
      <Path d="m2.4 17 2.6-2.6L7.6 17M2.4 21.4 5 18.8l2.6 2.6" />
    </>
  ),
  endExam: (
    <>
      <Path d="M5 22V3" />
      <Path
        d="M5 4c5-3 9 3 15 0v10c-6 3-10-3-15 0z"
        fill="currentColor"
        fillOpacity={FILL_OPACITY}
      />
    </>
  ),
};

/** A line drawing of the instrument `name`: spray, midazolam, forceps, suction or endExam. */
export default function ToolIcon({ name, size, color }) {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} color={color}>
      <G
        fill="none"
        stroke="currentColor"
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {DRAWINGS[name]}
      </G>
    </Svg>
  );
}

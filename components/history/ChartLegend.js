import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';

import Legend from '../ui/Legend';
import RunMarker from './RunMarker';

const ICON_SIZE = 14;
const MARKER_RADIUS = 4;
const MARKERS = {
  full: { isFullExam: true, isGuided: false },
  incomplete: { isFullExam: false, isGuided: false },
  guided: { isFullExam: true, isGuided: true },
};

export default function ChartLegend() {
  const { t } = useTranslation();
  const items = Object.entries(MARKERS).map(([name, marker]) => ({
    label: t(`common.runMarks.${name}`),
    symbol: (
      <Svg width={ICON_SIZE} height={ICON_SIZE}>
        <RunMarker x={ICON_SIZE / 2} y={ICON_SIZE / 2} radius={MARKER_RADIUS} {...marker} />
      </Svg>
    ),
  }));
  return <Legend items={items} />;
}

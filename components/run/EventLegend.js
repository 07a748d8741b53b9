import { useTranslation } from 'react-i18next';

import Legend from '../ui/Legend';
import { EventSymbol } from './EventMarks';
import { MARKED_EVENT_TONES } from './timelineEvents';

export default function EventLegend() {
  const { t } = useTranslation();
  const items = Object.keys(MARKED_EVENT_TONES).map((type) => ({
    label: t(`results.timeline.filters.${type}`),
    symbol: <EventSymbol type={type} />,
  }));
  return <Legend items={items} />;
}

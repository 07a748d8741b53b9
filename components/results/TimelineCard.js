import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { filterEvents } from '../../simulation/events';
import { findWastedSprays } from '../../simulation/sprayWaste';
import { getTimelineEvents, MARKED_EVENT_TONES } from '../run/timelineEvents';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import TimelineRow from './TimelineRow';
import TitledCard from './TitledCard';

const FIRST_PAGE_ROW_COUNT = 20;
const PAGE_ROW_COUNT = 30;

function groupByFilter(events) {
  const groups = Object.keys(MARKED_EVENT_TONES).map((type) => [type, filterEvents(events, type)]);
  return new Map([['all', events], ...groups.filter(([, group]) => group.length > 0)]);
}

/** The events of `run`. A long list can be filtered, and is mounted one page at a time. */
export default function TimelineCard({ run }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const [rowCount, setRowCount] = useState(FIRST_PAGE_ROW_COUNT);
  const allEvents = getTimelineEvents(run.events);
  const eventsByFilter = groupByFilter(allEvents);
  const events = eventsByFilter.get(filter);
  const wastedSprays = new Set(findWastedSprays(run.events));
  const remaining = events.length - rowCount;
  const title = t('results.timeline.title');
  if (events.length === 0)
    return <TitledCard title={title} caption={t('results.timeline.empty')} />;

  function selectFilter(nextFilter) {
    setFilter(nextFilter);
    setRowCount(FIRST_PAGE_ROW_COUNT);
  }

  return (
    <TitledCard title={title} caption={t('results.timeline.caption')} style={styles.card}>
      {allEvents.length > FIRST_PAGE_ROW_COUNT && (
        <View accessibilityRole="radiogroup" style={styles.filters}>
          {[...eventsByFilter].map(([key, group]) => (
            <Chip
              key={key}
              accessibilityRole="radio"
              aria-checked={key === filter}
              icon={key === filter ? 'checkmark' : undefined}
              tone={key === filter ? 'primary' : 'neutral'}
              label={`${t(`results.timeline.filters.${key}`)} ${group.length}`}
              testID={`timeline-filter-${key}`}
              onPress={() => selectFilter(key)}
            />
          ))}
        </View>
      )}
      <View>
        {events.slice(0, rowCount).map((event, index) => (
          <TimelineRow
            key={index}
            runId={run.id}
            event={event}
            isWasted={wastedSprays.has(event)}
          />
        ))}
      </View>
      {remaining > 0 && (
        <Button
          variant="secondary"
          isCompact
          label={t('results.timeline.showMore', { remaining })}
          testID="timeline-more"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

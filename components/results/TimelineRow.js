import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { lightColors, MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { formatDuration } from '../../utils/format';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import EventSummary from '../run/EventSummary';
import { describeEvent } from '../run/timelineEvents';
import Icon from '../ui/Icon';
import Pill from '../ui/Pill';
import Touchable from '../ui/Touchable';

function TimelineRow({ runId, event, isWasted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, detail } = describeEvent(event, t, useAnatomyNames());
  const wastedLabel = isWasted && t('results.timeline.wasted');
  const labelParts = [formatDuration(event.tMs), title, detail, wastedLabel].filter(Boolean);

  return (
    <Touchable
      accessibilityLabel={labelParts.join(t('common.listSeparator'))}
      accessibilityHint={t('results.timeline.rowHint')}
      testID="timeline-row"
      style={styles.row}
      onPress={() => navigation.navigate(ROUTES.replay, { runId, startMs: event.tMs })}
    >
      <EventSummary event={event}>
        {isWasted && <Pill tone="warning" label={wastedLabel} style={styles.pill} />}
      </EventSummary>
      <Icon name="play-circle-outline" size={20} color={lightColors.controlOff} />
    </Touchable>
  );
}

export default memo(TimelineRow);

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start', marginTop: spacing.xs },
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: lightColors.surfaceMuted,
  },
});

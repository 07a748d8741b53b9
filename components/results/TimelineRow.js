import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { lightColors, MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import Icon from '../ui/Icon';
import Pill from '../ui/Pill';
import Touchable from '../ui/Touchable';
import EventSummary from './EventSummary';

function TimelineRow({ runId, event, isWasted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={t('results.timeline.rowHint')}
      testID="timeline-row"
      style={styles.row}
      onPress={() => navigation.navigate(ROUTES.replay, { runId, startMs: event.tMs })}
    >
      <EventSummary event={event} />
      {isWasted && <Pill tone="warning" label={t('results.timeline.wasted')} />}
      <Icon name="play-circle-outline" size={20} color={lightColors.controlOff} />
    </Touchable>
  );
}

export default memo(TimelineRow);

const styles = StyleSheet.create({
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

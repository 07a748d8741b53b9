import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import useAnatomyNames from '../diagram/useAnatomyNames';
import NoticeCard from './NoticeCard';
import useCaseBrief from './useCaseBrief';

const DENSE_VIEW_SIZE = 300;

/** Shows the recent notices along the bottom of the view, under the oversedation alert. */
function NoticeStack({ viewSize }) {
  const { t } = useTranslation();
  const { getZoneName } = useAnatomyNames();
  const notices = useProcedure((state) => state.notices);
  const isOversedated = useProcedure((state) => state.readouts.isAdvanceBlocked);
  // An unguided case has the brief in its status line, where a guided one has the instruction.
  const isBriefDue = useProcedure(
    ({ session, readouts }) => session.isGuided && !readouts.isInsertionStarted,
  );
  const caseBrief = useCaseBrief();
  const isDense = viewSize < DENSE_VIEW_SIZE;

  function translateNotice(key, { zone, zones, ...params } = {}) {
    return t(`procedure.notices.${key}`, {
      ...params,
      zone: zone && getZoneName(zone),
      zones: zones?.map(getZoneName).join(t('procedure.listSeparator')),
    });
  }

  return (
    <View style={styles.stack}>
      {isOversedated && (
        <NoticeCard
          testID="oversedation-alert"
          title={t('procedure.oversedation.title')}
          detail={t('procedure.oversedation.advice')}
          icon="warning"
          tone="danger"
          isDense={isDense}
        />
      )}
      {isBriefDue && !isOversedated && notices.length === 0 && (
        <NoticeCard
          testID="case-brief"
          title={caseBrief}
          icon="document-text"
          tone="neutral"
          isDense={isDense}
        />
      )}
      {notices.map(({ topic, key, params, hasDetail, icon, tone }) => (
        <NoticeCard
          key={topic}
          testID="notice"
          title={translateNotice(key, params)}
          detail={hasDetail && translateNotice(`${key}Detail`, params)}
          icon={icon}
          tone={tone}
          isDense={isDense}
        />
      ))}
    </View>
  );
}

export default memo(NoticeStack);

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import NoticeCard from './NoticeCard';
import useCaseBrief from './useCaseBrief';

/** On a smaller view, the earlier of two notices drops its detail to keep the lumen visible. */
const MIN_VIEW_SIZE_FOR_TWO_DETAILS = 340;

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
  const visibleNotices = isOversedated ? notices.slice(-1) : notices;
  const isFirstDetailHidden = notices.length > 1 && viewSize < MIN_VIEW_SIZE_FOR_TWO_DETAILS;

  function translateNotice(key, { zone, zones, ...params } = {}) {
    return t(`procedure.notices.${key}`, {
      ...params,
      zone: zone && getZoneName(zone),
      zones: zones?.map(getZoneName).join(t('common.listSeparator')),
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
          isAlert
          viewSize={viewSize}
        />
      )}
      {isBriefDue && !isOversedated && notices.length === 0 && (
        <NoticeCard
          testID="case-brief"
          title={caseBrief}
          icon="document-text"
          tone="neutral"
          viewSize={viewSize}
        />
      )}
      {visibleNotices.map(({ expiresAtMs, key, params, hasDetail, icon, tone }, index) => (
        <NoticeCard
          key={`${key}-${expiresAtMs}`}
          testID="notice"
          title={translateNotice(key, params)}
          detail={
            hasDetail &&
            !(isFirstDetailHidden && index === 0) &&
            translateNotice(`${key}Detail`, params)
          }
          icon={icon}
          tone={tone}
          viewSize={viewSize}
        />
      ))}
    </View>
  );
}

export default memo(NoticeStack);

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});

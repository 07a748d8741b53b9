import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SEGMENT_TOTAL } from '../../airway/tree';
import { spacing } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import useAnatomyNames from '../diagram/useAnatomyNames';
import AppText from '../ui/AppText';
import Pill from '../ui/Pill';

const STATE_TONES = {
  pre_sedation: 'neutral',
  sedated: 'violet',
  inserted: 'info',
  lesion_found: 'warning',
  biopsied: 'success',
};

/** The scope's location, the count of visited segments and the session state. */
export default function LocationHeading({ variant, isStacked }) {
  const { t } = useTranslation();
  const { getLabel } = useAnatomyNames();
  const knownNodeId = useProcedure(({ readouts }) => readouts.isNodeNameKnown && readouts.nodeId);
  const visitedCount = useProcedure(({ readouts }) => readouts.visitedSegmentCount);
  const sessionState = useProcedure(({ readouts }) => readouts.state);

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <AppText
        testID="current-node"
        accessibilityRole="header"
        variant={variant}
        isSecondary={!knownNodeId}
        numberOfLines={isStacked ? 2 : 1}
        adjustsFontSizeToFit
        style={!isStacked && styles.name}
      >
        {knownNodeId ? getLabel(knownNodeId) : t('procedure.location.unconfirmed')}
      </AppText>
      <View style={styles.row}>
        <Pill
          testID="visited-count"
          accessible
          accessibilityLabel={t('procedure.location.segments', {
            visited: visitedCount,
            total: SEGMENT_TOTAL,
          })}
          label={`${visitedCount}/${SEGMENT_TOTAL}`}
          tone={visitedCount === SEGMENT_TOTAL ? 'success' : 'neutral'}
          style={styles.pill}
        />
        <Pill
          testID="session-state"
          label={t(`procedure.states.${sessionState}`)}
          tone={STATE_TONES[sessionState]}
          style={styles.pill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stack: { gap: spacing.xs },
  name: { flex: 1 },
  pill: { flexShrink: 1 },
});

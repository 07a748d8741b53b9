import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNode, SIDES } from '../../airway/tree';
import { ROUTES } from '../../constants/routes';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { getMissedSegmentIds } from '../../simulation/run';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';

function SegmentLinks({ side, nodeIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLabel, getShortLabel } = useAnatomyNames();
  if (nodeIds.length === 0) return null;
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <AppText variant="captionBold">{t(`anatomy.sides.${side}`)}</AppText>
      </View>
      <View style={styles.chips}>
        {nodeIds.map((nodeId) => (
          <Chip
            key={nodeId}
            label={getShortLabel(nodeId)}
            accessibilityLabel={t('results.airway.openSegment', { node: getLabel(nodeId) })}
            testID="missed-segment"
            onPress={() => navigation.navigate(ROUTES.exploration, { nodeId })}
          />
        ))}
      </View>
    </View>
  );
}

/** Opens each segment that `run` missed, and its lesion, in Free exploration. */
export default function ExplorationLinks({ run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lesionSite = useAnatomyNames().getLabel(run.case.lesionNodeId);
  const missedIds = getMissedSegmentIds(run);

  return (
    <View style={styles.groups}>
      {missedIds.length > 0 && (
        <View>
          <AppText variant="caption" isSecondary>
            {t('results.airway.missedTitle')}
          </AppText>
          {SIDES.map((side) => (
            <SegmentLinks
              key={side}
              side={side}
              nodeIds={missedIds.filter((nodeId) => getNode(nodeId).side === side)}
            />
          ))}
        </View>
      )}
      <View style={styles.lesion}>
        <AppText variant="caption" isSecondary>
          {t('results.airway.lesionTitle')}
        </AppText>
        <Chip
          tone="violet"
          icon="eye"
          label={lesionSite}
          accessibilityLabel={t('results.airway.openLesion', { node: lesionSite })}
          testID="lesion-link"
          onPress={() => navigation.navigate(ROUTES.exploration, { caseSpec: run.case })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.sm, marginBottom: -spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  side: { minWidth: 38, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  lesion: { alignItems: 'flex-start' },
});

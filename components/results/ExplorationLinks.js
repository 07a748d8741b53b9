import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
import { getMissedSegmentIds } from '../../simulation/run';
import useAnatomyNames from '../diagram/useAnatomyNames';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';

function ChipGroup({ title, children }) {
  return (
    <View>
      <AppText variant="caption" isSecondary>
        {title}
      </AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

/** Opens each segment that `run` missed, and its lesion, in Free exploration. */
export default function ExplorationLinks({ run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLabel } = useAnatomyNames();
  const missedIds = getMissedSegmentIds(run);
  const { lesionNodeId } = run.case;
  const openExploration = (params) => navigation.navigate(ROUTES.exploration, params);

  return (
    <View style={styles.groups}>
      {missedIds.length > 0 && (
        <ChipGroup title={t('results.airway.missedTitle')}>
          {missedIds.map((nodeId) => (
            <Chip
              key={nodeId}
              label={getLabel(nodeId)}
              accessibilityLabel={t('results.airway.openSegment', { node: getLabel(nodeId) })}
              testID="missed-segment"
              onPress={() => openExploration({ nodeId })}
            />
          ))}
        </ChipGroup>
      )}
      <ChipGroup title={t('results.airway.lesionTitle')}>
        <Chip
          tone="violet"
          icon="eye"
          label={getLabel(lesionNodeId)}
          accessibilityLabel={t('results.airway.openLesion', { node: getLabel(lesionNodeId) })}
          testID="lesion-link"
          onPress={() => openExploration({ nodeId: lesionNodeId, caseSpec: run.case })}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.sm, marginBottom: -spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

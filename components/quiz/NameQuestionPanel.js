import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRoute } from '../../airway/tree';
import { spacing } from '../../constants/theme';
import { clamp } from '../../utils/math';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import AirwayDiagram from '../diagram/AirwayDiagram';
import PanelCard from '../scope/PanelCard';
import useScopeLayout from '../scope/useScopeLayout';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Chip from '../ui/Chip';

const MAP_WIDTH = { min: 70, max: 200, panelShare: 0.36 };

/** "Name it": the unlabelled route so far, and the choices. */
export default function NameQuestionPanel({ choiceNodeIds, quizScope, onAnswer }) {
  const { t } = useTranslation();
  const { panel, isCompact } = useScopeLayout();
  const { getLabel } = useAnatomyNames();
  const { tipNodeId, isApproaching, playApproach, skipApproach } = quizScope;
  const shortSide = Math.min(panel.width, panel.height);

  return (
    <PanelCard testID="name-question">
      <View style={styles.prompt}>
        <AirwayDiagram
          width={clamp(shortSide * MAP_WIDTH.panelShare, MAP_WIDTH.min, MAP_WIDTH.max)}
          colorBy="visited"
          labelMode="none"
          visitedNodeIds={getRoute(tipNodeId).map((node) => node.id)}
          currentNodeId={tipNodeId}
        />
        <View style={styles.promptText}>
          <AppText accessibilityRole="header" variant={isCompact ? 'label' : 'heading'}>
            {t(isApproaching ? 'quiz.name.approaching' : 'quiz.name.prompt')}
          </AppText>
          <Chip
            testID="approach-button"
            icon={isApproaching ? 'play-skip-forward' : 'refresh'}
            label={t(isApproaching ? 'common.skip' : 'quiz.name.replay')}
            onPress={isApproaching ? skipApproach : playApproach}
          />
        </View>
      </View>
      <View style={styles.choices}>
        {choiceNodeIds.map((nodeId, index) => (
          <Button
            key={nodeId}
            isCompact
            variant="secondary"
            label={getLabel(nodeId)}
            testID={`quiz-choice-${index}`}
            onPress={() => onAnswer(nodeId)}
            style={styles.choice}
          />
        ))}
      </View>
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  promptText: { flex: 1, alignItems: 'flex-start' },
  choices: {
    flexGrow: 4,
    maxHeight: 240,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.sm,
  },
  choice: { flexBasis: '40%', flexGrow: 1, paddingHorizontal: spacing.xs },
});

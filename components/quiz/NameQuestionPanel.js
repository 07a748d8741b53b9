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
/** A panel this tall shows a large map above the question. */
const TALL_PANEL = { minHeight: 600, mapHeightShare: 0.42 };

/** "Name it": the unlabelled route so far, and the choices. */
export default function NameQuestionPanel({ choiceNodeIds, quizScope, onAnswer }) {
  const { t } = useTranslation();
  const { panel, isCompact } = useScopeLayout();
  const { getLabel } = useAnatomyNames();
  const { tipNodeId, isApproaching, playApproach, skipApproach } = quizScope;
  const shortSide = Math.min(panel.width, panel.height);
  const isTall = panel.height >= TALL_PANEL.minHeight;
  const mapWidth = isTall
    ? panel.height * TALL_PANEL.mapHeightShare
    : clamp(shortSide * MAP_WIDTH.panelShare, MAP_WIDTH.min, MAP_WIDTH.max);

  return (
    <PanelCard testID="name-question">
      <View style={[styles.prompt, isTall && styles.tallPrompt]}>
        <AirwayDiagram
          width={mapWidth}
          colorBy="visited"
          labelMode="none"
          visitedNodeIds={getRoute(tipNodeId).map((node) => node.id)}
          currentNodeId={tipNodeId}
        />
        <View style={isTall ? styles.tallPromptText : styles.promptText}>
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
  tallPrompt: { flexDirection: 'column', justifyContent: 'center' },
  tallPromptText: { alignItems: 'center' },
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

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNodes } from '../../airway/tree';
import { lightColors, lobeColors, spacing, tones } from '../../constants/theme';
import { getMastery, getQuizNodeIds, groupByMastery } from '../../simulation/quizProgress';
import { useQuiz } from '../../store/StoreProvider';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import FittedDiagram from '../diagram/FittedDiagram';
import LegendLabel from '../diagram/LegendLabel';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import ProgressBar from '../ui/ProgressBar';
import useLayout from '../ui/useLayout';

const MASTERY_COLORS = {
  known: tones.success.text,
  learning: tones.success.onDark,
  missed: tones.danger.solid,
  new: lightColors.borderStrong,
};
const MAX_DIAGRAM_HEIGHT = { phone: 280, tablet: 480 };

/** Colours each quiz node by mastery. A trunk that is never asked continues its parent's colour. */
function computeNodeColors(progress) {
  const quizNodeIds = getQuizNodeIds('both');
  const colorByNodeId = {};
  for (const { id, parentId } of getNodes()) {
    const inheritedColor = parentId ? colorByNodeId[parentId] : lobeColors.central;
    const isAsked = quizNodeIds.includes(id);
    colorByNodeId[id] = isAsked ? MASTERY_COLORS[getMastery(progress[id])] : inheritedColor;
  }
  return colorByNodeId;
}

/** The tree of what is known. `onNodePress` receives a tapped branch or missed bronchus. */
export default function MasteryCard({ onNodePress }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { getLabel } = useAnatomyNames();
  const progress = useQuiz((quiz) => quiz.progress);
  const groups = groupByMastery(progress, 'both');
  const total = getQuizNodeIds('both').length;
  const knownLabels = groups.known.map(getLabel).join(', ');

  return (
    <Card testID="mastery-card">
      <AppText variant="heading">
        {t('quiz.progress.knownCount', { known: groups.known.length, total })}
      </AppText>
      <ProgressBar fraction={groups.known.length / total} color={MASTERY_COLORS.known} />
      <FittedDiagram
        maxHeight={MAX_DIAGRAM_HEIGHT[isTablet ? 'tablet' : 'phone']}
        colorByNodeId={computeNodeColors(progress)}
        accessibilityLabel={
          knownLabels ? `${t('quiz.progress.mastery.known')}: ${knownLabels}` : undefined
        }
        onNodePress={onNodePress}
      />
      <View style={[styles.wrappingRow, styles.legend]}>
        {Object.entries(MASTERY_COLORS).map(([mastery, color]) => (
          <LegendLabel key={mastery} color={color} variant="caption">
            {`${t(`quiz.progress.mastery.${mastery}`)} ${groups[mastery].length}`}
          </LegendLabel>
        ))}
      </View>
      <AppText variant="caption" isSecondary>
        {t('quiz.progress.rule')}
      </AppText>
      {groups.missed.length > 0 && (
        <View>
          <AppText variant="captionBold">{t('quiz.progress.review')}</AppText>
          <View style={styles.wrappingRow}>
            {groups.missed.map((nodeId) => (
              <Chip key={nodeId} label={getLabel(nodeId)} onPress={() => onNodePress(nodeId)} />
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
});

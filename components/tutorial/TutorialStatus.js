import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, scopeColors, spacing, tones } from '../../constants/theme';
import useStatusStyle from '../scope/useStatusStyle';
import AppText from '../ui/AppText';
import useAnnouncement from '../ui/useAnnouncement';
import { EXERCISE_COUNT, TUTORIAL_STEPS } from './tutorialSteps';

function getDotColor(index, stepIndex) {
  if (index < stepIndex) return tones.success.onDark;
  return index === stepIndex ? scopeColors.text : scopeColors.borderStrong;
}

export default function TutorialStatus({ stepIndex }) {
  const { t } = useTranslation();
  const { isStacked, headingVariant, messageProps } = useStatusStyle();
  const { key } = TUTORIAL_STEPS[stepIndex];
  const title = t(`procedure.tutorial.steps.${key}.title`);
  const instruction = t(`procedure.tutorial.steps.${key}.instruction`);
  useAnnouncement(`${title}\n${instruction}`);

  return (
    <View style={[styles.status, isStacked && styles.inset]}>
      <View style={isStacked ? styles.stack : styles.row}>
        <AppText testID="tutorial-step" accessibilityRole="header" variant={headingVariant}>
          {title}
        </AppText>
        <View
          accessible
          accessibilityLabel={t('procedure.guideStep', {
            stepNumber: Math.min(stepIndex + 1, EXERCISE_COUNT),
            stepCount: EXERCISE_COUNT,
          })}
          style={styles.dots}
        >
          {Array.from({ length: EXERCISE_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.dot, { backgroundColor: getDotColor(index, stepIndex) }]}
            />
          ))}
        </View>
      </View>
      <AppText {...messageProps} color={scopeColors.primaryText}>
        {instruction}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, gap: spacing.xs },
  inset: { paddingTop: spacing.sm, paddingLeft: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stack: { flexDirection: 'column-reverse', gap: spacing.sm },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 14, height: 6, borderRadius: radii.pill },
});

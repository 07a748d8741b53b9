import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SEGMENT_TOTAL } from '../../airway/tree';
import { spacing } from '../../constants/theme';
import { MAX_SCORES } from '../../simulation/scoring';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

const CRITERIA = [
  { labelKey: 'shell.setup.time', points: `${MAX_SCORES.timeScore}` },
  { labelKey: 'shell.setup.contacts', points: `${MAX_SCORES.contactScore}` },
  { labelKey: 'shell.setup.anaesthesia', points: `${MAX_SCORES.anaesthesiaScore}` },
  { labelKey: 'shell.setup.biopsy', points: `+${MAX_SCORES.biopsyBonus}` },
];

export default function GradingCard() {
  const { t } = useTranslation();
  return (
    <Card tone="primary" style={styles.card}>
      <AppText accessibilityRole="header" variant="label">
        {t('shell.setup.grading')}
      </AppText>
      <View style={styles.criteria}>
        {CRITERIA.map(({ labelKey, points }) => (
          <View key={labelKey} accessible style={styles.criterion}>
            <AppText variant="title" tone="primary">
              {points}
            </AppText>
            <AppText variant="caption" isSecondary>
              {t(labelKey)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" isSecondary>
        {t('shell.setup.gradingNote', { total: SEGMENT_TOTAL })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  criteria: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  criterion: { flexGrow: 1, alignItems: 'center' },
});

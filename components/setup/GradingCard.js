import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SEGMENT_TOTAL } from '../../airway/tree';
import { spacing } from '../../constants/theme';
import { MAX_SCORES } from '../../simulation/scoring';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Section from '../ui/Section';
import useLayout from '../ui/useLayout';

const CRITERIA = [
  { labelKey: 'results.score.time', points: `${MAX_SCORES.timeScore}` },
  { labelKey: 'results.score.contacts', points: `${MAX_SCORES.contactScore}` },
  { labelKey: 'results.score.anaesthesia', points: `${MAX_SCORES.anaesthesiaScore}` },
  { labelKey: 'results.score.biopsy', points: `+${MAX_SCORES.biopsyBonus}` },
];

export default function GradingCard() {
  const { t } = useTranslation();
  const { isShort, isCompact, isTablet } = useLayout();
  const isOneRow = isShort && !isCompact;
  return (
    <Section title={t('shell.setup.grading')} style={isTablet && styles.tabletSection}>
      <Card tone="primary" style={[styles.card, isOneRow && styles.rowCard]}>
        <View style={[styles.criteria, isOneRow && styles.rowItem]}>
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
        <AppText variant="caption" isSecondary align="center" style={isOneRow && styles.rowItem}>
          {t('shell.setup.gradingNote', { total: SEGMENT_TOTAL })}
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  tabletSection: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  rowCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  rowItem: { flex: 1 },
  criteria: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  criterion: { flexGrow: 1, alignItems: 'center' },
});

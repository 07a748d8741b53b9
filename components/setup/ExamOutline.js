import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Section from '../ui/Section';

const STAGES = [
  { name: 'spray', icon: 'water', tone: 'info' },
  { name: 'sedate', icon: 'pulse', tone: 'violet' },
  { name: 'inspect', icon: 'eye', tone: 'success' },
  { name: 'biopsy', icon: 'locate', tone: 'warning' },
];

/** The stages of an exam in order, for screens with room to spare. */
export default function ExamOutline() {
  const { t } = useTranslation();
  return (
    <Section title={t('shell.setup.outline')}>
      <Card style={styles.stages}>
        {STAGES.map(({ name, icon, tone }, index) => (
          <View key={name} accessible style={styles.stage}>
            <IconTile icon={icon} tone={tone} style={styles.icon} />
            <AppText variant="label">{`${index + 1}. ${t(`shell.setup.stages.${name}.title`)}`}</AppText>
            <AppText variant="caption" isSecondary>
              {t(`shell.setup.stages.${name}.description`)}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: spacing.lg },
  stage: { flex: 1 },
  icon: { marginBottom: spacing.sm },
});

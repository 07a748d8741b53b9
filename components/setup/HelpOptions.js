import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../ui/Card';
import Section from '../ui/Section';
import ToggleRow from '../ui/ToggleRow';

export default function HelpOptions({ labelsOn, isGuided, onChange }) {
  const { t } = useTranslation();
  return (
    <Section title={t('shell.setup.help')} style={styles.section}>
      <Card style={styles.card}>
        <ToggleRow
          icon="pricetag"
          label={t('shell.setup.labels')}
          description={t('shell.setup.labelsDescription')}
          value={labelsOn}
          testID="labels-toggle"
          onChange={(value) => onChange({ labelsOn: value })}
        />
        <ToggleRow
          icon="footsteps"
          label={t('shell.setup.guide')}
          description={t('shell.setup.guideDescription')}
          value={isGuided}
          testID="guide-toggle"
          onChange={(value) => onChange({ isGuided: value })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'space-evenly' },
});
